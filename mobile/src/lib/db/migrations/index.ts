/** Numbered migrations. `PRAGMA user_version` holds how many have been applied. */
import { NewerDatabaseError } from '@/lib/domain/errors';
import type { SqlConnection } from '@/lib/ports/storage';
import { runInTransaction } from '@/lib/db/transaction';
import { ENTRIES_MIGRATION } from './001-entries';
import { ROOMS_MIGRATION } from './002-rooms';
import { DIARY_MIGRATION } from './003-diary';
import { TEXT_SOURCES_MIGRATION } from './004-text-sources';

/** Append only: a released migration never changes. */
const MIGRATIONS = [ENTRIES_MIGRATION, ROOMS_MIGRATION, DIARY_MIGRATION, TEXT_SOURCES_MIGRATION];

async function listPendingMigrations(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);
  }
  return MIGRATIONS.slice(storedVersion);
}

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  if ((await listPendingMigrations(connection)).length === 0) return;
  await runInTransaction(connection, async () => {
    // Listed again under the write lock: the widget task may have migrated in the meantime.
    for (const migration of await listPendingMigrations(connection)) {
      await connection.executeScript(migration);
    }
    await connection.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
