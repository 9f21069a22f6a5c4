/** The frame of the AI key screen: what a key is for, and what is sent with it. */
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrivacyNote } from '@/components/feedback';
import { AppText, Icon, Rule, RuledRow, Screen, SectionLabel, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

const DISCLOSURES = [
  { name: 'sent', icon: Check },
  { name: 'neverSent', icon: X },
] as const;

interface AiKeyLayoutProps {
  children: ReactNode;
  footer?: ReactNode;
}

export function AiKeyLayout({ children, footer }: AiKeyLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('ai.title')} />} footer={footer}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {t('ai.heading')}
        </AppText>
        <AppText color="faded">{t('ai.introduction')}</AppText>
      </View>
      {children}
      <View style={styles.disclosures}>
        <SectionLabel>{t('ai.disclosure.title')}</SectionLabel>
        <Rule />
        {DISCLOSURES.map(({ name, icon }) => (
          <RuledRow key={name} style={styles.disclosure}>
            <Icon icon={icon} color="faded" />
            <View style={styles.disclosureText}>
              <AppText>{t(`ai.disclosure.${name}`)}</AppText>
              <AppText variant="hint" color="faded">
                {t(`ai.disclosure.${name}Hint`)}
              </AppText>
            </View>
          </RuledRow>
        ))}
        <PrivacyNote>{t('ai.disclosure.storage')}</PrivacyNote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: Spacing.sm, paddingTop: Spacing.lg, paddingBottom: Spacing.side },
  disclosures: { marginTop: Spacing.md },
  disclosure: { paddingVertical: Spacing.md },
  disclosureText: { flex: 1, gap: 2 },
});
