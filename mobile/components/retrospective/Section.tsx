/** A part of the retrospective under a centred heading between two rules. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Rule } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  const rule = (
    <View style={styles.rule}>
      <Rule />
    </View>
  );
  return (
    <View>
      <View style={styles.heading}>
        {rule}
        <AppText role="heading" variant="label" color="faded" style={styles.title}>
          {title}
        </AppText>
        {rule}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    marginTop: Spacing.section + Spacing.xs,
    marginBottom: Spacing.lg,
  },
  rule: { flex: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
});
