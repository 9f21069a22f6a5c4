/** Up to three of the month's photos, as overlapping prints. They are decorative. */
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PhotoThumbnail } from '@/components/diary';
import { AppText } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { Photo } from '@/lib/domain/diary/records';
import { selectPhotos } from '@/lib/domain/retrospective/highlights';

const LEFT: ViewStyle = { width: '31%', transform: [{ translateY: 8 }, { rotate: '-6deg' }] };
const MIDDLE: ViewStyle = { width: '40%', zIndex: 1, transform: [{ rotate: '1deg' }] };
const RIGHT: ViewStyle = { width: '31%', transform: [{ translateY: 10 }, { rotate: '7deg' }] };
/** For one, two and three photos. */
const LAYOUTS = [[MIDDLE], [LEFT, MIDDLE], [LEFT, MIDDLE, RIGHT]];

export function CoverPhotos({ photos }: { photos: Photo[] }) {
  const { colors } = useTheme();
  const formatDate = useFormatDate();
  const shownPhotos = selectPhotos(photos, LAYOUTS.length);
  const layout = LAYOUTS[shownPhotos.length - 1];
  if (!layout) return null;

  return (
    <View aria-hidden style={styles.prints}>
      {shownPhotos.map((photo, index) => (
        <View
          key={photo.id}
          style={[
            styles.print,
            { backgroundColor: colors.sheet, borderColor: colors.rule },
            layout[index],
          ]}
        >
          <PhotoThumbnail photo={photo} style={styles.photo} />
          <AppText
            variant="excerpt"
            color="faded"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.date}
          >
            {formatDate(photo.date, 'monthDayShort')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prints: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: Spacing.sm,
  },
  print: {
    marginHorizontal: -Spacing.xs,
    padding: 6,
    paddingBottom: 0,
    borderRadius: Radii.mark,
    borderWidth: Sizes.hairline,
  },
  photo: { aspectRatio: 5 / 6, borderRadius: Radii.lane },
  date: { paddingVertical: Spacing.xs, fontSize: 12, textAlign: 'center' },
});
