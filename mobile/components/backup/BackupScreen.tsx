/**
 * The backup screen. An export or an import replaces its content instead of opening a dialog,
 * because iOS cannot present the share sheet or the picker while a modal is closing.
 */
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useBackupImport } from '@/hooks/backup/useBackupImport';
import { BackupOverview } from './BackupOverview';
import { ExportFlow } from './ExportFlow';
import { ImportFlow } from './ImportFlow';

export function BackupScreen() {
  const backupExport = useBackupExport();
  const backupImport = useBackupImport();
  if (!backupExport.job.isIdle) return <ExportFlow {...backupExport} />;
  if (!backupImport.job.isIdle) return <ImportFlow {...backupImport} />;
  return (
    <BackupOverview
      isPicking={backupImport.isPicking}
      onExport={backupExport.startExport}
      onRestore={backupImport.pickFile}
    />
  );
}
