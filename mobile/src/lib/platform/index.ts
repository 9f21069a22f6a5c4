/** The phone's platform: every port on its real adapter. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Platform } from '@/lib/ports/platform';
import { createBackupPorts } from './backup';
import { consoleLogger, deviceHaptics, deviceLocale, secureRandom, systemClock } from './device';
import { expoFileStore } from './fileStore';
import { createInvitePorts } from './invites';
import { appLifecycle, reloadOnTimeZoneChange } from './lifecycle';
import { createNotificationScheduler } from './notificationScheduler';
import { createPhotoPorts } from './photos';
import { createRoomPorts } from './rooms';
import { secureStore } from './secureStore';
import { sqliteDatabaseFile } from './sqlite';
import { createSummarizers } from './summarizers';
import { SystemDateTimePicker } from './SystemDateTimePicker';
import { createWidgetHost } from './widgets';

export function createPhonePlatform(): Platform {
  reloadOnTimeZoneChange();
  return {
    clock: systemClock,
    random: secureRandom,
    lifecycle: appLifecycle,
    locale: deviceLocale,
    logger: consoleLogger,
    haptics: deviceHaptics,
    databaseFile: sqliteDatabaseFile,
    settingsStore: AsyncStorage,
    secretStore: secureStore,
    files: expoFileStore,
    alarms: createNotificationScheduler(AsyncStorage),
    DateTimePicker: SystemDateTimePicker,
    rooms: createRoomPorts(),
    invites: createInvitePorts(),
    photos: createPhotoPorts(),
    summarizers: createSummarizers(),
    backup: createBackupPorts(),
    widgets: createWidgetHost(),
  };
}
