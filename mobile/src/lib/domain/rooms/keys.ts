/** Derives the public ids and the invite checksum from a room's secrets. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RoomKind } from './room';

/** The length of a room key and of a member secret. */
export const SECRET_BYTES = 32;
const ID_BYTES = 16;
const CHECKSUM_BYTES = 2;

export const KIND_BYTES: Record<RoomKind, number> = { friend: 0x01, partner: 0x02 };

/** What an invite code holds: everything needed to find and read a room. */
export interface Invite {
  kind: RoomKind;
  roomKey: Uint8Array;
}

function hashWithLabel(label: string, ...parts: Uint8Array[]): Uint8Array {
  return sha256(concatBytes(utf8ToBytes(label), ...parts));
}

export function serializeInvite({ kind, roomKey }: Invite): Uint8Array {
  return concatBytes(Uint8Array.of(KIND_BYTES[kind]), roomKey);
}

export function deriveRoomId(invite: Invite): string {
  const digest = hashWithLabel('galpi/room-id/1', serializeInvite(invite));
  return bytesToHex(digest.subarray(0, ID_BYTES));
}

export function deriveMemberId(roomId: string, memberSecret: Uint8Array): string {
  const digest = hashWithLabel('galpi/member-id/1', hexToBytes(roomId), memberSecret);
  return bytesToHex(digest.subarray(0, ID_BYTES));
}

export function deriveInviteChecksum(invite: Invite): Uint8Array {
  return hashWithLabel('galpi/invite/1', serializeInvite(invite)).subarray(0, CHECKSUM_BYTES);
}
