/** Day summaries, monthly retrospectives and the optional AI key. */
import type { Unsubscribe } from '@/lib/ports/device';
import type { ServiceContext } from '@/lib/services/context';
import { createAiKeyService } from './aiKeyService';
import { createDayKind, createMonthKind } from './textKinds';
import { createTextReconciler } from './textReconciler';
import { createTextService } from './textService';

export function createSummaryServices(context: ServiceContext) {
  const aiKey = createAiKeyService(context);
  const dayKind = createDayKind(context);
  const monthKind = createMonthKind(context);
  const reconcilers = [
    createTextReconciler(context, dayKind),
    createTextReconciler(context, monthKind),
  ];

  return {
    aiKey,
    days: createTextService(context, dayKind, aiKey),
    months: createTextService(context, monthKind, aiKey),
    start(): Unsubscribe {
      const subscriptions = reconcilers.map((reconciler) => reconciler.start());
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async waitUntilIdle(): Promise<void> {
      await Promise.all(reconcilers.map((reconciler) => reconciler.waitUntilIdle()));
    },
  };
}
