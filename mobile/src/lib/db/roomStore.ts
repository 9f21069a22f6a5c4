/** The `rooms` table. Writes go by member id, so none can reach a later membership of the room. */
import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  Room,
  RoomKind,
  RoomStatus,
  SlotPreferences,
  UploadRecord,
} from '@/lib/domain/rooms/room';
import type { Session } from './database';

const roomTable = sqliteTable('rooms', {
  id: text('id').primaryKey(),
  memberId: text('member_id').notNull(),
  kind: text('kind').$type<RoomKind>().notNull(),
  name: text('name').notNull(),
  label: text('label').notNull(),
  status: text('status').$type<RoomStatus>().notNull(),
  joinedAt: integer('joined_at').notNull(),
  confirmedAt: integer('confirmed_at'),
  retiredBy: text('retired_by'),
  sharesBusyHours: integer('shares_busy_hours', { mode: 'boolean' }).notNull(),
  isSelfCounted: integer('is_self_counted', { mode: 'boolean' }).notNull(),
  slotPreferences: text('slot_preferences', { mode: 'json' }).$type<SlotPreferences>().notNull(),
  sequence: integer('sequence').notNull(),
  needsUpload: integer('needs_upload', { mode: 'boolean' }).notNull(),
  etag: text('etag'),
  fetchedAt: integer('fetched_at'),
  lastUpload: text('last_upload', { mode: 'json' }).$type<UploadRecord>(),
});

/** In the order of insertion. */
export async function listRooms(session: Session): Promise<Room[]> {
  return session
    .select()
    .from(roomTable)
    .orderBy(sql`rowid`);
}

export async function findRoom(session: Session, roomId: string): Promise<Room | null> {
  const [room] = await session.select().from(roomTable).where(eq(roomTable.id, roomId));
  return room ?? null;
}

/** The error omits `roomId`, which is enough to download the room's blobs. */
export async function requireRoom(session: Session, roomId: string): Promise<Room> {
  const room = await findRoom(session, roomId);
  if (!room) throw new Error('No room has the given roomId');
  return room;
}

export async function findRoomByMemberId(session: Session, memberId: string): Promise<Room | null> {
  const [room] = await session.select().from(roomTable).where(eq(roomTable.memberId, memberId));
  return room ?? null;
}

export async function insertRoom(session: Session, room: Room): Promise<void> {
  await session.insert(roomTable).values(room);
}

export async function updateRoom(
  session: Session,
  memberId: string,
  patch: Partial<Room>,
): Promise<void> {
  await session.update(roomTable).set(patch).where(eq(roomTable.memberId, memberId));
}

/** Also deletes the room's members. */
export async function deleteRoom(session: Session, memberId: string): Promise<void> {
  await session.delete(roomTable).where(eq(roomTable.memberId, memberId));
}

/**
 * Each active room then sends a withdrawal, and nothing more until its Share Preview is confirmed.
 * The caller's write must announce the `rooms` topic.
 */
export async function pauseAllRooms(session: Session): Promise<void> {
  await session.update(roomTable).set({ status: 'paused' }).where(eq(roomTable.status, 'active'));
}

export async function disableBusyHoursInAllRooms(session: Session): Promise<void> {
  await session.update(roomTable).set({ sharesBusyHours: false });
}
