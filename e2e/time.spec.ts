import type { MapLibreMap } from 'maplibre-gl';

import { buildFeed } from '../test/feed-builder';
import { BEND, MAP_FEED, NOON, TODAY } from '../test/map-feed';
import { expect, expectAccessible, test, watchRequests } from './support';
import { MapDriver } from './support/map';

test.beforeEach(({ app }) => app.serveFeed('US', buildFeed(MAP_FEED)));

test('a link’s time is dragged, stepped by keys, played and left', async ({
  page,
  app,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open(`/map?at=${TODAY}T20:00:00+01:00`, { at: NOON });
  const map = new MapDriver(page);
  const labels = () => map.values('dots', 'label');
  const panel = page.getByTestId('time-panel');
  const press = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  await expect(panel).toContainText('2:00 PM ET');
  await expect.poll(labels).toContain('27');

  await press('Choose the time shown');
  const slider = page.getByRole('slider', { name: 'Time of day' });
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, 300, { steps: 3 });
  await page.mouse.up();
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', /^12:05\sAM$/);
  await expect(page).toHaveURL(/\/map\?at=1799211900$/);
  await expect.poll(labels).toEqual(['5 · Mon', '5 · Tue']);
  await expectAccessible(page);

  await press('Speed 60×. Change to 600×');
  await press('Play');
  await expect(panel).not.toContainText('12:05');
  await press('Now');
  await expect.poll(labels).toContain('7/27');
  await expect(page).toHaveURL(/\/map$/);
});

test('Home draws the trains without the map library, and on the Map they glide', async ({
  page,
  app,
}) => {
  const scripts = watchRequests(page, /\/(map-view|maplibre)[^/]*js$/);
  await page.clock.install({ time: NOON });
  await app.open('/');
  await expect(page.getByTestId('home-map-trains').first()).toBeAttached();
  expect(scripts).toEqual([]);

  await page.getByRole('button', { name: /^6 trains running/ }).click();
  const map = new MapDriver(page);
  await map.settle();
  await expect(page).toHaveURL(/\/map$/);
  expect(scripts).not.toEqual([]);
  await map.lookAt(BEND, 8.5);
  await map.wheel(0.9);
  // Ticking each second, the dots would take three places at most in this time.
  const countPlaces = () =>
    page.getByTestId('map').evaluate(async (holder) => {
      const { map } = holder as HTMLElement & { map: MapLibreMap };
      const seen = new Set<string>();
      for (const end = Date.now() + 1900; Date.now() < end;) {
        seen.add(JSON.stringify(map.getSource('dots')!.serialize().data));
        await new Promise((resolve) => setTimeout(resolve, 30));
      }
      return seen.size;
    });
  await expect.poll(countPlaces).toBeGreaterThan(3);
});
