/** Calendar arithmetic on local day keys. Instants are epoch milliseconds. */
import dayjs from 'dayjs';

/** A local calendar day, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DayKey = string;
/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are inclusive. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const NOON_MIN = 720;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const MINUTE_MS = 60_000;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** Weekday indexes follow `Date.getDay`: Sunday is 0. */
export const MONDAY = 1;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
export const LAST_DAY: DayKey = `${MAX_YEAR}-12-31`;

const MIN_DAYS_PER_MONTH = 28;
const DAY_KEY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `month` is 1-based. The parts are not validated; see `isValidDate`. */
export function buildDayKey(year: number, month: number, dayOfMonth: number): DayKey {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(dayOfMonth)}`;
}

export function splitDayKey(day: DayKey): { year: number; month: number; dayOfMonth: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

// Day arithmetic runs in UTC, where every day has 24 hours. `Date.parse` reads a key as UTC.
function toUtcDate(day: DayKey, dayOffset = 0): Date {
  return new Date(Date.parse(day) + dayOffset * DAY_MS);
}

function isInEveryMonth(dayOfMonth: number): boolean {
  return dayOfMonth >= 1 && dayOfMonth <= MIN_DAYS_PER_MONTH;
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  const dayOfMonth = Number(day.slice(8)) + dayCount;
  if (isInEveryMonth(dayOfMonth)) return day.slice(0, 8) + padTwoDigits(dayOfMonth);
  const date = toUtcDate(day, dayCount);
  return buildDayKey(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** True for an existing date between `MIN_YEAR` and `MAX_YEAR`. `month` is 1-based. */
export function isValidDate(year: number, month: number, dayOfMonth: number): boolean {
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > MONTHS_PER_YEAR) return false;
  if (isInEveryMonth(dayOfMonth)) return true;
  return dayOfMonth >= 1 && Date.UTC(year, month - 1, dayOfMonth) < Date.UTC(year, month, 1);
}

export function isDayKey(value: string): boolean {
  if (!DAY_KEY_PATTERN.test(value)) return false;
  const { year, month, dayOfMonth } = splitDayKey(value);
  return isValidDate(year, month, dayOfMonth);
}

export function countDaysBetween(from: DayKey, to: DayKey): number {
  return (toUtcDate(to).getTime() - toUtcDate(from).getTime()) / DAY_MS;
}

export function listDays(from: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

export function getWeekday(day: DayKey): number {
  return toUtcDate(day).getUTCDay();
}

export function getWeekStart(day: DayKey, firstWeekday: number): DayKey {
  return addDays(day, -((getWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function toDayKey(instant: number): DayKey {
  const date = new Date(instant);
  return buildDayKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function getMinuteOfDay(instant: number): number {
  const date = new Date(instant);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** The instant of a wall-clock time in the current zone. `minute` may exceed 1440. */
export function toInstant(day: DayKey, minute: number): number {
  const { year, month, dayOfMonth } = splitDayKey(day);
  return new Date(year, month - 1, dayOfMonth, 0, minute).getTime();
}

/** Formats a minute of the day as `9:00` or `15:30`. Values outside the day wrap around. */
export function formatClockTime(minute: number): string {
  const minuteOfDay = (minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${Math.floor(minuteOfDay / MINUTES_PER_HOUR)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** As `formatClockTime`, except that the midnight which ends the day is `24:00`. */
export function formatEndTime(endMin: number): string {
  return endMin === MINUTES_PER_DAY ? '24:00' : formatClockTime(endMin);
}

export function toMonthKey(day: DayKey): MonthKey {
  return day.slice(0, 7);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return dayjs(month).add(monthCount, 'month').format('YYYY-MM');
}

export function getMonthRange(month: MonthKey): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}
