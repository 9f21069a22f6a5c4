/** Queries for a day's summary and a month's retrospective, with the records behind them. */
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { StoredRetrospective } from '@/lib/db/retrospectiveStore';
import type { StoredSummary } from '@/lib/db/summaryStore';
import type { DayKey, MonthKey } from '@/lib/domain/days';
import type { TextPage } from '@/lib/services/summaries/textPage';

export type SummaryPage = TextPage<StoredSummary>;
export type RetrospectivePage = TextPage<StoredRetrospective>;

export function useSummaryPage(date: DayKey) {
  const { days } = useServices().summaries;
  return useQuery({
    queryKey: ['summaryPage', date],
    queryFn: () => days.readPage(date),
    meta: { topics: ['entries', 'photos', 'summaries'] },
  });
}

export function useRetrospectivePage(month: MonthKey) {
  const { months } = useServices().summaries;
  return useQuery({
    queryKey: ['retrospectivePage', month],
    queryFn: () => months.readPage(month),
    meta: { topics: ['entries', 'photos', 'retrospectives'] },
  });
}
