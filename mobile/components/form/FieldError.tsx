/** The message beside a field whose value is refused. */
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="note" color="danger" style={styles.message}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: Spacing.sm },
});
