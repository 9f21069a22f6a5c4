/** Builds ids and envelopes from the wire format, independently of the relay's own code. */
import { createHash, randomBytes } from 'node:crypto';

export const KIB = 1024;
export const MIB = 1024 * KIB;

export interface Member {
  roomId: string;
  memberId: string;
  token: string;
}

export function createRoomId(): string {
  return randomBytes(16).toString('hex');
}

export function createMember(roomId = createRoomId()): Member {
  const token = randomBytes(32).toString('hex');
  const hash = createHash('sha256')
    .update('galpi/member-id/1')
    .update(roomId + token, 'hex');
  return { roomId, memberId: hash.digest('hex').slice(0, 32), token };
}

export function createMembers(count: number, roomId = createRoomId()): Member[] {
  return Array.from({ length: count }, () => createMember(roomId));
}

export function createEnvelope(sequence: number | bigint = 1, size = 4 * KIB): Buffer<ArrayBuffer> {
  const envelope = Buffer.from(randomBytes(size));
  envelope.writeUInt8(1, 0);
  envelope.writeBigUInt64BE(BigInt(sequence), 1);
  return envelope;
}

export function getRoomPath(roomId: string): string {
  return `/v1/rooms/${roomId}`;
}

export function getMemberPath({ roomId, memberId }: Member): string {
  return `${getRoomPath(roomId)}/members/${memberId}`;
}

export function getUploadHeaders({ token }: Member): Record<string, string> {
  return { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
}
