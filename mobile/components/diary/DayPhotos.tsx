/** A day's photos, and the tile that adds more. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { usePhotoImport } from '@/hooks/diary/usePhotoImport';
import { useDayPhotos } from '@/hooks/diary/usePhotos';
import type { DayKey } from '@/lib/domain/days';
import { AddPhotoTile } from './AddPhotoTile';
import { ImportFailureNotice } from './ImportFailureNotice';
import { PhotoButton } from './PhotoButton';

export function DayPhotos({ date }: { date: DayKey }) {
  const { t } = useTranslation();
  const query = useDayPhotos(date);
  const { status, isBusy, openPicker, dismissFailures } = usePhotoImport(date);

  if (query.isError) return <QueryFallback query={query} />;
  return (
    <View>
      <SectionLabel>{t('diary.photos.title')}</SectionLabel>
      <View style={styles.tiles}>
        {query.data?.map((photo, index) => (
          <PhotoButton key={photo.id} photo={photo} index={index} />
        ))}
        <AddPhotoTile status={status} isBusy={isBusy} onPress={openPicker} />
      </View>
      <ImportFailureNotice status={status} onDismiss={dismissFailures} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
});
