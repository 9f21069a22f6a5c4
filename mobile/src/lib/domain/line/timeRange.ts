/** Turns a written time into minutes from 00:00 of the named day; they may lie outside that day. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';
import { NOON_HOUR } from './clockValues';
import { ENGLISH_CONTEXT } from './en/context';
import { KOREAN_CONTEXT } from './ko/context';
import { anyOf } from './patterns';
import { DAY_PART, type ClockToken, type ClockValue } from './tokens';

export interface WrittenTime {
  start: ClockToken;
  startDayPart?: number;
  end?: ClockToken;
  endDayPart?: number;
  /** 1 when the end names the day after the start, else 0. */
  endDayOffset: number;
  durationMin?: number;
}

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const FIRST_MORNING_WORD_HOUR = 4;
const FIRST_AM_HOUR = 8;
const LAST_NIGHT_HOUR = 5;

const EVENING_WORD = new RegExp(anyOf(KOREAN_CONTEXT.eveningWord, ENGLISH_CONTEXT.eveningWord));
const MORNING_WORD = new RegExp(anyOf(KOREAN_CONTEXT.morningWord, ENGLISH_CONTEXT.morningWord));

function toMinutes(hour: number, minute: number): number {
  return hour * MINUTES_PER_HOUR + minute;
}

/** The smallest value that is at least `minimum` and equals `value` modulo `period`. */
function findNextOccurrence(value: number, period: number, minimum: number): number {
  return value + Math.ceil((minimum - value) / period) * period;
}

/** The minute that the line states, or null when am or pm is open. */
function getStatedMinute({ hour, minute, hourCycle }: ClockValue, dayPart?: number): number | null {
  if (dayPart === undefined) return hourCycle === 'ambiguous' ? null : toMinutes(hour, minute);
  if (hourCycle !== 'explicit' && hour <= NOON_HOUR) {
    return toMinutes(findNextOccurrence(hour, NOON_HOUR, dayPart), minute);
  }
  const isAfterMidnight = dayPart >= DAY_PART.evening && hour <= LAST_NIGHT_HOUR;
  return toMinutes(hour, minute) + (isAfterMidnight ? MINUTES_PER_DAY : 0);
}

/** Null when am or pm is open. If only `end` states it: the last such clock time before `end`. */
export function findStatedStart({
  start,
  startDayPart,
  end,
  endDayPart,
}: WrittenTime): number | null {
  const statedMin = getStatedMinute(start, startDayPart);
  if (statedMin !== null || !end) return statedMin;
  if (end.hourCycle === 'h24' && endDayPart === undefined) return null;
  const endMin = getStatedMinute(end, endDayPart);
  if (endMin === null) return null;
  const clockMin = toMinutes(start.hour, start.minute);
  const startMin = findNextOccurrence(clockMin, HALF_DAY_MINUTES, endMin - HALF_DAY_MINUTES);
  return startMin < 0 ? startMin + MINUTES_PER_DAY : startMin;
}

function isProbablyPm(hour: number, getFoldedTitle: () => string): boolean {
  if (hour === NOON_HOUR || hour < FIRST_MORNING_WORD_HOUR) return true;
  const foldedTitle = getFoldedTitle();
  return hour < FIRST_AM_HOUR ? !MORNING_WORD.test(foldedTitle) : EVENING_WORD.test(foldedTitle);
}

export function guessStart(
  { start, end }: WrittenTime,
  getFoldedTitle: () => string,
  flipMeridiem: boolean,
): number {
  const amMin = toMinutes(start.hour % NOON_HOUR, start.minute);
  const pmMin = amMin + HALF_DAY_MINUTES;
  // `7:30-16:00` is a day shift, not twenty hours from the evening.
  const endsBeforePm = end && end.hour > NOON_HOUR && toMinutes(end.hour, end.minute) <= pmMin;
  const isPm = !endsBeforePm && isProbablyPm(start.hour, getFoldedTitle);
  return ((isPm ? pmMin : amMin) + (flipMeridiem ? HALF_DAY_MINUTES : 0)) % MINUTES_PER_DAY;
}

/** The first such clock time after the start. */
export function findEnd(time: WrittenTime, startMin: number): number | null {
  const { end, endDayPart, endDayOffset, durationMin } = time;
  if (!end) return durationMin === undefined ? null : startMin + durationMin;
  const earliestMin = Math.max(startMin + 1, endDayOffset * MINUTES_PER_DAY);
  const statedMin = getStatedMinute(end, endDayPart);
  return statedMin === null
    ? findNextOccurrence(toMinutes(end.hour, end.minute), HALF_DAY_MINUTES, earliestMin)
    : findNextOccurrence(statedMin, MINUTES_PER_DAY, earliestMin);
}
