/** The `entries` table. */
import { and, between, eq, getTableColumns, gte, inArray, isNotNull } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayKey, DayRange } from '@/lib/domain/days';
import type { AlarmOffset, Entry } from '@/lib/domain/entries';
import { insertInBatches } from './batches';
import type { Session } from './database';
import { addSearchText } from './searchText';

export const entryTable = sqliteTable('entries', {
  id: text('id').primaryKey(),
  date: text('date').notNull(),
  searchText: text('search_text').notNull(),
  text: text('text').notNull(),
  startMin: integer('start_min'),
  endMin: integer('end_min'),
  alarmOffsetMin: integer('alarm_offset_min').$type<AlarmOffset>(),
  done: integer('done', { mode: 'boolean' }).notNull(),
  doneAt: integer('done_at'),
  excludedFromShare: integer('excluded_from_share', { mode: 'boolean' }).notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
});

const { searchText, ...entryColumns } = getTableColumns(entryTable);

// SQLite sorts NULL first, which puts all-day entries at the top of their day.
const TIME_ORDER = [entryTable.date, entryTable.startMin, entryTable.createdAt];
const HAS_ACTIVE_ALARM = and(isNotNull(entryTable.alarmOffsetMin), eq(entryTable.done, false));

export async function findEntry(session: Session, id: string): Promise<Entry | null> {
  const [entry] = await session.select(entryColumns).from(entryTable).where(eq(entryTable.id, id));
  return entry ?? null;
}

export async function listEntries(session: Session, { from, to }: DayRange): Promise<Entry[]> {
  return session
    .select(entryColumns)
    .from(entryTable)
    .where(between(entryTable.date, from, to))
    .orderBy(...TIME_ORDER);
}

/** The dates of the first `limit` undone entries with an alarm, on or after `from`. */
export async function listAlarmDates(
  session: Session,
  from: DayKey,
  limit: number,
): Promise<DayKey[]> {
  const rows = await session
    .select({ date: entryTable.date })
    .from(entryTable)
    .where(and(gte(entryTable.date, from), HAS_ACTIVE_ALARM))
    .orderBy(entryTable.date)
    .limit(limit);
  return rows.map((row) => row.date);
}

export function insertEntries(session: Session, entries: readonly Entry[]): Promise<void> {
  return insertInBatches(entries, (batch) =>
    session.insert(entryTable).values(batch.map(addSearchText)),
  );
}

export async function updateEntry(session: Session, entry: Entry): Promise<void> {
  await session.update(entryTable).set(addSearchText(entry)).where(eq(entryTable.id, entry.id));
}

export async function deleteEntries(session: Session, ids: readonly string[]): Promise<Entry[]> {
  return session.delete(entryTable).where(inArray(entryTable.id, ids)).returning(entryColumns);
}
