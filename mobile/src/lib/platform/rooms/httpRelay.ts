/** The relay over HTTP. It imports no native module, so it also runs in Node and in a browser. */
import { bytesToHex } from '@noble/hashes/utils.js';
import axios, { HttpStatusCode, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { MemberBlob } from '@/lib/domain/rooms/memberBlob';
import {
  RELAY_STATUS,
  RelayStatusError,
  RelayTransportError,
  type RoomRelay,
} from '@/lib/ports/rooms';
import { MAX_SNAPSHOT_BYTES, roomSnapshotSchema } from '@/schemas/roomSnapshot';

const REQUEST_TIMEOUT_MS = 10_000;
// For when JavaScript timers are paused. It is later because it can surface as a network error.
const NATIVE_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 500;
// The value is stored and sent back as a header.
const ETAG_PATTERN = /^[\x21-\x7E]{1,200}$/;
const SECONDS_PATTERN = /^\d+$/;

type RelayResponse = AxiosResponse<string>;

function readHeader(response: RelayResponse, name: string, pattern: RegExp): string | null {
  const value: unknown = response.headers[name];
  return typeof value === 'string' && pattern.test(value) ? value : null;
}

function hasStatus(response: RelayResponse, status: number): boolean {
  return response.status === status;
}

/** Any other success is not the relay's: a Wi-Fi login page answers every request with 200. */
function assertStatus(response: RelayResponse, expectedStatus: number): void {
  if (hasStatus(response, expectedStatus)) return;
  if (response.status < RELAY_STATUS.badRequest) throw new RelayTransportError('invalidResponse');
  const seconds = readHeader(response, 'retry-after', SECONDS_PATTERN);
  throw new RelayStatusError(response.status, seconds === null ? null : Number(seconds) * 1000);
}

function parseBlobs(responseBody: string): MemberBlob[] {
  try {
    return roomSnapshotSchema.parse(JSON.parse(responseBody)).blobs;
  } catch {
    throw new RelayTransportError('invalidResponse');
  }
}

function buildAuthorization(memberSecret: Uint8Array) {
  return { Authorization: `Bearer ${bytesToHex(memberSecret)}` };
}

export function createHttpRelay(baseUrl: string): RoomRelay {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: NATIVE_TIMEOUT_MS,
    responseType: 'text',
    maxContentLength: MAX_SNAPSHOT_BYTES,
    maxRedirects: 0,
    withCredentials: false,
    validateStatus: () => true,
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<RelayResponse> {
    // `timeout` alone does not end a response that trickles in.
    const controller = new AbortController();
    let failureReason: RelayTransportError['reason'] = 'network';
    function abortRequest(reason: RelayTransportError['reason']): void {
      failureReason = reason;
      controller.abort();
    }
    const timer = setTimeout(() => abortRequest('timeout'), REQUEST_TIMEOUT_MS);
    try {
      return await client.request<string>({
        ...config,
        signal: controller.signal,
        // The XMLHttpRequest adapter, which phones use, ignores `maxContentLength`.
        onDownloadProgress({ loaded }) {
          if (loaded > MAX_SNAPSHOT_BYTES) abortRequest('invalidResponse');
        },
      });
    } catch {
      throw new RelayTransportError(failureReason);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async putBlob(roomId, memberId, ciphertext, memberSecret) {
      const response = await sendRequest({
        method: 'PUT',
        url: `/v1/rooms/${roomId}/members/${memberId}`,
        headers: {
          ...buildAuthorization(memberSecret),
          'Content-Type': 'application/octet-stream',
        },
        // Copied, because axios sends the whole buffer behind a typed array.
        data: new Uint8Array(ciphertext).buffer,
      });
      assertStatus(response, HttpStatusCode.NoContent);
    },

    async getBlobs(roomId, etag) {
      const response = await sendRequest({
        method: 'GET',
        url: `/v1/rooms/${roomId}`,
        headers: etag ? { 'If-None-Match': etag } : {},
      });
      if (etag && hasStatus(response, HttpStatusCode.NotModified)) return 'notModified';
      assertStatus(response, HttpStatusCode.Ok);
      return { blobs: parseBlobs(response.data), etag: readHeader(response, 'etag', ETAG_PATTERN) };
    },

    async deleteBlob(roomId, memberId, memberSecret) {
      const response = await sendRequest({
        method: 'DELETE',
        url: `/v1/rooms/${roomId}/members/${memberId}`,
        headers: buildAuthorization(memberSecret),
      });
      assertStatus(response, HttpStatusCode.NoContent);
    },
  };
}
