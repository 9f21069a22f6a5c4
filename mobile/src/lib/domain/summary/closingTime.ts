/** Which day it is time to close. */
import { getMinuteOfDay, MINUTES_PER_HOUR } from '@/lib/domain/days';

/** Until this hour, the night still belongs to the day before. */
const DAY_START_HOUR = 5;

/** A `summaryHour` before `DAY_START_HOUR` falls in the night after the day that it closes. */
export function getDayDueForClosing(
  now: number,
  summaryHour: number,
): 'today' | 'yesterday' | null {
  const hour = getMinuteOfDay(now) / MINUTES_PER_HOUR;
  const isAfterMidnight = summaryHour < DAY_START_HOUR;
  if (hour < DAY_START_HOUR) return !isAfterMidnight || hour >= summaryHour ? 'yesterday' : null;
  return !isAfterMidnight && hour >= summaryHour ? 'today' : null;
}
