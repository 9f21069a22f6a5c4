/** The `pending_leaves` table: blobs that are still to be deleted from the relay. */
import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Room } from '@/lib/domain/rooms/room';
import type { Session } from './database';

const pendingLeaveTable = sqliteTable('pending_leaves', {
  memberId: text('member_id').primaryKey(),
  roomId: text('room_id').notNull(),
  roomName: text('room_name').notNull(),
});

export type PendingLeave = typeof pendingLeaveTable.$inferSelect;

export async function listPendingLeaves(session: Session): Promise<PendingLeave[]> {
  return session.select().from(pendingLeaveTable);
}

/** Does nothing for a member who never attempted an upload: the relay must not learn of them. */
export async function queueLeave(session: Session, room: Room): Promise<void> {
  if (room.sequence === 0) return;
  await session
    .insert(pendingLeaveTable)
    .values({ memberId: room.memberId, roomId: room.id, roomName: room.name });
}

export async function deletePendingLeave(session: Session, memberId: string): Promise<void> {
  await session.delete(pendingLeaveTable).where(eq(pendingLeaveTable.memberId, memberId));
}
