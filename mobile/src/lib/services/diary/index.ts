/** The diary services. */
import type { ServiceContext } from '@/lib/services/context';

export function createDiaryServices(context: ServiceContext) {
  return { context };
}
