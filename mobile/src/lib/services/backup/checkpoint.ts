/** Keeps long work cancellable, and the screen responsive while it runs. */
import type { Clock } from '@/lib/ports/device';

const TIME_SLICE_MS = 50;

/** Awaited between small steps. Throws once the work is cancelled. */
export type Checkpoint = () => Promise<void>;

/**
 * The phone's file calls are synchronous, and awaiting them runs only microtasks. A timer is what
 * lets React render and a press arrive.
 */
export function createCheckpoint(clock: Clock, signal?: AbortSignal): Checkpoint {
  let sliceStart = clock.now();
  return async () => {
    // The absolute value covers a clock that is set back.
    if (Math.abs(clock.now() - sliceStart) >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = clock.now();
    }
    if (signal?.aborted) throw new Error('The signal was aborted');
  };
}
