/** The widgets services. */
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler } from '@/lib/services/reconciler';

export function createWidgetService(context: ServiceContext) {
  return createReconciler(context, {
    operation: 'reconcile widgets',
    topics: [],
    reconcile: async () => {},
  });
}
