/** What every service is built on. */
import type { i18n as I18n } from 'i18next';
import { createChangeBus, type ChangeBus } from '@/lib/db/changes';
import { openDatabase, type Database } from '@/lib/db/database';
import type { Platform } from '@/lib/ports/platform';
import { createSecretService, type SecretService } from './secretService';
import { loadSettingsService, type SettingsService } from './settingsService';

export interface ServiceContext {
  platform: Platform;
  i18n: I18n;
  changes: ChangeBus;
  database: Database;
  settings: SettingsService;
  secrets: SecretService;
}

export async function createServiceContext(
  platform: Platform,
  i18n: I18n,
): Promise<ServiceContext> {
  const changes = createChangeBus();
  const settings = await loadSettingsService(platform.settingsStore, changes);
  const database = await openDatabase(platform.databaseFile, changes);
  const secrets = createSecretService(platform.secretStore);
  return { platform, i18n, changes, database, settings, secrets };
}
