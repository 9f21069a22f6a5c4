/** The document picker, the share sheet, the wake lock and the image caches, on Expo's modules. */
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { expoFileStore } from '@/lib/platform/fileStore';
import type { BackupPorts } from '@/lib/ports/backup';
import type { FilePath } from '@/lib/ports/storage';

const ZIP_MIME_TYPE = 'application/zip';
// Android's providers report a zip from Windows, a mail or a chat under the other two types.
const PICKABLE_TYPES = [ZIP_MIME_TYPE, 'application/x-zip-compressed', 'application/octet-stream'];
const KEEP_AWAKE_TAG = 'backup';

async function copyAsset({ uri, size }: DocumentPickerAsset, destination: FilePath): Promise<void> {
  try {
    await expoFileStore.copyFile(uri, destination);
  } finally {
    // iOS hands over a temporary copy outside the cache. Android's URI is the owner's original.
    if (Platform.OS === 'ios') new File(uri).delete();
  }
  // A provider that streams through a pipe yields an empty copy and no error.
  const copiedSize = new File(await expoFileStore.resolveUri(destination)).size;
  if (copiedSize < (size ?? 0)) throw new Error(`Copied ${copiedSize} of ${size} bytes`);
}

export function createBackupPorts(): BackupPorts {
  return {
    async pickZip() {
      // On Android, `copyToCacheDirectory` blocks the main thread for the whole copy.
      const result = await getDocumentAsync({ type: PICKABLE_TYPES, copyToCacheDirectory: false });
      const asset = result.assets?.[0];
      if (!asset) return null;
      return { copyTo: (destination) => copyAsset(asset, destination) };
    },

    async shareZip(path) {
      const uri = await expoFileStore.resolveUri(path);
      await shareAsync(uri, { mimeType: ZIP_MIME_TYPE, UTI: 'public.zip-archive' });
    },

    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),

    async clearImageCaches() {
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
    },
  };
}
