/** The Settings row that opens the backup screen, with the date of the last export. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/form';
import { useLastExportDate } from './useLastExportDate';

export function BackupRow() {
  const { t } = useTranslation();
  const date = useLastExportDate();
  return (
    <FormRow
      label={t('backup.title')}
      hint={date === null ? undefined : t('backup.row.lastExport', { date })}
      value={t('backup.row.value')}
      valueColor="faded"
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
