/** One ruled line of the page. With `onPress` the whole line is a control. */
import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { Touchable } from './Touchable';

interface RuledRowProps extends AccessibilityProps {
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RuledRow({ onPress, style, ...viewProps }: RuledRowProps) {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderBottomColor: colors.rule }, style];
  if (!onPress) return <View style={rowStyle} {...viewProps} />;
  return <Touchable onPress={onPress} style={rowStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: Sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    borderBottomWidth: Sizes.hairline,
  },
});
