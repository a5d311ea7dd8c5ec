import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { buildFeed } from '../test/feed-builder';
import { expect, shows, test as base } from './support';
import { MapDriver } from './support/map';
import { startWebHost, type WebHost } from './support/web-host';

const FEED = buildFeed({
  agency: 'Amtrak',
  stops: { A: { lat: 40, lon: -100 }, B: { lat: 40, lon: -99 } },
  trips: [
    { route: 'Morning', number: '48', calls: 'A 10:00, B 11:00' },
    { route: 'Morning', number: '50', calls: 'A 12:00, B 13:00' },
  ],
});

/** Each test starts after a first visit, which showed a board and no map. */
const test = base.extend<{ host: WebHost }>({
  serviceWorkers: 'allow',
  async host({ page, app }, run) {
    const host = await startWebHost(FEED);
    await app.open(`${host.origin}/station?market=US&id=A`, {
      at: '2026-06-10T14:30:00Z',
    });
    await shows(page, 'Morning 50');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await run(host);
    await host.stop();
  },
});

const isKept = (page: Page, url: string) =>
  page.evaluate(
    async (it) => Boolean(await caches.match(it, { ignoreSearch: true })),
    url
  );

test('check 1: offline after a first sync, the app opens and the map shows US dots', async ({
  page,
  context,
  app,
  host,
}) => {
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  await browser.send('Network.clearBrowserCache');
  await host.stop();
  app.expectError(/Failed to load resource.*:\d+\/(feeds|rail|service-worker)/);

  await app.open(host.origin);
  await page.getByRole('tab', { name: 'Map' }).click();
  const map = new MapDriver(page);
  await map.settle();
  expect(await map.values('dots', 'label')).toEqual(['48']);
  expect(await map.values('basemap-main-cities', 'name')).toContain('Chicago');
  await shows(page, 'Positions calculated from timetable');
  await shows(page, 'Offline – timetable from Jun 10, 2026');
  await expect(page.getByText(/sign in/i)).toHaveCount(0);

  await context.setOffline(true);
  await app.open(`${host.origin}/train?market=US&id=48&date=2026-06-10`);
  await shows(page, 'Morning 48');
  await expect(page.getByTestId('stop')).toHaveCount(2);
});

test('a new release takes over once it is whole and the user agrees, and another site can follow', async ({
  page,
  app,
  host,
}) => {
  // Or the look that the app makes at its launch would be joined to the next one.
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  const html = readFileSync('dist/web/index.html', 'utf8');
  const next = html.replace('<body>', '<body id="next">');
  host.write('index.html', next);
  host.remove('metadata.json');
  host.release();

  host.write('index.html', 'Half uploaded');
  const outcome = await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing!;
    await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker.state;
  });
  expect(outcome).toBe('redundant');

  host.write('index.html', next);
  host.requests.length = 0;
  await page.reload();
  await shows(page, 'A new version of the app is ready.');
  expect(host.requests.filter((url) => /assets|_expo/.test(url))).toEqual([]);
  await expect(page.locator('#next')).toHaveCount(0);
  expect(await isKept(page, '/metadata.json')).toBe(true);

  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.locator('#next')).toContainText('Morning 50');
  expect(await isKept(page, '/metadata.json')).toBe(false);

  host.write('index.html', 'Another site');
  host.remove('service-worker.js');
  app.expectError(/404/);
  await page.reload();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.getRegistration()))
    .toBeUndefined();
  await page.reload();
  await shows(page, 'Another site');
});
