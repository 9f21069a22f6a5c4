/** Day Summary. */
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/feedback';
import { DaySummaryScreen } from '@/components/summary';
import { isDayKey } from '@/lib/domain/days';

export default function SummaryRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isDayKey(date) ? <DaySummaryScreen key={date} date={date} /> : <NotFoundScreen />;
}
