/** Rooms, schedules and blobs with defaults, made by the app's own functions. */
import { base64 } from '@scure/base';
import type { Entry } from '@/lib/domain/entries';
import { NONCE_BYTES, sealEnvelope } from '@/lib/domain/rooms/envelope';
import { parseInviteCode } from '@/lib/domain/rooms/inviteCode';
import { deriveMemberId, deriveRoomId, SECRET_BYTES, type Invite } from '@/lib/domain/rooms/keys';
import type { MemberBlob } from '@/lib/domain/rooms/memberBlob';
import type { Member } from '@/lib/domain/rooms/members';
import {
  buildDraftRoom,
  SHARE_HORIZON_MS,
  type Block,
  type Room,
  type Schedule,
} from '@/lib/domain/rooms/room';
import { planUpload, type Upload } from '@/lib/domain/rooms/uploadPlan';

/** `wallTime` is `MM-DD HH:mm` in 2027. */
export function toSeoulInstant(wallTime: string): number {
  return Date.parse(`2027-${wallTime.replace(' ', 'T')}:00+09:00`);
}

/** A Monday. */
export const NOW = toSeoulInstant('01-11 10:00');

export function buildBlock(start: string, end: string, title?: string): Block {
  return { start: toSeoulInstant(start), end: toSeoulInstant(end), title };
}

export function buildRoom(fields: Partial<Room> = {}): Room {
  const draft = buildDraftRoom({
    id: 'room',
    memberId: 'self',
    kind: 'friend',
    name: 'Book club',
    label: 'Mina',
    joinedAt: 0,
  });
  return { ...draft, status: 'active', confirmedAt: 0, ...fields };
}

export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  const publishedAt = fields.publishedAt ?? NOW;
  return {
    room: 'Book club',
    label: 'Jun',
    publishedAt,
    until: publishedAt + SHARE_HORIZON_MS,
    blocks: [],
    retired: false,
    ...fields,
  };
}

/** A null `schedule` gives a member whose blob is unreadable. */
export function buildMember(
  colorIndex: number,
  schedule: Partial<Schedule> | null = {},
  fields: Partial<Member> = {},
): Member {
  const { blocks, ...header } = buildSchedule(schedule ?? {});
  return {
    id: `member-${colorIndex}`,
    colorIndex,
    isCounted: true,
    isPresent: true,
    sequence: 1,
    header: schedule && header,
    blocks,
    ...fields,
  };
}

/** What a phone uploads when Share Preview is confirmed at `now`. */
export function buildFirstUpload(fields: Partial<Room>, entries: Entry[], now: number): Upload {
  const room = buildRoom({ ...fields, confirmedAt: now });
  const { upload } = planUpload({ room, entries, busyHours: null, now, undoDismissedAt: now });
  if (!upload) throw new Error(`A room with status ${room.status} uploads nothing`);
  return upload;
}

export function requireInvite(code: string): Invite {
  const invite = parseInviteCode(code);
  if ('problem' in invite) throw new Error(`Invalid invite code: ${invite.problem}`);
  return invite;
}

/** Seals any plaintext as the member whose secret is `memberIndex` repeated. */
export function sealAsMember(
  invite: Invite,
  plaintext: Uint8Array,
  { memberIndex = 1, sequence = 1 } = {},
) {
  const roomId = deriveRoomId(invite);
  const memberSecret = new Uint8Array(SECRET_BYTES).fill(memberIndex);
  const memberId = deriveMemberId(roomId, memberSecret);
  const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
  const ciphertext = sealEnvelope(plaintext, { ...invite, roomId, memberId }, { sequence, nonce });
  return { roomId, memberId, memberSecret, ciphertext };
}

export function toMemberBlob({
  memberId,
  ciphertext,
}: ReturnType<typeof sealAsMember>): MemberBlob {
  return { memberId, ciphertext: base64.encode(ciphertext) };
}
