/** The day of the last export as text, or null when there has been none. */
import { useFormatDate } from '@/hooks/useFormatDate';
import { useSettings } from '@/hooks/useSettings';
import { toDayKey } from '@/lib/domain/days';

export function useLastExportDate(): string | null {
  const { lastExportAt } = useSettings();
  const formatDate = useFormatDate();
  return lastExportAt === null ? null : formatDate(toDayKey(lastExportAt), 'yearMonthDay');
}
