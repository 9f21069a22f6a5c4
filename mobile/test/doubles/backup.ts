/** A share sheet, a wake lock and image caches that record their calls. The picker is always closed. */
import type { BackupPorts } from '@/lib/ports/backup';
import type { FilePath } from '@/lib/ports/storage';

interface BackupDoubles extends BackupPorts {
  sharedPaths: FilePath[];
  isKeptAwake: boolean;
  imageCacheClearCount: number;
}

export function createBackupDoubles(): BackupDoubles {
  const doubles: BackupDoubles = {
    sharedPaths: [],
    isKeptAwake: false,
    imageCacheClearCount: 0,
    pickZip: async () => null,
    shareZip: async (path) => void doubles.sharedPaths.push(path),
    setKeepAwake: async (isEnabled) => void (doubles.isKeptAwake = isEnabled),
    clearImageCaches: async () => void (doubles.imageCacheClearCount += 1),
  };
  return doubles;
}
