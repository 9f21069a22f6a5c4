/** Re-encodes an image on expo-image-manipulator, which applies the rotation tag and drops all tags. */
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { ImageDecodeError, type JpegOptions } from '@/lib/ports/photos';

/** The manipulator decodes at full size, at 4 bytes a pixel: 800 MB for a 200 MP photo. */
const MAX_FULL_DECODE_PIXEL_COUNT = 32_000_000;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

function throwDecodeError(cause: unknown): never {
  throw new ImageDecodeError(cause);
}

async function resizeAndSave(
  source: ImageSource,
  { maxEdge, quality }: JpegOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync().catch(throwDecodeError);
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

/** expo-image's loader downsamples while it decodes. */
async function downsampleAndSave(sourceUri: string, options: JpegOptions): Promise<string> {
  const bounds = { maxWidth: options.maxEdge, maxHeight: options.maxEdge };
  const image = await Image.loadAsync(sourceUri, bounds).catch(throwDecodeError);
  try {
    return await resizeAndSave(image, options);
  } finally {
    image.release();
    // The loader caches its source on disk, location tags included.
    await Image.clearDiskCache();
  }
}

export function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string> {
  const { sourcePixelCount = 0 } = options;
  return sourcePixelCount > MAX_FULL_DECODE_PIXEL_COUNT
    ? downsampleAndSave(sourceUri, options)
    : resizeAndSave(sourceUri, options);
}
