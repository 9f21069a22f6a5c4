/** Converts between a schedule and the UTF-8 JSON inside an envelope. */
import {
  ROOM_PAYLOAD_SCHEMAS,
  type FriendPayload,
  type PartnerPayload,
  type RoomPayload,
} from '@/schemas/roomPayload';
import { toDisplayText } from './displayText';
import {
  MAX_PLAINTEXT_BYTES,
  sealEnvelope,
  type EnvelopeContext,
  type EnvelopeHeader,
} from './envelope';
import { compareIntervals } from './intervals';
import type { Invite } from './keys';
import { SHARE_HORIZON_MS, type Block, type RoomKind, type Schedule } from './room';

type FriendBlock = FriendPayload['blocks'][number];
type PartnerBlock = PartnerPayload['blocks'][number];

/** `2027-01-11T00:00:00Z`: milliseconds are dropped. */
function formatInstant(instant: number): string {
  return `${new Date(instant).toISOString().slice(0, -'.000Z'.length)}Z`;
}

function toFriendBlock({ start, end }: Block): FriendBlock {
  return { start: formatInstant(start), end: formatInstant(end) };
}

function toPartnerBlock(block: Block): PartnerBlock {
  return { ...toFriendBlock(block), title: block.title };
}

export function encodePayload(schedule: Schedule, kind: RoomKind): Uint8Array {
  const payload: RoomPayload = {
    room: schedule.room,
    label: schedule.label,
    publishedAt: formatInstant(schedule.publishedAt),
    until: formatInstant(schedule.until),
    blocks: schedule.blocks.map(kind === 'partner' ? toPartnerBlock : toFriendBlock),
    ...(schedule.retired && { retired: true }),
  };
  return new TextEncoder().encode(JSON.stringify(payload));
}

export function sealSchedule(
  schedule: Schedule,
  context: EnvelopeContext & Invite,
  header: EnvelopeHeader,
): Uint8Array {
  return sealEnvelope(encodePayload(schedule, context.kind), context, header);
}

export function isTooLargeToSend(schedule: Schedule, kind: RoomKind): boolean {
  return encodePayload(schedule, kind).length > MAX_PLAINTEXT_BYTES;
}

/** Null unless `plaintext` is UTF-8 JSON that the schema for `kind` accepts. */
export function decodePayload(plaintext: Uint8Array, kind: RoomKind): RoomPayload | null {
  try {
    const json = new TextDecoder('utf-8', { fatal: true }).decode(plaintext);
    return ROOM_PAYLOAD_SCHEMAS[kind].parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function toBlock({ start, end, title }: PartnerBlock): Block {
  const interval = { start: Date.parse(start), end: Date.parse(end) };
  return title ? { ...interval, title: toDisplayText(title) } : interval;
}

export function toSchedule(payload: RoomPayload): Schedule {
  const publishedAt = Date.parse(payload.publishedAt);
  return {
    room: toDisplayText(payload.room),
    label: toDisplayText(payload.label),
    publishedAt,
    // No payload lists blocks past the horizon, so a later `until` would call unknown time free.
    until: Math.min(Date.parse(payload.until), publishedAt + SHARE_HORIZON_MS),
    blocks: payload.blocks.map(toBlock).sort(compareIntervals),
    retired: payload.retired ?? false,
  };
}
