/** The part of expo-sqlite that the adapter calls, on an in-memory SQLite database. */
import type { SqlValue } from '@/lib/ports/storage';
import { createNodeDatabaseFile } from './sqlite';

export async function openDatabaseAsync() {
  const connection = await createNodeDatabaseFile(':memory:').open();
  return {
    execAsync: (sql: string) => connection.executeScript(sql),
    closeAsync: () => connection.close(),
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(params: SqlValue[]) {
        const rows = await connection.executeQuery(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
