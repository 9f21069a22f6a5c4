/** The one function that decides what a room gets. Share Preview and the publisher both call it. */
import type { Entry } from '@/lib/domain/entries';
import type { BusyHours } from './busyHours';
import { getDayInterval, hasOverlap, type Interval } from './intervals';
import { SHARE_HORIZON_MS, type RoomIdentity, type Schedule } from './room';
import {
  compareRows,
  getSourceDays,
  listBusyHoursRows,
  listEntryRows,
  type ShareRow,
} from './shareRows';

const SECOND_MS = 1000;

export interface ShareSources {
  entries: readonly Entry[];
  /** Null unless the pattern is switched on for the room. */
  busyHours: BusyHours | null;
}

export interface ShareInput extends ShareSources {
  room: RoomIdentity & { confirmedAt: number | null };
  now: number;
}

export interface Share {
  /** Its blocks are those of the shared `rows`, in the same order. */
  schedule: Schedule;
  /** What has not ended and starts before `schedule.until`, shared or not, by start time. */
  rows: ShareRow[];
  /** Timed entries that start at or after `schedule.until`. */
  laterRows: ShareRow[];
  allDayCount: number;
}

/** From `publishedAt` to `until` for an upload at `now`. A payload carries whole seconds. */
export function getSharePeriod(now: number): Interval {
  const start = now - (now % SECOND_MS);
  return { start, end: start + SHARE_HORIZON_MS };
}

export function buildShare({ room, entries, busyHours, now }: ShareInput): Share {
  const period = getSharePeriod(now);
  // What had ended at the last Confirm was not previewed, so a clock set back must not send it.
  const endedBy = Math.max(now, room.confirmedAt ?? now);
  const entryRows = listEntryRows(entries, room.kind);
  const rows = [...entryRows, ...listBusyHoursRows(busyHours, getSourceDays(period))]
    .filter(({ block }) => block.start < period.end && block.end > endedBy)
    .sort(compareRows);

  return {
    schedule: {
      room: room.name,
      label: room.label,
      publishedAt: period.start,
      until: period.end,
      blocks: rows.filter((row) => row.isShared).map((row) => row.block),
      retired: false,
    },
    rows,
    laterRows: entryRows.filter(({ block }) => block.start >= period.end).sort(compareRows),
    allDayCount: entries.filter(
      ({ date, startMin }) => startMin === null && hasOverlap(getDayInterval(date), period),
    ).length,
  };
}

/** A schedule that says "unknown", where an empty one would say "free". */
export function toWithdrawal(schedule: Schedule): Schedule {
  return { ...schedule, until: schedule.publishedAt, blocks: [] };
}
