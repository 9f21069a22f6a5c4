/** What a day holds, in a few words. */
import type { TFunction } from 'i18next';
import type { DayPreview } from '@/lib/domain/diary/dayPreview';

/** `3 of 4 done · 2 photos`. Empty for a day with no entry and no photo. */
export function formatDayCounts(preview: DayPreview, t: TFunction): string {
  const { entryCount, doneCount, photoCount } = preview;
  const parts: string[] = [];
  if (doneCount > 0) parts.push(t('diary.counts.done', { doneCount, entryCount }));
  else if (entryCount > 0) parts.push(t('diary.counts.planned', { count: entryCount }));
  if (photoCount > 0) parts.push(t('diary.counts.photos', { count: photoCount }));
  return parts.join(' · ');
}
