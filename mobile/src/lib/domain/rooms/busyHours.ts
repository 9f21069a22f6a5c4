/** Usual busy hours: one weekly pattern, switched on room by room. */
import {
  countDaysBetween,
  getWeekday,
  listDays,
  type DayKey,
  type DayRange,
} from '@/lib/domain/days';
import type { MinuteRange } from './intervals';

export interface WeeklyPattern extends MinuteRange {
  /** `getWeekday` indexes of the days on which the hours start. */
  weekdays: number[];
}

export interface BusyHours extends WeeklyPattern {
  /** Days switched off in Share Preview. They hold for every room. */
  skippedDates: DayKey[];
}

export function listPatternDates({ weekdays }: WeeklyPattern, { from, to }: DayRange): DayKey[] {
  const days = listDays(from, countDaysBetween(from, to) + 1);
  return days.filter((day) => weekdays.includes(getWeekday(day)));
}
