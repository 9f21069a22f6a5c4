/** The temporary files of exports and imports, and their removal. */
import { getPhotoDirectory, PHOTO_ROOT } from '@/lib/db/photoStore';
import type { Platform } from '@/lib/ports/platform';
import type { FilePath, FileReadHandle, FileStore, FileWriteHandle } from '@/lib/ports/storage';
import type { ServiceContext } from '@/lib/services/context';
import { createCheckpoint } from './checkpoint';
import { attemptStep } from './job';

export const EXPORT_DIRECTORY = 'cache/backup-export';
export const IMPORT_DIRECTORY = 'cache/backup-import';

export async function withReader<Result>(
  files: FileStore,
  path: FilePath,
  task: (reader: FileReadHandle) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(await files.resolveUri(path));
  return task(reader).finally(() => reader.close());
}

export async function withWriter<Result>(
  files: FileStore,
  path: FilePath,
  task: (writer: FileWriteHandle) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(path);
  return task(writer).finally(() => writer.close());
}

/** File by file, because one recursive delete of thousands of photos blocks the screen. */
export async function removeDirectory(
  { clock, files }: Platform,
  directory: FilePath,
): Promise<void> {
  const checkpoint = createCheckpoint(clock);
  for (const name of await files.listDirectory(directory)) {
    await files.remove(`${directory}/${name}`);
    await checkpoint();
  }
  await files.remove(directory);
}

/** A failure is only logged: the next launch lists what remains as stale. */
export async function discardDirectories(
  platform: Platform,
  directories: FilePath[],
): Promise<void> {
  for (const directory of directories) {
    await attemptStep(platform.logger, 'remove unused backup files', () =>
      removeDirectory(platform, directory),
    );
  }
}

export async function listPhotoDirectories(files: FileStore): Promise<FilePath[]> {
  const names = await files.listDirectory(PHOTO_ROOT);
  return names.map((name): FilePath => `${PHOTO_ROOT}/${name}`);
}

/** Every work directory and every photo directory but the diary's. No import may be staged. */
export async function listStaleDirectories(context: ServiceContext): Promise<FilePath[]> {
  const { files } = context.platform;
  const currentDirectory = await context.database.read(getPhotoDirectory);
  const directories = await listPhotoDirectories(files);
  for (const directory of [EXPORT_DIRECTORY, IMPORT_DIRECTORY] as const) {
    if (await files.exists(directory)) directories.push(directory);
  }
  return directories.filter((directory) => directory !== currentDirectory);
}
