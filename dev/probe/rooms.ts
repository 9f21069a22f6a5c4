/** The probe commands for rooms. */
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { getNextSequence, NONCE_BYTES } from '@/lib/domain/rooms/envelope';
import { findFreeSlots } from '@/lib/domain/rooms/freeSlots';
import { deriveMemberId, deriveRoomId, SECRET_BYTES } from '@/lib/domain/rooms/keys';
import { openBlob } from '@/lib/domain/rooms/memberBlob';
import { decodePayload, sealSchedule } from '@/lib/domain/rooms/payload';
import { formatTimeRange } from '@/lib/domain/rooms/timeLabels';
import { dayKeySchema, entryDraftSchema } from '@/schemas/entry';
import { relayIdSchema } from '@/schemas/roomSnapshot';
import { buildDraft, buildEntry } from '@/test/builders';
import { buildFirstUpload, requireInvite } from '@/test/roomBuilders';

const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const slotsRowSchema = z.object({
  now: instantSchema,
  week: dayKeySchema,
  window: z.tuple([z.int(), z.int()]).transform(([startMin, endMin]) => ({ startMin, endMin })),
  minLength: z.int(),
  members: z.array(
    z.object({
      until: instantSchema,
      blocks: z.array(z.object({ start: instantSchema, end: instantSchema })),
    }),
  ),
});

const publishRowSchema = z.object({
  invite: z.string().transform(requireInvite),
  memberSecret: z.hex().length(2 * SECRET_BYTES),
  room: z.string(),
  label: z.string(),
  now: instantSchema,
  entries: z.array(z.looseObject({})),
});

const openRowSchema = z.object({
  invite: z.string().transform(requireInvite),
  memberId: relayIdSchema,
  envelope: z.string(),
});

function probeSlots(row: unknown) {
  const { now, week, window, minLength, members } = slotsRowSchema.parse(row);
  const slots = findFreeSlots(members, { weekStart: week, window, minLengthMin: minLength, now });
  return {
    slots: slots.map(({ date, startMin, endMin }) => ({
      date,
      startMin,
      endMin,
      label: formatTimeRange({ startMin, endMin }, 'en'),
    })),
  };
}

function probePublish(row: unknown) {
  const { invite, memberSecret, room, label, now, entries } = publishRowSchema.parse(row);
  const roomId = deriveRoomId(invite);
  const memberId = deriveMemberId(roomId, Buffer.from(memberSecret, 'hex'));
  const { schedule } = buildFirstUpload(
    { kind: invite.kind, name: room, label },
    entries.map((fields) => buildEntry(entryDraftSchema.parse({ ...buildDraft(), ...fields }))),
    now,
  );
  const envelope = sealSchedule(
    schedule,
    { ...invite, roomId, memberId },
    { sequence: getNextSequence(0, now), nonce: randomBytes(NONCE_BYTES) },
  );
  return { roomId, memberId, envelope: Buffer.from(envelope).toString('base64') };
}

function probeOpen(row: unknown) {
  const { invite, memberId, envelope } = openRowSchema.parse(row);
  const roomId = deriveRoomId(invite);
  const plaintext = openBlob({ memberId, ciphertext: envelope }, { ...invite, roomId });
  if (!plaintext) throw new Error('envelope is malformed or fails authentication');
  const payload = decodePayload(plaintext, invite.kind);
  if (!payload) throw new Error('envelope holds an invalid payload');
  return { payload };
}

export const ROOM_COMMANDS = { slots: probeSlots, publish: probePublish, open: probeOpen };
