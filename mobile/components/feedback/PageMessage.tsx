/** An empty or failed state: what is going on, and what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

interface PageMessageProps {
  title: string;
  body: string;
  /** Buttons. */
  children?: ReactNode;
}

export function PageMessage({ title, body, children }: PageMessageProps) {
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="faded">{body}</AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    gap: Spacing.sm,
    paddingTop: Spacing.section + Spacing.lg,
    paddingBottom: Spacing.side,
  },
  actions: { gap: Spacing.sm, marginTop: Spacing.lg },
});
