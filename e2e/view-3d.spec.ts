import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { buildFeed } from '../test/feed-builder';
import {
  expect,
  expectAccessible,
  loseWebGlContext,
  test,
  watchRequests,
} from './support';

// The track runs east and then north, so never along the straight line.
const FEED = buildFeed({
  agency: 'Amtrak',
  stops: {
    A: { name: 'Ames', lat: 41, lon: -94 },
    B: { name: 'Boone', lat: 41.3, lon: -93.6 },
  },
  shapes: {
    bend: [
      [41, -94],
      [41, -93.6],
      [41.3, -93.6],
    ],
  },
  trips: [{ number: '48', calls: 'A 10:00, B 11:00', shape: 'bend' }],
});
const RUN = '?market=US&id=48&date=2026-02-11';
const at = '2026-02-11T15:15:00Z';
const RENDER_ERRORS = /3D rendering failed|WebGL/;

/** The share of the middle of the screen that is far from grass and sky. */
async function trainShare(page: Page) {
  const { data } = PNG.sync.read(
    await page.screenshot({ clip: { x: 95, y: 372, width: 200, height: 100 } })
  );
  let dark = 0;
  for (let i = 0; i < data.length; i += 4) if (data[i + 1] < 110) dark += 1;
  return dark / (data.length / 4);
}

async function expectFlatMap(page: Page) {
  await expect(page.getByText('3D unavailable')).toBeVisible();
  await expect(page.getByTestId('mini-map-train').last()).toBeVisible();
}

test.beforeEach(({ app }) => app.serveFeed('US', FEED));

test('check 11: the model follows the track, and a render error shows the 2D map', async ({
  app,
  page,
}) => {
  const chunks = watchRequests(page, /scene-view/);
  await app.open(`/train${RUN}`, { at });
  const open = page.getByRole('button', { name: '3D view' });
  await expect(open).toBeVisible();
  expect(chunks).toEqual([]);
  await open.click();

  // The caption is read off the drawn model's rotation.
  await expect(page.getByText('Heading east')).toBeVisible();
  expect(chunks).toHaveLength(1);
  await app.setTime('2026-02-11T15:45:00Z');
  await expect(page.getByText('Heading north', { exact: true })).toBeVisible();
  await expectAccessible(page);

  const near = await trainShare(page);
  expect(near).toBeGreaterThan(0.05);
  await page.mouse.move(195, 600);
  await page.mouse.wheel(0, 800);
  await expect.poll(() => trainShare(page)).toBeLessThan(near / 2);
  const far = await trainShare(page);
  await page.mouse.down();
  await page.mouse.move(330, 600, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => trainShare(page)).not.toBe(far);

  app.expectError(RENDER_ERRORS);
  await page.evaluate(() => {
    WebGL2RenderingContext.prototype.drawArrays = () => {
      throw new Error('WebGL forced to fail');
    };
  });
  await expectFlatMap(page);
});

test('a lost context shows the 2D map', async ({ app, page }) => {
  app.expectError(RENDER_ERRORS);
  await app.open(`/train-3d${RUN}`, { at });
  await expect(page.getByText('Heading east')).toBeVisible();
  await loseWebGlContext(page);
  await expectFlatMap(page);
});

test('a browser without WebGL shows the 2D map', async ({ app, page }) => {
  app.expectError(RENDER_ERRORS);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.open(`/train-3d${RUN}`, { at });
  await expectFlatMap(page);
  await expectAccessible(page);
});

test('3D code that fails to load shows the 2D map, and loads the next time', async ({
  app,
  page,
}) => {
  app.expectError(/scene-view/);
  await page.route(/scene-view/, (route) => route.abort(), { times: 1 });
  await app.open(`/train${RUN}`, { at });
  await page.getByRole('button', { name: '3D view' }).click();
  await expectFlatMap(page);
  await page.goBack();
  await page.getByRole('button', { name: '3D view' }).click();
  await expect(page.getByText('Heading east')).toBeVisible();
});
