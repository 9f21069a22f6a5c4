/** Holds an empty, loading or failed state in the place of a list. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '@/constants/Layout';

export function ListMessage({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      aria-live="polite"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.side },
});
