import { readFile } from 'node:fs/promises';

import {
  HOUR,
  openTimetable,
  positionsAt,
} from '@train-timetable-map/timetable';

import { fixtureRequest } from '../../../../test/feed-builder';
import { importTimetable } from '../../../timetable/src/importer';
import { inPackage } from '../package-root';
import { buildSampleFeed } from './sample-feed';

test('the sample is labelled, lies on rail lines, and runs at any hour', async () => {
  const packed = await importTimetable(
    fixtureRequest(buildSampleFeed(2031), {
      market: 'US',
      loadRail: (region) => readFile(inPackage('assets/rail', `${region}.bin`)),
    })
  );
  const timetable = openTimetable(packed._unsafeUnwrap());
  expect(timetable.report).toMatchObject({
    isSample: true,
    corrections: [],
    hops: { approximate: 0 },
  });
  expect(timetable.report.skipped).toEqual({});
  for (let hour = 0; hour < 365 * 24; hour += 97) {
    const now = Date.UTC(2031, 0) / 1000 + hour * HOUR;
    expect(positionsAt({ timetable, live: null }, now).length).toBeGreaterThan(
      30
    );
  }
});
