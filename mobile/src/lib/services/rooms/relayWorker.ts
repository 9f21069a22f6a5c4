/** Runs one membership's requests in sequence, and retries a failed run with backoff. */
import type { RelayFailure } from '@/lib/domain/rooms/roomView';
import { RELAY_STATUS, RelayStatusError } from '@/lib/ports/rooms';
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler } from '@/lib/services/reconciler';
import { classifyFailure, isRelayError } from './relayFailures';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Resolves with the delay in milliseconds before the next run, or null when none is needed. */
type RelayTask = () => Promise<number | null>;

export interface RelayWorker {
  /** Resolves after a run that began after this call. It never rejects. */
  requestRun: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
  getFailure: () => RelayFailure | null;
  stop: () => void;
}

export function createRelayWorker(
  context: ServiceContext,
  operation: string,
  task: RelayTask,
): RelayWorker {
  const { changes, platform } = context;
  const { requestRun, waitUntilIdle } = createReconciler(context, {
    operation,
    topics: [],
    reconcile: runTask,
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failure: RelayFailure | null = null;
  let failureCount = 0;
  let isRateLimited = false;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    if (isStopped) return;
    timer = setTimeout(
      () => {
        isRateLimited = false;
        void requestRun();
      },
      Math.min(delayMs, MAX_RETRY_DELAY_MS),
    );
  }

  function setFailure(nextFailure: RelayFailure | null): void {
    if (nextFailure === failure) return;
    failure = nextFailure;
    changes.announce(['roomSync']);
  }

  async function handleError(error: unknown): Promise<void> {
    const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** failureCount;
    failureCount += 1;
    if (error instanceof RelayStatusError && error.status === RELAY_STATUS.rateLimited) {
      isRateLimited = true;
      scheduleRun(Math.max(error.retryAfterMs ?? backoffMs, FIRST_RETRY_DELAY_MS));
      setFailure('rateLimited');
      return;
    }
    scheduleRun(backoffMs);
    if (!isRelayError(error)) throw error;
    setFailure(await classifyFailure(error, platform.rooms.network));
  }

  async function runTask(): Promise<void> {
    if (isStopped || isRateLimited) return;
    clearTimeout(timer);
    try {
      const delayMs = await task();
      failureCount = 0;
      setFailure(null);
      if (delayMs !== null) scheduleRun(delayMs);
    } catch (error) {
      // A request that outlives `stop` finds the database closed.
      if (!isStopped) await handleError(error);
    }
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { requestRun, waitUntilIdle, getFailure: () => failure, stop };
}
