/** The `retrospectives` table. */
import { eq, getTableColumns } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TEXT_SOURCES, type MonthStats, type Retrospective } from '@/lib/domain/diary/records';
import type { DiaryText } from '@/lib/domain/summary/diaryText';
import { insertInBatches } from './batches';
import type { Session } from './database';
import { defineReviewColumns, type TextStore } from './textStore';

export type StoredRetrospective = Retrospective & DiaryText;

export const retrospectiveTable = sqliteTable('retrospectives', {
  id: text('id').primaryKey(),
  month: text('month').notNull().unique(),
  stats: text('stats', { mode: 'json' }).$type<MonthStats>().notNull(),
  text: text('text').notNull(),
  source: text('source', { enum: TEXT_SOURCES }).notNull(),
  editedByUser: integer('edited_by_user', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
  ...defineReviewColumns(),
});

const { sourceHashes, needsReview, ...retrospectiveColumns } = getTableColumns(retrospectiveTable);

export async function listRetrospectives(session: Session): Promise<Retrospective[]> {
  return session
    .select(retrospectiveColumns)
    .from(retrospectiveTable)
    .orderBy(retrospectiveTable.month);
}

export function insertRetrospectives(
  session: Session,
  retrospectives: readonly Retrospective[],
): Promise<void> {
  return insertInBatches(retrospectives, (batch) =>
    session.insert(retrospectiveTable).values(batch),
  );
}

export const retrospectiveTextStore: TextStore<StoredRetrospective> = {
  async findText(session, month) {
    const [retrospective] = await session
      .select({ ...retrospectiveColumns, sourceHashes })
      .from(retrospectiveTable)
      .where(eq(retrospectiveTable.month, month));
    return retrospective ?? null;
  },

  // A month keeps the id that it was first saved with.
  async putText(session, { id, ...fields }) {
    await session
      .insert(retrospectiveTable)
      .values({ id, ...fields })
      .onConflictDoUpdate({
        target: retrospectiveTable.month,
        set: { ...fields, needsReview: false },
      });
  },

  async deleteText(session, month) {
    await session.delete(retrospectiveTable).where(eq(retrospectiveTable.month, month));
  },

  async listPeriodsToReview(session) {
    const rows = await session
      .select({ month: retrospectiveTable.month })
      .from(retrospectiveTable)
      .where(eq(needsReview, true));
    return rows.map((row) => row.month);
  },
};
