/** The diary services: photos, memos, and the records that are read back from them. */
import type { Unsubscribe } from '@/lib/ports/device';
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler } from '@/lib/services/reconciler';
import { createMemoService } from './memoService';
import { createPhotoImporter } from './photoImporter';
import { createPhotoService } from './photoService';
import { createRecordService } from './recordService';
import { createThumbnailCache } from './thumbnailCache';

export function createDiaryServices(context: ServiceContext) {
  const thumbnails = createThumbnailCache(context);
  const photos = createPhotoService(context, thumbnails);
  const photoImporter = createPhotoImporter(context, photos);
  const reconcilers = [
    createReconciler(context, {
      operation: 'import pending photos',
      topics: [],
      reconcile: photoImporter.importPendingSelection,
    }),
    createReconciler(context, {
      operation: 'remove stale thumbnails',
      topics: ['photos'],
      reconcile: thumbnails.removeStaleDirectories,
    }),
  ];

  return {
    photos,
    photoImporter,
    memos: createMemoService(context),
    records: createRecordService(context),
    start(): Unsubscribe {
      const subscriptions = reconcilers.map((reconciler) => reconciler.start());
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async waitUntilIdle(): Promise<void> {
      for (const reconciler of reconcilers) await reconciler.waitUntilIdle();
    },
  };
}
