/** Takes photos from the picker into a day, one at a time, and reports the progress. */
import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import type { DayKey } from '@/lib/domain/days';
import { MAX_PHOTOS_PER_SELECTION } from '@/lib/domain/diary/limits';
import { ImageDecodeError, type PickedPhoto } from '@/lib/ports/photos';
import type { ServiceContext } from '@/lib/services/context';
import { discardTemporaryFile } from './photoFiles';
import type { PhotoService } from './photoService';

/** Holds the day that the open picker is for, in case Android destroys the activity behind it. */
const PICKER_DATE_KEY = 'galpi.photoPickerDate';

export interface ImportFailure {
  name: string | null;
  /** The photo's index in the selection. */
  index: number;
  cause: 'unreadable' | 'storage';
}

export interface ImportStatus {
  totalCount: number;
  /** Includes the failures. */
  finishedCount: number;
  failures: ImportFailure[];
}

const IDLE_STATUS: ImportStatus = { totalCount: 0, finishedCount: 0, failures: [] };

export function createPhotoImporter({ platform }: ServiceContext, photos: PhotoService) {
  const { logger, settingsStore } = platform;
  const queue = new Mutex();
  const statusByDate = new Map<DayKey, ImportStatus>();
  const emitter = createNanoEvents<{ status: () => void }>();

  function setStatus(date: DayKey, status: ImportStatus): void {
    statusByDate.set(date, status);
    emitter.emit('status');
  }

  async function importSelection(date: DayKey, selection: PickedPhoto[]): Promise<void> {
    const totalCount = selection.length;
    const failures: ImportFailure[] = [];
    for (const [index, { uri, name, pixelCount }] of selection.entries()) {
      setStatus(date, { totalCount, finishedCount: index, failures: [] });
      try {
        await queue.runExclusive(() => photos.addPhoto(date, uri, pixelCount));
      } catch (error) {
        logger.logError('import photo', error);
        const cause = error instanceof ImageDecodeError ? 'unreadable' : 'storage';
        failures.push({ name, index, cause });
      }
      await discardTemporaryFile(platform, uri);
    }
    setStatus(date, { totalCount, finishedCount: totalCount, failures });
  }

  /** Rejects only when the picker fails. A photo that fails is reported in the status. */
  async function importFromPicker(date: DayKey): Promise<void> {
    await settingsStore.setItem(PICKER_DATE_KEY, date);
    const selection = await platform.photos
      .pickPhotos(MAX_PHOTOS_PER_SELECTION)
      .finally(() => settingsStore.removeItem(PICKER_DATE_KEY));
    await importSelection(date, selection);
  }

  async function importPendingSelection(): Promise<void> {
    const date = await settingsStore.getItem(PICKER_DATE_KEY);
    if (date === null) return;
    const selection = await platform.photos.takePendingPhotos();
    // The picker may still be open, so the date is kept.
    if (selection.length === 0) return;
    await settingsStore.removeItem(PICKER_DATE_KEY);
    await importSelection(date, selection);
  }

  return {
    importFromPicker,
    importPendingSelection,
    subscribeToStatus: (listener: () => void) => emitter.on('status', listener),
    /** Returns the same reference until the status changes. */
    getStatus: (date: DayKey) => statusByDate.get(date) ?? IDLE_STATUS,
    dismissFailures: (date: DayKey) => setStatus(date, IDLE_STATUS),
  };
}
