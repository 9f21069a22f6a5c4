/** The test doubles for backups. */
import type { BackupPorts } from '@/lib/ports/backup';

export function createBackupDoubles(): BackupPorts {
  return {};
}
