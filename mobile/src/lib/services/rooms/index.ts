/** The rooms services. */
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler } from '@/lib/services/reconciler';

export function createRoomServices(context: ServiceContext) {
  return createReconciler(context, {
    operation: 'reconcile rooms',
    topics: [],
    reconcile: async () => {},
  });
}
