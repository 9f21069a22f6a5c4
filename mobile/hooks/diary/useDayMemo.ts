/** A day's memo. */
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { DayKey } from '@/lib/domain/days';

export function useDayMemo(date: DayKey) {
  const { memos } = useServices().diary;
  const query = useQuery({
    queryKey: ['memo', date],
    queryFn: () => memos.getMemoText(date),
    meta: { topics: ['memos'] },
  });
  return { query, saveMemo: (text: string) => memos.saveMemo(date, text) };
}
