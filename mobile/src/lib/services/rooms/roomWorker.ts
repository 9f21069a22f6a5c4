/** Synchronizes one room with the relay. */
import { findRoomByMemberId } from '@/lib/db/roomStore';
import type { Room } from '@/lib/domain/rooms/room';
import { canContactRelay } from '@/lib/domain/rooms/uploadPlan';
import { RELAY_STATUS } from '@/lib/ports/rooms';
import type { Credentials } from './credentialStore';
import { hasStatus } from './relayFailures';
import { createRelayWorker, type RelayWorker } from './relayWorker';
import type { RoomContext } from './roomContext';
import { fetchRoom } from './roomFetcher';
import { publishRoom } from './roomPublisher';

export interface RoomWorker extends RelayWorker {
  /** Fetches even when there is nothing to upload. Concurrent calls share one request. */
  refreshRoom: () => Promise<void>;
}

export function createRoomWorker(context: RoomContext, memberId: string): RoomWorker {
  const { credentialStore, database, planner, platform } = context;
  let isFetchRequested = false;
  let pendingRefresh: Promise<void> | null = null;

  function readSyncState() {
    return database.read(async (session) => {
      const room = await findRoomByMemberId(session, memberId);
      if (!room || !canContactRelay(room)) return null;
      return { room, plan: await planner.readPlan(session, room) };
    });
  }

  /** The fetch comes first, so that no schedule is sealed with a retired key. */
  async function fetchAndPublish(room: Room, credentials: Credentials): Promise<void> {
    isFetchRequested = false;
    try {
      await fetchRoom(context, room, credentials.roomKey);
      await publishRoom(context, memberId, credentials);
    } catch (error) {
      // The retry must make a request, or it would clear the failure without a success.
      isFetchRequested = true;
      throw error;
    }
  }

  async function syncRoom(): Promise<number | null> {
    const state = await readSyncState();
    const credentials = await credentialStore.findCredentials(memberId);
    if (!state || !credentials) return null;
    const { room, plan } = state;
    if (plan.upload || isFetchRequested) await fetchAndPublish(room, credentials);
    return plan.nextDueAt === null ? null : plan.nextDueAt - platform.clock.now();
  }

  const worker = createRelayWorker(context, 'sync room', async () => {
    try {
      return await syncRoom();
    } catch (error) {
      if (!hasStatus(error, RELAY_STATUS.staleSequence)) throw error;
      // The second fetch reads the stored sequence number, and the upload goes above it.
      return syncRoom();
    }
  });

  function refreshRoom(): Promise<void> {
    isFetchRequested = true;
    pendingRefresh ??= worker.requestRun().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return { ...worker, refreshRoom };
}
