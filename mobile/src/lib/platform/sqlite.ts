/** The database file on expo-sqlite. */
import { Semaphore } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile, SqlValue } from '@/lib/ports/storage';

const DATABASE_NAME = 'galpi.db';
const MAX_CONNECTION_COUNT = 8;

// expo-sqlite refuses to delete an open database, and the widget task opens its own connection.
// A connection holds one permit, and a delete waits for all of them.
const connectionPermits = new Semaphore(MAX_CONNECTION_COUNT);

/** On iOS, expo-sqlite would cut text off at a NUL character. */
function removeNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

async function executeQuery(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
      params.map(removeNul),
    );
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const sqliteDatabaseFile: DatabaseFile = {
  async open() {
    const [, releasePermit] = await connectionPermits.acquire();
    // A shared connection would let the widget task read, or close, the app's open transaction.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }).catch(
      (error: unknown) => {
        releasePermit();
        throw error;
      },
    );
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery: (sql, params) => executeQuery(database, sql, params),
      close: () => database.closeAsync().finally(releasePermit),
    };
  },
  delete: () =>
    connectionPermits.runExclusive(() => deleteDatabaseAsync(DATABASE_NAME), MAX_CONNECTION_COUNT),
};
