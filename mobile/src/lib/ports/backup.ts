/** What export, import and delete-all need from the system. */
import type { FilePath } from './storage';

export interface PickedFile {
  /** Puts a private, seekable copy at `destination`. Call it at most once. */
  copyTo(destination: FilePath): Promise<void>;
}

export interface BackupPorts {
  /** Resolves to null when the owner closes the picker. */
  pickZip(): Promise<PickedFile | null>;
  /** Resolves when the share sheet closes, whether or not the file was saved. */
  shareZip(path: FilePath): Promise<void>;
  /** A locked screen suspends the app, and with it a long export or import. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Removes the copies of photos that image views keep in memory and on disk. */
  clearImageCaches(): Promise<void>;
}
