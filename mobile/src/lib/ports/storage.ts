/** The places where the app keeps data: SQLite, key-value stores and files. */

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays in column order. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Requires every connection to be closed. */
  delete(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileReadHandle {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  append(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** A `/`-separated path. The system may clear `cache/`; `documents/` persists. */
export type FilePath = `${'documents' | 'cache'}/${string}`;

export interface FileStore {
  /** A URI that image views, the share sheet and `openReader` accept. Never store it. */
  resolveUri(path: FilePath): Promise<string>;
  exists(path: FilePath): Promise<boolean>;
  /** Names of the direct children; empty when `path` is missing or a file. */
  listDirectory(path: FilePath): Promise<string[]>;
  /** Creates parent directories and replaces an existing file. */
  copyFile(sourceUri: string, destination: FilePath): Promise<void>;
  /** `uri` comes from `resolveUri`. Copy an Android `content://` file first: it may not seek. */
  openReader(uri: string): Promise<FileReadHandle>;
  /** Creates parent directories and replaces an existing file. */
  openWriter(path: FilePath): Promise<FileWriteHandle>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: FilePath): Promise<void>;
}
