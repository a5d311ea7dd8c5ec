import { readFile } from 'node:fs/promises';

import { metresBetween } from '../common/geo';
import { unpaced } from '../common/pacer';
import { buildTrack } from './build-track';
import { hopLength } from './track';

test.each([
  ['Chicago to Milwaukee', 41.8787, -87.6394, 43.0345, -87.9171],
  ['Lisbon to Porto', 38.7678, -9.0991, 41.1488, -8.5853],
  ['Brisbane to Rockhampton', -27.4655, 153.019, -23.3868, 150.5125],
])('the bundled lines lead from %s', async (_, lat, lon, toLat, toLon) => {
  const from = { lat, lon };
  const to = { lat: toLat, lon: toLon };
  const { track, counts } = await buildTrack(
    {
      stations: [from, to],
      itineraries: [{ stations: [0, 1], shape: -1 }],
      shapes: [],
      loadRail: (region) => readFile(`assets/rail/${region}.bin`),
    },
    unpaced
  );
  expect(counts.routed).toBe(1);
  expect(hopLength(track, 0) / metresBetween(from, to)).toBeLessThan(1.3);
});
