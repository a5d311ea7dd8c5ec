import type { Page } from '@playwright/test';

import { buildFeed } from '../test/feed-builder';
import { BEND, MAP_FEED, MEETING, NOON, PLACES, TODAY } from '../test/map-feed';
import { hasRealFeeds } from '../test/real-feeds';
import {
  expect,
  expectAccessible,
  expectNothingClipped,
  test,
} from './support';
import type { App } from './support/app';
import { MapDriver } from './support/map';
import { doubleClick, middleOf, restingTop } from './support/pointer';

const FEED = buildFeed(MAP_FEED);
const at = (time: string) => `${TODAY}T${time}-05:00`;

async function openMap(page: Page, app: App, path = '/map') {
  await app.serveFeed('US', FEED);
  await app.open(path, { at: NOON });
  const map = new MapDriver(page);
  await map.settle();
  return map;
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first();
const title = (page: Page) =>
  page.getByTestId('map-screen').getByRole('heading', { level: 1 });

/** The sheet opens low, with the rows below the fold. */
async function raiseSheet(page: Page) {
  await button(page, 'Expand the panel').click();
  await expect(page.getByTestId('train-row').first()).toBeInViewport();
}

// The camera jumps, which spares the tests its flights.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('shows the trains on the network, and more as it is zoomed in', async ({
  page,
  app,
}) => {
  const map = await openMap(page, app);
  await expect(
    page.getByText('Positions calculated from timetable')
  ).toBeVisible();
  expect(await map.trains()).toEqual([
    '40',
    '41',
    '5 · Tue',
    '5 · Wed',
    '7/27',
  ]);
  await expect.poll(() => map.drawn('network')).not.toEqual([]);
  expect(await map.drawn('network-approximate')).not.toEqual([]);
  expect(await map.drawn('numbers-above')).toEqual([]);

  await expect(title(page)).toHaveText('6 trains');
  expect(await restingTop(title(page))).toBeGreaterThan(844 * 0.75);
  await raiseSheet(page);
  await expect(page.getByTestId('train-row').first()).toHaveAccessibleName(
    /^(Plains|River) .*, Scheduled between/
  );
  await expectAccessible(page);
  await expectNothingClipped(page);

  await map.lookAt(BEND, 6);
  await expect
    .poll(() => map.values('numbers-above', 'label'))
    .toEqual(['7/27']);
  await expect(title(page)).toHaveText('2 trains');

  await map.lookAt(PLACES.B, 8.9);
  expect(await map.drawn('stations')).toEqual([]);
  await map.lookAt(PLACES.B, 9.1);
  await expect
    .poll(() => map.values('station-names', 'name'))
    .toEqual(['Birch, NE']);

  await map.lookAt(BEND, 13);
  await expect.poll(() => map.drawn('detail')).not.toEqual([]);
});

test('a chip shows its route’s line and trains, and a waiting train leaves its station’s name', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', FEED);
  await app.open('/map', { at: at('12:35:00') });
  const map = new MapDriver(page);
  const chip = page.getByRole('checkbox', { name: 'Plains' });
  await chip.click();
  await expect(chip).toBeChecked();
  await expect(title(page)).toHaveText('2 trains');
  await expect.poll(() => map.values('stops', 'station')).toEqual([...'ABCDH']);
  expect(await map.drawn('route')).not.toEqual([]);
  expect(await map.held('dots', 'label')).toEqual(['7/27']);

  await map.lookAt(PLACES.B, 11);
  await expect
    .poll(() => map.values('station-names', 'name'))
    .toEqual(['Birch, NE']);
  expect(await map.trains()).toEqual(['7/27']);

  await button(page, 'Show all trains').click();
  await expect(chip).not.toBeChecked();
  await expect(title(page)).toHaveText('6 trains');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(button(page, 'Expand the panel')).toBeHidden();
  await button(page, 'All kinds and routes').click();
  await expectAccessible(page);
  await chip.press('Space');
  await expect(title(page)).toHaveText('2 trains');
  await expect(page.getByTestId('train-row')).toBeInViewport();
});

