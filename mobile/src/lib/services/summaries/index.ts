/** The summaries services. */
import type { ServiceContext } from '@/lib/services/context';

export function createSummaryServices(context: ServiceContext) {
  return { context };
}
