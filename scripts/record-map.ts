// Makes the README's moving picture, with ffmpeg, from an app that is being
// served with the US feed:
//   npx tsx scripts/record-map.ts PORT
import { execFileSync } from 'node:child_process';

import { chromium, type Page } from '@playwright/test';

import { launchOptions } from '../e2e/support/chromium';
import { MapDriver } from '../e2e/support/map';

/** Steps of the slider, five minutes each. */
const FRAMES = 96;

async function record(page: Page): Promise<Buffer[]> {
  const map = new MapDriver(page);
  await page.clock.setFixedTime('2027-01-06T14:00:00Z');
  await page.goto('/map');
  await map.settle();
  await page.getByRole('button', { name: 'Choose the time shown' }).click();
  const frames: Buffer[] = [];
  while (frames.length < FRAMES) {
    await page.getByRole('slider').press('ArrowRight');
    await map.rest();
    frames.push(await page.screenshot({ style: '* { outline: none }' }));
  }
  // In the first, the camera has not yet made room for the slider.
  return frames.slice(1);
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({
      baseURL: `http://127.0.0.1:${Number(process.argv[2])}`,
      viewport: { width: 1200, height: 680 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
    });
    const palette = 'split[a][b];[a]palettegen[p];[b][p]paletteuse=dither=none';
    execFileSync(
      'ffmpeg',
      [
        ...['-y', '-v', 'error', '-framerate', '12', '-i', '-'],
        ...['-vf', palette, 'docs/screenshots/map-playback.gif'],
      ],
      { input: Buffer.concat(await record(page)) }
    );
  } finally {
    await browser.close();
  }
}

void main();
