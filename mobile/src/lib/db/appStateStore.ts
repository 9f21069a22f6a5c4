/** The `app_state` table: small values that must change in the same transaction as data. */
import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Session } from './database';

type AppStateKey = 'photoDirectory' | 'pendingSettings' | 'pendingWipe';

const appStateTable = sqliteTable('app_state', {
  key: text('key').$type<AppStateKey>().primaryKey(),
  value: text('value').notNull(),
});

export async function getAppState(session: Session, key: AppStateKey): Promise<string | null> {
  const [row] = await session.select().from(appStateTable).where(eq(appStateTable.key, key));
  return row?.value ?? null;
}

export async function setAppState(
  session: Session,
  key: AppStateKey,
  value: string,
): Promise<void> {
  await session
    .insert(appStateTable)
    .values({ key, value })
    .onConflictDoUpdate({ target: appStateTable.key, set: { value } });
}

export async function deleteAppState(session: Session, key: AppStateKey): Promise<void> {
  await session.delete(appStateTable).where(eq(appStateTable.key, key));
}
