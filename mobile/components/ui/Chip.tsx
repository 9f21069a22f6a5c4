/** A small pill of text. With `onPress` it is a button with a 44 px touch area. */
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '@/constants/Layout';
import type { ColorName } from '@/constants/Tones';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ChipVariant = 'filled' | 'outlined' | 'free';

interface ChipProps {
  label: string;
  variant?: ChipVariant;
  icon?: LucideIcon;
  onPress?: () => void;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
}

const PALETTES: Record<ChipVariant, Record<'fill' | 'border' | 'content', ColorName>> = {
  filled: { fill: 'wash', border: 'wash', content: 'ink' },
  outlined: { fill: 'paper', border: 'rule', content: 'ink' },
  free: { fill: 'free', border: 'free', content: 'freeInk' },
};

export function Chip({ label, variant = 'filled', icon, onPress, accessibleName }: ChipProps) {
  const { colors } = useTheme();
  const { fill, border, content } = PALETTES[variant];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <Icon icon={icon} size="inline" color={content} />}
      <AppText variant="label" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.touchArea}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: Sizes.touch,
    minWidth: Sizes.touch,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: Sizes.chip,
    flexDirection: 'row',
    gap: Spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Spacing.md - Sizes.hairline,
    paddingVertical: Spacing.xs,
    borderRadius: Sizes.chip / 2,
    borderWidth: Sizes.hairline,
  },
  label: { flexShrink: 1 },
});
