/** A platform for Node: real SQLite and real files in `directory`, doubles for the rest. */
import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Language } from '@/lib/domain/language';
import type { Platform } from '@/lib/ports/platform';
import { createRecordingAlarmScheduler } from './doubles/alarms';
import { createBackupDoubles } from './doubles/backup';
import { createManualClock, createManualLifecycle } from './doubles/device';
import { createNodeFileStore } from './doubles/files';
import { createInviteDoubles } from './doubles/invites';
import { createMemoryStore, enforceSecretLimits } from './doubles/keyValueStores';
import { createPhotoDoubles } from './doubles/photos';
import { createRoomDoubles } from './doubles/rooms';
import { createNodeDatabaseFile } from './doubles/sqlite';
import { createSummarizerDoubles } from './doubles/summarizers';
import { createWidgetDouble } from './doubles/widgets';

/** Monday 11 January 2027, 10:00 in Seoul. */
const DEFAULT_NOW = Date.parse('2027-01-11T10:00:00+09:00');

export function createTestPlatform(directory: string) {
  const clock = createManualClock(DEFAULT_NOW);
  const loggedErrors: { operation: string; error: unknown }[] = [];
  return {
    clock,
    random: {
      generateBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
      generateId: (): string => randomUUID(),
    },
    lifecycle: createManualLifecycle(),
    locale: {
      getLanguage: (): Language => 'en',
      getRegion: (): string | null => 'KR',
      getFirstWeekday: (): number => 0,
    },
    logger: {
      loggedErrors,
      logError: (operation: string, error: unknown) => void loggedErrors.push({ operation, error }),
    },
    haptics: { playLightImpact: async () => {} },
    databaseFile: createNodeDatabaseFile(join(directory, 'galpi.db')),
    settingsStore: createMemoryStore(),
    secretStore: enforceSecretLimits(createMemoryStore()),
    files: createNodeFileStore(directory),
    alarms: createRecordingAlarmScheduler(clock),
    DateTimePicker: () => null,
    rooms: createRoomDoubles(),
    invites: createInviteDoubles(),
    photos: createPhotoDoubles(),
    summarizers: createSummarizerDoubles(),
    backup: createBackupDoubles(),
    widgets: createWidgetDouble(),
  };
}

export type TestPlatform = ReturnType<typeof createTestPlatform> & Platform;
