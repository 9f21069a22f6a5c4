/** The grabber, title and close button at the top of a sheet. */
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  titleVariant?: 'heading' | 'title';
  onClose: () => void;
}

export function SheetHeader({ title, titleVariant = 'heading', onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.grabber, { backgroundColor: colors.rule }]} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant={titleVariant} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: Spacing.sm,
    borderRadius: Radii.pill,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.side,
    paddingRight: Spacing.sm,
    paddingVertical: Spacing.xs,
  },
  title: { flex: 1 },
});
