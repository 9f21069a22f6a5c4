/** The test doubles for photos. */
import type { PhotoPorts } from '@/lib/ports/photos';

export function createPhotoDoubles(): PhotoPorts {
  return {};
}
