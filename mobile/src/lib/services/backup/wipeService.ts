/** Erases everything that the app stores on the phone. */
import { deleteAppState, getAppState, setAppState } from '@/lib/db/appStateStore';
import { THUMBNAIL_ROOT } from '@/lib/db/photoStore';
import type { ServiceContext } from '@/lib/services/context';
import { attemptStep } from './job';
import {
  EXPORT_DIRECTORY,
  IMPORT_DIRECTORY,
  listPhotoDirectories,
  removeDirectory,
} from './workFiles';

export function createWipeService({ database, platform, secrets, settings }: ServiceContext) {
  const { files, logger } = platform;

  async function removeSecrets(): Promise<void> {
    for (const key of await secrets.listSecretKeys()) await secrets.removeSecret(key);
  }

  async function removePhotos(): Promise<void> {
    for (const directory of await listPhotoDirectories(files)) {
      await removeDirectory(platform, directory);
    }
  }

  /** Covers the pickers' temporary files and the HTTP cache. */
  async function clearCacheDirectory(): Promise<void> {
    for (const name of await files.listDirectory('cache/')) {
      // iOS keeps directories of its own here, which an app may not delete.
      await attemptStep(logger, 'remove cached files', () =>
        removeDirectory(platform, `cache/${name}`),
      );
    }
  }

  // Files go before the stores, whose own writes need free space. The database goes last, because
  // it holds the marker by which a killed wipe is resumed.
  const steps: Record<string, () => Promise<void>> = {
    'remove notifications': () => platform.alarms.removeAll(),
    'remove photos': removePhotos,
    'remove thumbnails': () => files.remove(THUMBNAIL_ROOT),
    'remove exported backup': () => files.remove(EXPORT_DIRECTORY),
    'remove picked backup': () => files.remove(IMPORT_DIRECTORY),
    'clear image caches': () => platform.backup.clearImageCaches(),
    'clear cache directory': clearCacheDirectory,
    'remove secrets': removeSecrets,
    'clear settings': settings.clearSettings,
    'recreate database': () => database.recreate(),
  };

  /** Attempts every step, then throws if any of them failed. */
  async function wipeLocalData(): Promise<void> {
    // A full disk may refuse the marker, and must not prevent the deletion that frees it.
    await attemptStep(logger, 'set wipe marker', () =>
      database.write([], (session) => setAppState(session, 'pendingWipe', 'true')),
    );
    const failedOperations: string[] = [];
    for (const [operation, step] of Object.entries(steps)) {
      if (!(await attemptStep(logger, operation, step))) failedOperations.push(operation);
    }
    if (failedOperations.length === 0) return;

    // A remaining marker would make the next launch erase what the owner writes from now on.
    await database.write([], (session) => deleteAppState(session, 'pendingWipe'));
    throw new Error(`Wipe failed to: ${failedOperations.join(', ')}`);
  }

  async function resumeWipe(): Promise<void> {
    const marker = await database.read((session) => getAppState(session, 'pendingWipe'));
    if (marker !== null) await wipeLocalData();
  }

  return { wipeLocalData, resumeWipe };
}
