/** The full-screen photo viewer. It is always on night paper, where photos look their best. */
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { QueryFallback } from '@/components/feedback';
import { Screen, TopBar } from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useDayPhotos } from '@/hooks/diary/usePhotos';
import { useLoadedTypeface } from '@/hooks/useLoadedTypeface';
import { useSettings } from '@/hooks/useSettings';
import type { DayKey } from '@/lib/domain/days';
import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerScreenProps {
  date: DayKey;
  initialPhotoId?: string;
}

export function PhotoViewerScreen({ date, initialPhotoId }: PhotoViewerScreenProps) {
  const typeface = useLoadedTypeface(useSettings().typeface);
  const isFocused = useIsFocused();
  const query = useDayPhotos(date);

  return (
    <ThemeProvider paperTone="night" typeface={typeface}>
      {isFocused && <StatusBar style="light" />}
      {query.data ? (
        <PhotoViewer photos={query.data} initialPhotoId={initialPhotoId} />
      ) : (
        <Screen header={<TopBar />}>
          <QueryFallback query={query} />
        </Screen>
      )}
    </ThemeProvider>
  );
}
