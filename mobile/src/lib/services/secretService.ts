/** The secure store, with an index of its keys, because the store itself cannot list them. */
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '@/lib/ports/storage';

// The index lives in the secure store, so it outlives a reinstall on iOS just as the values do.
// It is paged because a value must stay under 2 KB.
const KEYS_PER_PAGE = 20;
const KEY_SEPARATOR = ' ';

export interface SecretService {
  /** A missing value is a normal state, for example after a restore onto a new phone. */
  getSecret(key: string): Promise<string | null>;
  /** `key` has at most 100 characters. */
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  listSecretKeys(): Promise<string[]>;
}

function getPageKey(pageIndex: number): string {
  return `galpi.index.${pageIndex}`;
}

async function readIndex(store: KeyValueStore): Promise<string[]> {
  const keys = new Set<string>();
  for (let pageIndex = 0; ; pageIndex += 1) {
    const page = await store.getItem(getPageKey(pageIndex));
    if (page === null) return [...keys];
    for (const key of page.split(KEY_SEPARATOR)) keys.add(key);
  }
}

async function writeIndex(store: KeyValueStore, keys: string[]): Promise<void> {
  const pageCount = Math.ceil(keys.length / KEYS_PER_PAGE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = keys.slice(pageIndex * KEYS_PER_PAGE, (pageIndex + 1) * KEYS_PER_PAGE);
    await store.setItem(getPageKey(pageIndex), page.join(KEY_SEPARATOR));
  }
  await store.removeItem(getPageKey(pageCount));
}

export function createSecretService(store: KeyValueStore): SecretService {
  const queue = new Mutex();
  return {
    getSecret: (key) => store.getItem(key),
    listSecretKeys: () => queue.runExclusive(() => readIndex(store)),
    // Indexed first and unindexed last, so an interruption never leaves an unlisted value.
    setSecret: (key, value) =>
      queue.runExclusive(async () => {
        const keys = await readIndex(store);
        if (!keys.includes(key)) await writeIndex(store, [...keys, key]);
        await store.setItem(key, value);
      }),
    removeSecret: (key) =>
      queue.runExclusive(async () => {
        await store.removeItem(key);
        const remainingKeys = (await readIndex(store)).filter((indexedKey) => indexedKey !== key);
        await writeIndex(store, remainingKeys);
      }),
  };
}
