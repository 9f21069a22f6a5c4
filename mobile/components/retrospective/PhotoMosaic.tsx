/** Some of the month's photos in staggered pairs, each with its date and caption. */
import { StyleSheet, View } from 'react-native';
import { PhotoButton } from '@/components/diary';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { Photo } from '@/lib/domain/diary/records';
import { selectPhotos } from '@/lib/domain/retrospective/highlights';

/** Each pair fills a row. A photo with no partner grows to the full width. */
const CELL_WIDTHS = ['57%', '42%', '42%', '57%', '57%', '42%'] as const;

export function PhotoMosaic({ photos }: { photos: Photo[] }) {
  const formatDate = useFormatDate();
  return (
    <View style={styles.mosaic}>
      {selectPhotos(photos, CELL_WIDTHS.length).map((photo, index) => (
        <View key={photo.id} style={[styles.cell, { width: CELL_WIDTHS[index] }]}>
          <PhotoButton photo={photo} index={index} resolution="full" style={styles.photo} />
          <AppText variant="hint" color="faded" numberOfLines={2} style={styles.caption}>
            {[formatDate(photo.date, 'monthDayShort'), photo.caption].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: Spacing.lg,
    marginHorizontal: -Spacing.xs,
  },
  cell: { flexGrow: 1, gap: 6, paddingHorizontal: Spacing.xs },
  photo: { height: 148 },
  caption: { paddingRight: Spacing.md },
});
