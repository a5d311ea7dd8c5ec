import { HOUR } from '../common/clock';
import { remember } from '../common/collections';
import { metresBetween } from '../common/geo';
import { BLANK } from '../gtfs/tables/values';
import type { DraftStation, TripCalls } from '../schedule/draft';

/** 100 km/h as the crow flies, in metres a second. */
const FAST = 100_000 / HOUR;

/** Over fewer metres, times that are rounded to minutes tell little. */
const SHORTEST = 10_000;

/** Per hop: the most seconds that it may take and be fast. */
const limitsOf = (stations: readonly DraftStation[]): number[] =>
  stations.slice(1).map((to, hop) => {
    const metres = metresBetween(stations[hop]!, to);
    return metres < SHORTEST ? -1 : metres / FAST;
  });

/** Lists those of a trip's hops that are quick enough to prefer fast lines. */
export function createFastHopFinder(): (calls: TripCalls) => number[] {
  const known = new Map<readonly DraftStation[], number[]>();
  return ({ stations, times }) => {
    const limits = remember(known, stations, limitsOf);
    const hops: number[] = [];
    for (let hop = 0; hop < limits.length; hop++) {
      const leaves = times[hop * 2 + 1]!;
      const arrives = times[hop * 2 + 2]!;
      if (leaves === BLANK || arrives === BLANK) continue;
      if (arrives - leaves <= limits[hop]!) hops.push(hop);
    }
    return hops;
  };
}
