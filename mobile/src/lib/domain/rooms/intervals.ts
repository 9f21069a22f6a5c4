/** Half-open spans of time, as instants and as minutes of a local day. */
import { getMinuteOfDay, MINUTES_PER_DAY, toInstant, type DayKey } from '@/lib/domain/days';

/** Epoch milliseconds; `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** Wall-clock minutes after 00:00; `endMin` is exclusive. */
export interface MinuteRange {
  startMin: number;
  endMin: number;
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

export function compareIntervals(left: Interval, right: Interval): number {
  return left.start - right.start || left.end - right.end;
}

/** The parts of `range` that no interval of `busy` covers, in order. */
export function subtractIntervals(range: Interval, busy: readonly Interval[]): Interval[] {
  const overlapping = busy
    .filter((interval) => hasOverlap(interval, range) && interval.end > interval.start)
    .sort(compareIntervals);
  const gaps: Interval[] = [];
  let cursor = range.start;
  for (const { start, end } of overlapping) {
    if (start > cursor) gaps.push({ start: cursor, end: start });
    cursor = Math.max(cursor, end);
  }
  if (cursor < range.end) gaps.push({ start: cursor, end: range.end });
  return gaps;
}

/** `dayCount` local days from 00:00 of `firstDay`. */
export function getDayInterval(firstDay: DayKey, dayCount = 1): Interval {
  return { start: toInstant(firstDay, 0), end: toInstant(firstDay, dayCount * MINUTES_PER_DAY) };
}

/** The wall-clock minute of `instant`, clamped to 0 before `day` and to 1440 after it. */
export function toMinuteWithinDay(instant: number, day: Interval): number {
  if (instant < day.start) return 0;
  return instant >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(instant);
}

export function toMinuteRange({ start, end }: Interval, day: Interval): MinuteRange {
  return { startMin: toMinuteWithinDay(start, day), endMin: toMinuteWithinDay(end, day) };
}
