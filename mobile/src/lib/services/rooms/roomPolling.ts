/** Fetches a room repeatedly while it is on screen. */
import type { Unsubscribe } from '@/lib/ports/device';
import type { ServiceContext } from '@/lib/services/context';
import type { RoomSync } from './roomSync';

const POLL_INTERVAL_MS = 5000;

export function createRoomPolling({ platform }: ServiceContext, sync: RoomSync) {
  const watchers = new Set<Unsubscribe>();

  /** Fetches now and every 5 seconds, except in the background, until unsubscribed. */
  function watchRoom(roomId: string): Unsubscribe {
    let timer: ReturnType<typeof setInterval> | undefined;

    function pollRoom(): void {
      sync
        .refreshRoom(roomId)
        .catch((error: unknown) => platform.logger.logError('poll room', error));
    }

    function pausePolling(): void {
      clearInterval(timer);
    }

    function resumePolling(): void {
      pausePolling();
      timer = setInterval(pollRoom, POLL_INTERVAL_MS);
      pollRoom();
    }

    const subscriptions = [
      platform.lifecycle.onBackground(pausePolling),
      platform.lifecycle.onForeground(resumePolling),
    ];

    function stopWatching(): void {
      pausePolling();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      watchers.delete(stopWatching);
    }

    watchers.add(stopWatching);
    resumePolling();
    return stopWatching;
  }

  return { watchRoom, stop: () => watchers.forEach((stopWatching) => stopWatching()) };
}
