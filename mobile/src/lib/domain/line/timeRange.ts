/** Turns a written time into minutes, settling am or pm where the line does not say. */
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

/** Minutes count from 00:00 of the named day, so the start may lie outside that day. */
interface TimeRange {
  startMin: number;
  endMin: number | null;
  isMeridiemGuessed: boolean;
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

/** When only the end says am or pm: the last such clock time before it. */
function deriveStartFromEnd({ start, end, endDayPart }: WrittenTime): number | null {
  if (!end || (end.hourCycle === 'h24' && endDayPart === undefined)) return null;
  const endMin = getStatedMinute(end, endDayPart);
  if (endMin === null) return null;
  const clockMin = toMinutes(start.hour, start.minute);
  const startMin = findNextOccurrence(clockMin, HALF_DAY_MINUTES, endMin - HALF_DAY_MINUTES);
  return startMin < 0 ? startMin + MINUTES_PER_DAY : startMin;
}

function isProbablyPm(hour: number, foldedTitle: string): boolean {
  if (hour === NOON_HOUR || hour < FIRST_MORNING_WORD_HOUR) return true;
  return hour < FIRST_AM_HOUR ? !MORNING_WORD.test(foldedTitle) : EVENING_WORD.test(foldedTitle);
}

function guessStart({ start, end }: WrittenTime, foldedTitle: string): number {
  const amMin = toMinutes(start.hour % NOON_HOUR, start.minute);
  const pmMin = amMin + HALF_DAY_MINUTES;
  // `7:30-16:00` is a day shift, not twenty hours from the evening.
  const endsBeforePm = end && end.hour > NOON_HOUR && toMinutes(end.hour, end.minute) <= pmMin;
  return !endsBeforePm && isProbablyPm(start.hour, foldedTitle) ? pmMin : amMin;
}

/** The first such clock time after the start. */
function findEnd(time: WrittenTime, startMin: number): number | null {
  const { end, endDayPart, endDayOffset, durationMin } = time;
  if (!end) return durationMin === undefined ? null : startMin + durationMin;
  const earliestMin = Math.max(startMin + 1, endDayOffset * MINUTES_PER_DAY);
  const statedMin = getStatedMinute(end, endDayPart);
  return statedMin === null
    ? findNextOccurrence(toMinutes(end.hour, end.minute), HALF_DAY_MINUTES, earliestMin)
    : findNextOccurrence(statedMin, MINUTES_PER_DAY, earliestMin);
}

export function resolveTimeRange(
  time: WrittenTime,
  foldedTitle: string,
  flipMeridiem: boolean,
): TimeRange {
  const statedMin = getStatedMinute(time.start, time.startDayPart) ?? deriveStartFromEnd(time);
  const flipMin = flipMeridiem ? HALF_DAY_MINUTES : 0;
  const startMin = statedMin ?? (guessStart(time, foldedTitle) + flipMin) % MINUTES_PER_DAY;
  return { startMin, endMin: findEnd(time, startMin), isMeridiemGuessed: statedMin === null };
}
