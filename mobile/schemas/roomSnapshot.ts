/** The relay's answer to a fetch. The relay is not trusted, so the answer is bounded. */
import { z } from 'zod';
import { MAX_ENVELOPE_BYTES } from '@/lib/domain/rooms/envelope';
import { MAX_MEMBERS } from '@/lib/domain/rooms/room';

const MAX_BASE64_LENGTH = 4 * Math.ceil(MAX_ENVELOPE_BYTES / 3);
const JSON_BYTES_PER_BLOB = 1024;
export const MAX_SNAPSHOT_BYTES = MAX_MEMBERS * (MAX_BASE64_LENGTH + JSON_BYTES_PER_BLOB);

/** A room id or a member id. */
export const relayIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const roomSnapshotSchema = z.object({
  blobs: z
    .array(z.object({ memberId: relayIdSchema, ciphertext: z.string().max(MAX_BASE64_LENGTH) }))
    .max(MAX_MEMBERS)
    .refine((blobs) => new Set(blobs.map((blob) => blob.memberId)).size === blobs.length),
});
