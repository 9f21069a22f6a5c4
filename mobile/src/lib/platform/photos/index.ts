/** The real adapters for photos. */
import type { PhotoPorts } from '@/lib/ports/photos';

export function createPhotoPorts(): PhotoPorts {
  return {};
}
