/** Day Detail's summary: the saved text, or a way to close a day that has begun. */
import { useTranslation } from 'react-i18next';
import { useSummaryPage } from '@/hooks/summary/useTextPages';
import { useToday } from '@/hooks/useClock';
import type { DayKey } from '@/lib/domain/days';
import { CloseDayLink } from './CloseDayLink';
import { SavedSummaryCard } from './SavedSummaryCard';

export function DaySummarySection({ date }: { date: DayKey }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: page, isPending } = useSummaryPage(date);

  if (page?.saved) return <SavedSummaryCard summary={page.saved} />;
  if (isPending || date > today) return null;
  return <CloseDayLink date={date} label={t('summary.close.today.title')} />;
}
