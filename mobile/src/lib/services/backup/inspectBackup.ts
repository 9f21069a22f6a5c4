/** Validates everything in a backup except the photos' checksums, which extraction verifies. */
import { resolveLayout } from '@/lib/domain/backup/layout';
import {
  assertSizeWithin,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
  MAX_TOTAL_PHOTO_BYTES,
} from '@/lib/domain/backup/limits';
import type { FileReadHandle } from '@/lib/ports/storage';
import type { Checkpoint } from './checkpoint';
import { parseDataFile, type BackupData } from './dataFile';
import { listZipEntries, type ZipEntry } from './zip/directory';
import { extractEntry } from './zip/extract';

interface BackupContents {
  data: BackupData;
  photoFiles: { fileName: string; entry: ZipEntry }[];
}

export async function inspectBackup(
  zip: FileReadHandle,
  checkpoint: Checkpoint,
): Promise<BackupContents> {
  const { dataEntry, requirePhotoEntry } = resolveLayout(await listZipEntries(zip, checkpoint));

  assertSizeWithin(dataEntry.size, MAX_DATA_BYTES);
  const chunks: Uint8Array[] = [];
  await extractEntry(zip, dataEntry, checkpoint, (chunk) => void chunks.push(chunk));
  const data = await parseDataFile(chunks, checkpoint);

  const missingFileNames = new Set(data.missingPhotoFiles);
  const photoFiles = data.diary.photos
    .filter(({ fileName }) => !missingFileNames.has(fileName))
    .map(({ fileName }) => ({ fileName, entry: requirePhotoEntry(fileName) }));

  let totalBytes = 0;
  for (const { entry } of photoFiles) {
    assertSizeWithin(entry.size, MAX_PHOTO_BYTES);
    totalBytes += entry.size;
  }
  assertSizeWithin(totalBytes, MAX_TOTAL_PHOTO_BYTES);
  return { data, photoFiles };
}
