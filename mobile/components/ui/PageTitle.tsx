/** The ribbon, a small overline and the large title that open a page. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/Layout';
import { AppText } from './AppText';
import { Ribbon } from './Ribbon';

interface PageTitleProps {
  overline: string;
  title: string;
  /** Sits at the right of the title, or below it when there is no room. */
  action?: ReactNode;
}

export function Overline({ children }: { children: string }) {
  return (
    <View style={styles.overline}>
      <Ribbon />
      <AppText variant="label" color="faded">
        {children}
      </AppText>
    </View>
  );
}

export function PageTitle({ overline, title, action }: PageTitleProps) {
  return (
    <View style={styles.container}>
      <Overline>{overline}</Overline>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="display" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: Spacing.xs, paddingTop: Spacing.md, paddingBottom: Spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Spacing.sm,
  },
  title: { flexShrink: 1 },
});
