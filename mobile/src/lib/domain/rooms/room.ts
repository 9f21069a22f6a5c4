/** The room as this phone stores it, and the schedules that its members exchange. */
import { DAY_MS, MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { Interval, MinuteRange } from './intervals';

export const ROOM_KINDS = ['friend', 'partner'] as const;
export type RoomKind = (typeof ROOM_KINDS)[number];

export const MAX_MEMBERS = 12;
export const SHARED_DAY_COUNT = 28;
export const SHARE_HORIZON_MS = SHARED_DAY_COUNT * DAY_MS;
/** The relay deletes a blob this many days after its last write. */
export const RELAY_RETENTION_DAYS = 35;

export const SLOT_LENGTHS = [30, 60, 120] as const;
type SlotLength = (typeof SLOT_LENGTHS)[number];

export interface SlotPreferences {
  minLengthMin: SlotLength;
  window: MinuteRange;
}

export const DEFAULT_SLOT_PREFERENCES: SlotPreferences = {
  minLengthMin: 60,
  window: { startMin: 9 * MINUTES_PER_HOUR, endMin: 22 * MINUTES_PER_HOUR },
};

/** A busy time. Only an entry's block in a partner room has a title. */
export interface Block extends Interval {
  title?: string;
}

/** A payload with its instants as epoch milliseconds. */
export interface Schedule {
  room: string;
  label: string;
  publishedAt: number;
  /** The member's time is unknown from this instant on. */
  until: number;
  blocks: Block[];
  retired: boolean;
}

/** The last upload that the relay acknowledged. */
export interface UploadRecord {
  content: 'schedule' | 'withdrawal' | 'retirement';
  publishedAt: number;
  rows: { id: string; block: Block }[];
}

/**
 * - `draft`: Share Preview is not confirmed, and no request is made.
 * - `active`: the schedule is published.
 * - `paused`: withdrawn until Share Preview is confirmed again.
 * - `retired`: withdrawn for good, because another member started over.
 * - `retiring`: this phone started over; the room is hidden, and deleted once the relay knows.
 * - `full`, `removed`: the relay refused this member with 403 or 410.
 */
export type RoomStatus =
  'draft' | 'active' | 'paused' | 'retired' | 'retiring' | 'full' | 'removed';

export interface RoomIdentity {
  kind: RoomKind;
  name: string;
  /** The owner's name, as the other members see it. */
  label: string;
}

export interface Room extends RoomIdentity {
  id: string;
  memberId: string;
  status: RoomStatus;
  joinedAt: number;
  confirmedAt: number | null;
  retiredBy: string | null;
  sharesBusyHours: boolean;
  isSelfCounted: boolean;
  slotPreferences: SlotPreferences;
  /** The highest sequence number used; 0 until an upload is attempted. */
  sequence: number;
  lastUpload: UploadRecord | null;
  /** True while the relay may hold something other than `lastUpload`. */
  needsUpload: boolean;
  etag: string | null;
  fetchedAt: number | null;
}

export function buildDraftRoom(
  fields: RoomIdentity & Pick<Room, 'id' | 'memberId' | 'joinedAt'>,
): Room {
  return {
    ...fields,
    status: 'draft',
    confirmedAt: null,
    retiredBy: null,
    sharesBusyHours: false,
    isSelfCounted: true,
    slotPreferences: DEFAULT_SLOT_PREFERENCES,
    sequence: 0,
    lastUpload: null,
    needsUpload: false,
    etag: null,
    fetchedAt: null,
  };
}
