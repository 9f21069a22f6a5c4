/**
 * Finds source changes for a text from a backup, which has no `sourceHashes`. Any later update of
 * an entry counts as a retraction, because its earlier title and time are unknown.
 */
import type { DaySummary, Retrospective } from '@/lib/domain/diary/records';
import { compareSources, type PeriodRecords, type SourceChange } from './diaryText';

export function compareImportedSummary(
  { usedEntryIds, usedPhotoIds, createdAt }: DaySummary,
  { doneEntries, photos }: PeriodRecords,
): SourceChange {
  if (doneEntries.some(({ id, updatedAt }) => usedEntryIds.includes(id) && updatedAt > createdAt)) {
    return 'retracted';
  }
  const currentIds = [...doneEntries, ...photos].map(({ id }) => id);
  return compareSources([...usedEntryIds, ...usedPhotoIds], currentIds);
}

export function compareImportedRetrospective(
  { stats, createdAt }: Retrospective,
  { doneEntries, photos }: PeriodRecords,
): SourceChange {
  const unchangedCount = doneEntries.filter(({ updatedAt }) => updatedAt <= createdAt).length;
  if (unchangedCount < stats.done || photos.length < stats.photos) return 'retracted';
  return doneEntries.length > stats.done || photos.length > stats.photos ? 'added' : 'none';
}
