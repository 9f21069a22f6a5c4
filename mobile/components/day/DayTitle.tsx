/** A day's weekday, holiday and date, at the head of its page. */
import { PageTitle } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useHolidayLookup } from '@/hooks/useHolidays';
import { splitDayKey, type DayKey } from '@/lib/domain/days';

export function DayTitle({ date }: { date: DayKey }) {
  const formatDate = useFormatDate();
  const getHolidayName = useHolidayLookup();
  const isOtherYear = splitDayKey(date).year !== splitDayKey(useToday()).year;
  const overlineParts = [
    isOtherYear && formatDate(date, 'year'),
    formatDate(date, 'weekday'),
    getHolidayName(date),
  ];
  return (
    <PageTitle
      overline={overlineParts.filter(Boolean).join(' · ')}
      title={formatDate(date, 'monthDay')}
    />
  );
}
