/** The outlined action beside a page title. */
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PillButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function PillButton({ icon, label, onPress }: PillButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.pill, { backgroundColor: colors.sheet, borderColor: colors.rule }]}
    >
      <Icon icon={icon} />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: Sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Spacing.md + 2,
    borderRadius: Radii.pill,
    borderWidth: Sizes.hairline,
  },
});
