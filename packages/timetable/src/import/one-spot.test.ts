import { bundleFeeds, scheduleFixture } from '../../../../test/feed-builder';
import { hopLength } from '../track/track';

const ids = Array.from({ length: 300 }, (_, i) => `S${i}`);
const feed = {
  stops: {
    A: { km: 0 },
    Z: { km: 20 },
    ...Object.fromEntries(ids.map((id) => [id, { km: 10 }])),
  },
  trips: ids.map((id) => ({ calls: `A 10:00, ${id} 10:10, Z 10:20` })),
};

it('keeps and draws the track of hundreds of stations on one spot', async () => {
  const { stations, patterns, track } = await scheduleFixture(feed);
  const lengths = patterns.flatMap(({ hops }) =>
    Array.from(hops, (hop) => Math.round(hopLength(track, hop) / 1000))
  );
  expect(stations).toHaveLength(302);
  expect(lengths).toEqual(Array(600).fill(10));
  expect(track.hopDrawn).toContain(1);
});

it('joins them all to those of another feed', async () => {
  const { stations } = await scheduleFixture(bundleFeeds({ a: feed, b: feed }));
  expect(stations.map(({ id }) => id)).toEqual(['A', ...ids, 'Z'].sort());
});
