/** Puts a heading before each month of a list that is sorted by date. */
import { toMonthKey, type DayKey, type MonthKey } from '@/lib/domain/days';

export function insertMonthHeadings<Row extends { date: DayKey }>(
  rows: readonly Row[],
): { items: (MonthKey | Row)[]; headingIndexes: number[] } {
  const items: (MonthKey | Row)[] = [];
  const headingIndexes: number[] = [];
  let currentMonth: MonthKey | null = null;
  for (const row of rows) {
    const month = toMonthKey(row.date);
    if (month !== currentMonth) {
      headingIndexes.push(items.length);
      items.push(month);
      currentMonth = month;
    }
    items.push(row);
  }
  return { items, headingIndexes };
}
