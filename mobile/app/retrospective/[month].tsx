/** The monthly retrospective. */
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/feedback';
import { RetrospectiveScreen } from '@/components/retrospective';
import { isDayKey } from '@/lib/domain/days';

export default function RetrospectiveRoute() {
  const { month } = useLocalSearchParams<{ month: string }>();
  if (!isDayKey(`${month}-01`)) return <NotFoundScreen />;
  return <RetrospectiveScreen key={month} month={month} />;
}
