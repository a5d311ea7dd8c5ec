// Makes docs/screenshots from an app that is being served with the US and BE feeds:
//   npx tsx scripts/screenshots.ts PORT
import { writeFileSync } from 'node:fs';

import { type Browser, chromium } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';
import { MapDriver } from '../e2e/support/map';

/** 17:14, in the rush hour, on a day that each feed covers. */
const TIMES = {
  US: { at: '2027-01-06T22:14:00Z', timezoneId: 'America/New_York' },
  BE: { at: '2019-06-04T15:14:08Z', timezoneId: 'Europe/Brussels' },
};
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const WIDE = { viewport: { width: 1280, height: 800 } };
const TRAIN = '/map?market=US&train=2171&date=2027-01-06';
const VIEWS = {
  map: '/map',
  train: TRAIN,
  board: '/map?market=US&station=NYP',
};
const BELGIUM = { belgium: '/map?market=BE' };

/** The network and the labels follow the first dots. */
const LAYERS_MS = 2000;

async function shoot(
  browser: Browser,
  options: Parameters<Browser['newPage']>[0],
  views: Record<string, string>,
  suffix: string,
  { at, timezoneId } = TIMES.US
): Promise<void> {
  const page = await browser.newPage({
    ...options,
    baseURL: `http://127.0.0.1:${Number(process.argv[2])}`,
    locale: 'en-US',
    timezoneId,
    reducedMotion: 'reduce',
  });
  await page.clock.setFixedTime(at);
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
    await shoot(browser, WIDE, { map: VIEWS.map, train: TRAIN }, 'wide');
    await shoot(browser, PHONE, BELGIUM, 'light', TIMES.BE);
    await shoot(browser, WIDE, BELGIUM, 'wide', TIMES.BE);
  } finally {
    await browser.close();
  }
}

void main();
