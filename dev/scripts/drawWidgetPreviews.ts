/** Captures the dev panel's widget as the previews of Android's widget picker. */
import { join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import type { EntryDraft } from '@/lib/domain/entries';
import type { Language } from '@/lib/domain/language';
import type { WidgetName } from '@/widgets/names';
import { startAppServer } from '@dev/e2e/support/appServer';
import { getLaunchOptions } from '@dev/e2e/support/chromium';
import { Phone } from '@dev/e2e/support/Phone';

const OUTPUT_DIRECTORY = join(__dirname, '../../mobile/assets/widget-previews');

const PREVIEW_SIZES: Record<WidgetName, string> = { TodayWidget: '4 × 2', MonthWidget: '4 × 4' };

/** Today is 11 January 2027. */
const PREVIEW_ENTRIES: (Record<Language, string> & Partial<EntryDraft>)[] = [
  { date: '2027-01-07', en: 'Bank', ko: '은행', done: true },
  { date: '2027-01-11', en: 'Morning run', ko: '아침 달리기', startMin: 540, done: true },
  { date: '2027-01-11', en: 'Meeting', ko: '팀 회의', startMin: 840 },
  { date: '2027-01-11', en: 'Call Mum', ko: '엄마께 전화', startMin: 1140 },
  { date: '2027-01-13', en: 'Dentist', ko: '치과' },
  { date: '2027-01-20', en: 'Yoga', ko: '요가' },
  { date: '2027-01-23', en: 'Gallery', ko: '전시회' },
  { date: '2027-01-29', en: 'Rent', ko: '월세' },
];

async function capturePreviews(browser: Browser, baseURL: string, language: Language) {
  const phone = await Phone.launch(browser, {
    baseURL,
    language,
    width: 1000,
    pixelRatio: 2,
    settings: { holidayCountry: 'none' },
  });
  const { page } = phone;
  await phone.addEntries(PREVIEW_ENTRIES.map((entry) => ({ ...entry, text: entry[language] })));
  await page.evaluate(() => window.galpi.services.widgets.requestRun());
  for (const [name, size] of Object.entries(PREVIEW_SIZES)) {
    const path = join(OUTPUT_DIRECTORY, language, `${name}.png`);
    await page.getByLabel('Widget size').selectOption(size);
    await page.getByRole('figure', { name: 'Widget' }).screenshot({
      path,
      omitBackground: true,
      style: 'html, body { background: none !important; }',
    });
    console.log(path);
  }
}

async function drawWidgetPreviews(): Promise<void> {
  const server = await startAppServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await capturePreviews(browser, server.url, 'en');
    await capturePreviews(browser, server.url, 'ko');
  } finally {
    await browser.close();
    server.stop();
  }
}

void drawWidgetPreviews();
