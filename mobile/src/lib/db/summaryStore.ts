/** The `day_summaries` table. */
import { between, eq, getTableColumns } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayRange } from '@/lib/domain/days';
import { TEXT_SOURCES, type DaySummary } from '@/lib/domain/diary/records';
import type { DiaryText } from '@/lib/domain/summary/diaryText';
import { insertInBatches } from './batches';
import type { Session } from './database';
import { addSearchText } from './searchText';
import { defineReviewColumns, type TextStore } from './textStore';

export type StoredSummary = DaySummary & DiaryText;

export const summaryTable = sqliteTable('day_summaries', {
  date: text('date').primaryKey(),
  searchText: text('search_text').notNull(),
  text: text('text').notNull(),
  source: text('source', { enum: TEXT_SOURCES }).notNull(),
  usedEntryIds: text('used_entry_ids', { mode: 'json' }).$type<string[]>().notNull(),
  usedPhotoIds: text('used_photo_ids', { mode: 'json' }).$type<string[]>().notNull(),
  editedByUser: integer('edited_by_user', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
  ...defineReviewColumns(),
});

const { searchText, sourceHashes, needsReview, ...summaryColumns } = getTableColumns(summaryTable);

export async function listSummaries(
  session: Session,
  { from, to }: DayRange,
): Promise<DaySummary[]> {
  return session
    .select(summaryColumns)
    .from(summaryTable)
    .where(between(summaryTable.date, from, to))
    .orderBy(summaryTable.date);
}

export function insertSummaries(session: Session, summaries: readonly DaySummary[]): Promise<void> {
  return insertInBatches(summaries, (batch) =>
    session.insert(summaryTable).values(batch.map(addSearchText)),
  );
}

export const summaryTextStore: TextStore<StoredSummary> = {
  async findText(session, date) {
    const [summary] = await session
      .select({ ...summaryColumns, sourceHashes })
      .from(summaryTable)
      .where(eq(summaryTable.date, date));
    return summary ?? null;
  },

  async putText(session, summary) {
    const row = { ...addSearchText(summary), needsReview: false };
    await session
      .insert(summaryTable)
      .values(row)
      .onConflictDoUpdate({ target: summaryTable.date, set: row });
  },

  async deleteText(session, date) {
    await session.delete(summaryTable).where(eq(summaryTable.date, date));
  },

  async listPeriodsToReview(session) {
    const rows = await session
      .select({ date: summaryTable.date })
      .from(summaryTable)
      .where(eq(needsReview, true));
    return rows.map((row) => row.date);
  },
};
