/** Queries for entries. */
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import { getMonthRange, type DayKey, type MonthKey } from '@/lib/domain/days';
import { groupByDate } from '@/lib/domain/monthGrid';

const meta = { topics: ['entries'] } as const;

export function getDayEntriesKey(date: DayKey) {
  return ['entries', 'day', date];
}

export function useDayEntries(date: DayKey) {
  const { entries } = useServices();
  return useQuery({
    queryKey: getDayEntriesKey(date),
    queryFn: () => entries.listEntries({ from: date, to: date }),
    meta,
  });
}

export function useMonthEntries(month: MonthKey) {
  const { entries } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['entries', 'month', month],
    queryFn: async () => groupByDate(await entries.listEntries(getMonthRange(month))),
    // A hidden calendar catches up when it is shown, not on each tick elsewhere.
    enabled: isFocused,
    meta,
  });
}

/** Reads once and follows no topic, so that an open form is never replaced under the owner's hands. */
export function useEntrySnapshot(id: string) {
  const { entries } = useServices();
  return useQuery({ queryKey: ['entries', 'snapshot', id], queryFn: () => entries.findEntry(id) });
}

export function useIsDiaryEmpty() {
  const { entries } = useServices();
  return useQuery({
    queryKey: ['isDiaryEmpty'],
    queryFn: entries.isDiaryEmpty,
    meta: { topics: ['entries', 'photos', 'summaries', 'memos'] },
  });
}
