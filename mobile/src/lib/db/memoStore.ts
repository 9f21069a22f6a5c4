/** The `day_memos` table. */
import { between } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayRange } from '@/lib/domain/days';
import type { DayMemo } from '@/lib/domain/diary/records';
import { insertInBatches } from './batches';
import type { Session } from './database';
import { addSearchText } from './searchText';

export const memoTable = sqliteTable('day_memos', {
  date: text('date').primaryKey(),
  searchText: text('search_text').notNull(),
  text: text('text').notNull(),
});

export async function listMemos(session: Session, { from, to }: DayRange): Promise<DayMemo[]> {
  return session
    .select({ date: memoTable.date, text: memoTable.text })
    .from(memoTable)
    .where(between(memoTable.date, from, to))
    .orderBy(memoTable.date);
}

export function insertMemos(session: Session, memos: readonly DayMemo[]): Promise<void> {
  return insertInBatches(memos, (batch) =>
    session.insert(memoTable).values(batch.map(addSearchText)),
  );
}
