/** The entry: one planned or recorded item on a day. */
import type { DayKey } from './days';

export const ALARM_OFFSETS = [0, 10, 30, 60] as const;
export type AlarmOffset = (typeof ALARM_OFFSETS)[number];
export const DEFAULT_ALARM_OFFSET: AlarmOffset = 0;

/** The limit for a typed line and for an entry's text, as `countCharacters` counts. */
export const MAX_LINE_LENGTH = 500;

/** How long a save or a delete can be undone. */
export const UNDO_WINDOW_MS = 6000;

/** The fields that the owner edits. */
export interface EntryDraft {
  text: string;
  date: DayKey;
  /** Minutes after 00:00 of `date`; null for an all-day entry. */
  startMin: number | null;
  /** Greater than `startMin`; 1440 or more when the entry ends on the next day. */
  endMin: number | null;
  /** Minutes before the start; null for no alarm. */
  alarmOffsetMin: AlarmOffset | null;
  done: boolean;
  excludedFromShare: boolean;
}

export interface Entry extends EntryDraft {
  id: string;
  doneAt: number | null;
  createdAt: number;
  updatedAt: number;
}
