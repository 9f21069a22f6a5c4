/** The day that each form of date means, in any language. An impossible date gives null. */
import {
  addDays,
  addMonths,
  buildDayKey,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekday,
  isDayKey,
  isValidDate,
  MONDAY,
  MONTHS_PER_YEAR,
  splitDayKey,
  toMonthKey,
  type DayKey,
} from '@/lib/domain/days';
import type { DateValue } from './tokens';

const RECENT_PAST_DAYS = 7;
const MAX_YEARS_BETWEEN_LEAP_DAYS = 8;
const MAX_MONTHS_TO_SAME_DAY = 2;
const TWO_DIGIT_YEAR_BASE = 2000;

export function readFullDate(year: number, month: number, dayOfMonth: number): DateValue | null {
  const fullYear = year < 100 ? TWO_DIGIT_YEAR_BASE + year : year;
  if (!isValidDate(fullYear, month, dayOfMonth)) return null;
  return { kind: 'date', date: buildDayKey(fullYear, month, dayOfMonth), form: 'numeric' };
}

/** The next such date, or the last one if it is at most `RECENT_PAST_DAYS` ago. */
export function readMonthDay(today: DayKey, month: number, dayOfMonth: number): DateValue | null {
  const earliestDate = addDays(today, -RECENT_PAST_DAYS);
  const firstYear = splitDayKey(earliestDate).year;
  const isLeapDay = month === 2 && dayOfMonth === 29;
  const lastYear = firstYear + (isLeapDay ? MAX_YEARS_BETWEEN_LEAP_DAYS : 1);
  for (let year = firstYear; year <= lastYear; year++) {
    const value = readFullDate(year, month, dayOfMonth);
    if (value && value.date >= earliestDate) return value;
  }
  return null;
}

export function readDayInMonth(
  today: DayKey,
  monthOffset: number,
  dayOfMonth: number,
): DateValue | null {
  const { year, month } = splitDayKey(today);
  const yearOffset = Math.floor((month - 1 + monthOffset) / MONTHS_PER_YEAR);
  const targetMonth = month + monthOffset - yearOffset * MONTHS_PER_YEAR;
  return readFullDate(year + yearOffset, targetMonth, dayOfMonth);
}

/** This month's day if it has not passed, else that of the next month that has one. */
export function readDayOfMonth(today: DayKey, dayOfMonth: number): DateValue | null {
  for (let monthOffset = 0; monthOffset <= MAX_MONTHS_TO_SAME_DAY; monthOffset++) {
    const date = readDayInMonth(today, monthOffset, dayOfMonth)?.date;
    if (date && date >= today) return { kind: 'date', date, form: 'dayOfMonth' };
  }
  return null;
}

export function readDayOffset(today: DayKey, dayCount: number): DateValue {
  return { kind: 'date', date: addDays(today, dayCount), form: 'relative' };
}

/** The same day of a later month, or that month's last day if it is shorter. */
export function readMonthOffset(today: DayKey, monthCount: number): DateValue | null {
  const date =
    readDayInMonth(today, monthCount, splitDayKey(today).dayOfMonth)?.date ??
    getMonthRange(addMonths(toMonthKey(today), monthCount)).to;
  return isDayKey(date) ? { kind: 'date', date, form: 'relative' } : null;
}

export function countDaysToWeekday(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** That day of a Monday-to-Sunday week; without `weekOffset`, the next one after today. */
export function readWeekday(today: DayKey, weekday: number, weekOffset?: number): DateValue {
  const currentWeekday = getWeekday(today);
  const dayCount =
    weekOffset === undefined
      ? countDaysToWeekday(currentWeekday, weekday) || DAYS_PER_WEEK
      : weekOffset * DAYS_PER_WEEK +
        countDaysToWeekday(MONDAY, weekday) -
        countDaysToWeekday(MONDAY, currentWeekday);
  return { kind: 'date', date: addDays(today, dayCount), form: 'weekday' };
}
