/** What the room screens read. No query makes a request. */
import { listMembers, listMemberSummaries } from '@/lib/db/roomMemberStore';
import * as roomStore from '@/lib/db/roomStore';
import { DAYS_PER_WEEK, type DayKey } from '@/lib/domain/days';
import { getDayInterval } from '@/lib/domain/rooms/intervals';
import { formatInviteCode } from '@/lib/domain/rooms/inviteCode';
import { listMemberViews } from '@/lib/domain/rooms/memberViews';
import type { Room } from '@/lib/domain/rooms/room';
import type { RoomView } from '@/lib/domain/rooms/roomView';
import { buildRoomWeek, type RoomWeek } from '@/lib/domain/rooms/roomWeek';
import type { RoomContext } from './roomContext';
import type { RoomSync } from './roomSync';
import { readShareSources } from './uploadPlanner';

function canInvite({ status, lastUpload }: Room): boolean {
  return lastUpload !== null && (status === 'active' || status === 'paused');
}

export function createRoomQueries(context: RoomContext, sync: RoomSync) {
  const { credentialStore, database, planner, platform } = context;
  const readRoom = (roomId: string) =>
    database.read((session) => roomStore.findRoom(session, roomId));

  async function hasRoomCredentials(roomId: string): Promise<boolean> {
    const room = await readRoom(roomId);
    return room !== null && (await credentialStore.findCredentials(room.memberId)) !== null;
  }

  /** Null once the room has been left or started over. */
  async function getRoom(roomId: string): Promise<RoomView | null> {
    // Read first, so that a room left in between reads as gone, not as having lost its key.
    const hasCredentials = await hasRoomCredentials(roomId);
    return database.read(async (session) => {
      const room = await roomStore.findRoom(session, roomId);
      if (!room || room.status === 'retiring') return null;
      const members = await listMemberSummaries(session, roomId);
      const plan = await planner.readPlan(session, room);
      return {
        id: room.id,
        kind: room.kind,
        name: room.name,
        label: room.label,
        state: hasCredentials ? room.status : 'keyMissing',
        retiredBy: room.retiredBy,
        sharesBusyHours: room.sharesBusyHours,
        slotPreferences: room.slotPreferences,
        members: listMemberViews(room, members, platform.clock.now()),
        sharedCount: plan.sharedCount,
        canInvite: hasCredentials && canInvite(room),
        fetchedAt: room.fetchedAt,
        hasUnsentChange: hasCredentials && plan.hasUnsentChange,
        isTooLarge: plan.isTooLarge,
        failure: sync.getFailure(room.memberId),
      };
    });
  }

  async function listRooms(): Promise<RoomView[]> {
    const rooms = await database.read(roomStore.listRooms);
    const views = await Promise.all(rooms.map((room) => getRoom(room.id)));
    return views.filter((view) => view !== null);
  }

  /** `weekStart` is a Monday. */
  async function getRoomWeek(roomId: string, weekStart: DayKey): Promise<RoomWeek | null> {
    const stored = await database.read(async (session) => {
      const room = await roomStore.findRoom(session, roomId);
      if (!room) return null;
      const week = getDayInterval(weekStart, DAYS_PER_WEEK);
      const sources = await readShareSources(session, room, week);
      return { ...sources, room, members: await listMembers(session, roomId) };
    });
    return stored && buildRoomWeek({ ...stored, weekStart, now: platform.clock.now() });
  }

  /** Null unless `RoomView.canInvite`. The code holds the room key: never log or route it. */
  async function getInviteCode(roomId: string): Promise<string | null> {
    const room = await readRoom(roomId);
    if (!room || !canInvite(room)) return null;
    const roomKey = await credentialStore.findSecret('roomKey', room.memberId);
    return roomKey && formatInviteCode({ kind: room.kind, roomKey });
  }

  return { getRoom, listRooms, getRoomWeek, getInviteCode };
}
