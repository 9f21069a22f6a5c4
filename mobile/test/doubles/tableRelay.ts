/** The relay's rules over a table on the device, for tests and for the browser build. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { DAY_MS } from '@/lib/domain/days';
import { hasValidSize, MAX_ENVELOPE_BYTES, readSequence } from '@/lib/domain/rooms/envelope';
import { deriveMemberId } from '@/lib/domain/rooms/keys';
import { MAX_MEMBERS, RELAY_RETENTION_DAYS } from '@/lib/domain/rooms/room';
import type { Clock } from '@/lib/ports/device';
import { RELAY_STATUS, RelayStatusError, type RoomRelay } from '@/lib/ports/rooms';
import { relayIdSchema } from '@/schemas/roomSnapshot';

export interface BlobRow {
  memberId: string;
  sequence: number;
  /** Base64; null marks a member who has left. */
  ciphertext: string | null;
  expiresAt: number;
}

/** The rows of each room, by room id. A `Map` is one. */
export interface BlobTable {
  get(roomId: string): BlobRow[] | undefined;
  set(roomId: string, rows: BlobRow[]): unknown;
}

function validateIds(...ids: string[]): void {
  const isValid = ids.every((id) => relayIdSchema.safeParse(id).success);
  if (!isValid) throw new RelayStatusError(RELAY_STATUS.badRequest);
}

function authenticateMember(roomId: string, memberId: string, memberSecret: Uint8Array): void {
  validateIds(roomId, memberId);
  if (deriveMemberId(roomId, memberSecret) !== memberId) {
    throw new RelayStatusError(RELAY_STATUS.unauthorized);
  }
}

function findPutRefusal(rows: BlobRow[], memberId: string, sequence: number): number | null {
  const stored = rows.find((row) => row.memberId === memberId);
  if (!stored) {
    const memberCount = rows.filter((row) => row.ciphertext !== null).length;
    return memberCount >= MAX_MEMBERS ? RELAY_STATUS.roomFull : null;
  }
  if (stored.ciphertext === null) return RELAY_STATUS.memberLeft;
  return sequence <= stored.sequence ? RELAY_STATUS.staleSequence : null;
}

function computeEtag(rows: BlobRow[]): string {
  const versions = rows.map(({ memberId, sequence }) => `${memberId}:${sequence}`);
  return `"${bytesToHex(sha256(utf8ToBytes(versions.join())))}"`;
}

export function createTableRelay(table: BlobTable, clock: Clock): RoomRelay {
  function listUnexpiredRows(roomId: string): BlobRow[] {
    return (table.get(roomId) ?? []).filter((row) => row.expiresAt > clock.now());
  }

  function saveRow(roomId: string, row: Omit<BlobRow, 'expiresAt'>): void {
    const otherRows = listUnexpiredRows(roomId).filter(({ memberId }) => memberId !== row.memberId);
    const expiresAt = clock.now() + RELAY_RETENTION_DAYS * DAY_MS;
    table.set(roomId, [...otherRows, { ...row, expiresAt }]);
  }

  return {
    async putBlob(roomId, memberId, ciphertext, memberSecret) {
      authenticateMember(roomId, memberId, memberSecret);
      if (ciphertext.length > MAX_ENVELOPE_BYTES) throw new RelayStatusError(RELAY_STATUS.tooLarge);
      const sequence = hasValidSize(ciphertext) ? readSequence(ciphertext) : null;
      if (sequence === null) throw new RelayStatusError(RELAY_STATUS.badRequest);
      const refusal = findPutRefusal(listUnexpiredRows(roomId), memberId, sequence);
      if (refusal !== null) throw new RelayStatusError(refusal);
      saveRow(roomId, { memberId, sequence, ciphertext: base64.encode(ciphertext) });
    },

    async getBlobs(roomId, knownEtag) {
      validateIds(roomId);
      const liveRows = listUnexpiredRows(roomId).flatMap(({ ciphertext, ...row }) =>
        ciphertext === null ? [] : { ...row, ciphertext },
      );
      if (liveRows.length === 0) throw new RelayStatusError(RELAY_STATUS.roomNotFound);
      const etag = computeEtag(liveRows);
      if (etag === knownEtag) return 'notModified';
      const blobs = liveRows.map(({ memberId, ciphertext }) => ({ memberId, ciphertext }));
      return { blobs, etag };
    },

    async deleteBlob(roomId, memberId, memberSecret) {
      authenticateMember(roomId, memberId, memberSecret);
      saveRow(roomId, { memberId, sequence: 0, ciphertext: null });
    },
  };
}
