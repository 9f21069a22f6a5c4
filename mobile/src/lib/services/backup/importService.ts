/** Restores a backup in two steps: stage it beside the diary, then switch over in one transaction. */
import { deleteAppState, getAppState, setAppState } from '@/lib/db/appStateStore';
import { DATABASE_TOPICS } from '@/lib/db/changes';
import { getPhotoDirectory, PHOTO_ROOT } from '@/lib/db/photoStore';
import { listRooms, pauseAllRooms } from '@/lib/db/roomStore';
import {
  countEntriesUpdatedAfter,
  countStoredRecords,
  replaceDiary,
} from '@/lib/db/wholeDiaryStore';
import { countRecords, type RecordCounts } from '@/lib/domain/backup/diary';
import { BackupError } from '@/lib/domain/backup/problems';
import type { PickedFile } from '@/lib/ports/backup';
import type { FilePath, FileReadHandle } from '@/lib/ports/storage';
import type { ServiceContext } from '@/lib/services/context';
import type { Settings } from '@/schemas/settings';
import type { BackupData } from './dataFile';
import { inspectBackup } from './inspectBackup';
import { attemptStep, type Job } from './job';
import {
  discardDirectories,
  IMPORT_DIRECTORY,
  listStaleDirectories,
  removeDirectory,
  withReader,
  withWriter,
} from './workFiles';
import { extractEntry } from './zip/extract';

const PICKED_ZIP_PATH = `${IMPORT_DIRECTORY}/picked.zip` as const;

export interface ImportPreview {
  exportedAt: number;
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
  /** Entries on the phone that were written or changed after `exportedAt`. */
  newerEntryCount: number;
  missingPhotoCount: number;
  activeRoomCount: number;
}

export function createImportService(context: ServiceContext) {
  const { database, platform, settings } = context;
  const { files, logger } = platform;
  let staged: { data: BackupData; directoryName: string } | null = null;

  async function extractBackup(zip: FileReadHandle, directoryName: string, job: Job) {
    const { data, photoFiles } = await inspectBackup(zip, job.checkpoint);
    for (const [index, { fileName, entry }] of photoFiles.entries()) {
      await withWriter(files, `${PHOTO_ROOT}/${directoryName}/${fileName}`, (output) =>
        extractEntry(zip, entry, job.checkpoint, (chunk) => output.append(chunk)),
      );
      job.reportProgress({ completedCount: index + 1, totalCount: photoFiles.length });
    }
    return data;
  }

  function buildPreview(data: BackupData): Promise<ImportPreview> {
    return database.read(async (session) => ({
      exportedAt: data.exportedAt,
      backupCounts: countRecords(data.diary),
      currentCounts: await countStoredRecords(session),
      newerEntryCount: await countEntriesUpdatedAfter(session, data.exportedAt),
      missingPhotoCount: data.missingPhotoFiles.length,
      activeRoomCount: (await listRooms(session)).filter((room) => room.status === 'active').length,
    }));
  }

  async function removeStagedPhotos(directoryName: string): Promise<void> {
    await attemptStep(logger, 'remove staged photos', async () => {
      const directory: FilePath = `${PHOTO_ROOT}/${directoryName}`;
      // A COMMIT that reported an I/O error may still have taken effect.
      const isInUse = directory === (await database.read(getPhotoDirectory));
      if (!isInUse) await removeDirectory(platform, directory);
    });
  }

  async function discardImport(): Promise<void> {
    if (!staged) return;
    const { directoryName } = staged;
    staged = null;
    await removeStagedPhotos(directoryName);
  }

  /** Verifies and stages in one pass over the photos. The diary is not changed. */
  async function stageImport(pickedFile: PickedFile, job: Job): Promise<ImportPreview> {
    await discardImport();
    const directoryName = platform.random.generateId();
    try {
      await pickedFile.copyTo(PICKED_ZIP_PATH).catch((error: unknown) => {
        throw new BackupError({ reason: 'unreadable' }, { cause: error });
      });
      const data = await withReader(files, PICKED_ZIP_PATH, (zip) =>
        extractBackup(zip, directoryName, job),
      );
      const preview = await buildPreview(data);
      await job.checkpoint();
      staged = { data, directoryName };
      return preview;
    } catch (error) {
      await removeStagedPhotos(directoryName);
      throw error;
    } finally {
      await discardDirectories(platform, [IMPORT_DIRECTORY]);
    }
  }

  async function applyPendingSettings(): Promise<void> {
    const json = await database.read((session) => getAppState(session, 'pendingSettings'));
    if (json === null) return;
    await settings.updateSettings(JSON.parse(json) as Partial<Settings>);
    await database.write([], (session) => deleteAppState(session, 'pendingSettings'));
  }

  /** Rejects only when the diary is unchanged; the import then stays staged for another attempt. */
  async function commitImport(): Promise<void> {
    if (!staged) throw new Error('commitImport requires a staged import');
    const { data, directoryName } = staged;
    const pendingSettings: Partial<Settings> = { ...data.settings, lastExportAt: data.exportedAt };
    await database.write(DATABASE_TOPICS, async (session) => {
      await replaceDiary(session, data.diary);
      await setAppState(session, 'photoDirectory', directoryName);
      await setAppState(session, 'pendingSettings', JSON.stringify(pendingSettings));
      await pauseAllRooms(session);
    });
    staged = null;

    // The next launch repeats both steps. Alarms, rooms and widgets follow the announced topics.
    await attemptStep(logger, 'apply imported settings', applyPendingSettings);
    await attemptStep(logger, 'remove replaced photos', async () =>
      discardDirectories(platform, await listStaleDirectories(context)),
    );
  }

  return { stageImport, commitImport, discardImport, applyPendingSettings };
}
