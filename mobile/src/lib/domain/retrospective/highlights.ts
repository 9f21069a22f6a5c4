/** Chooses the done entries and the photos that stand for a month. */
import type { DayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { groupByDate } from '@/lib/domain/monthGrid';
import type { PeriodRecords } from '@/lib/domain/summary/diaryText';
import { toSearchText } from '@/lib/domain/text';

const MIN_ROUTINE_REPETITIONS = 3;
const MAX_ROUTINE_COUNT = 3;
const MAX_OCCASION_COUNT = 5;

export interface TitleGroup {
  firstEntry: Entry;
  count: number;
}

export interface Highlights {
  /** What was done again and again, most often first. */
  routines: TitleGroup[];
  /** What stood out from the rest, in date order. */
  occasions: Entry[];
}

/** Most frequent first. Letter case and spacing do not make a title different. */
export function groupByTitle(entries: readonly Entry[]): TitleGroup[] {
  const groups = new Map<string, TitleGroup>();
  for (const entry of entries) {
    const key = toSearchText(entry.text).replace(/\s/g, '');
    const group = groups.get(key) ?? { firstEntry: entry, count: 0 };
    groups.set(key, { ...group, count: group.count + 1 });
  }
  return [...groups.values()].sort((first, second) => second.count - first.count);
}

function getDurationMin({ startMin, endMin }: Entry): number {
  return startMin === null || endMin === null ? 0 : endMin - startMin;
}

function listFirstOfEachDay<Item extends { date: DayKey }>(items: readonly Item[]): Item[] {
  return Object.values(groupByDate(items)).flatMap((dayItems = []) => dayItems.slice(0, 1));
}

/** An occasion ranks higher for a rare title, then for photos on its day, then for its length. */
export function selectHighlights({ doneEntries, photos }: PeriodRecords): Highlights {
  const groups = groupByTitle(doneEntries);
  const routines = groups
    .filter(({ count }) => count >= MIN_ROUTINE_REPETITIONS)
    .slice(0, MAX_ROUTINE_COUNT);

  const photosByDate = groupByDate(photos);
  const countPhotos = (entry: Entry) => photosByDate[entry.date]?.length ?? 0;
  const rankedEntries = groups
    .slice(routines.length)
    .sort(
      (first, second) =>
        first.count - second.count ||
        countPhotos(second.firstEntry) - countPhotos(first.firstEntry) ||
        getDurationMin(second.firstEntry) - getDurationMin(first.firstEntry),
    )
    .map((group) => group.firstEntry);
  // A day gets a second occasion only after every other day has one.
  const candidates = [...new Set([...listFirstOfEachDay(rankedEntries), ...rankedEntries])];
  const occasions = new Set(candidates.slice(0, MAX_OCCASION_COUNT));
  return { routines, occasions: doneEntries.filter((entry) => occasions.has(entry)) };
}

/** Up to `limit` photos spread evenly over the month, from different days where there are enough. */
export function selectPhotos<Item extends { date: DayKey }>(
  photos: readonly Item[],
  limit: number,
): Item[] {
  const dailyPhotos = listFirstOfEachDay(photos);
  const candidates = dailyPhotos.length >= limit ? dailyPhotos : photos;
  const step = Math.max(1, candidates.length / limit);
  const indexes = Array.from({ length: limit }, (_, index) => Math.floor((index + 0.5) * step));
  return candidates.filter((_, index) => indexes.includes(index));
}
