import { MARKETS } from '@/features/timetable/domain';
import { writeMirror } from '@/features/timetable/domain/mirror/write-mirror';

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
