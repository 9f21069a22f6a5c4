/** Lays buttons side by side at equal widths. */
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/Layout';

export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Spacing.sm },
  cell: { flex: 1 },
});
