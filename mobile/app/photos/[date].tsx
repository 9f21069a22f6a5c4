/** The photo viewer. */
import { useLocalSearchParams } from 'expo-router';
import { PhotoViewerScreen } from '@/components/diary';
import { NotFoundScreen } from '@/components/feedback';
import { isDayKey } from '@/lib/domain/days';

export default function PhotosRoute() {
  const { date, id } = useLocalSearchParams<{ date: string; id?: string }>();
  if (!isDayKey(date)) return <NotFoundScreen />;
  return <PhotoViewerScreen key={date} date={date} initialPhotoId={id} />;
}
