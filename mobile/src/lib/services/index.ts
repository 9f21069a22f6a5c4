/** Builds every service on one platform and starts the ones that follow the database. */
import type { i18n as I18n } from 'i18next';
import type { Platform } from '@/lib/ports/platform';
import { createAlarmService } from './alarmService';
import { createBackupServices } from './backup';
import { createServiceContext } from './context';
import { createDiaryServices } from './diary';
import { createEntryService } from './entryService';
import { createRoomServices } from './rooms';
import { createSummaryServices } from './summaries';
import { createWidgetService } from './widgets';

export async function startServices(platform: Platform, i18n: I18n) {
  const context = await createServiceContext(platform, i18n);
  const alarms = createAlarmService(context);
  const rooms = createRoomServices(context);
  const diary = createDiaryServices(context);
  const summaries = createSummaryServices(context);
  const widgets = createWidgetService(context);
  const backup = createBackupServices(context, { alarms, rooms, widgets });

  await backup.finishInterruptedWork();
  const subscriptions = [
    // Android keeps the process alive when the phone's language changes.
    platform.lifecycle.onForeground(() => {
      const language = platform.locale.getLanguage();
      if (language !== i18n.language) void i18n.changeLanguage(language);
    }),
    alarms.start(),
    rooms.start(),
    diary.start(),
    summaries.start(),
    widgets.start(),
  ];

  return {
    context,
    entries: createEntryService(context),
    diary,
    summaries,
    alarms,
    rooms,
    widgets,
    backup,
    async stop(): Promise<void> {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await context.database.close();
    },
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
