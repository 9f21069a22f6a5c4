/** The real adapters for backups. */
import type { BackupPorts } from '@/lib/ports/backup';

export function createBackupPorts(): BackupPorts {
  return {};
}
