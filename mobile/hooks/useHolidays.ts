/** Looks up the name of a day's holiday. */
import type { DayKey } from '@/lib/domain/days';

export function useHolidayLookup(): (day: DayKey) => string | undefined {
  return () => undefined;
}
