/** What the diary stores beside entries. */
import type { DayKey, MonthKey } from '@/lib/domain/days';

export const TEXT_SOURCES = ['template', 'ai'] as const;
export type TextSource = (typeof TEXT_SOURCES)[number];

export interface Photo {
  id: string;
  date: DayKey;
  /** Relative to the photo directory, because the app's container moves between iOS updates. */
  fileName: string;
  takenAt: number;
  caption: string | null;
}

export interface DaySummary {
  date: DayKey;
  text: string;
  source: TextSource;
  usedEntryIds: string[];
  usedPhotoIds: string[];
  editedByUser: boolean;
  createdAt: number;
}

export interface DayMemo {
  date: DayKey;
  text: string;
}

export interface MonthStats {
  entries: number;
  done: number;
  photos: number;
  /** A `getWeekday` index; null for a month with no entries. */
  busiestWeekday: number | null;
}

export interface Retrospective {
  id: string;
  month: MonthKey;
  stats: MonthStats;
  text: string;
  source: TextSource;
  editedByUser: boolean;
  createdAt: number;
}
