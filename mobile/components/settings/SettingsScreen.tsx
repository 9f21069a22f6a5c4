/** The Settings tab. */
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AiKeyRow } from '@/components/ai';
import { BackupRow, DeleteAllRow } from '@/components/backup';
import { HolidayCountryRow } from '@/components/holidays';
import { PageTitle, PillButton, Rule, Screen, SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { PAPER_TONES, TYPEFACES } from '@/schemas/settings';
import { SampleChoice } from './SampleChoice';
import { SummaryTimeRow } from './SummaryTimeRow';
import { ToneSample } from './ToneSample';
import { TypefaceSample } from './TypefaceSample';

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Screen isTab>
      <PageTitle
        overline={t('common.appName')}
        title={t('common.tabs.settings')}
        action={
          <PillButton
            icon={Info}
            label={t('settings.about.title')}
            onPress={() => router.navigate('/settings/about')}
          />
        }
      />
      <SampleChoice
        label={t('settings.paperTone')}
        options={PAPER_TONES.map((value) => ({ value, label: t(`settings.tones.${value}`) }))}
        value={settings.paperTone}
        onChange={(paperTone) => updateSettings({ paperTone })}
        renderSample={(paperTone) => <ToneSample paperTone={paperTone} />}
      />
      <SampleChoice
        label={t('settings.typeface')}
        options={TYPEFACES.map((value) => ({ value, label: t(`settings.typefaces.${value}`) }))}
        value={settings.typeface}
        onChange={(typeface) => updateSettings({ typeface })}
        renderSample={(typeface) => <TypefaceSample typeface={typeface} />}
      />
      <View style={styles.rows}>
        <Rule />
        <SummaryTimeRow />
        <HolidayCountryRow />
        <AiKeyRow />
      </View>
      <SectionLabel>{t('settings.yourData')}</SectionLabel>
      <Rule />
      <BackupRow />
      <DeleteAllRow />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: Spacing.lg },
});
