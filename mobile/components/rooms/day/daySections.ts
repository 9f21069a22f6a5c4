/** Sorts a day's busy and unknown times around the hour that was pressed. */
import { MINUTES_PER_HOUR, type DayKey } from '@/lib/domain/days';
import { hasMinuteOverlap, type DayBlock } from '@/lib/domain/rooms/dayLayout';
import type { MinuteRange } from '@/lib/domain/rooms/intervals';
import type { RoomDay } from '@/lib/domain/rooms/roomWeek';

export interface DaySelection {
  date: DayKey;
  /** Omitted when the day as a whole was chosen. */
  minute?: number;
}

export interface DayItem extends DayBlock {
  /** The member's time is unknown here, rather than busy. */
  isUnknown?: boolean;
}

export interface DaySection {
  /** The pressed hour; null for the rest of the day. */
  hour: MinuteRange | null;
  items: DayItem[];
}

type Day = Pick<RoomDay, 'blocks' | 'lanes' | 'past'>;

function listDayItems({ blocks, lanes }: Day): DayItem[] {
  const unknownItems = lanes.flatMap(({ member, unknown }) =>
    unknown ? { ...unknown, member, title: null, isUnknown: true } : [],
  );
  return [...blocks, ...unknownItems];
}

/** Blocks that have ended are not kept, so an elapsed `minute` selects no hour. */
export function listDaySections(day: Day, minute: number | undefined): DaySection[] {
  const items = listDayItems(day);
  if (minute === undefined || minute < (day.past?.endMin ?? 0)) return [{ hour: null, items }];

  const startMin = minute - (minute % MINUTES_PER_HOUR);
  const hour = { startMin, endMin: startMin + MINUTES_PER_HOUR };
  const otherItems = items.filter((item) => !hasMinuteOverlap(item, hour));
  return [
    { hour, items: items.filter((item) => hasMinuteOverlap(item, hour)) },
    ...(otherItems.length > 0 ? [{ hour: null, items: otherItems }] : []),
  ];
}