test('taps open a train, a station or a choice, and Back steps through them', async ({
  page,
  app,
}) => {
  const map = await openMap(page, app);
  const overview = await map.zoom();

  await map.tap(BEND, 20);
  await expect(title(page)).toHaveText('Plains 7');
  await expect.poll(() => map.values('piece', 'behind')).toEqual([false, true]);
  await expect
    .poll(() => map.values('stops', 'name'))
    .toEqual(expect.arrayContaining(['Alder', 'Birch']));
  await expectAccessible(page);

  await button(page, /Plains 27/).click();
  await expect(title(page)).toHaveText('Plains 27');
  await expect.poll(() => map.held('stops', 'station')).toContain('H');

  await map.lookAt(PLACES.E, 10);
  await expect.poll(() => map.values('stations', 'station')).toEqual(['E']);
  await map.tap(PLACES.E, -20);
  await expect(title(page)).toHaveText(/^Elm/);
  await expect(page.getByTestId('board-row').first()).toBeVisible();
  await expect(page).toHaveURL('/map?market=US&station=E');
  // The camera turns after the sheet has.
  await expect.poll(() => map.values('marks', 'station')).toEqual(['E']);

  await map.lookAt(MEETING, 7);
  await map.tap(MEETING);
  await expect(title(page)).toHaveText('Which one?');
  await expectAccessible(page);
  await button(page, /^River 41/).click();
  await expect(title(page)).toHaveText('River 41');
  await expect(page).toHaveURL(/train=41/);

  await page.goBack();
  await expect(button(page, /^River 40/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText(/^Elm/);
  await page.goBack();
  await expect(title(page)).toHaveText('Plains 27');
  await page.goForward();
  await expect(title(page)).toHaveText(/^Elm/);
  for (const next of ['Plains 27', 'Plains 7', '6 trains']) {
    await button(page, 'Back').click();
    await expect(title(page)).toHaveText(next);
  }
  await expect(page).toHaveURL('/map');
  await expect.poll(() => map.zoom()).toBeCloseTo(overview);
  await expect.poll(() => map.drawn('piece')).toEqual([]);
});

test('the track says what passes, at the time shown, and also under a train', async ({
  page,
  app,
}) => {
  const map = await openMap(page, app, `/map?at=${at('11:45:00')}`);
  const rows = page.getByTestId('board-row').filter({ visible: true });
  const { x, y } = await map.pointOf({ lat: 35, lon: -89.25 });
  await page.mouse.click(x, y, { delay: 600 });
  await expect.poll(() => map.values('marks', 'spot')).toEqual([true]);
  await expect(title(page)).toHaveText('What passes here');

  await expect.poll(() => map.zoom()).toBe(9);
  await map.tap({ lat: 35, lon: -89.16 });
  await expect(rows.first()).toHaveAccessibleName(
    /^about 11:50.AM, River 40 to Fir.*, Does not stop, Heading east, in 5 minutes/i
  );
  const time = await rows.first().getByText('~11:50').boundingBox();
  expect(time!.height, 'the time takes one line').toBeLessThan(30);
  await expectAccessible(page);
  await rows.nth(1).click();
  await expect(title(page)).toHaveText('River 41');

  // A press that rests before it moves is a pan.
  await map.pan(40, 0, { restMs: 600 });
  await map.rest();
  await expect(title(page)).toHaveText('River 41');
});

test('follows a train each second, clear of the sheet, until the user pans', async ({
  page,
  app,
}) => {
  const map = await openMap(page, app, `/map?train=40&date=${TODAY}`);
  const sheetTop = (await title(page).boundingBox())!.y;
  const along = (minutes: number) => ({ lat: 35, lon: -89 + minutes / 60 });
  const xOf = async (minutes: number) => (await map.pointOf(along(minutes))).x;
  // Well within the 15 seconds of the slow pace.
  const soon = { timeout: 8000 };

  // Each turn of the wheel stays, and the train is still followed.
  for (let zoom = await map.zoom(); zoom < 9; zoom += 0.9) {
    await map.wheel(0.9, await map.pointOf(MEETING));
    expect(await map.zoom()).toBeCloseTo(zoom + 0.9, 1);
  }
  const zoom = await map.zoom();
  await app.setTime(at('12:02:00'));
  await expect.poll(() => xOf(2), soon).toBeCloseTo(195, 0);
  expect((await map.pointOf(along(2))).y).toBeLessThan(sheetTop - 100);
  expect(await map.zoom()).toBe(zoom);

  await map.pan(60);
  const panned = await xOf(2);
  await app.setTime(at('12:03:00'));
  await expect
    .poll(async () => (await map.drawn('dot-glow'))[0]?.lon, soon)
    .toBeCloseTo(along(3).lon, 3);
  expect(await xOf(2)).toBe(panned);

  await button(page, 'Keep the train in view').click();
  await expect.poll(() => xOf(3)).toBeCloseTo(195, 0);
  await expect(button(page, 'Keep the train in view')).toBeHidden();
});

for (const [input, move] of Object.entries({
  'one turn of the wheel': (map: MapDriver) => map.wheel(0.5),
  'a pan': (map: MapDriver) => map.pan(100),
})) {
  test(`after ${input} the map stays, while a train runs and when it arrives`, async ({
    page,
    app,
  }) => {
    const map = await openMap(page, app, `/map?train=40&date=${TODAY}`);
    const opened = await map.camera();
    await move(map);
    await map.rest();
    expect(await map.camera()).not.toEqual(opened);
    const zoom = await map.zoom();

    await app.passTimeTo(at('12:30:00'));
    await expect
      .poll(async () => (await map.drawn('dot-glow'))[0]?.lon)
      .toBeCloseTo(-88.5, 1);
    await map.rest();
    const camera = await map.camera();
    expect(camera.zoom).toBe(zoom);

    await app.passTimeTo(at('13:01:00'));
    await expect.poll(() => map.held('dots', 'label')).not.toContain('40');
    await map.rest();
    expect(await map.camera()).toEqual(camera);
  });
}

test('Back finds a board as it was left, at the same height', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', FEED);
  await app.open('/map?station=C', { at: NOON });
  const arrivals = page.getByRole('tab', { name: 'Arrivals' });
  await arrivals.click();
  await button(page, /Now/).click();
  await button(page, /Jan 15/).click();
  await button(page, 'Done').click();
  const day = page.getByRole('heading', { name: /Jan(uary)? 15/ });
  await expect(day).toBeVisible();
  const middle = await restingTop(title(page));
  await button(page, 'Expand the panel').click();
  await expect.poll(() => restingTop(title(page))).toBeLessThan(middle - 100);
  const high = await restingTop(title(page));

  const row = page.getByTestId('board-row').nth(3);
  const unscrolled = await restingTop(row);
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 300);
  await expect.poll(() => restingTop(row)).toBe(unscrolled - 300);

  for (const back of [
    () => button(page, 'Back').click(),
    () => page.goBack(),
  ]) {
    await row.click({ position: { x: 150, y: 20 } });
    await expect(title(page)).toHaveText(/^Plains/);
    await expect.poll(() => restingTop(title(page))).toBeGreaterThan(middle);
    await expect(page).toHaveURL(/train=/);
    await back();
    await expect(arrivals).toHaveAttribute('aria-selected', 'true');
    await expect(day).toBeAttached();
    await expect.poll(() => restingTop(title(page))).toBe(high);
    expect(await restingTop(row)).toBe(unscrolled - 300);
  }
});

