/** The secure store's stand-in: localStorage, with the phone's limits on keys and values. */
import type { KeyValueStore } from '@/lib/ports/storage';
import { enforceSecretLimits } from '@/test/doubles/keyValueStores';

const KEY_PREFIX = 'galpi-dev.secret.';

export const secretStoreStandIn = enforceSecretLimits<KeyValueStore>({
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
});
