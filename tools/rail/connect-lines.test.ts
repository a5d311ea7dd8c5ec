import { unpaced } from '@train-timetable-map/timetable';

import { buildTrack } from '../../packages/timetable/src/track/build-track';
import { ROUGH } from '../../packages/timetable/src/track/rail/rail-format';
import { packLines } from '../../packages/timetable/src/track/rail/rail-lines';
import { coordsOf, path, places, requestOf } from '../../test/track-fixtures';
import { connectLines } from './connect-lines';

test.each([
  ['cross', '10,-5 10,10', 1],
  ['stop 1 km short', '10,1 10,10', 1],
  ['stop 2 km short', '10,2 10,10', 0],
])('lines that %s', async (_, branch, routed) => {
  const lines = ['0,0 20,0', branch].map((line) => coordsOf(path(line)));
  const request = requestOf({
    stations: places('A 0,0 B 10,10'),
    trips: ['AB'],
  });
  const loadRail = async () =>
    packLines(connectLines(lines).map((coords) => ({ coords, kind: ROUGH })));
  const { counts } = await buildTrack({ ...request, loadRail }, unpaced);
  expect(counts.routed).toBe(routed);
});
