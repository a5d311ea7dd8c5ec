import { MARKETS } from '@train-timetable-map/timetable';

import { writeMirror } from '../packages/timetable/src/importer';
import {
  type FeedSpec,
  type FixtureOptions,
  scheduleFixture,
} from './feed-builder';

/** The feed as a mirrored zip; without a market, with none of its corrections. */
export async function mirrorFixture(
  feed: FeedSpec | Uint8Array,
  options?: FixtureOptions
) {
  const schedule = await scheduleFixture(feed, options);
  return Buffer.concat([
    ...writeMirror(schedule, MARKETS[options?.market ?? 'US']),
  ]);
}
