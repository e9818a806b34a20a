// Draws every icon and the splash image into assets/images: npx tsx scripts/icons.ts
import path from 'node:path';
import { chromium } from '@playwright/test';
import { coin, viewBoxAround } from '../components/ui/coin';
import { lightColors } from '../shared/theme/colors';
import { findChromium } from './browser';

const { brand, heroGold } = lightColors;

function marks(color: string, ...strokes: { path: string; width: number }[]): string {
  const paths = strokes.map((stroke) => `<path d="${stroke.path}" stroke-width="${stroke.width}"/>`);
  return `<g fill="none" stroke="${color}" stroke-linecap="round">${paths.join('')}</g>`;
}

const goldCoin = `<circle r="${coin.radius}" fill="${heroGold}"/>${marks(brand, coin.beads, coin.sign)}`;

/** Android tints one-colour icons itself and reads only their transparency. */
const stencil = `<mask id="cut"><circle r="${coin.radius}" fill="white"/>${marks('black', coin.sign)}</mask>
  <circle r="${coin.radius}" fill="white" mask="url(#cut)"/>`;

const ADAPTIVE_SHARE = 0.6;

const images = [
  { name: 'icon', pixels: 1024, share: coin.iconShare, art: goldCoin, style: `background:${brand}` },
  { name: 'adaptive-foreground', pixels: 1024, share: ADAPTIVE_SHARE, art: goldCoin },
  { name: 'adaptive-monochrome', pixels: 1024, share: ADAPTIVE_SHARE, art: stencil },
  { name: 'notification', pixels: 96, share: 22 / 24, art: stencil },
  { name: 'splash', pixels: 512, share: 1, art: goldCoin },
  { name: 'favicon', pixels: 96, share: 0.8, art: goldCoin, style: `background:${brand};border-radius:25%` },
];

async function drawImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, pixels, share, art, style = '' } of images) {
    await page.setContent(
      `<svg width="${pixels}" height="${pixels}" viewBox="${viewBoxAround(share)}" style="${style}">${art}</svg>`,
    );
    const file = path.join(__dirname, '../assets/images', `${name}.png`);
    await page.locator('svg').screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
