/** A month's counts. */
import { DAYS_PER_WEEK, getWeekday } from '@/lib/domain/days';
import type { MonthStats } from '@/lib/domain/diary/records';
import type { Entry } from '@/lib/domain/entries';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';

/** Indexed by `getWeekday`. */
export function countByWeekday(entries: readonly Entry[]): number[] {
  const weekdays = entries.map((entry) => getWeekday(entry.date));
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => weekdays.filter((weekday) => weekday === index).length,
  );
}

/** Every weekday that has the most entries; none for a month with no entries. */
export function listBusiestWeekdays(entries: readonly Entry[]): number[] {
  const counts = countByWeekday(entries);
  const maxCount = Math.max(1, ...counts);
  return counts.flatMap((count, weekday) => (count === maxCount ? weekday : []));
}

export function computeMonthStats({ entries, doneEntries, photos }: PeriodRecords): MonthStats {
  return {
    entries: entries.length,
    done: doneEntries.length,
    photos: photos.length,
    busiestWeekday: listBusiestWeekdays(entries)[0] ?? null,
  };
}
