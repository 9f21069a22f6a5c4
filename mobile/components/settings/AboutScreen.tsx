/** The version, what stays on the phone and what can leave it, and the licences. */
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '@/components/form';
import {
  AppText,
  Card,
  Icon,
  PageTitle,
  Rule,
  RuledRow,
  Screen,
  SectionLabel,
  TopBar,
} from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { TYPEFACES } from '@/schemas/settings';
import { LicenseRow } from './LicenseRow';
import licenses from './licenses.json';

const DISCLOSURES = [
  { key: 'rooms', icon: Users },
  { key: 'ai', icon: KeyRound },
  { key: 'backup', icon: Archive },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('settings.about.title')} />}>
      <PageTitle
        overline={t('settings.about.version', { version: Constants.expoConfig?.version })}
        title={t('common.appName')}
      />
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          {t('settings.about.onPhone.title')}
        </AppText>
        <AppText color="faded">{t('settings.about.onPhone.body')}</AppText>
      </Card>

      <SectionLabel>{t('settings.about.disclosuresLabel')}</SectionLabel>
      <Rule />
      {DISCLOSURES.map(({ key, icon }) => (
        <RuledRow key={key} style={styles.disclosure}>
          <View style={styles.icon}>
            <Icon icon={icon} color="faded" />
          </View>
          <View style={styles.texts}>
            <AppText>{t(`settings.about.disclosures.${key}.title`)}</AppText>
            <AppText variant="note" color="faded">
              {t(`settings.about.disclosures.${key}.body`)}
            </AppText>
          </View>
        </RuledRow>
      ))}

      <SectionLabel>{t('settings.licenses.title')}</SectionLabel>
      <Rule />
      {TYPEFACES.map((typeface) => (
        <LicenseRow
          key={typeface}
          {...licenses.typefaces[typeface]}
          name={t(`settings.typefaces.${typeface}`)}
        />
      ))}
      <FormRow
        label={t('settings.licenses.libraries')}
        value={String(licenses.libraries.length)}
        valueColor="faded"
        onPress={() => router.navigate('/settings/libraries')}
      />

      <SectionLabel>{t('settings.licenses.holidayData')}</SectionLabel>
      <Rule />
      {licenses.holidayData.map((credit) => (
        <LicenseRow key={credit.name} {...credit} />
      ))}
      <AppText variant="note" color="faded" style={styles.credit}>
        {t('settings.licenses.holidayCredit')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.sm, marginTop: Spacing.sm },
  disclosure: { alignItems: 'flex-start', paddingVertical: Spacing.md },
  icon: { paddingTop: 2 },
  texts: { flex: 1, gap: 2 },
  credit: { paddingTop: Spacing.md },
});
