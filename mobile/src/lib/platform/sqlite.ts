/** The database file on expo-sqlite. */
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { DatabaseFile, SqlValue } from '@/lib/ports/storage';

const DATABASE_NAME = 'galpi.db';

async function executeQuery(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const sqliteDatabaseFile: DatabaseFile = {
  async open() {
    // A shared connection would let the widget task read, or close, the app's open transaction.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      executeQuery: (sql, params) => executeQuery(database, sql, params),
      close: () => database.closeAsync(),
    };
  },
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
