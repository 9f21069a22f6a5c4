/** Non-secret settings, loaded before the first screen and then read synchronously. */
import { Mutex } from 'async-mutex';
import type { ChangeBus } from '@/lib/db/changes';
import type { KeyValueStore } from '@/lib/ports/storage';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/schemas/settings';

export const SETTINGS_KEY = 'galpi.settings';

export interface SettingsService {
  getSettings: () => Settings;
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
  clearSettings: () => Promise<void>;
}

export async function readSettings(store: KeyValueStore): Promise<Settings> {
  const json = await store.getItem(SETTINGS_KEY);
  return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
}

export async function loadSettingsService(
  store: KeyValueStore,
  changes: ChangeBus,
): Promise<SettingsService> {
  const queue = new Mutex();
  let current = await readSettings(store);

  function applySettings(settings: Settings): void {
    current = settings;
    changes.announce(['settings']);
  }

  return {
    getSettings: () => current,
    updateSettings: (patch) =>
      queue.runExclusive(async () => {
        const settings = { ...current, ...patch };
        await store.setItem(SETTINGS_KEY, JSON.stringify(settings));
        applySettings(settings);
      }),
    clearSettings: () =>
      queue.runExclusive(async () => {
        await store.removeItem(SETTINGS_KEY);
        applySettings(DEFAULT_SETTINGS);
      }),
  };
}
