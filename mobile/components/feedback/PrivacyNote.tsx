/** A faded line behind a lock that says what stays on the phone. */
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

export function PrivacyNote({ children }: { children: string }) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon icon={Lock} size="inline" color="faded" />
      </View>
      <AppText variant="note" color="faded" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingTop: Spacing.lg,
    paddingBottom: Spacing.sm,
  },
  icon: { paddingTop: 2.5 },
  text: { flex: 1 },
});
