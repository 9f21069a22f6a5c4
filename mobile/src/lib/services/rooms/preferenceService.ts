/** The usual busy hours, and what is remembered for each room. */
import { findBusyHours, replaceBusyHours } from '@/lib/db/busyHoursStore';
import * as roomMemberStore from '@/lib/db/roomMemberStore';
import { disableBusyHoursInAllRooms, requireRoom, updateRoom } from '@/lib/db/roomStore';
import type { WeeklyPattern } from '@/lib/domain/rooms/busyHours';
import type { SlotPreferences } from '@/lib/domain/rooms/room';
import type { ServiceContext } from '@/lib/services/context';
import { slotPreferencesSchema, weeklyPatternSchema } from '@/schemas/roomForms';

export function createPreferenceService({ database }: ServiceContext) {
  /** A changed pattern keeps its skipped days and its rooms. A new one starts in no room. */
  async function saveBusyHours(form: WeeklyPattern): Promise<void> {
    const pattern = weeklyPatternSchema.parse(form);
    await database.write(['busyHours', 'rooms'], async (session) => {
      const previous = await findBusyHours(session);
      if (!previous) await disableBusyHoursInAllRooms(session);
      await replaceBusyHours(session, { ...pattern, skippedDates: previous?.skippedDates ?? [] });
    });
  }

  function deleteBusyHours(): Promise<void> {
    return database.write(['busyHours', 'rooms'], async (session) => {
      await replaceBusyHours(session, null);
      await disableBusyHoursInAllRooms(session);
    });
  }

  /** Switching them on is a pending choice of Share Preview. */
  function stopSharingBusyHours(roomId: string): Promise<void> {
    return database.write(['rooms'], async (session) => {
      const { memberId } = await requireRoom(session, roomId);
      await updateRoom(session, memberId, { sharesBusyHours: false });
    });
  }

  function setSlotPreferences(roomId: string, patch: Partial<SlotPreferences>): Promise<void> {
    return database.write(['rooms'], async (session) => {
      const room = await requireRoom(session, roomId);
      const slotPreferences = slotPreferencesSchema.parse({ ...room.slotPreferences, ...patch });
      await updateRoom(session, room.memberId, { slotPreferences });
    });
  }

  function setMemberCounted(roomId: string, memberId: string, isCounted: boolean): Promise<void> {
    return database.write(['roomMembers'], async (session) => {
      const room = await requireRoom(session, roomId);
      if (memberId === room.memberId) {
        await updateRoom(session, memberId, { isSelfCounted: isCounted });
      } else {
        await roomMemberStore.setMemberCounted(session, roomId, memberId, isCounted);
      }
    });
  }

  return {
    getBusyHours: () => database.read(findBusyHours),
    saveBusyHours,
    deleteBusyHours,
    stopSharingBusyHours,
    setSlotPreferences,
    setMemberCounted,
  };
}
