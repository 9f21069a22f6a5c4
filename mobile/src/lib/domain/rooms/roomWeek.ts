/** Everything that the room screen draws for one week. */
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDays,
  MINUTE_MS,
  MONDAY,
  toDayKey,
  toInstant,
  type DayKey,
} from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import { clipToWindow, layOutDay, type DayLayout, type MemberAvailability } from './dayLayout';
import { findFreeSlots, type FreeSlot, type SlotQuery } from './freeSlots';
import { getDayInterval, hasOverlap, toMinuteWithinDay, type MinuteRange } from './intervals';
import type { Member } from './members';
import { listMemberViews, type MemberView } from './memberViews';
import type { Block, Room, Schedule, SlotPreferences } from './room';
import { getSharePeriod, type ShareSources } from './share';
import { getSourceDays, listBusyHoursRows, listEntryRows, toBusyInterval } from './shareRows';

const MIN_MEMBERS_FOR_ALL_BUT_ONE = 3;
const MAX_CLOCK_SKEW_MS = 30 * MINUTE_MS;

export interface SlotView extends FreeSlot {
  /** The viewer's excluded and all-day entries that collide with the slot. */
  conflicts: Entry[];
}

interface AllButOneSlot extends SlotView {
  missingMember: MemberView;
}

export interface RoomDay extends DayLayout {
  date: DayKey;
  /** The part of the hours window that is before now. */
  past: MinuteRange | null;
  slots: SlotView[];
  /** Empty unless the whole week has no slot and at least three members are counted. */
  allButOneSlots: AllButOneSlot[];
}

export interface UnknownMember {
  member: MemberView;
  /** The member's `until`; null when none of the week's remaining time is known. */
  knownUntil: number | null;
}

export interface RoomWeek extends SlotPreferences {
  weekStart: DayKey;
  members: MemberView[];
  days: RoomDay[];
  hasSlots: boolean;
  /** Counted members whose unknown time cuts into this week's hours. */
  unknownMembers: UnknownMember[];
}

interface WeekInput extends ShareSources {
  room: Room;
  members: readonly Member[];
  weekStart: DayKey;
  now: number;
}

/** The Mondays of the first and the last week that shared schedules can cover. */
export function getWeekBounds(now: number): { first: DayKey; last: DayKey } {
  return {
    first: getWeekStart(toDayKey(now), MONDAY),
    last: getWeekStart(toDayKey(getSharePeriod(now).end), MONDAY),
  };
}

/** A phone whose clock runs ahead has left out blocks that have not ended yet. */
function coversPresent({ publishedAt, until }: Omit<Schedule, 'blocks'>, now: number): boolean {
  return until > publishedAt && publishedAt <= now + MAX_CLOCK_SKEW_MS;
}

function listAvailabilities(input: WeekInput): MemberAvailability[] {
  const { room, members, entries, busyHours, weekStart, now } = input;
  const week = getDayInterval(weekStart, DAYS_PER_WEEK);
  const isVisible = (block: Block) => block.end > now && hasOverlap(block, week);
  const ownBlocks = [
    ...listEntryRows(entries, room.kind),
    ...listBusyHoursRows(busyHours, getSourceDays(week)),
  ].flatMap((row) => (row.isShared ? row.block : []));

  return listMemberViews(room, members, now).map((member) => {
    if (member.isSelf) return { member, until: Infinity, blocks: ownBlocks.filter(isVisible) };
    const stored = members.find(({ id }) => id === member.id);
    if (!stored?.header || !coversPresent(stored.header, now)) {
      return { member, until: -Infinity, blocks: [] };
    }
    return { member, until: stored.header.until, blocks: stored.blocks.filter(isVisible) };
  });
}

function createConflictMarker(entries: readonly Entry[]) {
  const unsentEntries = entries
    .filter((entry) => entry.startMin === null || entry.excludedFromShare)
    .map((entry) => ({
      entry,
      interval:
        entry.startMin === null
          ? getDayInterval(entry.date)
          : toBusyInterval(entry.date, entry.startMin, entry.endMin),
    }));
  return <Slot extends FreeSlot>(slot: Slot) => ({
    ...slot,
    conflicts: unsentEntries
      .filter(({ interval }) => hasOverlap(interval, slot))
      .map(({ entry }) => entry),
  });
}

function findAllButOneSlots(counted: readonly MemberAvailability[], query: SlotQuery) {
  if (counted.length < MIN_MEMBERS_FOR_ALL_BUT_ONE) return [];
  return counted
    .flatMap(({ member: missingMember }) => {
      const others = counted.filter(({ member }) => member !== missingMember);
      return findFreeSlots(others, query).map((slot) => ({ ...slot, missingMember }));
    })
    .sort((left, right) => left.start - right.start);
}

function listUnknownMembers(
  counted: readonly MemberAvailability[],
  { weekStart, window, now }: SlotQuery,
): UnknownMember[] {
  const firstInstant = Math.max(now, toInstant(weekStart, window.startMin));
  const lastInstant = toInstant(addDays(weekStart, DAYS_PER_WEEK - 1), window.endMin);
  if (firstInstant >= lastInstant) return [];
  return counted
    .filter(({ until }) => until < lastInstant)
    .map(({ member, until }) => ({ member, knownUntil: until > firstInstant ? until : null }));
}

export function buildRoomWeek(input: WeekInput): RoomWeek {
  const { room, entries, weekStart, now } = input;
  const { window } = room.slotPreferences;
  const query = { ...room.slotPreferences, weekStart, now };
  const availabilities = listAvailabilities(input);
  const counted = availabilities.filter(({ member }) => member.isCounted);
  const slots = counted.length > 0 ? findFreeSlots(counted, query) : [];
  const allButOneSlots = slots.length === 0 ? findAllButOneSlots(counted, query) : [];
  const markConflicts = createConflictMarker(entries);

  return {
    ...room.slotPreferences,
    weekStart,
    members: availabilities.map(({ member }) => member),
    hasSlots: slots.length > 0,
    unknownMembers: listUnknownMembers(counted, query),
    days: listDays(weekStart, DAYS_PER_WEEK).map((date) => {
      const elapsed = { startMin: 0, endMin: toMinuteWithinDay(now, getDayInterval(date)) };
      return {
        ...layOutDay(availabilities, date, window),
        date,
        past: clipToWindow(elapsed, window),
        slots: slots.filter((slot) => slot.date === date).map(markConflicts),
        allButOneSlots: allButOneSlots.filter((slot) => slot.date === date).map(markConflicts),
      };
    }),
  };
}
