/** The `busy_hours` table, which has at most one row. */
import { getTableColumns } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DayKey } from '@/lib/domain/days';
import type { BusyHours } from '@/lib/domain/rooms/busyHours';
import type { Session } from './database';

const ROW_ID = 1;

const busyHoursTable = sqliteTable('busy_hours', {
  id: integer('id').primaryKey(),
  weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  startMin: integer('start_min').notNull(),
  endMin: integer('end_min').notNull(),
  skippedDates: text('skipped_dates', { mode: 'json' }).$type<DayKey[]>().notNull(),
});

const { id, ...busyHoursColumns } = getTableColumns(busyHoursTable);

export async function findBusyHours(session: Session): Promise<BusyHours | null> {
  const [busyHours] = await session.select(busyHoursColumns).from(busyHoursTable);
  return busyHours ?? null;
}

export async function replaceBusyHours(
  session: Session,
  busyHours: BusyHours | null,
): Promise<void> {
  await session.delete(busyHoursTable);
  if (busyHours) await session.insert(busyHoursTable).values({ ...busyHours, id: ROW_ID });
}
