/** All SQL on rooms, prepared once for each connection. Only the database's clock is used. */
import { and, eq, gt, isNotNull, isNull, lt, lte, ne, or, sql } from 'drizzle-orm';
import { memoizeByObject } from '../common/memoize';
import type { Connection } from '../database/database.service';
import { roomMembers } from '../database/schema';

const roomId = sql.placeholder('roomId');
const memberId = sql.placeholder('memberId');
const sequence = sql`${sql.placeholder('sequence')}`;
const ciphertext = sql`${sql.placeholder('ciphertext')}`;
// 35 days, in hours: the length of a day would depend on the database's time zone.
const expiresAt = sql`now() + 35 * interval '24 hours'`;

const blobValues = { sequence, ciphertext, expiresAt };
const markerValues = { sequence: null, ciphertext: null, expiresAt };
const primaryKey = [roomMembers.roomId, roomMembers.memberId];

const isInRoom = eq(roomMembers.roomId, roomId);
const isMember = and(isInRoom, eq(roomMembers.memberId, memberId));
const isBlob = isNotNull(roomMembers.ciphertext);
const isMarker = isNull(roomMembers.ciphertext);
const isLive = gt(roomMembers.expiresAt, sql`now()`);
const isExpired = lte(roomMembers.expiresAt, sql`now()`);
const hasLowerSequence = lt(roomMembers.sequence, sequence);

// These columns are null only in markers, which `isBlob` excludes.
const blobDigest = sql<Buffer>`${roomMembers.digest}`;
const blobCiphertext = sql<Buffer>`${roomMembers.ciphertext}`;

function prepareStatements(connection: Connection) {
  const expiredKeys = connection
    .select({ roomId: roomMembers.roomId, memberId: roomMembers.memberId })
    .from(roomMembers)
    .where(isExpired)
    .orderBy(roomMembers.expiresAt)
    .limit(sql.placeholder('batchSize'))
    .for('update', { skipLocked: true });

  return {
    selectDigests: connection
      .select({ digest: blobDigest })
      .from(roomMembers)
      .where(and(isInRoom, isBlob, isLive))
      .orderBy(roomMembers.memberId)
      .prepare('select_digests'),

    selectBlobs: connection
      .select({ memberId: roomMembers.memberId, digest: blobDigest, ciphertext: blobCiphertext })
      .from(roomMembers)
      .where(and(isInRoom, isBlob, isLive))
      .orderBy(roomMembers.memberId)
      .prepare('select_blobs'),

    selectMarker: connection
      .select({ memberId: roomMembers.memberId })
      .from(roomMembers)
      .where(and(isMember, isMarker, isLive))
      .prepare('select_marker'),

    selectOtherMembers: connection
      .select({ memberId: roomMembers.memberId })
      .from(roomMembers)
      .where(and(isInRoom, isBlob, ne(roomMembers.memberId, memberId)))
      .prepare('select_other_members'),

    updateLiveBlob: connection
      .update(roomMembers)
      .set(blobValues)
      .where(and(isMember, isLive, hasLowerSequence))
      .prepare('update_live_blob'),

    upsertBlob: connection
      .insert(roomMembers)
      .values({ roomId, memberId, ...blobValues })
      .onConflictDoUpdate({
        target: primaryKey,
        set: blobValues,
        setWhere: or(isExpired, hasLowerSequence),
      })
      .prepare('upsert_blob'),

    upsertMarker: connection
      .insert(roomMembers)
      .values({ roomId, memberId, ...markerValues })
      .onConflictDoUpdate({ target: primaryKey, set: markerValues })
      .prepare('upsert_marker'),

    deleteExpiredBlobsInRoom: connection
      .delete(roomMembers)
      .where(and(isInRoom, isBlob, isExpired))
      .prepare('delete_expired_blobs_in_room'),

    deleteExpiredBatch: connection
      .delete(roomMembers)
      .where(sql`${primaryKey} in ${expiredKeys}`)
      .prepare('delete_expired_batch'),
  };
}

export const getStatements = memoizeByObject(prepareStatements);

/** Runs `operation` in a transaction that excludes the room's other joins and leaves. */
export function runWithRoomLock<Result>(
  connection: Connection,
  lockedRoomId: Buffer,
  operation: () => Promise<Result>,
): Promise<Result> {
  return connection.transaction(
    async (transaction) => {
      // An advisory lock, because a new room has no row to lock.
      await transaction.execute(
        sql`select pg_advisory_xact_lock(${lockedRoomId.readBigInt64BE()})`,
      );
      return operation();
    },
    // Under a stricter level, the snapshot would predate the lock and miss the last join.
    { isolationLevel: 'read committed' },
  );
}