test('a double tap is one action, and a stepper takes each tap', async ({
  page,
  app,
}) => {
  // Without the row that asks for it, a train's row lies where Follow will be.
  await page.context().grantPermissions(['geolocation']);
  const map = await openMap(page, app);
  await map.tap(BEND);
  await expect.poll(() => map.drawn('dot-glow')).not.toEqual([]);
  const zoom = await map.zoom();
  const follow = await middleOf(button(page, /^Follow/));
  await button(page, 'Back').click();
  await expect.poll(() => map.zoom()).toBeLessThan(zoom);

  // The second half waits until the first has put something else in its way.
  const isOpen = () => expect(button(page, /^Follow/)).toBeVisible();
  await doubleClick(page, await map.pointOf(BEND), isOpen);
  await expect.poll(() => map.drawn('dot-glow')).not.toEqual([]);
  await map.rest();
  expect(await map.zoom()).toBe(zoom);
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('6 trains');

  await raiseSheet(page);
  await restingTop(title(page));
  await doubleClick(page, follow, isOpen);
  await doubleClick(page, await middleOf(button(page, 'Next run')), () =>
    expect(page).toHaveURL(/date=2027-01-07/)
  );
  await expect(page).toHaveURL(/date=2027-01-08/);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(
    page.getByText('Save a route from connection search')
  ).toBeVisible();
  await expect(button(page, /Plains|River/)).toBeHidden();

  await page.getByRole('tab', { name: 'Settings' }).click();
  const isSignedIn = () => expect(button(page, 'Sign out')).toBeEnabled();
  await doubleClick(page, await middleOf(button(page, 'Sign in')), isSignedIn);
  await page.reload();
  await isSignedIn();

  const polish = page.getByRole('radio', { name: 'Polski' });
  await doubleClick(page, await middleOf(button(page, /^Language/)), () =>
    expect(polish).toBeVisible()
  );
  await polish.click();
  await expect(page.getByRole('tab', { name: 'Ustawienia' })).toBeVisible();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('three banners hide nothing, and nothing hides them', async ({
    page,
    app,
  }) => {
    await openMap(page, app);
    await app.serveFeed('US', 'offline');
    // After the timetable's end, which brings the third banner.
    await app.open('/map?station=C', { at: '2028-01-06T12:00:00Z' });
    const notices = page.getByTestId('map-notices');
    await expect(notices.getByRole('status')).toHaveCount(3);
    const map = new MapDriver(page);
    await expect.poll(() => map.values('marks', 'station')).toEqual(['C']);
    const { y, height } = (await notices.boundingBox())!;
    const buttons = await restingTop(button(page, 'Credits'));
    const station = await map.pointOf(PLACES.C);
    expect(station.y).toBeGreaterThan(y + height + 24);
    expect(station.y).toBeLessThan(buttons - 24);
    await expectNothingClipped(page);

    await button(page, 'Expand the panel').click();
    await expect.poll(() => restingTop(title(page))).toBeLessThan(buttons);
    expect(
      await restingTop(button(page, 'Collapse the panel'))
    ).toBeGreaterThan(y + height);
  });
});

