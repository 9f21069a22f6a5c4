/** The widget host of Android, with the adapters that its headless task reads through. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { consoleLogger, deviceLocale, systemClock } from '@/lib/platform/device';
import { sqliteDatabaseFile } from '@/lib/platform/sqlite';
import type { WidgetHost } from '@/lib/ports/widgets';
import { createAndroidWidgetHost } from './androidHost';

export function createWidgetHost(): WidgetHost {
  return createAndroidWidgetHost({
    clock: systemClock,
    locale: deviceLocale,
    logger: consoleLogger,
    databaseFile: sqliteDatabaseFile,
    settingsStore: AsyncStorage,
  });
}
