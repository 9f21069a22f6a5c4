/** The browser stand-ins for photos. */
import type { PhotoPorts } from '@/lib/ports/photos';

export function createPhotoStandIns(): PhotoPorts {
  return {};
}
