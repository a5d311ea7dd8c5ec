import { gunzipSync } from 'node:zlib';

import {
  betweenImports,
  fromRailway,
  waitingFromStation,
  withoutShapes,
} from '../../../../bench/track/accuracy';
import { TRACK_FEEDS } from '../../../../bench/track/feeds';
import { metresFromRailway } from '../../../../bench/track/surveyed-lines';
import { importFixture, scheduleFixture } from '../../../../test/feed-builder';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../test/real-feeds';
import { loadBundledRail } from '../../../cli/src/feeds/import-zips';
import type { MarketCode } from '../markets/market';
import type { Schedule } from '../schedule/schedule';
import { edgeCoords, readRailGraph } from './rail/rail-format';
import { packRailLines } from './rail/rail-lines';
import { HOP_SOURCES, hopLength, pointOnHop, walkHop } from './track';

// The rules of docs/track.md, in metres.
const SHAPE_REACH = 2000;
const SURELY_ON_LINE = 400;
const AT_STATION = 50;
const HOPS_MEET = 10;
const SAME_HOP = 5.5;
const SUSPECT_DETOUR = 1.3;

// Taken once, since Jest makes each use of a global slow.
const { cos, sqrt, PI } = Math;

function metresBetween(a, b) {
  const north = b.lat - a.lat;
  const east = (b.lon - a.lon) * cos(((a.lat + b.lat) * PI) / 360);
  return sqrt(north * north + east * east) * 111_195;
}

const read = (market: MarketCode, loadRail = loadBundledRail) =>
  scheduleFixture(readReal(`${market}.zip`), { market, loadRail });

/** Each distinct hop, with its stations and where its line came from. */
function allHops({ patterns, stations, track }: Schedule) {
  const found = new Map();
  for (const { hops, stations: calls } of patterns) {
    Array.from(hops).forEach((ref, i) => {
      const [from, to] = [stations[calls[i]], stations[calls[i + 1]]];
      const source = HOP_SOURCES[track.hopSource[ref >> 1]];
      if (from !== to) found.set(ref, { ref, from, to, source });
    });
  }
  return [...found.values()];
}

const pairOf = ({ from, to }) => `${from.id} ${to.id}`;

const hopsOf = (schedule: Schedule, pair: string) =>
  allHops(schedule)
    .filter((hop) => pairOf(hop) === pair)
    .map(({ ref }) => ref);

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

/** Searches rail lines by brute force, with none of the router's code. */
async function plainSearch(bytes: Uint8Array) {
  const graph = await readRailGraph(bytes);
  const edges = Array.from(graph.edgeMetres, (metres, i) => {
    const coords = edgeCoords(graph, i);
    const point = (n) => ({
      lat: coords[n * 2] / 1e6,
      lon: coords[n * 2 + 1] / 1e6,
    });
    const [start, end] = graph.edgeNodes.subarray(i * 2);
    return {
      metres,
      start,
      end,
      point,
      first: point(0),
      points: coords.length / 2,
    };
  });
  const edgesNear = (station, reach) =>
    edges.filter(
      ({ first, metres }) => metresBetween(first, station) <= reach + metres
    );

  /** The nearest point of any line, tried every 20 m. */
  function nearest(station) {
    let best = { offset: Infinity };
    for (const edge of edgesNear(station, SURELY_ON_LINE)) {
      for (let n = 1, before = 0; n < edge.points; n++) {
        const [a, b] = [edge.point(n - 1), edge.point(n)];
        const length = metresBetween(a, b);
        for (let metres = 0; metres < length; metres += 20) {
          const offset = metresBetween(station, {
            lat: a.lat + ((b.lat - a.lat) * metres) / length,
            lon: a.lon + ((b.lon - a.lon) * metres) / length,
          });
          if (offset < best.offset)
            best = { offset, edge, along: before + metres };
        }
        before += length;
      }
    }
    return best;
  }

  /** Whether both stations lie on lines that join them without a detour. */
  function hasPath({ from, to }) {
    const [a, b] = [nearest(from), nearest(to)];
    if (Math.max(a.offset, b.offset) > SURELY_ON_LINE) return false;
    const straight = metresBetween(from, to);
    const nearby = edgesNear(from, straight * SUSPECT_DETOUR + SURELY_ON_LINE);
    const toNode = new Float64Array(graph.nodeLinks.length).fill(Infinity);
    toNode[a.edge.start] = a.along;
    toNode[a.edge.end] = a.edge.metres - a.along;
    // Bellman–Ford.
    for (let changed = true; changed;) {
      changed = false;
      for (const { start, end, metres } of nearby) {
        const [near, far] =
          toNode[start] < toNode[end] ? [start, end] : [end, start];
        if (toNode[near] + metres >= toNode[far]) continue;
        toNode[far] = toNode[near] + metres;
        changed = true;
      }
    }
    const metres = Math.min(
      a.edge === b.edge ? Math.abs(a.along - b.along) : Infinity,
      toNode[b.edge.start] + b.along,
      toNode[b.edge.end] + b.edge.metres - b.along
    );
    return metres >= straight / 4 && metres <= straight * SUSPECT_DETOUR;
  }
  return { hasPath };
}

