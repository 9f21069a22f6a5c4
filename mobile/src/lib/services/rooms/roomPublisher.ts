/** Seals and uploads what a room should hold now. */
import { deleteRoom, findRoomByMemberId, updateRoom } from '@/lib/db/roomStore';
import { getNextSequence, NONCE_BYTES } from '@/lib/domain/rooms/envelope';
import { sealSchedule } from '@/lib/domain/rooms/payload';
import type { UploadRecord } from '@/lib/domain/rooms/room';
import { RELAY_STATUS } from '@/lib/ports/rooms';
import type { Credentials } from './credentialStore';
import { hasStatus, requireRelay } from './relayFailures';
import type { RoomContext } from './roomContext';

/**
 * One transaction reads the status with the entries, so an import's diary is never sealed as
 * confirmed. It sets `needsUpload` because a request that fails may still have been stored.
 */
function reserveUpload({ database, planner, platform }: RoomContext, memberId: string) {
  return database.write([], async (session) => {
    const room = await findRoomByMemberId(session, memberId);
    if (!room) return null;
    const { upload } = await planner.readPlan(session, room);
    if (!upload) return null;
    const sequence = getNextSequence(room.sequence, platform.clock.now());
    await updateRoom(session, memberId, { sequence, needsUpload: true, etag: null });
    return { ...upload, room, sequence };
  });
}

async function recordUpload(context: RoomContext, memberId: string, lastUpload: UploadRecord) {
  if (lastUpload.content === 'retirement') {
    // No leave is queued: the blob must stay for the other members to read.
    await context.database.write(['rooms'], (session) => deleteRoom(session, memberId));
    return;
  }
  await context.database.write(['roomSync', 'roomMembers'], (session) =>
    updateRoom(session, memberId, { lastUpload, needsUpload: false }),
  );
}

function recordRefusal({ database }: RoomContext, memberId: string, status: 'full' | 'removed') {
  return database.write(['rooms'], async (session) => {
    const room = await findRoomByMemberId(session, memberId);
    if (room?.status === 'retiring') await deleteRoom(session, memberId);
    else await updateRoom(session, memberId, { status });
  });
}

/** Does nothing when the relay is up to date. Each call seals anew, with a fresh nonce. */
export async function publishRoom(
  context: RoomContext,
  memberId: string,
  { roomKey, memberSecret }: Credentials,
): Promise<void> {
  const reservation = await reserveUpload(context, memberId);
  if (!reservation) return;
  const { room, schedule, record, sequence } = reservation;
  const envelope = sealSchedule(
    schedule,
    { kind: room.kind, roomKey, roomId: room.id, memberId },
    { sequence, nonce: context.platform.random.generateBytes(NONCE_BYTES) },
  );
  try {
    await requireRelay(context.platform.rooms).putBlob(room.id, memberId, envelope, memberSecret);
  } catch (error) {
    if (hasStatus(error, RELAY_STATUS.roomFull)) return recordRefusal(context, memberId, 'full');
    if (hasStatus(error, RELAY_STATUS.memberLeft))
      return recordRefusal(context, memberId, 'removed');
    throw error;
  }
  await recordUpload(context, memberId, record);
}
