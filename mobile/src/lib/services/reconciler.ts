/** Keeps something outside the database (alarms, rooms, widgets) in line with it. */
import type { ChangeTopic } from '@/lib/db/changes';
import type { Unsubscribe } from '@/lib/ports/device';
import type { ServiceContext } from './context';

interface ReconcilerOptions {
  /** Names the operation in the log. */
  operation: string;
  topics: readonly ChangeTopic[];
  reconcile: () => Promise<void>;
}

export interface Reconciler {
  /** Runs now, on each change to `topics` and on each return to the foreground. */
  start: () => Unsubscribe;
  /** Resolves after a run that began after this call. A failed run is logged, not thrown. */
  requestRun: () => Promise<void>;
  /** Resolves when the runs requested so far have finished. */
  waitUntilIdle: () => Promise<void>;
}

/** Runs never overlap, and requests made during a run share one following run. */
export function createReconciler(
  { changes, platform }: ServiceContext,
  { operation, topics, reconcile }: ReconcilerOptions,
): Reconciler {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function requestRun(): Promise<void> {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun
      .then(() => {
        isRunQueued = false;
        return reconcile();
      })
      .catch((error: unknown) => platform.logger.logError(operation, error));
    return lastRun;
  }

  function start(): Unsubscribe {
    const handleTrigger = () => void requestRun();
    const subscriptions = [
      changes.subscribe(topics, handleTrigger),
      platform.lifecycle.onForeground(handleTrigger),
    ];
    handleTrigger();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { start, requestRun, waitUntilIdle: () => lastRun };
}
