/** Runs a task inside one SQLite transaction. */
import type { SqlConnection } from '@/lib/ports/storage';

export async function runInTransaction<T>(
  connection: SqlConnection,
  task: () => Promise<T>,
): Promise<T> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL the transaction is already rolled back, and ROLLBACK would mask the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
