import { unpaced } from '@train-timetable-map/timetable';

import { buildTrack } from '../../packages/timetable/src/track/build-track';
import { networkLines } from '../../packages/timetable/src/track/network';
import { packLines } from '../../packages/timetable/src/track/rail/rail-lines';
import { coordsOf, path, places, requestOf } from '../../test/track-fixtures';
import { connectLines } from './connect-lines';

test.each([
  ['cross', '10,-5 10,10', 0],
  ['stop 50 m short', '10,0.05 10,10', 0],
  ['stop 1 km short', '10,1 10,10', 1],
  ['stop 2 km short', '10,2 10,10', 1],
])('routes over lines that %s', async (_, branch, dashed) => {
  const lines = ['0,0 20,0', branch].map((line) => coordsOf(path(line)));
  const request = requestOf({
    stations: places('A 0,0 B 10,10'),
    trips: ['AB'],
  });
  const loadRail = async () => packLines(connectLines(lines));
  const { counts, track } = await buildTrack({ ...request, loadRail }, unpaced);
  expect(counts.routed).toBe(1);
  const { approximate } = networkLines(track, { toleranceMetres: 0 });
  expect(approximate).toHaveLength(dashed);
});
