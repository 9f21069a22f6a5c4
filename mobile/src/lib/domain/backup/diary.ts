/** The whole diary: everything that a backup holds and an import replaces. */
import type { DayMemo, DaySummary, Photo, Retrospective } from '@/lib/domain/diary/records';
import type { Entry } from '@/lib/domain/entries';
import type { BusyHours } from '@/lib/domain/rooms/busyHours';

export interface Diary {
  entries: Entry[];
  photos: Photo[];
  summaries: DaySummary[];
  memos: DayMemo[];
  retrospectives: Retrospective[];
  busyHours: BusyHours | null;
}

export const RECORD_KINDS = ['entries', 'photos', 'summaries', 'memos', 'retrospectives'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordCounts = Record<RecordKind, number>;

export function countRecords(diary: Diary): RecordCounts {
  return {
    entries: diary.entries.length,
    photos: diary.photos.length,
    summaries: diary.summaries.length,
    memos: diary.memos.length,
    retrospectives: diary.retrospectives.length,
  };
}

export function hasRecords(counts: RecordCounts): boolean {
  return RECORD_KINDS.some((kind) => counts[kind] > 0);
}
