import { createMemoryStore, enforceSecretLimits } from '@/test/doubles/keyValueStores';
import { createSecretService } from './secretService';

const KEYS = Array.from({ length: 75 }, (_, index) => `${'k'.repeat(97)}${index}`);

async function createFilledStore() {
  const store = enforceSecretLimits(createMemoryStore());
  const secrets = createSecretService(store);
  await Promise.all(KEYS.map((key) => secrets.setSecret(key, 'secret')));
  return store;
}

test('lists more keys than one 2 KB value could hold', async () => {
  const secrets = createSecretService(await createFilledStore());

  expect(await secrets.listSecretKeys()).toEqual(KEYS);
});

test('removing every listed key leaves the store empty', async () => {
  const store = await createFilledStore();
  const secrets = createSecretService(store);

  for (const key of await secrets.listSecretKeys()) await secrets.removeSecret(key);

  expect(store.values.size).toBe(0);
});
