// Renders the PNG files in assets/images from the brand geometry: npx tsx scripts/generate/icons.ts
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import {
  BRAND_COLORS,
  createKaabaShapes,
  ICON_MARK_RATIO,
  MARK_SHAPES,
  RING_SHAPES,
  type BrandShape,
} from '@/components/brand/brand-geometry';

interface Icon {
  name: string;
  sizePx: number;
  /** The share of the image's width that the artwork takes. */
  artworkRatio: number;
  artwork: string;
  /** Omitted for a transparent image. */
  background?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const SILHOUETTE_KAABA_RADIUS = 31;
// Launchers show the central 72 of an adaptive icon's 108 dp, and never clip the central 66.
const ADAPTIVE_MARK_RATIO = (72 / 108) * ICON_MARK_RATIO;

function renderShapes(shapes: BrandShape[], overrides: Partial<BrandShape> = {}): string {
  return shapes
    .map((shape) => {
      const { d, fill, stroke = 'none', strokeWidth = 0 } = { ...shape, ...overrides };
      return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
    })
    .join('');
}

/** Android tints these icons by their alpha channel, so the Kaaba's edges and ornaments are cut out. */
function renderSilhouette(): string {
  const { faces, ornaments } = createKaabaShapes(SILHOUETTE_KAABA_RADIUS);
  return `
    <mask id="silhouette">
      ${renderShapes(RING_SHAPES, { stroke: 'white' })}
      ${renderShapes(faces, { fill: 'white', stroke: 'black', strokeWidth: 2.5 })}
      ${renderShapes(ornaments, { fill: 'black' })}
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#silhouette)"/>`;
}

function renderPage({ artworkRatio, artwork, background = 'none' }: Icon): string {
  const halfSize = 50 / artworkRatio;
  return `
    <svg viewBox="${-halfSize} ${-halfSize} ${2 * halfSize} ${2 * halfSize}" stroke-linecap="round"
      stroke-linejoin="round" style="position: fixed; inset: 0; background: ${background}">${artwork}</svg>`;
}

const mark = renderShapes(MARK_SHAPES);
const silhouette = renderSilhouette();
const gradient = `linear-gradient(${BRAND_COLORS.backgroundLight}, ${BRAND_COLORS.background})`;

const ICONS: Icon[] = [
  { name: 'icon', sizePx: 1024, artworkRatio: ICON_MARK_RATIO, artwork: mark, background: gradient },
  { name: 'adaptive-icon', sizePx: 1024, artworkRatio: ADAPTIVE_MARK_RATIO, artwork: mark },
  { name: 'adaptive-icon-monochrome', sizePx: 1024, artworkRatio: ADAPTIVE_MARK_RATIO, artwork: silhouette },
  // Android 12 and later clip the splash icon to a circle, which the round mark fits.
  { name: 'splash-icon', sizePx: 768, artworkRatio: 0.96, artwork: mark },
  { name: 'notification-icon', sizePx: 96, artworkRatio: 22 / 24, artwork: silhouette },
  { name: 'favicon', sizePx: 48, artworkRatio: 0.9, artwork: mark, background: BRAND_COLORS.background },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: await which('chromium') });
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(renderPage(icon));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${icon.name}.png`),
        omitBackground: icon.background === undefined,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
