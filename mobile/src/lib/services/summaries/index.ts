/** The summaries services. */
import type { ServiceContext } from '@/lib/services/context';
import { createAiKeyService } from './aiKeyService';

export function createSummaryServices(context: ServiceContext) {
  return { aiKey: createAiKeyService(context), start: () => () => {} };
}
