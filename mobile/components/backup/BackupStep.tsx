/** One step of an export or an import: a message, its details and its buttons. */
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

interface BackupStepProps {
  title: string;
  body: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function BackupStep({ title, body, footer, children }: BackupStepProps) {
  const { t } = useTranslation();
  // A step replaces the previous one in place, which a screen reader would not report.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen header={<TopBar title={t('backup.title')} />} footer={footer}>
      <View style={styles.message}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="faded">{body}</AppText>
      </View>
      {/* Focusable, so that a hardware keyboard can scroll to the details. */}
      <View tabIndex={0} style={styles.details}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: Spacing.sm, paddingVertical: Spacing.xl },
  details: { gap: Spacing.md },
});
