/** Intercepts each step by which a test phone changes its storage, to fail it or to simulate a kill. */
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestPhone, type TestPhone } from './testPhone';

export interface StorageStep {
  name: string;
  /** True for a step that a full disk refuses. */
  needsSpace: boolean;
}

const WRITE_STATEMENT_PATTERN = /^(insert|update|delete|commit)/i;

/** Calls `onStep` before each step, which fails if it throws. Returns a function that stops this. */
export function interceptStorageSteps(
  { platform }: TestPhone,
  onStep: (step: StorageStep) => void,
): () => void {
  const { databaseFile, files, secretStore, settingsStore } = platform;
  let isIntercepting = true;

  function wrapMethod<Args extends unknown[], Result>(
    step: StorageStep,
    method: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      if (isIntercepting) onStep(step);
      return method(...args);
    };
  }

  const openWriter = files.openWriter.bind(files);
  files.openWriter = wrapMethod({ name: 'openWriter', needsSpace: true }, async (path) => {
    const writer = await openWriter(path);
    writer.append = wrapMethod({ name: 'append', needsSpace: true }, writer.append.bind(writer));
    return writer;
  });
  files.copyFile = wrapMethod({ name: 'copyFile', needsSpace: true }, files.copyFile.bind(files));
  files.remove = wrapMethod({ name: 'remove', needsSpace: false }, files.remove.bind(files));
  for (const store of [settingsStore, secretStore]) {
    store.setItem = wrapMethod({ name: 'setItem', needsSpace: true }, store.setItem.bind(store));
    store.removeItem = wrapMethod(
      { name: 'removeItem', needsSpace: false },
      store.removeItem.bind(store),
    );
  }
  databaseFile.delete = wrapMethod(
    { name: 'delete database', needsSpace: false },
    databaseFile.delete.bind(databaseFile),
  );
  databaseFile.beforeStatement = (sql) => {
    if (isIntercepting && WRITE_STATEMENT_PATTERN.test(sql))
      onStep({ name: sql, needsSpace: true });
  };
  return () => void (isIntercepting = false);
}

/** Copies the storage as it is now. The returned function launches another phone on that copy. */
function captureStorage({ directory, platform }: TestPhone): () => Promise<TestPhone> {
  const copyDirectory = mkdtempSync(join(tmpdir(), 'galpi-killed-'));
  cpSync(directory, copyDirectory, { recursive: true });
  const settings = [...platform.settingsStore.values];
  const secrets = [...platform.secretStore.values];
  return () =>
    startTestPhone(({ databaseFile, secretStore, settingsStore }) => {
      cpSync(copyDirectory, join(databaseFile.path, '..'), { recursive: true });
      rmSync(copyDirectory, { recursive: true });
      for (const [key, value] of settings) settingsStore.values.set(key, value);
      for (const [key, value] of secrets) secretStore.values.set(key, value);
    });
}

/**
 * Runs `task`, and returns one phone for each of its steps: launched on the storage that a kill just
 * before that step leaves, where no `catch`, `finally` or ROLLBACK has run.
 */
export async function simulateKillAtEachStep(
  phone: TestPhone,
  task: () => Promise<unknown>,
): Promise<TestPhone[]> {
  const launchers: (() => Promise<TestPhone>)[] = [];
  const stopIntercepting = interceptStorageSteps(phone, () =>
    launchers.push(captureStorage(phone)),
  );
  await task().finally(stopIntercepting);
  const restartedPhones: TestPhone[] = [];
  for (const launchPhone of launchers) restartedPhones.push(await launchPhone());
  return restartedPhones;
}
