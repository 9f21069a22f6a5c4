/** Share Preview and its toggles: switching off is stored at once, switching on by Confirm. */
import { findBusyHours, replaceBusyHours } from '@/lib/db/busyHoursStore';
import type { Session } from '@/lib/db/database';
import { findEntry, listEntries, updateEntry } from '@/lib/db/entryStore';
import { saveMembers } from '@/lib/db/roomMemberStore';
import { findRoom, listRooms, requireRoom, updateRoom } from '@/lib/db/roomStore';
import { LAST_DAY } from '@/lib/domain/days';
import type { Room, RoomStatus } from '@/lib/domain/rooms/room';
import { getSharePeriod } from '@/lib/domain/rooms/share';
import { listRecipients } from '@/lib/domain/rooms/shareNotice';
import {
  buildSharePreview,
  NO_PENDING_CHOICES,
  type PendingChoices,
  type SharePreview,
} from '@/lib/domain/rooms/sharePreview';
import { getSourceDays, parseRowIds } from '@/lib/domain/rooms/shareRows';
import type { JoinService } from './joinService';
import { storeDraft } from './membershipService';
import type { RoomContext } from './roomContext';

const CONFIRMABLE_STATUSES: readonly RoomStatus[] = ['draft', 'active', 'paused'];
const CONFIRM_TOPICS = ['rooms', 'roomMembers', 'entries', 'busyHours'] as const;

export function createSharingService(context: RoomContext, joins: JoinService) {
  const { credentialStore, database, platform } = context;

  async function setRowsShared(session: Session, rowIds: readonly string[], isShared: boolean) {
    const { entryIds, busyHoursDates } = parseRowIds(rowIds);
    const patch = { excludedFromShare: !isShared, updatedAt: platform.clock.now() };
    for (const entryId of entryIds) {
      const entry = await findEntry(session, entryId);
      if (entry) await updateEntry(session, { ...entry, ...patch });
    }
    const busyHours = await findBusyHours(session);
    if (!busyHours || busyHoursDates.length === 0) return;
    const otherDates = busyHours.skippedDates.filter((date) => !busyHoursDates.includes(date));
    const skippedDates = isShared ? otherDates : [...otherDates, ...busyHoursDates].sort();
    await replaceBusyHours(session, { ...busyHours, skippedDates });
  }

  async function findPreviewRoom(session: Session, roomId: string): Promise<Room | null> {
    const stored = await findRoom(session, roomId);
    const draft = joins.findPendingJoin(roomId)?.room;
    return draft ? { ...draft, sharesBusyHours: stored?.sharesBusyHours ?? false } : stored;
  }

  /** For a stored room, or the one given to `prepareJoin`; null for any other id. */
  function getSharePreview(
    roomId: string,
    choices = NO_PENDING_CHOICES,
  ): Promise<SharePreview | null> {
    return database.read(async (session) => {
      const room = await findPreviewRoom(session, roomId);
      if (!room) return null;
      const now = platform.clock.now();
      const { from } = getSourceDays(getSharePeriod(now));
      return buildSharePreview({
        room,
        otherRooms: listRecipients(await listRooms(session)).filter(({ id }) => id !== roomId),
        entries: await listEntries(session, { from, to: LAST_DAY }),
        busyHours: await findBusyHours(session),
        choices,
        now,
      });
    });
  }

  async function activateRoom(session: Session, roomId: string, choices: PendingChoices) {
    const room = await requireRoom(session, roomId);
    // The room was retired or refused while the sheet was open.
    if (!CONFIRMABLE_STATUSES.includes(room.status)) return;
    await setRowsShared(session, choices.includedRowIds, true);
    const hasBusyHours = (await findBusyHours(session)) !== null;
    await updateRoom(session, room.memberId, {
      status: 'active',
      confirmedAt: platform.clock.now(),
      sharesBusyHours: hasBusyHours && (room.sharesBusyHours || choices.includesBusyHours),
    });
  }

  /** Resolves once the choices are stored. The upload follows in the background. */
  async function confirmSharing(roomId: string, choices = NO_PENDING_CHOICES): Promise<void> {
    const join = joins.findPendingJoin(roomId);
    if (!join) {
      await database.write(CONFIRM_TOPICS, (session) => activateRoom(session, roomId, choices));
      return;
    }
    await credentialStore.saveCredentials(join.room.memberId, join.credentials, () =>
      database.write(CONFIRM_TOPICS, async (session) => {
        await storeDraft(session, join.room);
        await saveMembers(session, roomId, join.members);
        await activateRoom(session, roomId, choices);
      }),
    );
    joins.cancelJoin();
  }

  return {
    getSharePreview,
    confirmSharing,
    /** Keeps an entry, or one day of the usual busy hours, out of every room. */
    excludeRow: (rowId: string) =>
      database.write(['entries', 'busyHours'], (session) => setRowsShared(session, [rowId], false)),
    /** The active rooms, for `getShareNotice`. */
    listRecipients: async () => listRecipients(await database.read(listRooms)),
  };
}
