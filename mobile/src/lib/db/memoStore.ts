/** The `day_memos` table. */
import { between, eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayKey, DayRange } from '@/lib/domain/days';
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

export async function upsertMemo(session: Session, memo: DayMemo): Promise<void> {
  const row = addSearchText(memo);
  await session
    .insert(memoTable)
    .values(row)
    .onConflictDoUpdate({ target: memoTable.date, set: row });
}

export async function deleteMemo(session: Session, date: DayKey): Promise<void> {
  await session.delete(memoTable).where(eq(memoTable.date, date));
}
