/** When the last backup was made, what the next one would hold, and the two actions. */
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PrivacyNote, QueryFallback } from '@/components/feedback';
import { AppText, Button, Card, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useRecordCounts } from '@/hooks/backup/useRecordCounts';
import { RecordCountList } from './RecordCounts';
import { useLastExportDate } from './useLastExportDate';

interface BackupOverviewProps {
  isPicking: boolean;
  onExport: () => void;
  onRestore: () => void;
}

export function BackupOverview({ isPicking, onExport, onRestore }: BackupOverviewProps) {
  const { t } = useTranslation();
  const countsQuery = useRecordCounts();
  const lastExportDate = useLastExportDate();
  const footer = (
    <>
      <Button icon={Share} label={t('backup.export.start')} onPress={onExport} />
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={t('backup.import.start')}
        isBusy={isPicking}
        onPress={onRestore}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={t('backup.title')} />} footer={footer}>
      <Card hasRibbon style={styles.card}>
        <AppText variant="label" color="faded">
          {t('backup.overview.lastExport')}
        </AppText>
        <AppText variant="title">{lastExportDate ?? t('backup.overview.neverExported')}</AppText>
        <AppText variant="note" color="faded">
          {t('backup.overview.onlyCopy')}
        </AppText>
      </Card>
      {countsQuery.data ? (
        <RecordCountList label={t('backup.overview.contents')} counts={countsQuery.data} />
      ) : (
        <QueryFallback query={countsQuery} />
      )}
      <PrivacyNote>{t('backup.overview.noSecrets')}</PrivacyNote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: Spacing.xs, marginVertical: Spacing.md },
});
