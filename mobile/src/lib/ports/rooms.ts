/** The ports for View Together. */
import type { MemberBlob } from '@/lib/domain/rooms/memberBlob';
import type { Unsubscribe } from './device';

export interface RoomSnapshot {
  blobs: MemberBlob[];
  etag: string | null;
}

/**
 * A store of opaque blobs, one for each member of a room. See docs/protocol.md.
 * Every method rejects with `RelayStatusError` or `RelayTransportError`.
 */
export interface RoomRelay {
  putBlob(
    roomId: string,
    memberId: string,
    ciphertext: Uint8Array,
    memberSecret: Uint8Array,
  ): Promise<void>;
  getBlobs(roomId: string, etag?: string | null): Promise<RoomSnapshot | 'notModified'>;
  deleteBlob(roomId: string, memberId: string, memberSecret: Uint8Array): Promise<void>;
}

export const RELAY_STATUS = {
  badRequest: 400,
  unauthorized: 401,
  roomFull: 403,
  roomNotFound: 404,
  staleSequence: 409,
  memberLeft: 410,
  tooLarge: 413,
  rateLimited: 429,
  serverError: 500,
} as const;

/** The relay answered with a 4xx or 5xx status. */
export class RelayStatusError extends Error {
  override name = 'RelayStatusError';

  constructor(
    readonly status: number,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Relay responded with status ${status}`);
  }
}

/** No answer from the relay arrived. It has no `cause`, which would hold the bearer token. */
export class RelayTransportError extends Error {
  override name = 'RelayTransportError';

  constructor(readonly reason: 'timeout' | 'network' | 'invalidResponse') {
    super(`Relay request failed: ${reason}`);
  }
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  onConnected(listener: () => void): Unsubscribe;
}

export interface RoomPorts {
  /** Null when the build has no relay address. */
  relay: RoomRelay | null;
  network: NetworkMonitor;
}
