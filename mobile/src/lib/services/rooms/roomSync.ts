/** Gives each room and each pending leave a worker of its own, so that none waits for another. */
import { listPendingLeaves } from '@/lib/db/pendingLeaveStore';
import { findRoom, listRooms } from '@/lib/db/roomStore';
import type { Unsubscribe } from '@/lib/ports/device';
import { createReconciler } from '@/lib/services/reconciler';
import { createLeaveWorker } from './leaveWorker';
import type { RelayWorker } from './relayWorker';
import type { RoomContext } from './roomContext';
import { createRoomWorker, type RoomWorker } from './roomWorker';

/** Makes `workers` hold exactly one worker for each of `records`, by member id. */
function updateWorkers<Source extends { memberId: string }, Worker extends RelayWorker>(
  workers: Map<string, Worker>,
  records: readonly Source[],
  createWorker: (record: Source) => Worker,
): void {
  for (const [memberId, worker] of workers) {
    if (records.some((record) => record.memberId === memberId)) continue;
    worker.stop();
    workers.delete(memberId);
  }
  for (const record of records) {
    if (!workers.has(record.memberId)) workers.set(record.memberId, createWorker(record));
  }
}

export function createRoomSync(context: RoomContext) {
  const { credentialStore, database, planner, platform } = context;
  const roomWorkers = new Map<string, RoomWorker>();
  const leaveWorkers = new Map<string, RelayWorker>();
  const listWorkers = () => [...leaveWorkers.values(), ...roomWorkers.values()];
  let isRunning = false;

  const dispatcher = createReconciler(context, {
    operation: 'dispatch room workers',
    topics: ['entries', 'busyHours', 'rooms'],
    async reconcile() {
      if (!isRunning) return;
      const { rooms, leaves } = await database.read(async (session) => ({
        rooms: await listRooms(session),
        leaves: await listPendingLeaves(session),
      }));
      if (!isRunning) return;
      updateWorkers(roomWorkers, rooms, ({ memberId }) => createRoomWorker(context, memberId));
      updateWorkers(leaveWorkers, leaves, (leave) => createLeaveWorker(context, leave));
      for (const worker of listWorkers()) void worker.requestRun();
    },
  });

  // At launch this also removes what a crash, or a reinstall on iOS, left in the secure store.
  const secretCleaner = createReconciler(context, {
    operation: 'remove unused room secrets',
    topics: ['rooms'],
    async reconcile() {
      try {
        await credentialStore.removeUnusedSecrets();
      } catch (error) {
        // A run that outlives the services finds the database closed.
        if (isRunning) throw error;
      }
    },
  });

  function start(): Unsubscribe {
    isRunning = true;
    const subscriptions = [
      dispatcher.start(),
      secretCleaner.start(),
      platform.rooms.network.onConnected(() => void dispatcher.requestRun()),
      // Timers stop in the background: a deferred addition would leave the owner looking free
      // until the next launch.
      platform.lifecycle.onBackground(() => {
        planner.releaseAdditions();
        void dispatcher.requestRun();
      }),
    ];
    return () => {
      isRunning = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      listWorkers().forEach((worker) => worker.stop());
    };
  }

  /** Resolves when the requests for every change so far have succeeded or failed. */
  async function waitUntilIdle(): Promise<void> {
    await dispatcher.waitUntilIdle();
    await Promise.all(listWorkers().map((worker) => worker.waitUntilIdle()));
    await secretCleaner.waitUntilIdle();
  }

  /** Attempts every unsent upload and leave now, without waiting for its retry timer. */
  async function requestRun(): Promise<void> {
    await dispatcher.requestRun();
    await waitUntilIdle();
  }

  /** Fetches the room and sends what is unsent. A relay failure shows in `RoomView.failure`. */
  async function refreshRoom(roomId: string): Promise<void> {
    const room = await database.read((session) => findRoom(session, roomId));
    await dispatcher.waitUntilIdle();
    if (room) await roomWorkers.get(room.memberId)?.refreshRoom();
  }

  return {
    start,
    waitUntilIdle,
    requestRun,
    refreshRoom,
    getFailure: (memberId: string) => roomWorkers.get(memberId)?.getFailure() ?? null,
  };
}

export type RoomSync = ReturnType<typeof createRoomSync>;
