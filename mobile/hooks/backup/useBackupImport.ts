/** Picks and checks a backup, then restores or discards it. */
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/hooks/useToast';
import type { PickedFile } from '@/lib/ports/backup';
import { useBackupJob } from './useBackupJob';

export function useBackupImport() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { showToast } = useToast();
  const job = useBackupJob((options, file: PickedFile) => backup.stageImport(file, options));
  const commit = useMutation({ mutationFn: backup.commitImport });
  const pick = useMutation({
    mutationFn: backup.pickBackup,
    onSuccess(file) {
      if (file) job.start(file);
    },
    onError: () => showToast(t('backup.import.pickerFailed')),
  });

  useEffect(() => () => void backup.discardImport(), [backup]);

  function pickFile(): void {
    if (!pick.isPending) pick.mutate();
  }

  function cancelImport(): void {
    job.reset();
    commit.reset();
    void backup.discardImport();
  }

  return {
    job,
    commit,
    isPicking: pick.isPending,
    pickFile,
    cancelImport,
  };
}

export type BackupImport = ReturnType<typeof useBackupImport>;
