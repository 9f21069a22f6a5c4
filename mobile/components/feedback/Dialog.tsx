/** A centred dialog that is open for as long as it is mounted. */
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui';
import { Radii, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';

export interface DialogProps {
  title: string;
  body?: string;
  /** Called for Android's back button. */
  onCancel: () => void;
  /** The buttons, and any content above them. */
  children: ReactNode;
}

export function Dialog({ title, body, onCancel, children }: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.scrim}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          style={[
            styles.dialog,
            { backgroundColor: colors.sheet, marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {body !== undefined && <AppText color="faded">{body}</AppText>}
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, justifyContent: 'center', padding: Spacing.lg },
  dialog: { gap: Spacing.sm, padding: Spacing.side, borderRadius: Radii.sheet },
  content: { gap: Spacing.sm, marginTop: Spacing.md },
});