test('with reduced motion the camera jumps', async ({ page, app }) => {
  const map = await openMap(page, app);
  await raiseSheet(page);
  const zooms = await map.zoomsDuring(async () => {
    await page.getByTestId('train-row').first().click();
    await expect.poll(() => map.drawn('dot-glow')).not.toEqual([]);
  });
  expect(zooms).toEqual([await map.zoom()]);
});

test('rests on another tab, and is right at once on return', async ({
  page,
  app,
}) => {
  const map = await openMap(page, app, '/map?train=5&date=2027-01-05');
  await expect(title(page)).toHaveText('Slow 5');
  await map.lookAt(BEND, 9.1);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await app.setTime(at('14:00:00'));
  await page.waitForTimeout(2500);
  expect(await map.held('dots', 'label')).toContain('7/27');

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(title(page)).toHaveText('Slow 5');
  await button(page, 'Show all trains').click();
  await expect(title(page)).toHaveText('4 trains');
  await expect
    .poll(() => map.trains(), { timeout: 8000 })
    .toEqual(['27', '5 · Tue', '5 · Wed', '7']);
});

test('other screens open the map on their train, in its market', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', FEED);
  await app.serveFeed('PT', buildFeed(MAP_FEED));
  await app.open(`/map?market=US&station=C`, {
    at: NOON,
    prefs: { marketCode: 'PT' },
  });
  await expect(title(page)).toHaveText('Cedar, NE');

  await page.goto(`/train?market=US&id=41&date=${TODAY}`);
  await button(page, 'Show on map').click();
  await expect(title(page)).toHaveText('River 41');
  const map = new MapDriver(page);
  await expect.poll(() => map.values('dot-glow', 'label')).toEqual(['41']);
  await button(page, 'Back').click();
  // Back over Portugal, far from the fixture's trains.
  await expect(title(page)).toHaveText('0 trains');
  await expect(page.getByText('In view, of 6 scheduled')).toBeVisible();

  await page.goto('/map?train=999&date=x');
  await expect(page.getByText('Train not found')).toBeVisible();
});

