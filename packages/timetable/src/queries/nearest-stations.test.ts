import { importFixture } from '../../../../test/feed-builder';
import { metresBetween } from '../common/geo';
import { nearestStations } from './nearest-stations';

test.each([
  [40.31, -74.1],
  [40.1, -74.3],
  [-33, 151],
])('gives the served stations nearest to %d, %d', async (lat, lon) => {
  const timetable = await importFixture({
    stops: {
      A: { lat: 40, lon: -74 },
      B: { lat: 40.1, lon: -74.3 },
      C: { lat: 40.2, lon: -74 },
      D: { lat: 40.3, lon: -74.2 },
      Unserved: { lat: 40.31, lon: -74.1 },
    },
    trips: [{ number: '1', calls: 'A 9:00, B 10:00, C 11:00, D 12:00' }],
  });
  const all = [...'ABCD']
    .map((id) => timetable.findStation(id))
    .map((station) => ({
      station,
      metres: metresBetween({ lat, lon }, station),
    }))
    .sort((a, b) => a.metres - b.metres);
  expect(nearestStations(timetable, { lat, lon }, 2)).toEqual(all.slice(0, 2));
  expect(nearestStations(timetable, { lat, lon }, 9)).toEqual(all);
});
