/** An import, from the check of the picked file to the restored diary. */
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import { Button } from '@/components/ui';
import type { BackupImport } from '@/hooks/backup/useBackupImport';
import { useResetNavigation } from '@/hooks/backup/useResetNavigation';
import { BackupError } from '@/lib/domain/backup/problems';
import { BackupStep } from './BackupStep';
import { describeProblem } from './backupTexts';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { RecordCountList } from './RecordCounts';
import { ReviewStep } from './ReviewStep';

export function ImportFlow({ job, commit, pickFile, cancelImport }: BackupImport) {
  const { t } = useTranslation();
  const resetNavigation = useResetNavigation();
  const { error, result: preview } = job;

  if (error) {
    return (
      <FailureStep
        title={t('backup.import.failedTitle')}
        cause={
          error instanceof BackupError
            ? describeProblem(error.problem, t)
            : t('backup.import.storageFailed')
        }
        retryLabel={t('backup.import.pickAgain')}
        onRetry={pickFile}
        onClose={cancelImport}
      />
    );
  }
  if (!preview) {
    return (
      <ProgressStep
        title={t('backup.import.checkingTitle')}
        body={t('backup.import.checkingBody')}
        progress={job.progress}
        onCancel={cancelImport}
      />
    );
  }
  if (!commit.isSuccess)
    return <ReviewStep preview={preview} commit={commit} onCancel={cancelImport} />;

  return (
    <BackupStep
      title={t('backup.import.doneTitle')}
      body={t('backup.import.doneBody')}
      footer={<Button label={t('backup.import.openToday')} onPress={resetNavigation} />}
    >
      <RecordCountList label={t('backup.import.contents')} counts={preview.backupCounts} />
      {preview.activeRoomCount > 0 && <Notice message={t('backup.import.roomsPaused')} />}
    </BackupStep>
  );
}
