/** The backup services. */
import type { ServiceContext } from '@/lib/services/context';
import type { Reconciler } from '@/lib/services/reconciler';
import type { createRoomServices } from '@/lib/services/rooms';

interface BackupDependencies {
  alarms: Reconciler;
  widgets: Reconciler;
  rooms: ReturnType<typeof createRoomServices>;
}

export function createBackupServices(context: ServiceContext, dependencies: BackupDependencies) {
  return { context, dependencies, finishInterruptedWork: async () => {} };
}
