/** Exports a backup, then opens the share sheet. */
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { ExportedBackup } from '@/lib/services/backup/exportService';
import { useBackupJob } from './useBackupJob';

export function useBackupExport() {
  const { backup } = useServices();
  const job = useBackupJob(backup.exportBackup);
  const share = useMutation({ mutationFn: backup.shareBackup });

  function shareResult(exported: ExportedBackup | null): void {
    if (exported) share.mutate(exported);
  }

  return { job, share, startExport: () => job.start(undefined, { onSuccess: shareResult }) };
}

export type BackupExport = ReturnType<typeof useBackupExport>;
