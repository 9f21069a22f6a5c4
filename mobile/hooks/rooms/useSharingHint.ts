/** What the quick-entry chip and Entry Edit say about how an entry will be shared. */
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '@/hooks/useClock';
import type { DayKey } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import { SHARED_DAY_COUNT } from '@/lib/domain/rooms/room';
import { getShareNotice, type ShareNotice } from '@/lib/domain/rooms/shareNotice';
import { useRecipients } from './useRooms';

export function useShareNotice(
  draft: EntryDraft,
  copyDates?: readonly DayKey[],
): ShareNotice | null {
  const { data: recipients = [] } = useRecipients();
  return getShareNotice(draft, recipients, useCurrentMinute(), copyDates);
}

/** Undefined when neither the entry nor any of its copies will be sent. */
export function useSharingHint(
  draft: EntryDraft,
  copyDates: readonly DayKey[],
): string | undefined {
  const { t } = useTranslation();
  const notice = useShareNotice(draft, copyDates);
  if (!notice?.isShared) return undefined;
  const content = notice.withTitle ? 'withTitle' : 'busyOnly';
  const timing = notice.isLater ? 'later' : 'now';
  return t(`rooms.notice.${content}.${timing}`, { dayCount: SHARED_DAY_COUNT });
}
