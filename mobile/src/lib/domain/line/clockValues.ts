/** The value of a clock time, in any language. An impossible time gives null. */
import type { ClockValue } from './tokens';

export const NOON_HOUR = 12;
export const MIDNIGHT_HOUR = 24;

const LAST_MINUTE = 59;

/** `hourText` is the hour as typed, because a leading zero selects the 24-hour clock. */
export function readClock(
  hourText: string | undefined,
  minute: number,
  form: ClockValue['form'],
  hour = Number(hourText),
): ClockValue | null {
  const isPastMidnight = hour > MIDNIGHT_HOUR || (hour === MIDNIGHT_HOUR && minute > 0);
  if (isPastMidnight || minute > LAST_MINUTE) return null;
  const hourCycle = hour > NOON_HOUR || hourText?.[0] === '0' ? 'h24' : 'ambiguous';
  return { kind: 'clock', hour, minute, hourCycle, form };
}

export function readMeridiemClock(hour: number, minute: number, isPm: boolean): ClockValue | null {
  if (hour > NOON_HOUR || minute > LAST_MINUTE) return null;
  const hourOfDay = (hour % NOON_HOUR) + (isPm ? NOON_HOUR : 0);
  return { kind: 'clock', hour: hourOfDay, minute, hourCycle: 'explicit', form: 'marked' };
}

/** Noon or midnight. */
export function readNamedClock(hour: number): ClockValue {
  return { kind: 'clock', hour, minute: 0, hourCycle: 'explicit', form: 'named' };
}
