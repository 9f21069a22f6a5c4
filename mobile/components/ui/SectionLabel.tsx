/** The small faded heading above a group of rows. */
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/Layout';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="label" color="faded" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: Spacing.xl, marginBottom: Spacing.sm },
});
