/** Export, import and delete-all. They run one at a time, because they share directories. */
import { Mutex } from 'async-mutex';
import { countStoredRecords } from '@/lib/db/wholeDiaryStore';
import type { PickedFile } from '@/lib/ports/backup';
import type { ServiceContext } from '@/lib/services/context';
import type { Reconciler } from '@/lib/services/reconciler';
import type { createRoomServices } from '@/lib/services/rooms';
import { createExportService } from './exportService';
import { createImportService } from './importService';
import { attemptStep, runJob, type Job, type JobOptions } from './job';
import { createWipeService } from './wipeService';
import { discardDirectories, listStaleDirectories } from './workFiles';

interface BackupDependencies {
  alarms: Reconciler;
  widgets: Reconciler;
  rooms: ReturnType<typeof createRoomServices>;
}

export function createBackupServices(
  context: ServiceContext,
  { alarms, rooms, widgets }: BackupDependencies,
) {
  const { database, platform } = context;
  const queue = new Mutex();
  const exporter = createExportService(context);
  const importer = createImportService(context);
  const wiper = createWipeService(context);
  let pendingCommit: Promise<void> | null = null;

  function enqueueJob<Result>(options: JobOptions, task: (job: Job) => Promise<Result>) {
    return queue.runExclusive(() => runJob(platform, options, task));
  }

  /** A second call joins the first. On its own it would report that the restore had failed. */
  function commitImport(): Promise<void> {
    pendingCommit ??= queue.runExclusive(importer.commitImport).finally(() => {
      pendingCommit = null;
    });
    return pendingCommit;
  }

  /** Contacts no relay: a room that was not left keeps its blob until that expires. */
  function deleteLocalData(): Promise<void> {
    return queue.runExclusive(async () => {
      await importer.discardImport();
      await wiper.wipeLocalData();
      await Promise.all([alarms.requestRun(), widgets.requestRun()]);
    });
  }

  /** Leaves every room, and deletes the local data only if each of them was reached. */
  async function deleteAllData(): Promise<{ unreachedRoomNames: string[] }> {
    const { unreachedRoomNames } = await rooms.leaveAllRooms();
    if (unreachedRoomNames.length === 0) await deleteLocalData();
    return { unreachedRoomNames };
  }

  /** Never rejects, and does not wait for stale files to go: neither may keep the diary closed. */
  async function finishInterruptedWork(): Promise<void> {
    await attemptStep(platform.logger, 'resume delete-all', wiper.resumeWipe);
    await attemptStep(platform.logger, 'apply imported settings', importer.applyPendingSettings);
    await attemptStep(platform.logger, 'list stale backup files', async () => {
      const directories = await listStaleDirectories(context);
      void queue.runExclusive(() => discardDirectories(platform, directories));
    });
  }

  return {
    countRecords: () => database.read(countStoredRecords),
    /** Resolves to null when cancelled. */
    exportBackup: (options: JobOptions = {}) => enqueueJob(options, exporter.exportBackup),
    shareBackup: exporter.shareBackup,
    pickBackup: () => platform.backup.pickZip(),
    /** Resolves to null when cancelled. Follow it with `commitImport` or `discardImport`. */
    stageImport: (pickedFile: PickedFile, options: JobOptions = {}) =>
      enqueueJob(options, (job) => importer.stageImport(pickedFile, job)),
    commitImport,
    discardImport: () => queue.runExclusive(importer.discardImport),
    deleteAllData,
    deleteLocalData,
    finishInterruptedWork,
    waitUntilIdle: () => queue.waitForUnlock(),
  };
}
