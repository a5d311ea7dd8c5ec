import { hasRealFeeds } from '../test/real-feeds';
import { expect, test } from './support';
import { MapDriver } from './support/map';

test('names the main cities among the trains of the opening view', async ({
  page,
  app,
}) => {
  test.skip(!hasRealFeeds, 'Needs FEEDS_DIR.');
  await app.open('/map', { at: '2027-01-06T22:14:00Z' });
  const map = new MapDriver(page);
  await map.settle();
  expect(await map.values('basemap-main-cities', 'name')).toEqual(
    expect.arrayContaining(['Los Angeles', 'New York', 'Seattle'])
  );
  const towns = await map.drawn('basemap-towns');
  expect(towns.filter(({ country }) => country !== 'US')).toEqual([]);
});
