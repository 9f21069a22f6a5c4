/** Fetches a room's blobs and stores what changed. */
import type { ChangeTopic } from '@/lib/db/changes';
import { listMemberSummaries, saveMembers } from '@/lib/db/roomMemberStore';
import { findRoomByMemberId, updateRoom } from '@/lib/db/roomStore';
import { openBlob, readBlobSequence, type MemberBlob } from '@/lib/domain/rooms/memberBlob';
import { findRetiredBy, listMemberUpdates } from '@/lib/domain/rooms/members';
import type { Room } from '@/lib/domain/rooms/room';
import { RELAY_STATUS, type RoomRelay, type RoomSnapshot } from '@/lib/ports/rooms';
import { hasStatus, requireRelay } from './relayFailures';
import type { RoomContext } from './roomContext';

async function requestSnapshot(relay: RoomRelay, room: Room) {
  try {
    return await relay.getBlobs(room.id, room.etag);
  } catch (error) {
    if (hasStatus(error, RELAY_STATUS.roomNotFound)) return 'notFound';
    throw error;
  }
}

/** Detects a relay that has lost the member's last upload or holds another one. */
function checkOwnBlob(room: Room, blobs: MemberBlob[], roomKey: Uint8Array): Partial<Room> {
  const ownBlob = blobs.find((blob) => blob.memberId === room.memberId);
  if (!ownBlob) return room.status === 'active' ? { needsUpload: true } : {};
  const sequence = readBlobSequence(ownBlob) ?? 0;
  if (sequence === room.sequence) return {};
  // An unauthenticated number could exhaust the sequence range.
  const isAhead = sequence > room.sequence && openBlob(ownBlob, { roomKey, roomId: room.id });
  return isAhead ? { needsUpload: true, sequence } : { needsUpload: true };
}

function checkRetirement({ status }: Room, retiredBy: string | null): Partial<Room> {
  const canRetire = status === 'active' || status === 'paused';
  return canRetire && retiredBy !== null ? { status: 'retired', retiredBy } : {};
}

async function storeSnapshot(
  { database, platform }: RoomContext,
  room: Room,
  roomKey: Uint8Array,
  snapshot: RoomSnapshot,
): Promise<void> {
  const { id: roomId, memberId, kind } = room;
  // Decryption runs outside the database queue, so that saving an entry does not wait for it.
  const storedMembers = await database.read((session) => listMemberSummaries(session, roomId));
  const otherBlobs = snapshot.blobs.filter((blob) => blob.memberId !== memberId);
  const updates = listMemberUpdates(storedMembers, otherBlobs, { roomId, kind, roomKey });
  const retiredBy = findRetiredBy([...updates, ...storedMembers]);

  const topics: ChangeTopic[] = ['roomSync'];
  if (updates.length > 0) topics.push('roomMembers');
  if (retiredBy !== null && room.retiredBy === null) topics.push('rooms');
  await database.write(topics, async (session) => {
    // The room may have been paused, left or wiped during the request.
    const currentRoom = await findRoomByMemberId(session, memberId);
    if (!currentRoom) return;
    await saveMembers(session, roomId, updates);
    await updateRoom(session, memberId, {
      etag: snapshot.etag,
      fetchedAt: platform.clock.now(),
      ...checkOwnBlob(currentRoom, snapshot.blobs, roomKey),
      ...checkRetirement(currentRoom, retiredBy),
    });
  });
}

export async function fetchRoom(
  context: RoomContext,
  room: Room,
  roomKey: Uint8Array,
): Promise<void> {
  const { database, platform } = context;
  const patchRoom = (patch: Partial<Room>) =>
    database.write(['roomSync'], (session) => updateRoom(session, room.memberId, patch));

  const snapshot = await requestSnapshot(requireRelay(platform.rooms), room);
  if (snapshot === 'notModified') return patchRoom({ fetchedAt: platform.clock.now() });
  if (snapshot !== 'notFound') return storeSnapshot(context, room, roomKey, snapshot);
  // The room is new or has expired. The members stay until a fetch lists who remains: a proxy
  // without its relay answers 404 too, and dropping them would make their time look free.
  return patchRoom({
    ...checkOwnBlob(room, [], roomKey),
    fetchedAt: room.fetchedAt ?? platform.clock.now(),
  });
}
