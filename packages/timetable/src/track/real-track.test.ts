import { gunzipSync } from 'node:zlib';

import { scheduleFixture } from '../../../../test/feed-builder';
import { describeRealFeeds, readReal } from '../../../../test/real-feeds';
import { loadBundledRail } from '../../../cli/src/query/import-files';
import { metresBetween } from '../common/geo';
import type { MarketCode } from '../markets/market';
import type { Schedule } from '../schedule/schedule';
import { packRailLines } from './rail/rail-lines';
import { HOP_SOURCES, hopLength, pointOnHop } from './track';

const read = (market: MarketCode, loadRail = loadBundledRail) =>
  scheduleFixture(readReal(`${market}.zip`), { market, loadRail });

function straightPercent({ report }: Schedule) {
  const { shape, routed, approximate } = report.hops;
  return (100 * approximate) / (shape + routed + approximate);
}

/** The worst distances from a call to its track, and between two hops. */
function worstGaps({ patterns, stations, track }: Schedule) {
  let offset = 0;
  let jump = 0;
  for (const { hops, stations: calls } of patterns) {
    for (let hop = 0; hop < hops.length; hop++) {
      const end = pointOnHop(track, hops[hop], hopLength(track, hops[hop]));
      offset = Math.max(offset, metresBetween(end, stations[calls[hop + 1]]));
      if (hop + 1 === hops.length) continue;
      const next = pointOnHop(track, hops[hop + 1], 0);
      jump = Math.max(jump, metresBetween(end, next));
    }
  }
  return { offset, jump };
}

describeRealFeeds('track of real feeds', () => {
  test.each([
    ['US', 1, 2000],
    ['BE', 15, 3000],
    ['FR', 25, 3000],
    ['PT', 3, 3000],
  ] as const)('%s: at most %d%% straight', async (market, percent, reach) => {
    const schedule = await read(market);
    const { offset, jump } = worstGaps(schedule);
    const bytes = Object.values(schedule.track).map((part) => part.byteLength);
    expect(straightPercent(schedule)).toBeLessThanOrEqual(percent);
    expect(offset).toBeLessThan(reach + 10);
    expect(jump).toBeLessThan(25);
    expect(bytes.reduce((a, b) => a + b)).toBeLessThan(2_500_000);
  });

  test('US: no heading swings at a kink, and Tampa is reached by rail', async () => {
    const { patterns, stations, track } = await read('US');
    const hopsOf = (pair: string) =>
      patterns.flatMap(({ hops, stations: calls }) =>
        Array.from(hops).filter(
          (_, i) =>
            `${stations[calls[i]].id} ${stations[calls[i + 1]].id}` === pair
        )
      );
    for (const pair of [
      'STM BRP',
      'BRP NHV',
      'CLT SAL',
      'CDL CEN',
      'SEA EDM',
    ]) {
      expect(hopsOf(pair).length).toBeGreaterThan(0);
      for (const hop of new Set(hopsOf(pair))) {
        let sharpest = 1;
        for (let metres = 5; metres < hopLength(track, hop); metres += 5) {
          const turn =
            pointOnHop(track, hop, metres).heading -
            pointOnHop(track, hop, metres - 5).heading;
          sharpest = Math.min(sharpest, Math.cos((turn * Math.PI) / 180));
        }
        expect([pair, sharpest > 0]).toEqual([pair, true]);
      }
    }
    const [toTampa] = hopsOf('LKL TPA');
    expect(HOP_SOURCES[track.hopSource[toTampa >> 1]]).toBe('routed');
  });

  test('BE, FR and PT: at most 3% straight over detailed lines', async () => {
    const text = gunzipSync(readReal('../rail/europe.geojson.gz')).toString();
    const rail = packRailLines(JSON.parse(text));
    for (const market of ['BE', 'FR', 'PT'] as const) {
      const schedule = await read(market, async () => rail);
      expect(straightPercent(schedule)).toBeLessThanOrEqual(3);
    }
  });
});