function expectStraightOnlyWithoutPath(schedule: Schedule, { hasPath }) {
  const from = (source) =>
    allHops(schedule).filter((hop) => hop.source === source);
  expect([...from('routed'), ...from('shape')].some(hasPath)).toBe(true);
  expect(from('approximate').filter(hasPath).map(pairOf)).toEqual([]);
}

const straightShare = ({ report: { hops } }) =>
  hops.approximate / (hops.shape + hops.routed + hops.approximate);

describeRealFeeds('track of real feeds', () => {
  let us: Schedule;
  beforeAll(async () => {
    us = await read('US');
  });

  test.each([
    ['US', 'north-america', SHAPE_REACH],
    ['BE', 'europe', AT_STATION],
    ['FR', 'europe', AT_STATION],
    ['PT', 'europe', AT_STATION],
  ] as const)(
    '%s: hops meet near their stations, and are straight only where there is no path',
    async (market, region, reach) => {
      const schedule = market === 'US' ? us : await read(market);
      const { offset, jump } = worstGaps(schedule);
      expect(offset).toBeLessThanOrEqual(reach + SAME_HOP);
      expect(jump).toBeLessThanOrEqual(HOPS_MEET + 2 * SAME_HOP);
      expectStraightOnlyWithoutPath(
        schedule,
        await plainSearch(await loadBundledRail(region))
      );
    }
  );

  test('BE, FR and PT: over surveyed lines, at most 3% of hops are mostly straight', async () => {
    const text = gunzipSync(readReal('../rail/europe.geojson.gz')).toString();
    const rail = packRailLines(JSON.parse(text));
    for (const market of ['BE', 'FR', 'PT'] as const) {
      const schedule = await read(market, async () => rail);
      expect(worstGaps(schedule).offset).toBeLessThanOrEqual(SHAPE_REACH);
      expect(straightShare(schedule)).toBeLessThanOrEqual(0.03);
    }
  });

  describe('over the bundled lines', () => {
    let metresFrom;
    beforeAll(() => {
      metresFrom = metresFromRailway(readReal('europe.geojson.gz'));
    });

    test.each([
      ['BE', 120, 450],
      ['PT', 120, 550],
      ['FR', 300, 900],
    ] as const)(
      '%s: trains run within %d m of a railway, nine in ten within %d m',
      async (market, median, p90) => {
        const timetable = await importReal(market);
        const { day } = TRACK_FEEDS[market];
        const off = fromRailway(timetable, day, metresFrom);
        expect(off.median).toBeLessThanOrEqual(median);
        expect(off.p90).toBeLessThanOrEqual(p90);
        expect(waitingFromStation(timetable, day).p90).toBeLessThanOrEqual(
          AT_STATION
        );
      }
    );

    test('FR: at most 3% of hops are mostly straight', async () => {
      expect(straightShare(await read('FR'))).toBeLessThanOrEqual(0.03);
    });

    test('Metro-North: trains are within 150 m of where its shapes put them', async () => {
      const { zip, day } = TRACK_FEEDS['Metro-North'];
      const options = { loadRail: loadBundledRail };
      const laid = await importFixture(withoutShapes(readReal(zip)), options);
      const shaped = await importFixture(readReal(zip), options);
      expect(laid.report.hops.shape).toBe(0);
      expect(betweenImports(laid, shaped, day).median).toBeLessThanOrEqual(150);
    });
  });

  test('US: no heading turns by a right angle where the shapes have kinks', () => {
    const { track } = us;
    for (const pair of [
      'STM BRP',
      'BRP NHV',
      'CLT SAL',
      'CDL CEN',
      'SEA EDM',
    ]) {
      expect(hopsOf(us, pair).length).toBeGreaterThan(0);
      for (const hop of new Set(hopsOf(us, pair))) {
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
  });

  test('US: the rail lines end short of Tampa, so only the way in is dashed', () => {
    const { ref, source } = allHops(us).find(
      (hop) => pairOf(hop) === 'LKL TPA'
    );
    const invented = [];
    walkHop(us.track, ref, (...point) => invented.push(point[3]));
    expect([source, invented.at(-1)]).toEqual(['routed', true]);
    expect(pointOnHop(us.track, ref, 25_000).approximate).toBe(false);
  });
});
