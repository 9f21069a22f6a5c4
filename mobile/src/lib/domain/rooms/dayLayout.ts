/** Positions the members' blocks on one day of the overlay, in the viewer's wall-clock minutes. */
import { MINUTE_MS, MINUTES_PER_DAY, type DayKey } from '@/lib/domain/days';
import { SLOT_STEP_MIN, SLOT_STEP_MS } from './freeSlots';
import {
  getDayInterval,
  hasOverlap,
  subtractIntervals,
  toMinuteRange,
  toMinuteWithinDay,
  type Interval,
  type MinuteRange,
} from './intervals';
import type { MemberView } from './memberViews';
import type { Block } from './room';

const MAX_BLOCKS_PER_DAY = 60;

export interface MemberAvailability {
  member: MemberView;
  until: number;
  blocks: readonly Block[];
}

/** The part of a block that lies on one day. */
export interface DayBlock extends MinuteRange {
  member: MemberView;
  title: string | null;
}

export interface Lane {
  member: MemberView;
  /** Busy time inside the hours window, in order. Overlapping blocks form one bar. */
  bars: MinuteRange[];
  /** The part of the hours window that lies past the member's `until`. */
  unknown: MinuteRange | null;
}

/** Consecutive half hours in which the same counted members are busy or unknown. */
interface DensityBand extends MinuteRange {
  busyMembers: MemberView[];
  unknownMembers: MemberView[];
}

export interface DayLayout {
  /** Every member's blocks, also those outside the hours window, by start time. */
  blocks: DayBlock[];
  /** One for each member, counted or not. */
  lanes: Lane[];
  /** For a room too large for lanes. Time at which everyone is free has no band. */
  bands: DensityBand[];
}

export function hasMinuteOverlap(left: MinuteRange, right: MinuteRange): boolean {
  return left.startMin < right.endMin && right.startMin < left.endMin;
}

export function clipToWindow(range: MinuteRange, window: MinuteRange): MinuteRange | null {
  const startMin = Math.max(range.startMin, window.startMin);
  const endMin = Math.min(range.endMin, window.endMin);
  return endMin > startMin ? { startMin, endMin } : null;
}

function compareStarts(left: MinuteRange, right: MinuteRange): number {
  return left.startMin - right.startMin;
}

/** Bounds what one member can make the screen draw: past the limit, close blocks are merged. */
function listBlocksToDraw(blocks: readonly Block[], day: Interval): Block[] {
  const dayBlocks = blocks.filter((block) => hasOverlap(block, day));
  if (dayBlocks.length <= MAX_BLOCKS_PER_DAY) return dayBlocks;
  const canHoldSlot = ({ start, end }: Interval) => end - start >= SLOT_STEP_MS;
  return subtractIntervals(day, subtractIntervals(day, dayBlocks).filter(canHoldSlot));
}

function toDayBlock(block: Block, member: MemberView, day: Interval): DayBlock {
  const { startMin, endMin } = toMinuteRange(block, day);
  // Across an hour repeated by daylight saving, the end can read earlier than the start.
  const elapsedEndMin = startMin + Math.ceil((block.end - block.start) / MINUTE_MS);
  const isReversed = endMin <= startMin && block.start >= day.start;
  return {
    member,
    title: block.title ?? null,
    startMin,
    endMin: isReversed ? elapsedEndMin : endMin,
  };
}

function mergeIntoBars(sortedBlocks: readonly DayBlock[], window: MinuteRange): MinuteRange[] {
  const bars: MinuteRange[] = [];
  for (const bar of sortedBlocks.flatMap((block) => clipToWindow(block, window) ?? [])) {
    const lastBar = bars.at(-1);
    if (lastBar && hasMinuteOverlap(lastBar, bar)) {
      lastBar.endMin = Math.max(lastBar.endMin, bar.endMin);
    } else {
      bars.push(bar);
    }
  }
  return bars;
}

function hasSameMembers(left: readonly MemberView[], right: readonly MemberView[]): boolean {
  return left.length === right.length && left.every((member, index) => member === right[index]);
}

function buildBand(lanes: readonly Lane[], range: MinuteRange): DensityBand {
  const band: DensityBand = { ...range, busyMembers: [], unknownMembers: [] };
  for (const { member, bars, unknown } of lanes) {
    if (bars.some((bar) => hasMinuteOverlap(bar, range))) band.busyMembers.push(member);
    else if (unknown && hasMinuteOverlap(unknown, range)) band.unknownMembers.push(member);
  }
  return band;
}

function listBands(lanes: readonly Lane[], window: MinuteRange): DensityBand[] {
  const countedLanes = lanes.filter(({ member }) => member.isCounted);
  const bands: DensityBand[] = [];
  for (let startMin = window.startMin; startMin < window.endMin; startMin += SLOT_STEP_MIN) {
    const band = buildBand(countedLanes, { startMin, endMin: startMin + SLOT_STEP_MIN });
    const lastBand = bands.at(-1);
    const isContinuation =
      lastBand !== undefined &&
      hasSameMembers(lastBand.busyMembers, band.busyMembers) &&
      hasSameMembers(lastBand.unknownMembers, band.unknownMembers);
    if (isContinuation) lastBand.endMin = band.endMin;
    else bands.push(band);
  }
  return bands.filter((band) => band.busyMembers.length + band.unknownMembers.length > 0);
}

export function layOutDay(
  members: readonly MemberAvailability[],
  date: DayKey,
  window: MinuteRange,
): DayLayout {
  const day = getDayInterval(date);
  const blocks = members
    .flatMap(({ member, blocks: memberBlocks }) =>
      listBlocksToDraw(memberBlocks, day).map((block) => toDayBlock(block, member, day)),
    )
    .sort(compareStarts);
  const lanes = members.map(({ member, until }) => {
    const memberBlocks = blocks.filter((block) => block.member === member);
    const unknown = { startMin: toMinuteWithinDay(until, day), endMin: MINUTES_PER_DAY };
    return {
      member,
      bars: mergeIntoBars(memberBlocks, window),
      unknown: clipToWindow(unknown, window),
    };
  });
  return { blocks, lanes, bands: listBands(lanes, window) };
}
