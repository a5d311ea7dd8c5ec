// Makes docs/screenshots from an app that is being served with Amtrak's feed:
//   npx tsx scripts/screenshots.ts PORT
import { writeFileSync } from 'node:fs';

import { type Browser, chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';
import { MapDriver } from '../e2e/support/map';

const AT = '2027-01-06T22:07:30Z';
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const WIDE = { viewport: { width: 1280, height: 800 } };
const TRAIN = '/map?market=US&train=2171&date=2027-01-06';
const VIEWS = {
  map: '/map',
  train: TRAIN,
  board: '/map?market=US&station=NYP',
};

/** The network and the labels follow the first dots. */
const LAYERS_MS = 2000;

async function shoot(
  browser: Browser,
  options: Parameters<Browser['newPage']>[0],
  views: Record<string, string>,
  suffix: string
): Promise<void> {
  const page = await browser.newPage({
    ...options,
    baseURL: `http://127.0.0.1:${Number(process.argv[2])}`,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
  });
  await page.clock.setFixedTime(AT);
  const map = new MapDriver(page);
  for (const [name, path] of Object.entries(views)) {
    await page.goto(path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await map.settle();
    await page.waitForTimeout(LAYERS_MS);
    await map.rest();
    const image = await page.screenshot({ type: 'jpeg', quality: 75 });
    writeFileSync(`docs/screenshots/${name}-${suffix}.jpg`, image);
  }
  await page.close();
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      await shoot(browser, { ...PHONE, colorScheme }, VIEWS, colorScheme);
    }
    await shoot(browser, WIDE, { train: TRAIN }, 'wide');
  } finally {
    await browser.close();
  }
}

void main();
