/** Re-encodes an image on expo-image-manipulator, which applies the rotation tag and drops all tags. */
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { ImageDecodeError, type JpegOptions } from '@/lib/ports/photos';

export async function encodeJpeg(
  sourceUri: string,
  { maxEdge, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync().catch((error: unknown) => {
      throw new ImageDecodeError(error);
    });
    const { width, height } = original;
    if (Math.max(width, height) > maxEdge) {
      context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
      resized = await context.renderAsync();
    }
    const image = resized ?? original;
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}
