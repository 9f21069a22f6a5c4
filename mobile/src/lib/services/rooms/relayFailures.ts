/** Classifies the errors of the relay port. */
import type { RelayFailure } from '@/lib/domain/rooms/roomView';
import {
  RelayStatusError,
  RelayTransportError,
  type NetworkMonitor,
  type RoomPorts,
  type RoomRelay,
} from '@/lib/ports/rooms';

type RelayError = RelayStatusError | RelayTransportError;

/** A build without a relay address can still hold rooms from an earlier build. */
export function requireRelay({ relay }: RoomPorts): RoomRelay {
  if (!relay) throw new RelayTransportError('network');
  return relay;
}

export function isRelayError(error: unknown): error is RelayError {
  return error instanceof RelayStatusError || error instanceof RelayTransportError;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RelayStatusError && error.status === status;
}

/** The network state only words a failure. It can be wrong, so it never prevents a request. */
export async function classifyFailure(
  error: RelayError,
  network: NetworkMonitor,
): Promise<Exclude<RelayFailure, 'rateLimited'>> {
  if (error instanceof RelayStatusError) return 'serverError';
  if (error.reason === 'timeout') return 'timeout';
  return (await network.isConnected()) ? 'unreachable' : 'offline';
}
