/** What a search returns. */
import type { DayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import type { Photo } from './records';

interface EntryHit extends Pick<Entry, 'id' | 'date' | 'text' | 'startMin' | 'endMin' | 'done'> {
  kind: 'entry';
}

interface PassageHit {
  kind: 'summary' | 'memo' | 'caption';
  /** Unique among the hits of its kind. */
  id: string;
  date: DayKey;
  text: string;
  /** The captioned photo, or the first photo of a summary's day. */
  fileName: Photo['fileName'] | null;
}

export type SearchHit = EntryHit | PassageHit;

export interface SearchPage {
  /** Newest day first. A day is never split between pages. */
  hits: SearchHit[];
  /** The hits on this page and all following ones. */
  remainingCount: number;
  /** The `lastDay` of the following page, or null on the last page. */
  nextCursor: DayKey | null;
}
