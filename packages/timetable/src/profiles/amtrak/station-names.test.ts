import { importFixture } from '../../../../../test/feed-builder';
import { describeRealFeeds, readReal } from '../../../../../test/real-feeds';
import { labelAmtrakStation } from './station-names';

const label = (name: string, lat: number, lon: number, id = 'NEW1') =>
  labelAmtrakStation({ id, name, lat, lon }).name;

test.each([
  ['Flagstaff Amtrak Station', 35.2, -111.65, 'Flagstaff, AZ'],
  ['Biloxi Amtrak Sta', 30.4, -88.89, 'Biloxi, MS'],
  ['Chicago Union Station', 41.88, -87.64, 'Chicago Union Station, IL'],
  ['College Station Amtrak', 30.63, -96.33, 'College Station, TX'],
  ['Lorton Amtrak Auto Train Station', 38.71, -77.22, 'Lorton Auto Train, VA'],
  ['Akron Transportation Center', 41.07, -81.52, 'Akron, OH'],
  ["Lee'S Summit Amtrak", 38.91, -94.38, "Lee's Summit, MO"],
  ['Mccomb', 31.24, -90.45, 'McComb, MS'],
  ['Bay St Louis', 30.31, -89.33, 'Bay St. Louis, MS'],
  ['Duluth, Mn', 46.78, -92.1, 'Duluth, MN'],
])('tidies %s', (name, lat, lon, expected) => {
  expect(label(name, lat, lon)).toBe(expected);
});

test.each([
  ['Portland', 45.53, -122.68, 'OR'],
  ['Portland', 43.65, -70.29, 'ME'],
  ['Vancouver', 45.63, -122.69, 'WA'],
  ['Vancouver', 49.27, -123.1, 'BC'],
  ['Kansas City', 39.08, -94.59, 'MO'],
  ['Moline', 41.51, -90.52, 'IL'],
  ['Davenport', 41.52, -90.58, 'IA'],
  ['Windsor', 42.32, -83.01, 'ON'],
  ['Montauk', 41.05, -71.95, 'NY'],
])('finds the state of %s at %f, %f', (name, lat, lon, state) => {
  expect(label(name, lat, lon)).toBe(`${name}, ${state}`);
});

test('names the town where the feed does not', () => {
  expect(label('Union Station', 39.75, -105)).toBe('Denver Union Station, CO');
  expect(label('Amtrak Station', 43.6, -116.21)).toBe('Boise, ID');
});

test("tells Boston's stations apart", () => {
  expect(
    ['BOS', 'BBY', 'BON'].map((id) => label('Boston', 42.35, -71.06, id))
  ).toEqual([
    'Boston South Station, MA',
    'Boston Back Bay, MA',
    'Boston North Station, MA',
  ]);
});

test("keeps the feed's name as an alias of a replaced one", () => {
  const stop = { id: 'NYP', name: 'Moynihan Hall', lat: 40.75, lon: -74 };
  expect(labelAmtrakStation(stop)).toEqual({
    name: 'New York Penn Station, NY',
    aliases: expect.arrayContaining(['NYC', 'Moynihan Hall']),
  });
});

test('gives no state to a stop that lies in none', () => {
  expect(label('Nowhere', 0, 0, '__proto__')).toBe('Nowhere');
  expect(label('Amtrak', 0, 0, 'XYZ')).toBe('XYZ');
});

describeRealFeeds("Amtrak's editions", () => {
  test.each(['US.zip', 'other/amtrak-2023.zip'])(
    '%s has a distinct label for each station',
    async (file) => {
      const timetable = await importFixture(readReal(file), { market: 'US' });
      const names = Array.from(
        { length: timetable.stationCount },
        (_, index) => timetable.station(index).name
      );
      expect(new Set(names).size).toBe(names.length);
      expect(
        names.filter((name) => /Amtrak/.test(name) || !/, [A-Z]{2}$/.test(name))
      ).toEqual([]);
      expect(names).toEqual(
        expect.arrayContaining([
          'New York Penn Station, NY',
          'Harpers Ferry, WV',
          'South Portsmouth, KY',
          'Texarkana, AR',
          'Windsor-Mt. Ascutney, VT',
          'Wishram, WA',
          'Yuma, AZ',
        ])
      );
    }
  );
});
