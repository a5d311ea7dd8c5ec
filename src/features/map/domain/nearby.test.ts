import { importFixture } from '../../../../test/feed-builder';
import { marketAt, nearbyOf } from './nearby';

test.each([
  ['Berlin', 52.52, 13.4, 'DE'],
  ['Munich', 48.14, 11.58, 'DE'],
  ['Innsbruck', 47.26, 11.4, 'AT'],
  ['Seattle', 47.6, -122.33, 'US'],
  ['Manhattan', 40.75, -73.99, 'US'],
  ['Miami', 25.77, -80.19, 'US'],
  ['Toronto', 43.65, -79.38, 'CA'],
  ['Vancouver', 49.28, -123.12, 'CA'],
  ['Lille', 50.63, 3.06, 'FR'],
  ['Antwerp', 51.22, 4.42, 'BE'],
  ['Eindhoven', 51.44, 5.48, 'NL'],
  ['Lisbon', 38.71, -9.14, 'PT'],
  ['Oslo', 59.91, 10.75, 'NO'],
  ['Stockholm', 59.33, 18.06, 'SE'],
  ['Helsinki', 60.17, 24.94, 'FI'],
  ['Zurich', 47.38, 8.54, 'CH'],
  ['Venice', 45.44, 12.32, 'IT'],
  ['Sydney', -33.87, 151.21, 'AU'],
  ['Prague', 50.08, 14.43, undefined],
  ['Tokyo', 35.68, 139.77, undefined],
])('finds the market of %s', (_, lat, lon, code) => {
  expect(marketAt({ lat, lon })).toBe(code);
});

test('offers another market only where this one has no station near', async () => {
  const timetable = await importFixture({
    stops: { A: { lat: 43.65, lon: -79.38 }, B: { lat: 42.88, lon: -78.87 } },
    trips: [{ calls: 'A 10:00, B 13:00' }],
  });
  const at = (lat, lon) => {
    const { stations, offer } = nearbyOf(timetable, 'US', { lat, lon });
    return [stations.length, offer];
  };
  expect(at(43.7, -79.4)).toEqual([2, undefined]);
  expect(at(44.39, -79.69)).toEqual([2, 'CA']);
  expect(at(52.52, 13.4)).toEqual([0, 'DE']);
  expect(at(44.08, -103.23)).toEqual([2, undefined]);
});
