// Draws the app's icons into assets/icons: `npx tsx scripts/draw-icons.ts`.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { ICON_PATHS } from '@/core/components/icon-paths';
import { COLORS } from '@/core/theme/colors';

import { launchOptions } from '../e2e/support/chromium';

const { primary, foreground, card } = COLORS.light;

const train = (color: string, scale: number): string =>
  `<path d="${ICON_PATHS.train}" transform="translate(50 50) scale(${scale}) translate(-12 -12)"
     fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A train on its line: the way behind it solid, the way ahead dotted. */
const scene = `
  <g fill="none" stroke="${card}" stroke-width="5" stroke-linecap="round">
    <path d="M-30 84H4Q16 84 24 76L50 50"/>
    <path d="M50 50 76 24Q84 16 96 16H130" stroke-dasharray="0 8.5"/>
  </g>
  <circle cx="50" cy="50" r="29" fill="${card}"/>
  ${train(foreground.primary, 1.65)}`;

const ground = `<rect x="-25" y="-25" width="150" height="150" fill="${primary}"/>`;

const FULL = '0 0 100 100';
/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE = '-25 -25 150 150';

const ICONS = [
  { name: 'icon', pixels: 1024, box: FULL, art: ground + scene },
  { name: 'adaptive', pixels: 1024, box: ADAPTIVE, art: scene },
  { name: 'monochrome', pixels: 1024, box: ADAPTIVE, art: train(card, 2.6) },
  { name: 'notification', pixels: 96, box: FULL, art: train(card, 4.2) },
  {
    name: 'badge',
    pixels: 512,
    box: FULL,
    art: `<circle cx="50" cy="50" r="50" fill="${primary}"/>${train(COLORS.light.onPrimary, 2.8)}`,
  },
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { name, pixels, box, art } of ICONS) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="${box}" style="display:block">${art}</svg>`
    );
    await page.screenshot({
      path: path.join(__dirname, '../assets/icons', `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void draw();
