/** The `retrospectives` table. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TEXT_SOURCES, type MonthStats, type Retrospective } from '@/lib/domain/diary/records';
import { insertInBatches } from './batches';
import type { Session } from './database';

export const retrospectiveTable = sqliteTable('retrospectives', {
  id: text('id').primaryKey(),
  month: text('month').notNull().unique(),
  stats: text('stats', { mode: 'json' }).$type<MonthStats>().notNull(),
  text: text('text').notNull(),
  source: text('source', { enum: TEXT_SOURCES }).notNull(),
  editedByUser: integer('edited_by_user', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
});

export async function listRetrospectives(session: Session): Promise<Retrospective[]> {
  return session.select().from(retrospectiveTable).orderBy(retrospectiveTable.month);
}

export function insertRetrospectives(
  session: Session,
  retrospectives: readonly Retrospective[],
): Promise<void> {
  return insertInBatches(retrospectives, (batch) =>
    session.insert(retrospectiveTable).values(batch),
  );
}
