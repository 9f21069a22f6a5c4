/** Queries across everything that a day can hold. */
import { desc, lte } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';
import type { DayKey } from '@/lib/domain/days';
import type { Session } from './database';
import { entryTable } from './entryStore';
import { memoTable } from './memoStore';
import { photoTable } from './photoStore';
import { summaryTable } from './summaryStore';

export type RecordTable =
  typeof entryTable | typeof photoTable | typeof summaryTable | typeof memoTable;

/** The latest `limit` days up to `lastDay` that hold any record, newest first. */
export async function listRecordedDays(
  session: Session,
  lastDay: DayKey,
  limit: number,
): Promise<DayKey[]> {
  const selectDates = (table: RecordTable) =>
    session.select({ date: table.date }).from(table).where(lte(table.date, lastDay));
  // SQLite merges the four date indexes and stops at `limit`, whatever the diary's length.
  const rows = await union(
    selectDates(entryTable),
    selectDates(photoTable),
    selectDates(summaryTable),
    selectDates(memoTable),
  )
    .orderBy(({ date }) => desc(date))
    .limit(limit);
  return rows.map((row) => row.date);
}
