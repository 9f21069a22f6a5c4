/** A sheet of paper on the page, optionally bookmarked with the ribbon. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { Ribbon } from './Ribbon';

interface CardProps {
  children: ReactNode;
  hasRibbon?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, hasRibbon = false, style }: CardProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.sheet, borderColor: colors.rule }, style]}>
      {children}
      {hasRibbon && (
        <View style={styles.ribbon}>
          <Ribbon width={14} height={26} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: Spacing.xl, borderRadius: Radii.card, borderWidth: Sizes.hairline },
  ribbon: { position: 'absolute', top: -Sizes.hairline, right: Spacing.xl },
});
