/** Begins and ends this phone's memberships. No call but `leaveAllRooms` waits for the relay. */
import type { Session } from '@/lib/db/database';
import { listPendingLeaves, queueLeave } from '@/lib/db/pendingLeaveStore';
import * as roomStore from '@/lib/db/roomStore';
import { deriveMemberId, deriveRoomId, SECRET_BYTES } from '@/lib/domain/rooms/keys';
import { buildDraftRoom, type Room, type RoomIdentity } from '@/lib/domain/rooms/room';
import { canContactRelay } from '@/lib/domain/rooms/uploadPlan';
import type { Platform } from '@/lib/ports/platform';
import { createRoomFormSchema } from '@/schemas/roomForms';
import type { Credentials } from './credentialStore';
import type { RoomContext } from './roomContext';
import type { RoomSync } from './roomSync';

export interface Membership {
  room: Room;
  credentials: Credentials;
}

/** A draft with a new member secret. Without `roomKey` the room is new too. */
export function generateMembership(
  { clock, random }: Platform,
  { kind, name, label }: RoomIdentity,
  roomKey = random.generateBytes(SECRET_BYTES),
): Membership {
  const id = deriveRoomId({ kind, roomKey });
  const memberSecret = random.generateBytes(SECRET_BYTES);
  const memberId = deriveMemberId(id, memberSecret);
  return {
    room: buildDraftRoom({ id, memberId, kind, name, label, joinedAt: clock.now() }),
    credentials: { roomKey, memberSecret },
  };
}

/** Stores `draft`. It replaces an earlier membership of the same room, keeping the preferences. */
export async function storeDraft(session: Session, draft: Room): Promise<void> {
  const previous = await roomStore.findRoom(session, draft.id);
  if (!previous) return roomStore.insertRoom(session, draft);
  const { memberId, slotPreferences, sharesBusyHours } = previous;
  // Confirm was pressed twice.
  if (memberId === draft.memberId) return;
  await queueLeave(session, previous);
  await roomStore.updateRoom(session, memberId, { ...draft, slotPreferences, sharesBusyHours });
}

async function endMembership(session: Session, room: Room): Promise<void> {
  await queueLeave(session, room);
  await roomStore.deleteRoom(session, room.memberId);
}

export function createMembershipService(context: RoomContext, sync: RoomSync) {
  const { credentialStore, database, platform } = context;
  const readRoom = (roomId: string) =>
    database.read((session) => roomStore.requireRoom(session, roomId));

  async function saveMembership(
    { room, credentials }: Membership,
    alsoWrite?: (session: Session) => Promise<void>,
  ): Promise<string> {
    await credentialStore.saveCredentials(room.memberId, credentials, () =>
      database.write(['rooms'], async (session) => {
        await storeDraft(session, room);
        await alsoWrite?.(session);
      }),
    );
    return room.id;
  }

  /** Returns the id of a new draft. Nothing is sent before its Share Preview is confirmed. */
  async function createRoom(form: RoomIdentity): Promise<string> {
    return saveMembership(generateMembership(platform, createRoomFormSchema.parse(form)));
  }

  /** Turns a room whose member the relay refused into a draft with a new member id. */
  async function rejoinRoom(roomId: string): Promise<void> {
    const room = await readRoom(roomId);
    const roomKey = await credentialStore.findSecret('roomKey', room.memberId);
    if (!roomKey) throw new Error('The room key is missing from the secure store');
    await saveMembership(generateMembership(platform, room, roomKey));
  }

  /** Retires the room's code, and returns the id of a draft of the same name and kind. */
  async function startOver(roomId: string): Promise<string> {
    const oldRoom = await readRoom(roomId);
    const hasCredentials = (await credentialStore.findCredentials(oldRoom.memberId)) !== null;
    const { slotPreferences, sharesBusyHours } = oldRoom;
    const { room: draft, credentials } = generateMembership(platform, oldRoom);
    const membership = { room: { ...draft, slotPreferences, sharesBusyHours }, credentials };
    return saveMembership(membership, async (session) => {
      const room = await roomStore.requireRoom(session, roomId);
      if (room.status === 'retiring') throw new Error('The room was already started over');
      if (!hasCredentials || !canContactRelay(room)) return endMembership(session, room);
      await roomStore.updateRoom(session, room.memberId, {
        status: 'retiring',
        retiredBy: room.label,
      });
    });
  }

  /** The room and its key go at once. The delete on the relay is retried until it succeeds. */
  async function leaveRoom(roomId: string): Promise<void> {
    await database.write(['rooms', 'roomMembers'], async (session) => {
      const room = await roomStore.findRoom(session, roomId);
      if (room) await endMembership(session, room);
    });
  }

  /** Waits for one attempt at each room, earlier leaves included. Call it again to retry. */
  async function leaveAllRooms(): Promise<{ unreachedRoomNames: string[] }> {
    await database.write(['rooms', 'roomMembers'], async (session) => {
      for (const room of await roomStore.listRooms(session)) {
        // A retirement replaces the schedule too, and the other members still need to read it.
        if (room.status !== 'retiring') await endMembership(session, room);
      }
    });
    await sync.waitUntilIdle();
    return database.read(async (session) => ({
      unreachedRoomNames: [
        ...(await listPendingLeaves(session)).map((leave) => leave.roomName),
        ...(await roomStore.listRooms(session)).map((room) => room.name),
      ],
    }));
  }

  return { createRoom, rejoinRoom, startOver, leaveRoom, leaveAllRooms };
}
