/** The browser's stand-ins for backups: a file input for the picker, a download for the share sheet. */
import type { BackupPorts } from '@/lib/ports/backup';
import { fileStoreStandIn } from '@dev/stand-ins/fileStore';

function chooseZip(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBackupStandIns(): BackupPorts {
  return {
    async pickZip() {
      const file = await chooseZip();
      if (!file) return null;
      return {
        copyTo: (destination) => fileStoreStandIn.copyFile(URL.createObjectURL(file), destination),
      };
    },

    async shareZip(path) {
      const link = document.createElement('a');
      link.href = await fileStoreStandIn.resolveUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },

    // A tab keeps running behind a locked screen, and the browser caches no `blob:` image on disk.
    setKeepAwake: async () => {},
    clearImageCaches: async () => {},
  };
}
