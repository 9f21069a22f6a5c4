import { createChangeBus } from '@/lib/db/changes';
import { DEFAULT_SETTINGS } from '@/schemas/settings';
import { createMemoryStore } from '@/test/doubles/keyValueStores';
import { loadSettingsService, readSettings, SETTINGS_KEY } from './settingsService';

test('concurrent updates are both stored', async () => {
  const store = createMemoryStore();
  const service = await loadSettingsService(store, createChangeBus());

  await Promise.all([
    service.updateSettings({ paperTone: 'night' }),
    service.updateSettings({ typeface: 'sans' }),
  ]);

  expect(await readSettings(store)).toMatchObject({ paperTone: 'night', typeface: 'sans' });
});

test('an invalid stored field does not reset the others', async () => {
  const store = createMemoryStore();
  await store.setItem(SETTINGS_KEY, JSON.stringify({ paperTone: 'neon', summaryHour: 22 }));

  expect(await readSettings(store)).toEqual({ ...DEFAULT_SETTINGS, summaryHour: 22 });
});

test('an update that cannot be stored is not applied', async () => {
  const store = { ...createMemoryStore(), setItem: () => Promise.reject(new Error('disk full')) };
  const service = await loadSettingsService(store, createChangeBus());

  await expect(service.updateSettings({ paperTone: 'night' })).rejects.toThrow('disk full');
  expect(service.getSettings()).toEqual(DEFAULT_SETTINGS);
});
