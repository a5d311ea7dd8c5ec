import type { LatLon } from '../../common/geo';
import { memoize } from '../../common/memoize';
import type { Timetable } from '../../format/timetable';
import { boxAround, type Coord, valueAt } from '../../track/geometry/polyline';
import { approaches } from '../../track/geometry/proximity';
import { MICRODEGREES, pointOnHop, type TrackPoint } from '../../track/track';

/** Where a hop comes nearest to a place. */
export interface HopApproach {
  readonly hop: number;
  /** From the hop's start. */
  readonly metres: number;
  /** Metres from the place. */
  readonly offset: number;
}

/** Linked lists: each hop's first call, and each call's next on its hop, or -1. */
const callsByHop = memoize(({ columns }: Timetable) => {
  const { callHop, callPattern, hopSource } = columns;
  const first = new Int32Array(hopSource.length).fill(-1);
  const next = new Int32Array(callHop.length);
  for (let at = callHop.length - 2; at >= 0; at--) {
    if (callPattern[at] !== callPattern[at + 1]) continue;
    const hop = callHop[at]! >> 1;
    next[at] = first[hop]!;
    first[hop] = at;
  }
  return { first, next };
});

/** The places in the `call` sections from which a pattern takes the hop. */
export function callsOntoHop(timetable: Timetable, hop: number): number[] {
  const { first, next } = callsByHop(timetable);
  const calls: number[] = [];
  for (let at = first[hop]!; at >= 0; at = next[at]!) calls.push(at);
  return calls;
}

/** Of the hops that trains use, within `reach` metres. */
export function hopsNear(
  timetable: Timetable,
  { lat, lon }: LatLon,
  reach: number
): HopApproach[] {
  const { hopBoxes, hopPoints, pointCoords, pointMetres } = timetable.columns;
  const { first } = callsByHop(timetable);
  const coord: Coord = [lat * MICRODEGREES, lon * MICRODEGREES];
  const [west, south, east, north] = boxAround(coord, reach);
  const found: HopApproach[] = [];
  for (let hop = 0, count = first.length; hop < count; hop++) {
    if (
      hopBoxes[hop * 4]! > east ||
      hopBoxes[hop * 4 + 2]! < west ||
      hopBoxes[hop * 4 + 1]! > north ||
      hopBoxes[hop * 4 + 3]! < south ||
      first[hop]! < 0
    ) {
      continue;
    }
    const last = hopPoints[hop + 1]! - 1;
    const near = approaches(pointCoords, coord, reach, hopPoints[hop], last);
    for (const { at, offset } of near) {
      found.push({ hop, metres: valueAt(pointMetres, at), offset });
    }
  }
  return found;
}

const FIRST_REACH = 50;

/** The nearest point of any train's track, if there is one within `reach` metres. */
export function nearestTrack(
  timetable: Timetable,
  place: LatLon,
  reach: number
): TrackPoint | null {
  for (let tried = FIRST_REACH; ; tried *= 4) {
    const near = hopsNear(timetable, place, Math.min(tried, reach));
    if (near.length > 0) {
      const best = near.reduce((a, b) => (b.offset < a.offset ? b : a));
      return pointOnHop(timetable.columns, best.hop * 2, best.metres);
    }
    if (tried >= reach) return null;
  }
}
