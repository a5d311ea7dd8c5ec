import { buildSampleFeed } from '../packages/cli/src/sample/sample-feed';
import { buildFeed } from '../test/feed-builder';
import { expect, expectAccessible, shows, test } from './support';

const AT = '2026-06-10T14:30:00Z';
const NEXT_DAY = '2026-06-11T14:31:00Z';
const BOARD = '/station?market=US&id=A';

const feedOf = (route: string, lon = -100) =>
  buildFeed({
    agency: 'Amtrak',
    stops: { A: { lat: 40, lon }, B: { lat: 40, lon: lon + 1 } },
    trips: [
      { route, number: '48', calls: 'A 10:00, B 11:00' },
      { route, number: '50', calls: 'A 12:00, B 13:00' },
    ],
  });

async function sync(page, app) {
  await app.serveFeed('US', feedOf('Morning'));
  await app.open(BOARD, { at: AT });
  await shows(page, 'Morning 50');
}

test('with no cache and no connection it says so, and Retry mends it', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', 'offline');
  await app.open(BOARD, { at: AT });
  await shows(page, 'Connect to load timetables');
  await shows(page, 'could not be reached');
  await expectAccessible(page);
  for (const [answer, title] of [
    [404, 'The download failed'],
    [Buffer.from('<html>'), 'This timetable cannot be used'],
    [feedOf('Morning'), 'Morning 50'],
  ] as const) {
    await app.serveFeed('US', answer);
    await page.getByRole('button', { name: 'Retry' }).click();
    await shows(page, title);
  }
});

test('a wrong download keeps the cache and says why', async ({ page, app }) => {
  await sync(page, app);
  await app.serveFeed('US', Buffer.from('<html>Hotel sign-in</html>'));
  await app.open(BOARD, { at: NEXT_DAY });
  await shows(page, 'The server sent something that is not a timetable.');
  await shows(page, 'Could not update – timetable from Jun 10, 2026');
  await shows(page, 'Morning 50');

  const retry = page.getByRole('button', { name: 'Retry' });
  await app.serveFeed('US', feedOf('Evening').subarray(0, -40));
  await retry.click();
  await shows(page, 'The timetable’s download was cut off.');
  await app.serveFeed('US', feedOf('Evening'));
  await retry.click();
  await shows(page, 'Evening 50');
  await expect(page.getByText('timetable from')).toHaveCount(0);
});

test('losing the connection shows the banner, until it returns', async ({
  page,
  context,
  app,
}) => {
  await sync(page, app);
  await context.setOffline(true);
  await shows(page, 'Offline – timetable from Jun 10, 2026');
  await context.setOffline(false);
  await expect(page.getByText('Offline')).toHaveCount(0);
});

test('a damaged cache is rebuilt without the server', async ({ page, app }) => {
  await sync(page, app);
  const damaged = await page.evaluate(async () => {
    const done = (request) =>
      new Promise<any>(
        (resolve) => (request.onsuccess = () => resolve(request.result))
      );
    const database = await done(indexedDB.open('timetables'));
    const files = database
      .transaction('files', 'readwrite')
      .objectStore('files');
    const names = await done(files.getAllKeys());
    return done(
      files.put(
        new Uint8Array(64),
        names.find((name) => name.endsWith('packed'))
      )
    );
  });
  expect(damaged).toContain('US');
  await app.serveFeed('US', 'offline');
  await page.reload();
  await shows(page, 'Morning 50');
});

test('a large download is asked about first, and can be cancelled', async ({
  page,
  app,
}) => {
  let requests = 0;
  await page.route('**/feeds/US.zip', async (route) => {
    if (++requests > 1) return;
    const headers = { etag: '"1"', 'content-range': 'bytes 0-1/280000000' };
    await route.fulfill({ status: 206, headers, body: 'PK' });
  });
  await app.open(BOARD, { at: AT });
  await shows(page, 'at least 280 MB');
  await expectAccessible(page);
  expect(requests).toBe(1);
  await page.getByRole('button', { name: 'Download' }).click();
  await shows(page, 'Downloading the timetable');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await shows(page, 'No timetable yet');
  await shows(page, 'The download was cancelled.');
});

test('the sample is labelled, and a real feed replaces it', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', buildSampleFeed(2026));
  await app.open('/station?market=US&id=boston', { at: AT });
  await shows(page, 'Sample timetable');
  await shows(page, /Sandpiper \d+/);
  await sync(page, app);
  await expect(page.getByText('Sample timetable')).toHaveCount(0);
});

test('a link into another market leaves the chosen market as it was', async ({
  page,
  app,
}) => {
  await app.serveFeed('US', feedOf('Morning'));
  await app.serveFeed('PT', feedOf('Evening', -8.5));
  await app.open(BOARD, { at: AT, prefs: { marketCode: 'PT' } });
  await shows(page, 'Morning 50');
  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(page).toHaveURL(/map\?market=US/);
  await shows(page, 'Morning 50');

  await page.getByRole('tab', { name: 'Search' }).click();
  await page
    .getByTestId('station-row')
    .filter({ visible: true })
    .first()
    .click();
  await expect(page).toHaveURL(/station\?market=PT/);
  await page.goBack();
  await page.getByRole('tab', { name: 'Map' }).click();
  await shows(page, 'Morning 50');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await shows(page, /Evening/);
});

test('Cancel ends the import’s worker, and an update keeps a run under way', async ({
  page,
  app,
}) => {
  const edition = (route: string, from: string) =>
    buildFeed({
      agency: 'Amtrak',
      stops: { A: { lat: 40, lon: -100 }, B: { lat: 40, lon: -99 } },
      services: { s: { from, to: '2026-06-30' } },
      trips: [{ service: 's', route, number: '5', calls: 'A 20:00, B 58:00' }],
    });
  await app.serveFeed('US', edition('Old', '2026-06-01'));
  // The worker waits for the rail lines, so the first import cannot end.
  let held;
  await page.route('**/rail/index.json', async (route) => {
    if (held) await route.continue();
    else held = route;
  });
  await app.open(BOARD, { at: AT });
  await expect.poll(() => held && page.workers().length).toBe(1);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await shows(page, 'The download was cancelled.');
  await expect.poll(() => page.workers()).toHaveLength(0);
  await held.continue();
  await page.getByRole('button', { name: 'Retry' }).click();
  await shows(page, 'Old 5');

  await app.serveFeed('US', edition('New', '2026-06-11'));
  await app.open(BOARD, { at: NEXT_DAY });
  await shows(page, 'New 5');
  await app.open('/train?market=US&id=5&date=2026-06-10');
  await shows(page, 'Old 5');
});
