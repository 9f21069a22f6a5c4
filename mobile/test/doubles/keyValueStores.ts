/** Key-value doubles. */
import type { KeyValueStore } from '@/lib/ports/storage';

const SECRET_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECRET_BYTES = 2048;

export function createMemoryStore(): KeyValueStore & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Makes `store` refuse the keys and values that the phone's secure store refuses. */
export function enforceSecretLimits<Store extends KeyValueStore>(store: Store): Store {
  return {
    ...store,
    async setItem(key: string, value: string) {
      if (!SECRET_KEY_PATTERN.test(key)) throw new Error(`Invalid secure store key "${key}"`);
      if (new TextEncoder().encode(value).length >= MAX_SECRET_BYTES) {
        throw new Error(`Value for key "${key}" is not under ${MAX_SECRET_BYTES} bytes`);
      }
      await store.setItem(key, value);
    },
  };
}
