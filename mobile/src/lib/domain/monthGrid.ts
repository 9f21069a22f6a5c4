/** The layout of a month as rows of weeks. */
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekStart,
  listDays,
  type DayKey,
  type MonthKey,
} from './days';

/** Whole weeks, so the first and last rows can hold days of the neighbouring months. */
export function listMonthWeeks(month: MonthKey, firstWeekday: number): DayKey[][] {
  const { from, to } = getMonthRange(month);
  const gridStart = getWeekStart(from, firstWeekday);
  const weekCount = Math.floor(countDaysBetween(gridStart, to) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDays(addDays(gridStart, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
}

/** Keeps the order of `items` within each day. */
export function groupByDate<Item extends { date: DayKey }>(
  items: readonly Item[],
): Partial<Record<DayKey, Item[]>> {
  const groups: Partial<Record<DayKey, Item[]>> = {};
  for (const item of items) (groups[item.date] ??= []).push(item);
  return groups;
}
