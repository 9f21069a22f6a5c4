/** The relay's only table. A row is a member's blob or, with no ciphertext, a leave marker. */
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  customType,
  index,
  pgTable,
  primaryKey,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: bytea('room_id').notNull(),
    memberId: bytea('member_id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }),
    ciphertext: bytea('ciphertext'),
    /** Lets a conditional fetch compute the ETag without reading the out-of-line ciphertext. */
    digest: bytea('digest').generatedAlwaysAs(sql`sha256(member_id || ciphertext)`),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'room_members_pkey', columns: [table.roomId, table.memberId] }),
    // Leave markers have no cap, so fetches and joins must not have to scan them.
    index('room_members_blobs_idx')
      .on(table.roomId, table.memberId)
      .where(sql`ciphertext is not null`),
    index('room_members_expires_at_idx').on(table.expiresAt),
    check('room_members_marker_check', sql`(sequence is null) = (ciphertext is null)`),
  ],
);
