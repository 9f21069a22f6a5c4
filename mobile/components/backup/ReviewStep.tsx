/** Shows a checked backup beside the diary that it will replace, and asks. */
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { Button } from '@/components/ui';
import type { BackupImport } from '@/hooks/backup/useBackupImport';
import { useFormatDate } from '@/hooks/useFormatDate';
import { hasRecords } from '@/lib/domain/backup/diary';
import { formatClockTime, getMinuteOfDay, toDayKey } from '@/lib/domain/days';
import type { ImportPreview } from '@/lib/services/backup/importService';
import { BackupStep } from './BackupStep';
import { RecordCountComparison } from './RecordCounts';

interface ReviewStepProps {
  preview: ImportPreview;
  commit: BackupImport['commit'];
  onCancel: () => void;
}

export function ReviewStep({ preview, commit, onCancel }: ReviewStepProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { exportedAt, currentCounts, backupCounts, newerEntryCount, missingPhotoCount } = preview;
  const action = hasRecords(currentCounts) ? 'replace' : 'restore';
  const exportTime = {
    date: formatDate(toDayKey(exportedAt), 'full'),
    time: formatClockTime(getMinuteOfDay(exportedAt)),
  };

  // Cancel stays where it was during the check, so that a late press cannot replace the diary.
  const footer = (
    <>
      {commit.isError && <FieldError message={t('backup.review.commitFailed')} />}
      <Button
        variant={action === 'replace' ? 'danger' : 'primary'}
        label={t(`backup.review.${action}.confirm`)}
        isBusy={commit.isPending}
        onPress={() => commit.mutate()}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={commit.isPending}
        onPress={onCancel}
      />
    </>
  );
  return (
    <BackupStep
      title={t(`backup.review.${action}.title`)}
      body={t(`backup.review.${action}.body`, exportTime)}
      footer={footer}
    >
      {newerEntryCount > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('backup.review.newerEntries', { count: newerEntryCount })}
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          message={t('backup.review.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <RecordCountComparison currentCounts={currentCounts} backupCounts={backupCounts} />
      {preview.activeRoomCount > 0 && <Notice message={t('backup.review.roomsWillPause')} />}
    </BackupStep>
  );
}
