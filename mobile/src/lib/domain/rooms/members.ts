/** The other members of a room, and how a fetch updates them. */
import type { Invite } from './keys';
import { openBlob, readBlobSequence, type MemberBlob } from './memberBlob';
import { decodePayload, toSchedule } from './payload';
import type { Block, Schedule } from './room';

export const SELF_COLOR_INDEX = 0;

export interface MemberSummary {
  id: string;
  colorIndex: number;
  isCounted: boolean;
  /** False once the blob is gone. The record stays, so that an older blob cannot be replayed. */
  isPresent: boolean;
  /** The highest authenticated sequence number seen, if any. */
  sequence: number | null;
  /** Null when the blob cannot be opened or validated. */
  header: Omit<Schedule, 'blocks'> | null;
}

export interface Member extends MemberSummary {
  blocks: Block[];
}

type RoomAccess = Invite & { roomId: string };
type BlobContent = Pick<Member, 'sequence' | 'header' | 'blocks'>;

/** True for a replay, and for the blob that `member` was read from. Neither is decrypted. */
function isKnownBlob(blob: MemberBlob, member: MemberSummary): boolean {
  const sequence = readBlobSequence(blob);
  if (sequence === null || member.sequence === null) return false;
  return sequence < member.sequence || (sequence === member.sequence && member.header !== null);
}

function readBlob(blob: MemberBlob, access: RoomAccess, stored?: MemberSummary): BlobContent {
  const unreadable = { sequence: stored?.sequence ?? null, header: null, blocks: [] };
  if (stored && isKnownBlob(blob, stored)) return unreadable;
  const plaintext = openBlob(blob, access);
  if (!plaintext) return unreadable;
  const sequence = readBlobSequence(blob);
  const payload = decodePayload(plaintext, access.kind);
  if (!payload) return { ...unreadable, sequence };
  const { blocks, ...header } = toSchedule(payload);
  return { sequence, header, blocks };
}

function claimColorIndex(usedIndexes: Set<number>): number {
  let colorIndex = SELF_COLOR_INDEX + 1;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  usedIndexes.add(colorIndex);
  return colorIndex;
}

/** The records to write after a fetch. `blobs` excludes the viewer's own. */
export function listMemberUpdates(
  storedMembers: readonly MemberSummary[],
  blobs: readonly MemberBlob[],
  access: RoomAccess,
): Member[] {
  const hasBlob = ({ id }: MemberSummary) => blobs.some((blob) => blob.memberId === id);
  const presentMembers = storedMembers.filter((member) => member.isPresent);
  const usedIndexes = new Set(presentMembers.filter(hasBlob).map((member) => member.colorIndex));

  const departedMembers = presentMembers
    .filter((member) => !hasBlob(member))
    .map((member) => ({ ...member, isPresent: false, header: null, blocks: [] }));

  const changedMembers = blobs.flatMap((blob) => {
    const stored = storedMembers.find((member) => member.id === blob.memberId);
    if (stored?.isPresent && isKnownBlob(blob, stored)) return [];
    return {
      id: blob.memberId,
      colorIndex: stored?.isPresent ? stored.colorIndex : claimColorIndex(usedIndexes),
      isCounted: stored?.isCounted ?? true,
      isPresent: true,
      ...readBlob(blob, access, stored),
    };
  });
  return [...departedMembers, ...changedMembers];
}

/** The label of a member who retired the room's code, or null when nobody has. */
export function findRetiredBy(members: readonly MemberSummary[]): string | null {
  return members.find(({ header }) => header?.retired)?.header?.label ?? null;
}

/** The name that most members send, so that one member cannot rename the room for a newcomer. */
export function findRoomName(members: readonly MemberSummary[]): string | null {
  const names = members.flatMap(({ header }) => header?.room || []);
  const countUses = (name: string) => names.filter((other) => other === name).length;
  return [...names].sort((left, right) => countUses(right) - countUses(left))[0] ?? null;
}
