/** Finds the times of a week at which every given member is known to be free. */
import {
  DAYS_PER_WEEK,
  getMinuteOfDay,
  listDays,
  MINUTE_MS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  type DayKey,
} from '@/lib/domain/days';
import {
  getDayInterval,
  hasOverlap,
  subtractIntervals,
  toMinuteRange,
  type Interval,
  type MinuteRange,
} from './intervals';

export const SLOT_STEP_MIN = 30;
export const SLOT_STEP_MS = SLOT_STEP_MIN * MINUTE_MS;

export interface Availability {
  /** The member's time is unknown from this instant on. */
  until: number;
  blocks: readonly Interval[];
}

export interface SlotQuery {
  /** The week's Monday. */
  weekStart: DayKey;
  window: MinuteRange;
  minLengthMin: number;
  now: number;
}

export interface FreeSlot extends Interval, MinuteRange {
  date: DayKey;
}

/** Rounds down to :00 or :30 of the local clock, which need not be UTC's. */
function floorToStep(instant: number): number {
  const minutesPastStep = getMinuteOfDay(instant) % SLOT_STEP_MIN;
  return instant - minutesPastStep * MINUTE_MS - (instant % MINUTE_MS);
}

function roundInward({ start, end }: Interval): Interval {
  return { start: floorToStep(start + SLOT_STEP_MS - 1), end: floorToStep(end) };
}

/** A bound inside an hour skipped by daylight saving is the instant at which the clock jumps. */
function toWindowBound(date: DayKey, minute: number): number {
  const instant = toInstant(date, minute);
  const isSkipped = getMinuteOfDay(instant) !== minute % MINUTES_PER_DAY;
  return isSkipped ? toInstant(date, minute - (minute % MINUTES_PER_HOUR)) : instant;
}

export function findFreeSlots(
  members: readonly Availability[],
  { weekStart, window, minLengthMin, now }: SlotQuery,
): FreeSlot[] {
  const week = getDayInterval(weekStart, DAYS_PER_WEEK);
  const knownUntil = Math.min(...members.map((member) => member.until));
  const busy = members.flatMap(({ blocks }) => blocks.filter((block) => hasOverlap(block, week)));

  return listDays(weekStart, DAYS_PER_WEEK).flatMap((date) => {
    const day = getDayInterval(date);
    const range = {
      start: Math.max(toWindowBound(date, window.startMin), now),
      end: Math.min(toWindowBound(date, window.endMin), knownUntil),
    };
    return (
      subtractIntervals(range, busy)
        .map(roundInward)
        .filter(({ start, end }) => end - start >= minLengthMin * MINUTE_MS)
        .map((gap) => ({ date, ...gap, ...toMinuteRange(gap, day) }))
        // Within an hour repeated by daylight saving, a gap can have no clock range: 1:30–1:00.
        .filter(({ startMin, endMin }) => endMin > startMin)
    );
  });
}
