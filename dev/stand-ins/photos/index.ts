/** The real picker and encoder work in Chromium; their temporary files are object URLs there. */
import { encodeJpeg } from '@/lib/platform/photos/jpegEncoder';
import { pickPhotos, takePendingPhotos } from '@/lib/platform/photos/photoPicker';
import type { PhotoPorts } from '@/lib/ports/photos';

export function createPhotoStandIns(): PhotoPorts {
  return {
    pickPhotos,
    takePendingPhotos,
    encodeJpeg,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
