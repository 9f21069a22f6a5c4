/** One phone's connection to a relay: it can be cut, and its requests recorded or intercepted. */
import { createNanoEvents } from 'nanoevents';
import { RelayTransportError, type NetworkMonitor, type RoomRelay } from '@/lib/ports/rooms';
import { createTableRelay } from './tableRelay';

export interface RelayRequest {
  method: 'GET' | 'PUT' | 'DELETE';
  roomId: string;
  memberId?: string;
  ciphertext?: Uint8Array;
  etag?: string | null;
}

/** Decides what becomes of `request`; `send` passes it on to the relay. */
type RelayInterceptor = <Result>(
  request: RelayRequest,
  send: () => Promise<Result>,
) => Promise<Result>;

export interface SwitchableNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

interface RoomDoubles {
  relay: RoomRelay | null;
  network: SwitchableNetwork;
  /** The requests made while connected, in order. */
  requests: RelayRequest[];
  interceptor: RelayInterceptor | null;
}

export function createSwitchableNetwork(isInitiallyConnected: boolean): SwitchableNetwork {
  const emitter = createNanoEvents<{ connected: () => void }>();
  let isConnected = isInitiallyConnected;
  return {
    isConnected: async () => isConnected,
    onConnected: (listener) => emitter.on('connected', listener),
    setConnected(value) {
      isConnected = value;
      if (isConnected) emitter.emit('connected');
    },
  };
}

function interceptRelay(relay: RoomRelay, intercept: RelayInterceptor): RoomRelay {
  return {
    putBlob: (roomId, memberId, ciphertext, memberSecret) =>
      intercept({ method: 'PUT', roomId, memberId, ciphertext }, () =>
        relay.putBlob(roomId, memberId, ciphertext, memberSecret),
      ),
    getBlobs: (roomId, etag) =>
      intercept({ method: 'GET', roomId, etag }, () => relay.getBlobs(roomId, etag)),
    deleteBlob: (roomId, memberId, memberSecret) =>
      intercept({ method: 'DELETE', roomId, memberId }, () =>
        relay.deleteBlob(roomId, memberId, memberSecret),
      ),
  };
}

/** Makes every request to `relay` fail while `network` is disconnected. */
export function routeThroughNetwork(relay: RoomRelay, network: NetworkMonitor): RoomRelay {
  return interceptRelay(relay, async (_request, send) => {
    if (!(await network.isConnected())) throw new RelayTransportError('network');
    return send();
  });
}

/** Phones that are given the same `server` can share rooms. */
export function createRoomDoubles(
  server: RoomRelay = createTableRelay(new Map(), Date),
): RoomDoubles {
  const network = createSwitchableNetwork(true);
  const recordingRelay = interceptRelay(server, (request, send) => {
    doubles.requests.push(request);
    return doubles.interceptor ? doubles.interceptor(request, send) : send();
  });
  const doubles: RoomDoubles = {
    relay: routeThroughNetwork(recordingRelay, network),
    network,
    requests: [],
    interceptor: null,
  };
  return doubles;
}
