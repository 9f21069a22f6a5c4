/** What the quick-entry chip and Entry Edit say about an entry before it is saved. */
import type { DayKey } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import type { Room } from './room';
import { getSharePeriod } from './share';
import { toBusyInterval } from './shareRows';

/** An active room. */
export type Recipient = Pick<Room, 'id' | 'name' | 'kind' | 'sharesBusyHours'>;

export interface ShareNotice {
  /** False when the draft is kept private; the other fields then say what sharing it would do. */
  isShared: boolean;
  withTitle: boolean;
  /** The entry is beyond the shared period, and is sent when its time comes. */
  isLater: boolean;
}

export function listRecipients(rooms: readonly Room[]): Recipient[] {
  return rooms
    .filter((room) => room.status === 'active')
    .map(({ id, name, kind, sharesBusyHours }) => ({ id, name, kind, sharesBusyHours }));
}

/**
 * Covers the draft and its copies on `copyDates`. Null when nothing could be sent: no room is
 * active, the draft is all-day, or it has ended on each of its days.
 */
export function getShareNotice(
  draft: Pick<EntryDraft, 'date' | 'startMin' | 'endMin' | 'excludedFromShare'>,
  recipients: readonly Recipient[],
  now: number,
  copyDates: readonly DayKey[] = [],
): ShareNotice | null {
  const { startMin, endMin } = draft;
  if (recipients.length === 0 || startMin === null) return null;
  const upcomingBlocks = [draft.date, ...copyDates]
    .map((date) => toBusyInterval(date, startMin, endMin))
    .filter(({ end }) => end > now);
  if (upcomingBlocks.length === 0) return null;
  return {
    isShared: !draft.excludedFromShare,
    withTitle: recipients.some((room) => room.kind === 'partner'),
    isLater: upcomingBlocks.every(({ start }) => start >= getSharePeriod(now).end),
  };
}
