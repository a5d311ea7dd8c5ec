import { importFixture } from '../../../../test/feed-builder';
import { firstHit } from '../../../../test/search-queries';
import { unpaced } from '../common/pacer';
import { identifyStation } from './identify-station';
import { prepareStationSearch, prepareTrainSearch } from './prepare';
import { SEARCH_KINDS, searchBy } from './search';

const FEED = {
  stops: {
    EMY: { name: 'Emeryville', lat: 37.84, lon: -122.29 },
    s2: { name: 'Davis', lat: 38.54, lon: -121.74, row: { stop_code: 'DAV' } },
    s3: { name: 'Sacramento North', lat: 38.6, lon: -121.48 },
    s4: { name: 'Sacramento Central', lat: 38.58, lon: -121.5 },
    s5: { name: 'Davin', lat: 38.7, lon: -121.3 },
  },
  trips: [
    { number: '1', calls: 'EMY 9:00, s2 10:00, s3 11:00, s4 11:10' },
    { number: '2', calls: 's5 12:00, s3 13:00, s2 14:00, EMY 15:00' },
  ],
};

let timetable, towns;
beforeAll(async () => {
  timetable = await importFixture(FEED);
  towns = await prepareStationSearch(timetable, unpaced);
});

test.each([
  ['San Francisco', 'Emeryville near San Francisco, CA'],
  ['Honolulu Hawaii', 'Emeryville near Honolulu, HI'],
  ['Sacramento', 'Sacramento Central'],
  ['Sacremnto', 'Sacramento Central'],
  ['Davis Union Station', 'Davis'],
  ['Davin', 'Davin'],
  ['Coast 1', 'nothing'],
  ['Qxzvwk', 'nothing'],
])('"%s" gives %s first', (text, hit) => {
  expect(firstHit(timetable, 'station', { text, towns })).toBe(hit);
});

test.each([
  ['Davis to Sacramento', 'Coast 1'],
  ['De Sacramento à Davis', 'Coast 2'],
  ['Sacramento-Davis', 'Coast 2'],
  ['Davis to San Francisco', 'Coast 2'],
  ['Emeryvile → Davis', 'Coast 1'],
])('"%s" gives only %s', (text, train) => {
  expect(searchBy(timetable, 'route', { text, towns })).toHaveLength(1);
  expect(firstHit(timetable, 'route', { text, towns })).toContain(train);
});

test('a direction that no train takes gives nothing', () => {
  expect(searchBy(timetable, 'route', { text: 'Davis to Davin' })).toEqual([]);
});

test.each(SEARCH_KINDS)('by %s, text past the limit gives nothing', (by) => {
  const text = `${by === 'station' ? 'Davis' : 'Coast'} `.repeat(40);
  expect(searchBy(timetable, by, { text, towns })).toEqual([]);
});

test.each([
  ['emy', ['EMY']],
  ['dav', ['s2']],
  ['DAVIS', ['s2']],
  ['sacramento north station', ['s3']],
  ['Sacramento', ['s4', 's3']],
  ['Emeryvile', []],
  ['Emery', []],
  ['San Francisco', []],
])('"%s" identifies %j', (text, ids) => {
  expect(identifyStation(timetable, text).map(({ id }) => id)).toEqual(ids);
});

test('a search finishes the indexes that were stopped halfway', async () => {
  const fresh = await importFixture(FEED);
  let steps = 0;
  const pacer = {
    isDue: () => ++steps > 10,
    rest: () => Promise.reject(new Error('stopped')),
  };
  await expect(prepareTrainSearch(fresh, 'route', pacer)).rejects.toThrow(
    'stopped'
  );
  expect(firstHit(fresh, 'station', { text: 'Davis' })).toBe('Davis');
});
