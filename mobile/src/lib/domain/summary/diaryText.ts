/** What a day summary and a retrospective share: a text, and the sources that it was written from. */
import { str as computeCrc32 } from 'crc-32';
import type { Photo, TextSource } from '@/lib/domain/diary/records';
import type { Entry } from '@/lib/domain/entries';

/** The rows of one day or one month, in time order. */
export interface PeriodRecords {
  entries: Entry[];
  doneEntries: Entry[];
  photos: Photo[];
}

export interface DiaryText {
  text: string;
  source: TextSource;
  editedByUser: boolean;
  createdAt: number;
  /** From `hashSources`. Null after an import, because a backup does not hold them. */
  sourceHashes: number[] | null;
}

/** `retracted`: a source was unticked, deleted, moved, renamed or retimed. */
export type SourceChange = 'none' | 'added' | 'retracted';

/** Hashes, not titles, so that a deleted entry leaves no text behind. */
export function hashSources({ doneEntries, photos }: PeriodRecords): number[] {
  return [
    ...doneEntries.map(({ id, startMin, endMin, text }) => `${id} ${startMin} ${endMin} ${text}`),
    ...photos.map((photo) => photo.id),
  ].map((source) => computeCrc32(source));
}

export function compareSources<Source>(
  usedSources: readonly Source[],
  currentSources: readonly Source[],
): SourceChange {
  const currentSet = new Set(currentSources);
  if (usedSources.some((source) => !currentSet.has(source))) return 'retracted';
  return currentSources.length > usedSources.length ? 'added' : 'none';
}

export function hasSources({ doneEntries, photos }: PeriodRecords): boolean {
  return doneEntries.length > 0 || photos.length > 0;
}

/**
 * The owner's own words always stay, and a model's text stays while it is true. The template is
 * always rebuilt, since nothing is lost by that.
 */
export function shouldKeepText(text: DiaryText, change: SourceChange): boolean {
  return text.editedByUser || (text.source === 'ai' && change !== 'retracted');
}
