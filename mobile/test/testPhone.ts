/** Runs the real services on a test platform, as one phone. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Entry, EntryDraft } from '@/lib/domain/entries';
import { startServices, type Services } from '@/lib/services';
import { createI18n } from '@/locales';
import { buildDraft } from './builders';
import { createTestPlatform, type TestPlatform } from './testPlatform';

export interface TestPhone {
  directory: string;
  platform: TestPlatform;
  services: Services;
  addEntry(fields?: Partial<EntryDraft>): Promise<Entry>;
  /** Stops the services and starts new ones on the same stored data. */
  restart(): Promise<void>;
}

const runningPhones: TestPhone[] = [];

/** `configure` may change or replace ports before the first launch. */
export async function startTestPhone(
  configure?: (platform: TestPlatform) => void | Promise<void>,
): Promise<TestPhone> {
  const directory = mkdtempSync(join(tmpdir(), 'galpi-phone-'));
  const platform = createTestPlatform(directory);
  await configure?.(platform);
  const launchApp = () => startServices(platform, createI18n(platform.locale.getLanguage()));

  const phone: TestPhone = {
    directory,
    platform,
    services: await launchApp(),
    async addEntry(fields) {
      const { entry } = await phone.services.entries.saveEntry({ draft: buildDraft(fields) });
      return entry;
    },
    async restart() {
      await phone.services.stop();
      phone.services = await launchApp();
    },
  };
  runningPhones.push(phone);
  return phone;
}

/** Stops every phone and deletes its files. Pass it to `afterEach`. */
export async function stopTestPhones(): Promise<void> {
  for (const phone of runningPhones.splice(0)) {
    await phone.services.stop();
    rmSync(phone.directory, { recursive: true });
  }
}
