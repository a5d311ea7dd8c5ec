import { atKm, buildFeed } from '../test/feed-builder';
import { expect, test, watchRequests } from './support';

const FEED = buildFeed({
  agency: 'Amtrak',
  shapes: { line: [atKm(0), atKm(10)] },
  trips: [{ calls: 'A 12:00, B 13:00', shape: 'line' }],
});

test('a cached launch to a board loads no importer, map library or 3D view', async ({
  page,
  app,
}) => {
  const scripts = watchRequests(page, /\/(?!__)([^/]+?)(?:-\w{32})?\.js$/);
  const row = page.getByTestId('board-row').first();
  await app.serveFeed('US', FEED);
  await app.open('/station?market=US&id=A', { at: '2026-06-10T14:30:00Z' });
  await expect(row).toBeVisible();
  expect(scripts.splice(0)).toEqual(['entry', 'import-worker']);

  await page.reload();
  await expect(row).toBeVisible();
  expect(scripts).toEqual(['entry']);
});
