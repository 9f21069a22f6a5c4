/** The real adapters for photos. */
import { File } from 'expo-file-system';
import type { PhotoPorts } from '@/lib/ports/photos';
import { encodeJpeg } from './jpegEncoder';
import { pickPhotos, takePendingPhotos } from './photoPicker';

async function deleteTemporaryFile(uri: string): Promise<void> {
  // For an unknown media type, Android's picker returns the original's `content:` URI, not a copy.
  if (!uri.startsWith('file:')) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export function createPhotoPorts(): PhotoPorts {
  return { pickPhotos, takePendingPhotos, encodeJpeg, deleteTemporaryFile };
}
