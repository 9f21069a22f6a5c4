/** Makes the home-screen widgets match the database, once the screens have caught up with it. */
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler, type Reconciler } from '@/lib/services/reconciler';
import { readSnapshot } from './snapshotReader';

/** Widgets are out of sight while the app is in use, so their update waits for a pause. */
export const WIDGET_DEBOUNCE_MS = 1500;

export function createWidgetService(context: ServiceContext): Reconciler {
  const { changes, settings, platform } = context;
  const { widgets: host, lifecycle } = platform;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;

  // Only its queue is used: `start` below debounces the triggers.
  const reconciler = createReconciler(context, {
    operation: 'reconcile widgets',
    topics: [],
    async reconcile() {
      const sources = { ...context, settings: settings.getSettings() };
      await host.publish(await readSnapshot(sources, host.pageCount));
    },
  });

  function cancelScheduledRun(): void {
    clearTimeout(debounceTimer);
    debounceTimer = undefined;
  }

  function requestRun(): Promise<void> {
    cancelScheduledRun();
    return reconciler.requestRun();
  }

  function flushScheduledRun(): Promise<void> {
    return debounceTimer === undefined ? reconciler.waitUntilIdle() : requestRun();
  }

  function scheduleRun(): void {
    cancelScheduledRun();
    // Timers do not fire in the background.
    if (isInBackground) void requestRun();
    else debounceTimer = setTimeout(() => void requestRun(), WIDGET_DEBOUNCE_MS);
  }

  function start() {
    const subscriptions = [
      changes.subscribe(['entries', 'settings'], scheduleRun),
      lifecycle.onForeground(() => {
        isInBackground = false;
        scheduleRun();
      }),
      lifecycle.onBackground(() => {
        isInBackground = true;
        void flushScheduledRun();
      }),
    ];
    scheduleRun();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      cancelScheduledRun();
    };
  }

  return { start, requestRun, waitUntilIdle: flushScheduledRun };
}
