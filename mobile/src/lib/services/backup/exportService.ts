/** Writes the diary to a zip in the cache, and hands that to the share sheet. */
import { getPhotoDirectory } from '@/lib/db/photoStore';
import { readDiary } from '@/lib/db/wholeDiaryStore';
import { countRecords, type RecordCounts } from '@/lib/domain/backup/diary';
import { DATA_FILE_NAME, getPhotoEntryName } from '@/lib/domain/backup/layout';
import { toDayKey } from '@/lib/domain/days';
import type { Photo } from '@/lib/domain/diary/records';
import type { FilePath, FileWriteHandle } from '@/lib/ports/storage';
import type { ServiceContext } from '@/lib/services/context';
import { backupSettingsSchema } from '@/schemas/backup';
import { encodeDataFile } from './dataFile';
import { inspectBackup } from './inspectBackup';
import { attemptStep, type Job } from './job';
import { discardDirectories, EXPORT_DIRECTORY, withReader, withWriter } from './workFiles';
import { createZipWriter, type ZipWriter } from './zip/writer';

export interface ExportedBackup {
  path: FilePath;
  fileName: string;
  byteCount: number;
  exportedAt: number;
  counts: RecordCounts;
  missingPhotoCount: number;
}

export function createExportService({ database, platform, settings }: ServiceContext) {
  const { files, logger } = platform;

  /** Returns null for a missing or unreadable file, which must not prevent the backup of the rest. */
  async function readPhotoFile(path: FilePath): Promise<Uint8Array | null> {
    try {
      return await withReader(files, path, (reader) => reader.read(0, reader.size));
    } catch (error) {
      logger.logError('read photo for export', error);
      return null;
    }
  }

  /** Returns the names of the files that could not be read. */
  async function addPhotos(zip: ZipWriter, directory: FilePath, photos: Photo[], job: Job) {
    const missingFileNames: string[] = [];
    for (const [index, { fileName }] of photos.entries()) {
      const content = await readPhotoFile(`${directory}/${fileName}`);
      if (content) await zip.addFile(getPhotoEntryName(fileName), content);
      else missingFileNames.push(fileName);
      job.reportProgress({ completedCount: index + 1, totalCount: photos.length });
      await job.checkpoint();
    }
    return missingFileNames;
  }

  async function writeZip(output: FileWriteHandle, exportedAt: number, job: Job): Promise<void> {
    const { diary, photoDirectory } = await database.read(async (session) => ({
      diary: await readDiary(session),
      photoDirectory: await getPhotoDirectory(session),
    }));
    const zip = createZipWriter(output, exportedAt, job.checkpoint);
    const missingPhotoFiles = await addPhotos(zip, photoDirectory, diary.photos, job);
    const backupSettings = backupSettingsSchema.parse(settings.getSettings());
    const data = { exportedAt, settings: backupSettings, missingPhotoFiles, diary };
    await zip.addFile(DATA_FILE_NAME, encodeDataFile(data));
    await zip.finish();
  }

  async function exportBackup(job: Job): Promise<ExportedBackup> {
    const exportedAt = platform.clock.now();
    const fileName = `galpi-backup-${toDayKey(exportedAt)}.zip`;
    const path: FilePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await discardDirectories(platform, [EXPORT_DIRECTORY]);
    try {
      await withWriter(files, path, (output) => writeZip(output, exportedAt, job));
      // Read back with the import's own checks, so the owner never keeps a file that it refuses.
      return await withReader(files, path, async (zip) => {
        const { data } = await inspectBackup(zip, job.checkpoint);
        const missingPhotoCount = data.missingPhotoFiles.length;
        const counts = countRecords(data.diary);
        return { path, fileName, byteCount: zip.size, exportedAt, counts, missingPhotoCount };
      });
    } catch (error) {
      await discardDirectories(platform, [EXPORT_DIRECTORY]);
      throw error;
    }
  }

  /** The file stays until the next launch: on Android the receiver may read it after this resolves. */
  async function shareBackup({ path, exportedAt }: ExportedBackup): Promise<void> {
    await platform.backup.shareZip(path);
    await attemptStep(logger, 'record export time', () =>
      settings.updateSettings({ lastExportAt: exportedAt }),
    );
  }

  return { exportBackup, shareBackup };
}
