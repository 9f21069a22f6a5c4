/** Decides whether a room needs an upload now, and with what content. */
import { MINUTE_MS, MINUTES_PER_HOUR } from '@/lib/domain/days';
import { UNDO_WINDOW_MS } from '@/lib/domain/entries';
import { compareIntervals, hasOverlap } from './intervals';
import { isTooLargeToSend } from './payload';
import { SHARE_HORIZON_MS, type Block, type Room, type Schedule, type UploadRecord } from './room';
import { buildShare, toWithdrawal, type ShareSources } from './share';
import type { ShareRow } from './shareRows';

// The margin covers an Undo pressed at the last moment, whose write has not committed yet.
const UNDO_MARGIN_MS = 500;
export const ADDITION_DELAY_MS = UNDO_WINDOW_MS + UNDO_MARGIN_MS;
const MAX_UPLOAD_AGE_MS = MINUTES_PER_HOUR * MINUTE_MS;

type UploadRow = UploadRecord['rows'][number];

export interface Upload {
  schedule: Schedule;
  record: UploadRecord;
}

export interface UploadPlan {
  /** Null when the relay is up to date. */
  upload: Upload | null;
  /** When the first deferred addition becomes due. */
  nextDueAt: number | null;
  /** The owner changed something that the relay has not acknowledged. */
  hasUnsentChange: boolean;
  isTooLarge: boolean;
  sharedCount: number;
}

interface PlanInput extends ShareSources {
  room: Room;
  now: number;
  /** No Undo is on screen for what was saved at or before this instant. */
  undoDismissedAt: number;
}

const IDLE_PLAN: UploadPlan = {
  upload: null,
  nextDueAt: null,
  hasUnsentChange: false,
  isTooLarge: false,
  sharedCount: 0,
};

function isSameTime(block: Block, other: Block | undefined): boolean {
  return other !== undefined && compareIntervals(block, other) === 0;
}

function isSameBlock(block: Block, other: Block | undefined): boolean {
  return isSameTime(block, other) && block.title === other?.title;
}

function hasSameBlocks(left: readonly UploadRow[], right: readonly UploadRow[]): boolean {
  return (
    left.length === right.length &&
    left.every((row, index) => isSameBlock(row.block, right[index]?.block))
  );
}

/** The instant at which the row's Undo has passed, or null when it already has. */
function getUndoDeadline({ updatedAt }: ShareRow, input: PlanInput): number | null {
  const { room, undoDismissedAt, now } = input;
  // A timestamp after `now` was taken before the clock was set back.
  if (updatedAt === null || updatedAt > now) return null;
  const isReleased = [room.confirmedAt, undoDismissedAt].some(
    (releasedAt) => releasedAt !== null && updatedAt <= releasedAt && releasedAt <= now,
  );
  const deadline = updatedAt + ADDITION_DELAY_MS;
  return isReleased || deadline <= now ? null : deadline;
}

/** Leaves out what can still be undone, so that a removal need not wait for an addition. */
function deferAdditions(sharedRows: readonly ShareRow[], input: PlanInput) {
  const sentBlocks = new Map(input.room.lastUpload?.rows.map(({ id, block }) => [id, block]));
  const dueRows: UploadRow[] = [];
  let nextDueAt: number | null = null;
  for (const row of sharedRows) {
    const { id, block } = row;
    const deadline = isSameBlock(block, sentBlocks.get(id)) ? null : getUndoDeadline(row, input);
    if (deadline === null) {
      dueRows.push({ id, block });
      continue;
    }
    nextDueAt = Math.min(nextDueAt ?? deadline, deadline);
    // Only the title changed: the old one goes now, but the member must not look free meanwhile.
    if (isSameTime(block, sentBlocks.get(id))) {
      dueRows.push({ id, block: { start: block.start, end: block.end } });
    }
  }
  return { dueRows, nextDueAt };
}

/** Ignores blocks that ended or entered the shared period only because time has passed. */
function hasOwnerChange(sharedRows: readonly ShareRow[], sent: UploadRecord, now: number): boolean {
  const commonPeriod = { start: now, end: sent.publishedAt + SHARE_HORIZON_MS };
  const isInCommonPeriod = ({ block }: UploadRow) => hasOverlap(block, commonPeriod);
  return !hasSameBlocks(sharedRows.filter(isInCommonPeriod), sent.rows.filter(isInCommonPeriod));
}

function planWithdrawal(room: Room, schedule: Schedule): UploadPlan {
  const retired = room.status === 'retiring';
  const content = retired ? 'retirement' : 'withdrawal';
  if (room.lastUpload?.content === content && !room.needsUpload) return IDLE_PLAN;
  return {
    ...IDLE_PLAN,
    hasUnsentChange: true,
    upload: {
      schedule: { ...toWithdrawal(schedule), retired },
      record: { content, publishedAt: schedule.publishedAt, rows: [] },
    },
  };
}

function planSchedule(input: PlanInput, schedule: Schedule, sharedRows: ShareRow[]): UploadPlan {
  const { room, now } = input;
  const { dueRows, nextDueAt } = deferAdditions(sharedRows, input);
  const sent =
    room.lastUpload?.content === 'schedule' && !room.needsUpload ? room.lastUpload : null;
  const isUpToDate =
    sent !== null &&
    hasSameBlocks(dueRows, sent.rows) &&
    Math.abs(now - sent.publishedAt) <= MAX_UPLOAD_AGE_MS;
  const upload: Upload = {
    schedule: { ...schedule, blocks: dueRows.map((row) => row.block) },
    record: { content: 'schedule', publishedAt: schedule.publishedAt, rows: dueRows },
  };
  return {
    upload: isUpToDate ? null : upload,
    nextDueAt,
    hasUnsentChange: sent === null || hasOwnerChange(sharedRows, sent, now),
    isTooLarge: false,
    sharedCount: sharedRows.length,
  };
}

/** False before the first Confirm, and after the relay has refused the member. */
export function canContactRelay({ status }: Room): boolean {
  return status !== 'draft' && status !== 'full' && status !== 'removed';
}

export function planUpload(input: PlanInput): UploadPlan {
  const { room } = input;
  if (!canContactRelay(room)) return IDLE_PLAN;
  const { schedule, rows } = buildShare(input);
  if (room.status !== 'active') return planWithdrawal(room, schedule);
  if (isTooLargeToSend(schedule, room.kind)) {
    return { ...planWithdrawal(room, schedule), isTooLarge: true };
  }
  const sharedRows = rows.filter((row) => row.isShared);
  return planSchedule(input, schedule, sharedRows);
}
