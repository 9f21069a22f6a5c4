/** Where a photo's files are, and how an image becomes one of them. */
import type { Session } from '@/lib/db/database';
import { getPhotoDirectory, getThumbnailDirectory } from '@/lib/db/photoStore';
import type { JpegOptions } from '@/lib/ports/photos';
import type { Platform } from '@/lib/ports/platform';
import type { FilePath } from '@/lib/ports/storage';

export interface PhotoPaths {
  photoPath: FilePath;
  thumbnailPath: FilePath;
}

export async function getPhotoPaths(session: Session, fileName: string): Promise<PhotoPaths> {
  const photoDirectory = await getPhotoDirectory(session);
  return {
    photoPath: `${photoDirectory}/${fileName}`,
    thumbnailPath: `${getThumbnailDirectory(photoDirectory)}/${fileName}`,
  };
}

/** A failure is logged, not thrown: the system clears temporary files eventually. */
export function discardTemporaryFile({ photos, logger }: Platform, uri: string): Promise<void> {
  return photos
    .deleteTemporaryFile(uri)
    .catch((error: unknown) => logger.logError('delete temporary photo', error));
}

/** Encodes `sourceUri` to a temporary JPEG that exists until `storeJpeg` settles. */
export async function withTemporaryJpeg<Result>(
  platform: Platform,
  sourceUri: string,
  options: JpegOptions,
  storeJpeg: (jpegUri: string) => Promise<Result>,
): Promise<Result> {
  const jpegUri = await platform.photos.encodeJpeg(sourceUri, options);
  try {
    return await storeJpeg(jpegUri);
  } finally {
    await discardTemporaryFile(platform, jpegUri);
  }
}
