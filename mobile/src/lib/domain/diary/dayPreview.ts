/** A day in a few lines, for a row of Records or a memory card. */
import type { DayKey } from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { truncateText } from './excerpt';
import type { DayMemo, DaySummary, Photo } from './records';

export interface DayRecords {
  entries: Entry[];
  photos: Photo[];
  summary: DaySummary | undefined;
  memo: DayMemo | undefined;
}

export interface DayPreview {
  date: DayKey;
  /** Empty for a day with nothing but uncaptioned photos. */
  text: string;
  entryCount: number;
  doneCount: number;
  photoCount: number;
  hasSummary: boolean;
  coverPhoto: Photo | null;
}

/** The owner's own words come first, then what was done, then what was only planned. */
function choosePreviewText({ entries, photos, summary, memo }: DayRecords): string {
  const doneEntries = entries.filter((entry) => entry.done);
  const listedEntries = doneEntries.length > 0 ? doneEntries : entries;
  const candidates = [
    summary?.editedByUser ? summary.text : null,
    memo?.text,
    summary?.source === 'ai' ? summary.text : null,
    listedEntries.map((entry) => entry.text).join(', '),
    photos.find((photo) => photo.caption)?.caption,
    summary?.text,
  ];
  return candidates.find(Boolean) ?? '';
}

export function buildDayPreview(date: DayKey, records: DayRecords): DayPreview {
  const { entries, photos, summary } = records;
  return {
    date,
    text: truncateText(choosePreviewText(records)),
    entryCount: entries.length,
    doneCount: entries.filter((entry) => entry.done).length,
    photoCount: photos.length,
    hasSummary: summary !== undefined,
    coverPhoto: photos[0] ?? null,
  };
}
