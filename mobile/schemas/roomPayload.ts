/** The JSON that members exchange. It comes from other phones, so every field is bounded. */
import { z } from 'zod';
import { MAX_LINE_LENGTH } from '@/lib/domain/entries';

// Wider than the forms allow, since one character can be several UTF-16 code units.
const MAX_NAME_LENGTH = 200;
const MAX_TITLE_LENGTH = 2 * MAX_LINE_LENGTH;

const instantSchema = z.iso.datetime();
const intervalShape = { start: instantSchema, end: instantSchema };

function isInOrder(earlier: string, later: string): boolean {
  return Date.parse(earlier) <= Date.parse(later);
}

// The envelope's size bounds the number of blocks.
function buildPayloadSchema<Block extends { start: string; end: string }>(
  blockSchema: z.ZodType<Block>,
) {
  return z
    .object({
      room: z.string().max(MAX_NAME_LENGTH),
      label: z.string().max(MAX_NAME_LENGTH),
      publishedAt: instantSchema,
      until: instantSchema,
      blocks: z.array(blockSchema),
      retired: z.boolean().optional(),
    })
    .refine(({ publishedAt, until }) => isInOrder(publishedAt, until))
    .refine(({ blocks }) => blocks.every(({ start, end }) => isInOrder(start, end)));
}

/** Unknown keys are stripped, which is how a friend room drops a `title`. */
export const ROOM_PAYLOAD_SCHEMAS = {
  friend: buildPayloadSchema(z.object(intervalShape)),
  partner: buildPayloadSchema(
    z.object({ ...intervalShape, title: z.string().max(MAX_TITLE_LENGTH).optional() }),
  ),
};

export type FriendPayload = z.infer<typeof ROOM_PAYLOAD_SCHEMAS.friend>;
export type PartnerPayload = z.infer<typeof ROOM_PAYLOAD_SCHEMAS.partner>;
export type RoomPayload = FriendPayload | PartnerPayload;
