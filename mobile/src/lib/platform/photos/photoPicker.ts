/** The system's photo picker, on expo-image-picker. It needs no permission. */
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedPhoto } from '@/lib/ports/photos';

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, fileName, width, height }) => ({
    uri,
    name: fileName ?? null,
    pixelCount: width * height,
  }));
}

export async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
    // Below 1 the picker decodes each file, and one corrupt file rejects the whole selection.
    quality: 1,
  });
  return toPickedPhotos(result);
}

export async function takePendingPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (!result) return [];
  if ('code' in result) throw new Error(`The pending photo selection failed with ${result.code}`);
  return toPickedPhotos(result);
}
