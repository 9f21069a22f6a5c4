/** The `room_members` table: the last fetched schedule of each other member. */
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Member, MemberSummary } from '@/lib/domain/rooms/members';
import type { Session } from './database';

const memberTable = sqliteTable('room_members', {
  roomId: text('room_id').notNull(),
  id: text('id').notNull(),
  colorIndex: integer('color_index').notNull(),
  isCounted: integer('is_counted', { mode: 'boolean' }).notNull(),
  isPresent: integer('is_present', { mode: 'boolean' }).notNull(),
  sequence: integer('sequence'),
  header: text('header', { mode: 'json' }).$type<Member['header']>(),
  blocks: text('blocks', { mode: 'json' }).$type<Member['blocks']>().notNull(),
});

const { roomId: roomIdColumn, ...memberColumns } = getTableColumns(memberTable);
const { blocks, ...summaryColumns } = memberColumns;

export async function listMembers(session: Session, roomId: string): Promise<Member[]> {
  return session.select(memberColumns).from(memberTable).where(eq(roomIdColumn, roomId));
}

export async function listMemberSummaries(
  session: Session,
  roomId: string,
): Promise<MemberSummary[]> {
  return session.select(summaryColumns).from(memberTable).where(eq(roomIdColumn, roomId));
}

export async function saveMembers(
  session: Session,
  roomId: string,
  members: readonly Member[],
): Promise<void> {
  for (const member of members) {
    await session
      .insert(memberTable)
      .values({ ...member, roomId })
      .onConflictDoUpdate({ target: [roomIdColumn, memberTable.id], set: member });
  }
  // A departed member's row is kept only for its sequence number.
  await session
    .delete(memberTable)
    .where(and(eq(memberTable.isPresent, false), isNull(memberTable.sequence)));
}

export async function setMemberCounted(
  session: Session,
  roomId: string,
  memberId: string,
  isCounted: boolean,
): Promise<void> {
  await session
    .update(memberTable)
    .set({ isCounted })
    .where(and(eq(roomIdColumn, roomId), eq(memberTable.id, memberId)));
}
