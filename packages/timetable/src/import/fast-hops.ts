import { HOUR } from '../common/clock';
import { METRES_PER_DEGREE, metresBetween } from '../common/geo';
import { BLANK } from '../gtfs/tables/values';
import type { TripCalls } from '../schedule/draft';

/** 100 km/h as the crow flies, in metres a second. */
const FAST = 100_000 / HOUR;

/** Over fewer metres, times that are rounded to minutes tell little. */
const SHORTEST = 10_000;

/** Those of a trip's hops that are quick enough to prefer fast lines. */
export function fastHopsOf({ stations, times }: TripCalls): number[] {
  const hops: number[] = [];
  for (let hop = 0; hop < stations.length - 1; hop++) {
    const leaves = times[hop * 2 + 1]!;
    const arrives = times[hop * 2 + 2]!;
    if (leaves === BLANK || arrives === BLANK) continue;
    const from = stations[hop]!;
    const to = stations[hop + 1]!;
    const least = Math.max(SHORTEST, (arrives - leaves) * FAST);
    // Most hops would be too short even at the equator, and need no measuring.
    const north = (to.lat - from.lat) * METRES_PER_DEGREE;
    const east = (to.lon - from.lon) * METRES_PER_DEGREE;
    if (north * north + east * east < least * least) continue;
    if (metresBetween(from, to) >= least) hops.push(hop);
  }
  return hops;
}
