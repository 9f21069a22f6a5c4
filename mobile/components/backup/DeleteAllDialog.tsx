/** Asks before deleting everything, and again when a room could not be left. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog, Notice } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { Button, ButtonRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useDeleteAll } from '@/hooks/backup/useDeleteAll';
import { RELAY_RETENTION_DAYS } from '@/lib/domain/rooms/room';
import { useLastExportDate } from './useLastExportDate';

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const lastExportDate = useLastExportDate();
  const { deleteAll, deleteAnyway, unreachedRoomNames } = useDeleteAll(onClose);
  const isBusy = deleteAll.isPending || deleteAnyway.isPending;

  function closeUnlessBusy(): void {
    if (!isBusy) onClose();
  }

  function openBackup(): void {
    if (isBusy) return;
    onClose();
    router.navigate('/settings/backup');
  }

  const failureMessage = (deleteAll.isError || deleteAnyway.isError) && (
    <FieldError message={t('backup.deleteAll.failed')} />
  );
  const cancelButton = (
    <Button variant="secondary" label={t('common.cancel')} isDisabled={isBusy} onPress={onClose} />
  );

  if (unreachedRoomNames.length > 0) {
    const count = unreachedRoomNames.length;
    const roomNames = unreachedRoomNames.map((name) => `“${name}”`).join(', ');
    return (
      <Dialog
        title={t('backup.deleteAll.unreached.title', { count })}
        body={t('backup.deleteAll.unreached.body', { roomNames, dayCount: RELAY_RETENTION_DAYS })}
        onCancel={closeUnlessBusy}
      >
        {failureMessage}
        <Button
          variant="danger"
          label={t('backup.deleteAll.unreached.confirm')}
          isBusy={deleteAnyway.isPending}
          isDisabled={deleteAll.isPending}
          onPress={() => deleteAnyway.mutate()}
        />
        <ButtonRow>
          {cancelButton}
          <Button
            label={t('backup.deleteAll.unreached.retry')}
            isBusy={deleteAll.isPending}
            isDisabled={deleteAnyway.isPending}
            onPress={() => deleteAll.mutate()}
          />
        </ButtonRow>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      body={t('backup.deleteAll.body')}
      onCancel={closeUnlessBusy}
    >
      <Notice
        message={
          lastExportDate === null
            ? t('backup.deleteAll.noBackup')
            : t('backup.deleteAll.lastBackup', { date: lastExportDate })
        }
        action={{ label: t('backup.deleteAll.exportFirst'), onPress: openBackup }}
        style={styles.notice}
      />
      {failureMessage}
      <Button
        variant="danger"
        label={t('backup.deleteAll.confirm')}
        isBusy={isBusy}
        onPress={() => deleteAll.mutate()}
      />
      {cancelButton}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: Spacing.md },
});
