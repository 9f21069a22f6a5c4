/** The browser's room ports: the real adapter when a relay address is set, else a local table. */
import { createHttpRelay } from '@/lib/platform/rooms/httpRelay';
import { parseRelayUrl } from '@/lib/platform/rooms/relayUrl';
import type { RoomPorts } from '@/lib/ports/rooms';
import { routeThroughNetwork } from '@/test/doubles/rooms';
import { createTableRelay, type BlobRow, type BlobTable } from '@/test/doubles/tableRelay';
import { devClock } from '../device';
import { devState } from '../devState';
import { createPersistentState } from '../persistentState';
import { devNetwork } from './network';

const rowsByRoomId = createPersistentState<Record<string, BlobRow[]>>('relay', {});

const blobTable: BlobTable = {
  get: (roomId) => rowsByRoomId.get()[roomId],
  set: (roomId, rows) => rowsByRoomId.update({ [roomId]: rows }),
};

export const devRelayUrl = parseRelayUrl(
  devState.get().relayUrl ?? process.env.EXPO_PUBLIC_RELAY_URL,
  { isDevelopment: true },
);

/** The relay as other phones reach it, whatever the state of this phone's network. */
export const devRelay =
  devRelayUrl === null ? createTableRelay(blobTable, devClock) : createHttpRelay(devRelayUrl);

export function createRoomStandIns(): RoomPorts {
  return { relay: routeThroughNetwork(devRelay, devNetwork), network: devNetwork };
}
