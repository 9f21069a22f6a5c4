/** Adds, reads, captions and deletes photos, keeping each row and its files in step. */
import * as photoStore from '@/lib/db/photoStore';
import type { DayKey, DayRange } from '@/lib/domain/days';
import { assertMaxLength, MAX_CAPTION_LENGTH } from '@/lib/domain/diary/limits';
import type { Photo } from '@/lib/domain/diary/records';
import type { JpegOptions } from '@/lib/ports/photos';
import type { FilePath } from '@/lib/ports/storage';
import type { ServiceContext } from '@/lib/services/context';
import { getPhotoPaths, withTemporaryJpeg } from './photoFiles';
import type { ThumbnailCache } from './thumbnailCache';

const PHOTO_OPTIONS: JpegOptions = { maxEdge: 2560, quality: 0.85 };

export function createPhotoService(
  { database, platform }: ServiceContext,
  thumbnails: ThumbnailCache,
) {
  const { clock, files, random } = platform;

  /** Copies inside the transaction, so that a restore cannot switch the directory in between. */
  async function storePhoto(photo: Photo, jpegUri: string): Promise<void> {
    let photoPath: FilePath | undefined;
    try {
      await database.write(['photos'], async (session) => {
        ({ photoPath } = await getPhotoPaths(session, photo.fileName));
        await files.copyFile(jpegUri, photoPath);
        await photoStore.insertPhotos(session, [photo]);
      });
    } catch (error) {
      if (photoPath) await files.remove(photoPath);
      throw error;
    }
  }

  /** Stores an upright copy of the image at `sourceUri`, without its metadata. */
  async function addPhoto(
    date: DayKey,
    sourceUri: string,
    sourcePixelCount?: number,
  ): Promise<Photo> {
    const id = random.generateId();
    const photo = { id, date, fileName: `${id}.jpg`, takenAt: clock.now(), caption: null };
    await withTemporaryJpeg(
      platform,
      sourceUri,
      { ...PHOTO_OPTIONS, sourcePixelCount },
      (jpegUri) => storePhoto(photo, jpegUri),
    );
    await thumbnails.resolveUri(photo.fileName);
    return photo;
  }

  /** A blank `text` removes the caption. */
  async function saveCaption(id: string, text: string): Promise<void> {
    assertMaxLength('caption', text, MAX_CAPTION_LENGTH);
    const caption = text.trim() || null;
    await database.write(['photos'], (session) => photoStore.updateCaption(session, id, caption));
  }

  /** The row goes first, so that an interruption never leaves a row without its file. */
  async function deletePhoto({ id, fileName }: Photo): Promise<void> {
    const { photoPath } = await database.write(['photos'], async (session) => {
      await photoStore.deletePhoto(session, id);
      return getPhotoPaths(session, fileName);
    });
    await files.remove(photoPath);
    await thumbnails.discardThumbnail(fileName);
  }

  async function resolvePhotoUri(fileName: string): Promise<string> {
    const { photoPath } = await database.read((session) => getPhotoPaths(session, fileName));
    return files.resolveUri(photoPath);
  }

  return {
    addPhoto,
    saveCaption,
    deletePhoto,
    resolvePhotoUri,
    resolveThumbnailUri: thumbnails.resolveUri,
    discardThumbnail: thumbnails.discardThumbnail,
    listPhotos: (range: DayRange) =>
      database.read((session) => photoStore.listPhotos(session, range)),
  };
}

export type PhotoService = ReturnType<typeof createPhotoService>;
