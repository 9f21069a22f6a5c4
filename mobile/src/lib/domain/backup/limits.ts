/** The limits of a backup. Each is checked against a declared size, before the content is read. */
import { BackupError } from './problems';

export const KILOBYTE = 1000;
export const MEGABYTE = 1000 * KILOBYTE;
export const GIGABYTE = 1000 * MEGABYTE;

/** Below the longest string that Hermes can hold. */
export const MAX_DATA_BYTES = 200 * MEGABYTE;
export const MAX_PHOTO_BYTES = 64 * MEGABYTE;
export const MAX_TOTAL_PHOTO_BYTES = 500 * GIGABYTE;
export const MAX_RECORDS_PER_KIND = 400_000;

/** macOS adds one metadata entry for each file that it packs. */
export const MAX_ZIP_ENTRIES = 1_000_000;
export const MAX_ZIP_DIRECTORY_BYTES = 200 * MEGABYTE;

export function assertSizeWithin(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) throw new BackupError({ reason: 'tooLarge', maxBytes });
}

export function assertCountWithin(count: number, maxCount: number): void {
  if (count > maxCount) throw new BackupError({ reason: 'tooManyItems', maxCount });
}
