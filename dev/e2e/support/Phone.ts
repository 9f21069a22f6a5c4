/** One simulated phone: a browser context with its own storage, clock, zone and language. */
import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { EntryDraft } from '@/lib/domain/entries';
import type { Language } from '@/lib/domain/language';
import { SETTINGS_KEY } from '@/lib/services/settingsService';
import { createI18n } from '@/locales';
import type { Settings } from '@/schemas/settings';
import { buildDraft } from '@/test/builders';
import type { DevState } from '@dev/stand-ins/devState';

export interface PhoneOptions {
  /** An ISO instant. The clock runs on from it. */
  now?: string;
  timeZone?: string;
  language?: Language;
  /** A BCP 47 tag, for a region other than the language's default. */
  locale?: string;
  width?: number;
  pixelRatio?: number;
  settings?: Partial<Settings>;
  system?: Partial<DevState>;
  baseURL?: string;
}

const DEFAULT_NOW = '2027-01-11T10:00:00+09:00';
const DEFAULT_LOCALES = { en: 'en-US', ko: 'ko-KR' };
const SAFE_AREA_INSETS = { top: 47, bottom: 28 };

function buildStorage({
  now = DEFAULT_NOW,
  settings = {},
  system,
}: PhoneOptions): Record<string, string> {
  return {
    'galpi-dev.system': JSON.stringify({ clockOffsetMs: Date.parse(now) - Date.now(), ...system }),
    [SETTINGS_KEY]: JSON.stringify(settings),
  };
}

export class Phone {
  /** Uncaught exceptions of the page. */
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly language: Language,
    /** Translates into the phone's language, for steps that run in both. */
    readonly t: TFunction,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async launch(browser: Browser, options: PhoneOptions = {}): Promise<Phone> {
    const { language = 'en', width = 390, timeZone = 'Asia/Seoul', baseURL } = options;
    const context = await browser.newContext({
      ...(baseURL && { baseURL }),
      viewport: { width, height: 844 },
      deviceScaleFactor: options.pixelRatio,
      locale: options.locale ?? DEFAULT_LOCALES[language],
      timezoneId: timeZone,
      hasTouch: true,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await context.addInitScript((storage) => {
      if (location.protocol === 'http:' && localStorage.length === 0)
        Object.assign(localStorage, storage);
    }, buildStorage(options));

    const page = await context.newPage();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const phone = new Phone(page, language, createI18n(language).t);
    await phone.openApp();
    return phone;
  }

  /** Starts the app afresh at `path`, on the data that it has stored. */
  async openApp(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'galpi' in window);
  }

  /** Finds a button by its exact name, or by a pattern. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getLineInput(): Locator {
    return this.page.getByRole('textbox', { name: this.t('entries.line.label') });
  }

  async openTab(tab: 'today' | 'calendar' | 'records' | 'settings'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`) }).click();
  }

  /** Types `line` into the quick-entry line and presses Enter. */
  async submitLine(line: string): Promise<void> {
    await this.getLineInput().fill(line);
    await this.getLineInput().press('Enter');
    await expect(this.getLineInput()).toHaveValue('');
  }

  async addEntries(entries: Partial<EntryDraft>[]): Promise<void> {
    await this.page.evaluate(
      async (drafts) => {
        for (const draft of drafts) await window.galpi.services.entries.saveEntry({ draft });
      },
      entries.map((fields) => buildDraft(fields)),
    );
  }

  listEntries() {
    return this.page.evaluate(() =>
      window.galpi.services.entries.listEntries({ from: '1900-01-01', to: '2199-12-31' }),
    );
  }

  /** The alarms that are scheduled once the reconciler has caught up. */
  listAlarms() {
    return this.page.evaluate(async () => {
      const { services, getDevState } = window.galpi;
      await services.context.database.read(async () => {});
      await services.alarms.waitUntilIdle();
      return getDevState().pendingAlarms;
    });
  }

  /** Sets the clock to an ISO instant, and returns the app to the foreground. */
  async setTime(instant: string): Promise<void> {
    await this.page.evaluate((time) => window.galpi.setDevTime(time), Date.parse(instant));
  }

  /** Runs raw SQL, for example a trigger that makes writes fail. */
  async runSql(sql: string): Promise<void> {
    await this.page.evaluate(async (statement) => {
      await window.galpi.services.context.database.write([], (session) => session.run(statement));
    }, sql);
  }
}
