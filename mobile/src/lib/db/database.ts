/** The one queue through which every read and write reaches SQLite. */
import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { DatabaseFile, SqlConnection, SqlValue } from '@/lib/ports/storage';
import { DATABASE_TOPICS, type ChangeBus, type ChangeTopic } from './changes';
import { applyMigrations } from './migrations';
import { runInTransaction } from './transaction';

/** What a store function queries through. Valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase;

type Task<T> = (session: Session) => Promise<T>;

/** A task must not call `read` or `write` itself: it would wait for its own lock. */
export interface Database {
  /** Reads are queued too, so none can see a transaction that may still roll back. */
  read<T>(task: Task<T>): Promise<T>;
  /** Runs `task` in a transaction and announces `topics` after the commit. */
  write<T>(topics: readonly ChangeTopic[], task: Task<T>): Promise<T>;
  /** Deletes the database file and opens an empty one. */
  recreate(): Promise<void>;
  close(): Promise<void>;
}

// secure_delete overwrites deleted text; busy_timeout waits for the widget task's connection;
// a cache of up to 16 MB holds ten years of searchable text between key presses.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function openConnection(file: DatabaseFile): Promise<SqlConnection> {
  const connection = await file.open();
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openDatabase(file: DatabaseFile, changes: ChangeBus): Promise<Database> {
  const queue = new Mutex();
  let connection = await openConnection(file);

  const session = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await connection.executeQuery(sql, params);
    // For `get`, Drizzle expects the single row, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });

  async function runTask<T>(task: Task<T>): Promise<T> {
    try {
      return await task(session);
    } catch (error) {
      // Drizzle's wrapper quotes the query parameters, which would put diary text in the log.
      throw error instanceof DrizzleQueryError && error.cause ? error.cause : error;
    }
  }

  return {
    read: (task) => queue.runExclusive(() => runTask(task)),

    async write(topics, task) {
      const result = await queue.runExclusive(() =>
        runInTransaction(connection, () => runTask(task)),
      );
      changes.announce(topics);
      return result;
    },

    async recreate() {
      await queue.runExclusive(async () => {
        await connection.close();
        try {
          await file.delete();
        } finally {
          connection = await openConnection(file);
        }
      });
      changes.announce(DATABASE_TOPICS);
    },

    close: () => queue.runExclusive(() => connection.close()),
  };
}
