/** An export, from its progress to the finished file. */
import FileArchive from 'lucide-react-native/icons/file-archive';
import ImageOff from 'lucide-react-native/icons/image-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback';
import { AppText, Button, Card, Icon } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import type { BackupExport } from '@/hooks/backup/useBackupExport';
import { BackupError } from '@/lib/domain/backup/problems';
import { BackupStep } from './BackupStep';
import { describeProblem, formatByteCount } from './backupTexts';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { RecordCountList } from './RecordCounts';

export function ExportFlow({ job, share, startExport }: BackupExport) {
  const { t } = useTranslation();
  const { error, result: exported } = job;

  if (error) {
    return (
      <FailureStep
        title={t('backup.export.failedTitle')}
        cause={
          error instanceof BackupError
            ? describeProblem(error.problem, t)
            : t('backup.export.storageFailed')
        }
        retryLabel={t('common.retry')}
        onRetry={startExport}
        onClose={job.reset}
      />
    );
  }
  if (!exported) {
    return (
      <ProgressStep
        title={t('backup.export.runningTitle')}
        body={t('backup.export.runningBody')}
        progress={job.progress}
        onCancel={job.reset}
      />
    );
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label={t('backup.export.shareAgain')}
        isBusy={share.isPending}
        onPress={() => share.mutate(exported)}
      />
      <Button label={t('common.done')} onPress={job.reset} />
    </>
  );
  return (
    <BackupStep
      title={t('backup.export.readyTitle')}
      body={t('backup.export.readyBody')}
      footer={footer}
    >
      {share.isError && <Notice isAlert message={t('backup.export.shareFailed')} />}
      {exported.missingPhotoCount > 0 && (
        <Notice
          isAlert
          icon={ImageOff}
          message={t('backup.export.missingPhotos', { count: exported.missingPhotoCount })}
        />
      )}
      <Card style={styles.file}>
        <Icon icon={FileArchive} size="bar" color="accent" />
        <View style={styles.fileTexts}>
          <AppText>{exported.fileName}</AppText>
          <AppText variant="note" color="faded">
            {formatByteCount(exported.byteCount)}
          </AppText>
        </View>
      </Card>
      <Notice icon={LockOpen} message={t('backup.export.notEncrypted')} />
      <RecordCountList label={t('backup.export.contents')} counts={exported.counts} />
    </BackupStep>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.lg },
  fileTexts: { flex: 1 },
});
