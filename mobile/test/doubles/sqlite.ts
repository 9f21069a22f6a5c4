/** Real SQLite for Node, behind the same port as the phone's. */
import { rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { DatabaseFile, SqlValue } from '@/lib/ports/storage';

export interface NodeDatabaseFile extends DatabaseFile {
  path: string;
  /** Called before each statement. A test throws from it to inject a failure. */
  beforeStatement?: (sql: string) => void;
}

export function createNodeDatabaseFile(path: string): NodeDatabaseFile {
  const file: NodeDatabaseFile = {
    path,
    async open() {
      const sqlite = new Sqlite(path);
      // Tests never cut the power, and fsync would dominate their run time.
      sqlite.pragma('synchronous = OFF');
      return {
        async executeScript(sql) {
          file.beforeStatement?.(sql);
          sqlite.exec(sql);
        },
        async executeQuery(sql, params) {
          file.beforeStatement?.(sql);
          const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
          // Copied because the addon's arrays belong to another realm under Jest.
          if (statement.reader) return [...statement.raw().all(...params)];
          statement.run(...params);
          return [];
        },
        async close() {
          sqlite.close();
        },
      };
    },
    delete: async () => rmSync(path),
  };
  return file;
}
