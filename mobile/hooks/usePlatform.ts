/** The ports that the entry point handed in. */
import { useServices } from '@/contexts/ServicesContext';
import type { Platform } from '@/lib/ports/platform';

export function usePlatform(): Platform {
  return useServices().context.platform;
}
