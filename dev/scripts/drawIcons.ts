/** Draws the app's icons and splash images into `mobile/assets`. */
import { join } from 'node:path';
import sharp from 'sharp';
import { RIBBON_PATH } from '@/constants/Ribbon';
import { Tones } from '@/constants/Tones';

const OUTPUT_DIRECTORY = join(__dirname, '../../mobile/assets');

interface ImageSpec {
  /** SVG elements in a view box of 108 by 108, the grid of an Android adaptive icon. */
  shapes: string;
  viewBox?: string;
  /** The image is transparent without it. */
  background?: string;
  pixelSize?: number;
}

/** The part of an adaptive icon that a launcher shows; iOS shows the same part. */
const VISIBLE_VIEW_BOX = '18 18 72 72';

/** A ruled page, with the ribbon hanging over its top edge. */
function drawPage(ribbonColor: string, inkColor: string, ruleOpacity: number): string {
  return `
    <g stroke="${inkColor}" stroke-width="2.2" stroke-linecap="round">
      <path d="M34 54H48" />
      <path d="M34 64H74M34 74H64" opacity="${ruleOpacity}" />
    </g>
    <g fill="${ribbonColor}">
      <rect x="55" width="20" height="30" />
      <path d="${RIBBON_PATH}" transform="translate(55 24) scale(2)" />
    </g>`;
}

function drawRibbon(color: string, height: number): string {
  return `<path d="${RIBBON_PATH}" fill="${color}" transform="translate(54 54) scale(${height / 16}) translate(-5 -8)" />`;
}

const { cream, night } = Tones;
const creamPage = drawPage(cream.accent, cream.ink, 0.2);
// The system recolours these, reading only their alpha or brightness.
const maskPage = drawPage('white', 'white', 0.5);

const IMAGES: Record<string, ImageSpec> = {
  icon: { shapes: creamPage, viewBox: VISIBLE_VIEW_BOX, background: cream.paper },
  'icon-dark': {
    shapes: drawPage(night.accent, night.ink, 0.3),
    viewBox: VISIBLE_VIEW_BOX,
    background: night.paper,
  },
  'icon-tinted': { shapes: maskPage, viewBox: VISIBLE_VIEW_BOX, background: 'black' },
  'adaptive-icon': { shapes: creamPage },
  'adaptive-icon-monochrome': { shapes: maskPage },
  'notification-icon': { shapes: drawRibbon('white', 90), pixelSize: 96 },
  splash: { shapes: drawRibbon(cream.accent, 108), pixelSize: 512 },
  'splash-night': { shapes: drawRibbon(night.accent, 108), pixelSize: 512 },
};

async function drawIcons(): Promise<void> {
  for (const [name, spec] of Object.entries(IMAGES)) {
    const { shapes, viewBox = '0 0 108 108', background, pixelSize = 1024 } = spec;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${shapes}</svg>`;
    const path = join(OUTPUT_DIRECTORY, `${name}.png`);
    // The App Store refuses an icon with an alpha channel, which `flatten` removes.
    await sharp(Buffer.from(svg))
      .flatten(background !== undefined && { background })
      .png({ compressionLevel: 9 })
      .toFile(path);
    console.log(path);
  }
}

void drawIcons();
