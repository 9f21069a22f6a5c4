/**
 * Queries that read the diary back. Those of the Records tab are disabled while it is hidden:
 * they keep their data and the scroll position, and a change only marks them as stale.
 */
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useServices } from '@/contexts/ServicesContext';
import type { DayKey, DayRange } from '@/lib/domain/days';

const meta = { topics: ['entries', 'photos', 'summaries', 'memos'] } as const;

/** Pages of day keys only. `useDayPreview` loads the content of the rows on screen. */
export function useRecordedDays(today: DayKey) {
  const { records } = useServices().diary;
  return useInfiniteQuery({
    queryKey: ['records', 'days', today],
    queryFn: ({ pageParam }) => records.listDayPage(pageParam),
    initialPageParam: today,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta,
  });
}

/** The rows of one page share a query, which is dropped when the last of them scrolls away. */
export function useDayPreview(date: DayKey, pageRange: DayRange) {
  const { records } = useServices().diary;
  return useQuery({
    queryKey: ['records', 'previews', pageRange.from, pageRange.to],
    queryFn: () => records.listDayPreviews(pageRange),
    select: (previews) => previews.find((preview) => preview.date === date),
    // A new day shifts every page's range.
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta,
  });
}

/** Each page names its query, because the previous results stay until the new ones arrive. */
export function useSearchResults(query: string) {
  const { records } = useServices().diary;
  return useInfiniteQuery({
    queryKey: ['records', 'search', query],
    queryFn: async ({ pageParam }) => ({ query, ...(await records.searchDiary(query, pageParam)) }),
    initialPageParam: undefined as DayKey | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    meta,
  });
}

export function useMemories(today: DayKey) {
  const { records } = useServices().diary;
  return useQuery({
    queryKey: ['memories', today],
    queryFn: () => records.listMemories(today),
    meta,
  });
}
