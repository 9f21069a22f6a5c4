/** Every library in the app's bundle. */
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Rule, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { LicenseRow } from './LicenseRow';
import licenses from './licenses.json';

export function LibrariesScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} header={<TopBar title={t('settings.licenses.libraries')} />}>
      <FlashList
        data={licenses.libraries}
        keyExtractor={(credit) => credit.name}
        renderItem={({ item }) => <LicenseRow {...item} />}
        ListHeaderComponent={<Rule />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: Spacing.side, paddingVertical: Spacing.lg },
});