test('asks for location only from its row, then shows the nearest stations', async ({
  page,
  app,
  context,
}) => {
  await page.addInitScript(() => {
    const { geolocation } = navigator;
    const ask = geolocation.getCurrentPosition.bind(geolocation);
    geolocation.getCurrentPosition = (...args) => {
      document.body.dataset.asked = 'yes';
      ask(...args);
    };
  });
  const map = await openMap(page, app);
  await raiseSheet(page);
  await expect(button(page, 'Use my location')).toBeVisible();
  await expect(button(page, /^My location/)).toBeHidden();
  await expect(page.locator('body')).not.toHaveAttribute('data-asked');

  await context.setGeolocation({ latitude: 40.1, longitude: -98.8 });
  await context.grantPermissions(['geolocation']);
  await button(page, 'Use my location').click();
  await expect(page.getByTestId('station-row').first()).toContainText(
    'Birch, NE'
  );
  await expect.poll(() => map.values('marks', 'user')).toEqual([true]);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, 'Use my location')).toBeHidden();
  await button(page, /^My location/).click();
  await button(page, /^Cedar/).click();
  await expect(title(page)).toHaveText('Cedar, NE');
});

test('without WebGL the list and the boards still work', async ({
  page,
  app,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  app.expectError(/WebGL/);
  await app.serveFeed('US', FEED);
  await app.open('/map', { at: NOON });
  await expect(page.getByText('The map cannot be shown')).toBeVisible();
  await button(page, /^Slow 5, Tuesday/).press('Enter');
  await expect(title(page)).toHaveText('Slow 5');
});

test.describe('on a wide, dark screen', () => {
  test.use({
    viewport: { width: 1280, height: 800 },
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'no-preference' },
  });

  test('works by keyboard, gives credit and follows the theme', async ({
    page,
    app,
  }) => {
    const map = await openMap(page, app);
    await expectAccessible(page);

    const row = button(page, /^Plains 7\/27/);
    await row.press('Enter');
    await expect(title(page)).toHaveText('Plains 7');
    await expect
      .poll(async () => (await map.pointOf(BEND)).x)
      .toBeCloseTo((416 + 1280) / 2, 0);
    await page.keyboard.press('Tab');
    await expect(button(page, 'Back')).toBeFocused();

    await page.emulateMedia({ colorScheme: 'light' });
    await map.settle();
    await expect.poll(() => map.values('dot-glow', 'label')).toEqual(['7/27']);

    await page.keyboard.press('Enter');
    await expect(row).toBeFocused();

    await button(page, 'Credits').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Amtrak' })).toBeVisible();
    await expect(
      page.getByRole('link', { name: 'OpenStreetMap' })
    ).toBeVisible();
    await expectAccessible(page);
  });
});

test('lists and draws the 125 runs of Amtrak’s feed', async ({ page, app }) => {
  test.skip(!hasRealFeeds, 'Needs FEEDS_DIR.');
  await app.open('/map', { at: '2027-01-06T22:07:30Z' });
  await expect(title(page)).toHaveText('125 trains');
  const map = new MapDriver(page);
  await map.settle();
  const labels = await map.trains();
  expect(labels.flatMap((label) => label.split('/'))).toHaveLength(125);
});
