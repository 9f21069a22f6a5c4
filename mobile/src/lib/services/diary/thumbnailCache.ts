/** Small copies of photos for lists. Any of them can be rebuilt from its photo. */
import { Mutex } from 'async-mutex';
import { getPhotoDirectory, getThumbnailDirectory, THUMBNAIL_ROOT } from '@/lib/db/photoStore';
import type { JpegOptions } from '@/lib/ports/photos';
import type { FilePath } from '@/lib/ports/storage';
import type { ServiceContext } from '@/lib/services/context';
import { getPhotoPaths, withTemporaryJpeg, type PhotoPaths } from './photoFiles';

const THUMBNAIL_OPTIONS: JpegOptions = { maxEdge: 512, quality: 0.75 };

export function createThumbnailCache({ database, platform }: ServiceContext) {
  const { files, logger } = platform;
  // One encode at a time, because each holds a full-size bitmap.
  const queue = new Mutex();
  let incompletePath: FilePath | null = null;

  async function isCached(thumbnailPath: FilePath): Promise<boolean> {
    return (await files.exists(thumbnailPath)) && thumbnailPath !== incompletePath;
  }

  async function writeThumbnail({ photoPath, thumbnailPath }: PhotoPaths): Promise<void> {
    incompletePath = thumbnailPath;
    try {
      const photoUri = await files.resolveUri(photoPath);
      await withTemporaryJpeg(platform, photoUri, THUMBNAIL_OPTIONS, (jpegUri) =>
        files.copyFile(jpegUri, thumbnailPath),
      );
    } catch (error) {
      logger.logError('write thumbnail', error);
      await files.remove(thumbnailPath);
    } finally {
      incompletePath = null;
    }
  }

  /**
   * Builds the thumbnail if it is missing, unless `signal` aborts while it is queued.
   * Falls back to the photo's own URI when there is no thumbnail, as on a full disk.
   */
  async function resolveUri(fileName: string, signal?: AbortSignal): Promise<string> {
    const paths = await database.read((session) => getPhotoPaths(session, fileName));
    const { photoPath, thumbnailPath } = paths;
    if (await isCached(thumbnailPath)) return files.resolveUri(thumbnailPath);
    return queue.runExclusive(async () => {
      if (!signal?.aborted && !(await isCached(thumbnailPath))) await writeThumbnail(paths);
      return files.resolveUri((await isCached(thumbnailPath)) ? thumbnailPath : photoPath);
    });
  }

  /** Removes the thumbnails of diaries that a restore has replaced. */
  async function removeStaleDirectories(): Promise<void> {
    const directoryNames = await files.listDirectory(THUMBNAIL_ROOT);
    if (directoryNames.length === 0) return;
    const currentDirectory = getThumbnailDirectory(await database.read(getPhotoDirectory));
    for (const name of directoryNames) {
      const directory: FilePath = `${THUMBNAIL_ROOT}/${name}`;
      if (directory !== currentDirectory) await queue.runExclusive(() => files.remove(directory));
    }
  }

  /** Queued, so that an encode in progress cannot write the file again. A failure is only logged. */
  async function discardThumbnail(fileName: string): Promise<void> {
    try {
      const { thumbnailPath } = await database.read((session) => getPhotoPaths(session, fileName));
      await queue.runExclusive(() => files.remove(thumbnailPath));
    } catch (error) {
      logger.logError('discard thumbnail', error);
    }
  }

  return { resolveUri, discardThumbnail, removeStaleDirectories };
}

export type ThumbnailCache = ReturnType<typeof createThumbnailCache>;
