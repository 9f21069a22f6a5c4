/** The owner's timed entries and usual busy hours as blocks, one row for each. */
import {
  addDays,
  getMinuteOfDay,
  MINUTE_MS,
  toDayKey,
  toInstant,
  type DayKey,
  type DayRange,
} from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { listPatternDates, type BusyHours } from './busyHours';
import { compareIntervals, type Interval } from './intervals';
import type { Block, RoomKind } from './room';

const DEFAULT_LENGTH_MIN = 60;
// A block is shorter than 48 hours, but daylight saving can push its end into a third day.
const MAX_BLOCK_DAY_SPAN = 2;
const ENTRY_ID_PREFIX = 'entry:';
const BUSY_HOURS_ID_PREFIX = 'busyHours:';

export interface ShareRow {
  id: string;
  /** Exactly what the room gets when the row is shared. */
  block: Block;
  /** The entry's text, for the owner's eyes; null for usual busy hours. */
  entryText: string | null;
  /** The entry's `updatedAt`; null for usual busy hours. */
  updatedAt: number | null;
  isShared: boolean;
}

/** The records behind a set of rows. */
export interface RowSources {
  entryIds: string[];
  busyHoursDates: DayKey[];
}

export function parseRowIds(rowIds: readonly string[]): RowSources {
  const listSuffixes = (prefix: string) =>
    rowIds.filter((id) => id.startsWith(prefix)).map((id) => id.slice(prefix.length));
  return {
    entryIds: listSuffixes(ENTRY_ID_PREFIX),
    busyHoursDates: listSuffixes(BUSY_HOURS_ID_PREFIX),
  };
}

/** The days on which a block that overlaps `interval` can start. */
export function getSourceDays({ start, end }: Interval): DayRange {
  return { from: addDays(toDayKey(start), -MAX_BLOCK_DAY_SPAN), to: toDayKey(end) };
}

export function toBusyInterval(date: DayKey, startMin: number, endMin: number | null): Interval {
  const start = toInstant(date, startMin);
  if (endMin === null) return { start, end: start + DEFAULT_LENGTH_MIN * MINUTE_MS };
  // A start in an hour skipped by daylight saving moves forward, so the end moves with it.
  const isStartSkipped = getMinuteOfDay(start) !== startMin;
  const end = isStartSkipped ? start + (endMin - startMin) * MINUTE_MS : toInstant(date, endMin);
  return { start, end };
}

export function listEntryRows(entries: readonly Entry[], kind: RoomKind): ShareRow[] {
  return entries.flatMap(({ id, text, date, startMin, endMin, updatedAt, excludedFromShare }) => {
    if (startMin === null) return [];
    const interval = toBusyInterval(date, startMin, endMin);
    return {
      id: ENTRY_ID_PREFIX + id,
      block: kind === 'partner' ? { ...interval, title: text } : interval,
      entryText: text,
      updatedAt,
      isShared: !excludedFromShare,
    };
  });
}

export function listBusyHoursRows(busyHours: BusyHours | null, days: DayRange): ShareRow[] {
  if (!busyHours) return [];
  return listPatternDates(busyHours, days).map((date) => ({
    id: BUSY_HOURS_ID_PREFIX + date,
    block: toBusyInterval(date, busyHours.startMin, busyHours.endMin),
    entryText: null,
    updatedAt: null,
    isShared: !busyHours.skippedDates.includes(date),
  }));
}

export function compareRows(left: ShareRow, right: ShareRow): number {
  return compareIntervals(left.block, right.block);
}
