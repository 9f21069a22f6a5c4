/** Day Detail. */
import { useLocalSearchParams } from 'expo-router';
import { DayDetailScreen } from '@/components/day';
import { NotFoundScreen } from '@/components/feedback';
import { isDayKey } from '@/lib/domain/days';

export default function DayRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isDayKey(date) ? <DayDetailScreen key={date} date={date} /> : <NotFoundScreen />;
}
