/** The browser's platform: the real adapter wherever it works in Chromium, a stand-in elsewhere. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { consoleLogger, deviceHaptics, secureRandom } from '@/lib/platform/device';
import { sqliteDatabaseFile } from '@/lib/platform/sqlite';
import type { Platform } from '@/lib/ports/platform';
import { createAlarmStandIn } from './alarms';
import { createBackupStandIns } from './backup';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLocale, devClock, devLifecycle } from './device';
import { fileStoreStandIn } from './fileStore';
import { createInviteStandIns } from './invites';
import { createPhotoStandIns } from './photos';
import { createRoomStandIns } from './rooms';
import { secretStoreStandIn } from './secretStore';
import { createDevSummarizers } from './summarizers';
import { createWidgetStandIn } from './widgets';

export function createDevPlatform(): Platform {
  return {
    clock: devClock,
    random: secureRandom,
    lifecycle: devLifecycle,
    locale: browserLocale,
    logger: consoleLogger,
    haptics: deviceHaptics,
    databaseFile: sqliteDatabaseFile,
    settingsStore: AsyncStorage,
    secretStore: secretStoreStandIn,
    files: fileStoreStandIn,
    alarms: createAlarmStandIn(),
    DateTimePicker: BrowserDateTimePicker,
    rooms: createRoomStandIns(),
    invites: createInviteStandIns(),
    photos: createPhotoStandIns(),
    summarizers: createDevSummarizers(),
    backup: createBackupStandIns(),
    widgets: createWidgetStandIn(),
  };
}
