/** The week on screen, kept within the weeks that shared schedules can cover. */
import { useState } from 'react';
import { useCurrentMinute } from '@/hooks/useClock';
import { addDays, DAYS_PER_WEEK } from '@/lib/domain/days';
import { getWeekBounds } from '@/lib/domain/rooms/roomWeek';

export function useWeekNavigation() {
  const { first, last } = getWeekBounds(useCurrentMinute());
  const [chosenWeekStart, setChosenWeekStart] = useState(first);
  const weekStart = chosenWeekStart >= first && chosenWeekStart <= last ? chosenWeekStart : first;
  return {
    weekStart,
    isFirst: weekStart === first,
    isLast: weekStart === last,
    stepWeek: (step: -1 | 1) => setChosenWeekStart(addDays(weekStart, step * DAYS_PER_WEEK)),
  };
}
