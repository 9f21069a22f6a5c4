/** The dashed tile that opens the picker, and counts the photos while they are added. */
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { ImportStatus } from '@/lib/services/diary/photoImporter';

interface AddPhotoTileProps {
  status: ImportStatus;
  isBusy: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ status, isBusy, onPress }: AddPhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { finishedCount, totalCount } = status;
  const spinner = <ActivityIndicator aria-hidden color={colors.faded} />;

  if (finishedCount < totalCount) {
    const position = { number: finishedCount + 1, total: totalCount };
    return (
      <View
        accessible
        role="progressbar"
        aria-live="polite"
        aria-label={t('diary.photos.adding', position)}
        style={[styles.tile, { backgroundColor: colors.wash }]}
      >
        {spinner}
        <AppText variant="tab" color="faded" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('diary.photos.position', position)}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('diary.photos.add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.outline, { borderColor: colors.faded }]}
    >
      {isBusy ? spinner : <Icon icon={Plus} color="faded" />}
      <AppText variant="tab" color="faded" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t('diary.photos.addShort')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: Sizes.photo,
    height: Sizes.photo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.xs,
    borderRadius: Radii.photo,
  },
  outline: { borderWidth: Sizes.hairline, borderStyle: 'dashed' },
});
