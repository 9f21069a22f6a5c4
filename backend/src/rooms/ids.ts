/** Room and member ids: 16 bytes, written in a path as lower-case hex. */
import { BadRequestException } from '@nestjs/common';
import { createHash } from 'node:crypto';

const ID_PATTERN = /^[0-9a-f]{32}$/;
const MEMBER_ID_LABEL = 'galpi/member-id/1';
const ID_BYTES = 16;

export const ID_SCHEMA = { type: 'string', pattern: ID_PATTERN.source };

export type MemberParams = { roomId: string; memberId: string };
export type MemberKey = { roomId: Buffer; memberId: Buffer };

export function parseId(name: keyof MemberParams, value: string): Buffer {
  if (!ID_PATTERN.test(value)) {
    throw new BadRequestException(`${name} must be 32 lower-case hex digits`);
  }
  return Buffer.from(value, 'hex');
}

export function parseMemberKey({ roomId, memberId }: MemberParams): MemberKey {
  return { roomId: parseId('roomId', roomId), memberId: parseId('memberId', memberId) };
}

export function deriveMemberId(roomId: Buffer, memberSecret: Buffer): Buffer {
  const hash = createHash('sha256').update(MEMBER_ID_LABEL).update(roomId).update(memberSecret);
  return hash.digest().subarray(0, ID_BYTES);
}
