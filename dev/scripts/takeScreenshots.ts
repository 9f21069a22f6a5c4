/**
 * `npm run screenshots [-- --all] [<tour>...]`: walks each tour and writes a PNG of each state, and a
 * contact sheet of each tour, to `dev/output/screenshots`.
 */
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import type { Language } from '@/lib/domain/language';
import { PAPER_TONES, TYPEFACES, type PaperTone, type Typeface } from '@/schemas/settings';
import { startAppServer } from '@dev/e2e/support/appServer';
import { getLaunchOptions } from '@dev/e2e/support/chromium';
import { Phone } from '@dev/e2e/support/Phone';
import { TOURS } from '@dev/e2e/tours';
import type { Tour } from '@dev/e2e/tours/tour';

interface Variant {
  language: Language;
  paperTone: PaperTone;
  typeface: Typeface;
  width: number;
}

const OUTPUT_DIRECTORY = join(__dirname, '../output/screenshots');
const SHEET_COLUMN_COUNT = 4;

/** Each tone, typeface, language and width at least once. */
const SAMPLE_VARIANTS: Variant[] = [
  { language: 'ko', paperTone: 'cream', typeface: 'serifA', width: 390 },
  { language: 'en', paperTone: 'night', typeface: 'serifA', width: 390 },
  { language: 'en', paperTone: 'sepia', typeface: 'serifB', width: 320 },
  { language: 'ko', paperTone: 'grey', typeface: 'sans', width: 320 },
];

const ALL_VARIANTS: Variant[] = PAPER_TONES.flatMap((paperTone) =>
  TYPEFACES.flatMap((typeface) =>
    SAMPLE_VARIANTS.map((variant) => ({ ...variant, paperTone, typeface })),
  ),
);

function getVariantName({ language, paperTone, typeface, width }: Variant): string {
  return [language, paperTone, typeface, width].join('-');
}

async function captureTour(
  browser: Browser,
  baseURL: string,
  [tourName, tour]: [string, Tour],
  variant: Variant,
) {
  const { language, width, ...settings } = variant;
  const directory = join(OUTPUT_DIRECTORY, tourName, getVariantName(variant));
  await mkdir(directory, { recursive: true });
  const phone = await Phone.launch(browser, { baseURL, language, width, settings });
  const images: Buffer[] = [];
  await tour(phone, async (stateName) => {
    const image = await phone.page.screenshot({ animations: 'disabled' });
    images.push(image);
    await writeFile(join(directory, `${stateName}.png`), image);
  });
  await phone.page.context().close();
  const across = Math.min(images.length, SHEET_COLUMN_COUNT);
  await sharp(images, { join: { across, shim: 12, background: 'gray' } }).toFile(
    `${directory}.png`,
  );
  console.log(`${directory}.png`);
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals: tourNames } = parseArgs({
    allowPositionals: true,
    options: { all: { type: 'boolean' }, variant: { type: 'string', default: '' } },
  });
  const tours = Object.entries(TOURS).filter(
    ([name]) => tourNames.length === 0 || tourNames.includes(name),
  );
  const variants = (values.all ? ALL_VARIANTS : SAMPLE_VARIANTS).filter((variant) =>
    getVariantName(variant).includes(values.variant),
  );
  if (tours.length === 0)
    throw new Error(`Expected a tour among: ${Object.keys(TOURS).join(', ')}`);

  const server = await startAppServer();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const tour of tours) {
      for (const variant of variants) await captureTour(browser, server.url, tour, variant);
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

void takeScreenshots();
