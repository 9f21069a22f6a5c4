/** Takes the widgets' snapshot of the database, inside the running app or without it. */
import type { i18n as I18n } from 'i18next';
import { createChangeBus } from '@/lib/db/changes';
import { openDatabase, type Database } from '@/lib/db/database';
import { listEntries } from '@/lib/db/entryStore';
import { addDays, getMonthRange, listDays, toDayKey, toMonthKey } from '@/lib/domain/days';
import { createHolidayLookup, resolveHolidayCountry } from '@/lib/domain/holidays';
import { groupByDate } from '@/lib/domain/monthGrid';
import { TODAY_URL } from '@/lib/domain/widgets/links';
import type { WidgetSnapshot } from '@/lib/domain/widgets/snapshot';
import type { Platform } from '@/lib/ports/platform';
import { readSettings } from '@/lib/services/settingsService';
import { createI18n, getLanguage } from '@/locales';
import { DEFAULT_SETTINGS, type Settings } from '@/schemas/settings';
import { buildPages } from './pages';

export type SnapshotPlatform = Pick<
  Platform,
  'clock' | 'locale' | 'logger' | 'databaseFile' | 'settingsStore'
>;

interface SnapshotSources {
  platform: SnapshotPlatform;
  database: Database;
  i18n: I18n;
  settings: Settings;
}

function buildEmptySnapshot({ paperTone, typeface }: Settings, i18n: I18n): WidgetSnapshot {
  return {
    paperTone,
    typeface,
    pages: [],
    notice: { text: i18n.t('widgets.notice'), url: TODAY_URL },
  };
}

export async function readSnapshot(
  { platform, database, i18n, settings }: SnapshotSources,
  pageCount: number,
): Promise<WidgetSnapshot> {
  const today = toDayKey(platform.clock.now());
  const { from } = getMonthRange(toMonthKey(today));
  const { to } = getMonthRange(toMonthKey(addDays(today, pageCount - 1)));
  const entries = await database.read((session) => listEntries(session, { from, to }));
  const country = resolveHolidayCountry(settings.holidayCountry, platform.locale.getRegion());
  const pages = buildPages(listDays(today, pageCount), {
    i18n,
    firstWeekday: platform.locale.getFirstWeekday(),
    entriesByDate: groupByDate(entries),
    getHolidayName: createHolidayLookup(country, getLanguage(i18n)),
  });
  return { ...buildEmptySnapshot(settings, i18n), pages };
}

/**
 * Reads today's page on a connection of its own. A failure gives a snapshot without pages, so that
 * the widget shows the notice and not an earlier day.
 */
export async function readSnapshotHeadless(platform: SnapshotPlatform): Promise<WidgetSnapshot> {
  const i18n = createI18n(platform.locale.getLanguage());
  let settings = DEFAULT_SETTINGS;
  let database: Database | undefined;
  try {
    settings = await readSettings(platform.settingsStore);
    database = await openDatabase(platform.databaseFile, createChangeBus());
    return await readSnapshot({ platform, database, i18n, settings }, 1);
  } catch (error) {
    platform.logger.logError('read widget snapshot', error);
    return buildEmptySnapshot(settings, i18n);
  } finally {
    await database?.close();
  }
}
