/** Which past days Today resurfaces. */
import { addMonths, getMonthRange, toMonthKey, type DayKey } from '@/lib/domain/days';
import type { DayPreview } from './dayPreview';

export const MEMORY_KINDS = ['yearAgo', 'monthAgo'] as const;
type MemoryKind = (typeof MEMORY_KINDS)[number];

export interface Memory {
  kind: MemoryKind;
  preview: DayPreview;
}

const MONTH_OFFSETS: Record<MemoryKind, number> = { yearAgo: -12, monthAgo: -1 };

/** The same day of the earlier month, or that month's last day when it is shorter. */
export function getMemoryDate(today: DayKey, kind: MemoryKind): DayKey {
  const currentMonth = toMonthKey(today);
  const targetMonth = addMonths(currentMonth, MONTH_OFFSETS[kind]);
  const sameDay = today.replace(currentMonth, targetMonth);
  const lastDay = getMonthRange(targetMonth).to;
  return sameDay < lastDay ? sameDay : lastDay;
}

/** A memo alone does not bring a day back. */
export function isMemorable({ entryCount, photoCount, hasSummary }: DayPreview): boolean {
  return entryCount > 0 || photoCount > 0 || hasSummary;
}
