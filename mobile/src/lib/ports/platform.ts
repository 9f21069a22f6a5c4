/** Everything that the app needs from its host. An entry point builds it and hands it in. */
import type { AlarmScheduler } from './alarms';
import type { BackupPorts } from './backup';
import type { DateTimePicker } from './dateTimePicker';
import type { AppLifecycle, Clock, DeviceLocale, Haptics, Logger, RandomSource } from './device';
import type { PhotoPorts } from './photos';
import type { RoomPorts } from './rooms';
import type { InvitePorts } from './invites';
import type { DatabaseFile, FileStore, KeyValueStore } from './storage';
import type { Summarizers } from './summarizers';
import type { WidgetHost } from './widgets';

export interface Platform {
  clock: Clock;
  random: RandomSource;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  logger: Logger;
  haptics: Haptics;
  databaseFile: DatabaseFile;
  settingsStore: KeyValueStore;
  /** Keys match `/^[\w.-]+$/`, values stay under 2 KB, and keys cannot be listed. */
  secretStore: KeyValueStore;
  files: FileStore;
  alarms: AlarmScheduler;
  DateTimePicker: DateTimePicker;
  rooms: RoomPorts;
  invites: InvitePorts;
  photos: PhotoPorts;
  summarizers: Summarizers;
  backup: BackupPorts;
  widgets: WidgetHost;
}
