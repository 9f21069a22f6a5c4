/** What Share Preview draws: the share as it will be once the pending choices are confirmed. */
import {
  countDaysBetween,
  getMinuteOfDay,
  MINUTES_PER_DAY,
  toDayKey,
  type DayKey,
} from '@/lib/domain/days';
import type { Entry } from '@/lib/domain/entries';
import type { BusyHours, WeeklyPattern } from './busyHours';
import type { MinuteRange } from './intervals';
import { isTooLargeToSend } from './payload';
import type { Room, RoomIdentity } from './room';
import { buildShare, type ShareSources } from './share';
import type { Recipient } from './shareNotice';
import { parseRowIds, type ShareRow } from './shareRows';

/** What the owner has switched on in the sheet. None of it is stored or sent before Confirm. */
export interface PendingChoices {
  includedRowIds: readonly string[];
  includesBusyHours: boolean;
}

export const NO_PENDING_CHOICES: PendingChoices = { includedRowIds: [], includesBusyHours: false };

/** `endMin` passes 1440 when the block ends on a later day. */
export interface PreviewRow extends ShareRow, MinuteRange {
  /** For a row that is switched on but not confirmed: the other rooms that will get it too. */
  otherRecipients: { roomName: string; withTitle: boolean }[];
}

export interface PreviewDay {
  date: DayKey;
  rows: PreviewRow[];
}

export interface SharePreview extends RoomIdentity {
  publishedAt: number;
  days: PreviewDay[];
  laterDays: PreviewDay[];
  sharedCount: number;
  /** Entries within the shared period that are not sent, during which the owner looks free. */
  excludedCount: number;
  allDayCount: number;
  busyHours: WeeklyPattern | null;
  sharesBusyHours: boolean;
  /** The blocks exceed the largest envelope, so a withdrawal would be sent instead. */
  isTooLarge: boolean;
}

interface PreviewInput {
  room: RoomIdentity & Pick<Room, 'sharesBusyHours'>;
  otherRooms: readonly Recipient[];
  entries: readonly Entry[];
  busyHours: BusyHours | null;
  choices: PendingChoices;
  now: number;
}

function applyChoices({ room, entries, busyHours, choices }: PreviewInput): ShareSources {
  const { entryIds, busyHoursDates } = parseRowIds(choices.includedRowIds);
  const chosenEntries = entries.map((entry) =>
    entryIds.includes(entry.id) ? { ...entry, excludedFromShare: false } : entry,
  );
  const isPatternOn = room.sharesBusyHours || choices.includesBusyHours;
  if (!busyHours || !isPatternOn) return { entries: chosenEntries, busyHours: null };
  const skippedDates = busyHours.skippedDates.filter((date) => !busyHoursDates.includes(date));
  return { entries: chosenEntries, busyHours: { ...busyHours, skippedDates } };
}

function listOtherRecipients(row: ShareRow, { choices, otherRooms }: PreviewInput) {
  if (!choices.includedRowIds.includes(row.id)) return [];
  const isEntry = row.entryText !== null;
  return otherRooms
    .filter((room) => isEntry || room.sharesBusyHours)
    .map((room) => ({ roomName: room.name, withTitle: isEntry && room.kind === 'partner' }));
}

function groupRowsByDay(rows: readonly ShareRow[], input: PreviewInput): PreviewDay[] {
  const days: PreviewDay[] = [];
  for (const row of rows) {
    const { start, end } = row.block;
    const date = toDayKey(start);
    const previewRow = {
      ...row,
      startMin: getMinuteOfDay(start),
      endMin: countDaysBetween(date, toDayKey(end)) * MINUTES_PER_DAY + getMinuteOfDay(end),
      otherRecipients: listOtherRecipients(row, input),
    };
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.rows.push(previewRow);
    else days.push({ date, rows: [previewRow] });
  }
  return days;
}

export function buildSharePreview(input: PreviewInput): SharePreview {
  const { room, busyHours, now } = input;
  const sources = applyChoices(input);
  const share = buildShare({ ...sources, room: { ...room, confirmedAt: now }, now });
  return {
    kind: room.kind,
    name: share.schedule.room,
    label: share.schedule.label,
    publishedAt: share.schedule.publishedAt,
    days: groupRowsByDay(share.rows, input),
    laterDays: groupRowsByDay(share.laterRows, input),
    sharedCount: share.schedule.blocks.length,
    excludedCount: share.rows.filter((row) => row.entryText !== null && !row.isShared).length,
    allDayCount: share.allDayCount,
    busyHours,
    sharesBusyHours: sources.busyHours !== null,
    isTooLarge: isTooLargeToSend(share.schedule, room.kind),
  };
}
