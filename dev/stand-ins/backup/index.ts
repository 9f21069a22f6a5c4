/** The browser stand-ins for backups. */
import type { BackupPorts } from '@/lib/ports/backup';

export function createBackupStandIns(): BackupPorts {
  return {};
}
