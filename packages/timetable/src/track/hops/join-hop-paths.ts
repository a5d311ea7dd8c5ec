import { remember } from '../../common/collections';
import { joinArrays } from '../../common/typed-arrays';
import {
  type Coords,
  cut,
  lastSpot,
  measure,
  METRES_PER_UNIT,
  metresApart,
  pointAtMetres,
  reversed,
  type Spot,
  spotAt,
  valueAt,
} from '../geometry/polyline';
import { approaches } from '../geometry/proximity';
import { type HopPath, STRAIGHT, type TrackPattern } from './hop-path';

/** Legs whose ends are this near already meet. */
const MEETING = 10;
/** A bridge replaces no more than this share of a leg. */
const BRIDGE_SHARE = 0.4;

/** Starts the line at `spot`, merging into it without turning back. */
function bridge(spot: Spot, coords: Coords): Coords {
  const metres = measure(coords);
  const last = metres.length - 1;
  const gap = metresApart(spot, spotAt(coords, 0));
  const [beside] = approaches(coords, spot, gap + 1);
  const merge = Math.min(
    beside ? valueAt(metres, beside.at) + beside.offset : 0,
    metres[last]! * BRIDGE_SHARE
  );
  return joinArrays(Int32Array, [
    spot,
    cut(coords, pointAtMetres(metres, merge), last),
  ]);
}

/** The leg, bent to start and end at the spots that are given. */
export function bridged(leg: HopPath, start?: Spot, end?: Spot): HopPath {
  let { coords } = leg;
  if (start) coords = bridge(start, coords);
  if (end) coords = reversed(bridge(end, reversed(coords)));
  return { origin: leg.origin, coords };
}

/** Two metres of track from `spot`, facing as the segment `from`–`to` does. */
function stub(spot: Spot, from: Spot, to: Spot): Coords {
  const metres = metresApart(from, to);
  const step = (field: 0 | 1): number =>
    Math.round(((to[field] - from[field]) / metres) * 2);
  return metres > 0
    ? Int32Array.of(...spot, spot[0] + step(0), spot[1] + step(1))
    : Int32Array.of(...spot, spot[0] + 2 / METRES_PER_UNIT, spot[1]);
}

/** The point of a line nearest to its start that is a metre or more from it. */
function firstStep(coords: Coords): Spot {
  const start = spotAt(coords, 0);
  let point = 1;
  while (
    point < coords.length / 2 - 1 &&
    metresApart(start, spotAt(coords, point)) < 1
  ) {
    point++;
  }
  return spotAt(coords, point);
}

function meets(before: Coords, after: Coords): boolean {
  const end = before.length - 2;
  if (before[end] === after[0] && before[end + 1] === after[1]) return true;
  return metresApart(lastSpot(before), spotAt(after, 0)) <= MEETING;
}

/** Completes courses: a leg for every hop, each starting where the last ends. */
export class HopPathJoiner {
  private readonly straights = new Map<string, HopPath>();
  private readonly bent = new Map<HopPath, Map<string, HopPath>>();

  join(course: TrackPattern): HopPath[] {
    const { places, legs } = course;
    let before: HopPath | undefined;
    const joined: HopPath[] = [];
    for (let hop = 0; hop < legs.length; hop++) {
      let next = hop + 1;
      while (!legs[next] && places[next + 1] === places[next] && places[next]) {
        next++;
      }
      const leg = legs[hop];
      before = leg
        ? this.meet(before, leg, legs[next])
        : this.fill(course, hop, before, legs[next]);
      joined.push(before);
    }
    return joined;
  }

  /** Bends the less trusted of two legs to meet the other. */
  private meet(
    before: HopPath | undefined,
    leg: HopPath,
    after: HopPath | undefined
  ): HopPath {
    const start =
      before && !meets(before.coords, leg.coords)
        ? lastSpot(before.coords)
        : undefined;
    const end =
      after && after.origin < leg.origin && !meets(leg.coords, after.coords)
        ? spotAt(after.coords, 0)
        : undefined;
    if (!start && !end) return leg;
    const variants = remember(this.bent, leg, () => new Map());
    return remember(variants, `${start} ${end}`, () =>
      bridged(leg, start, end)
    );
  }

  /** A straight line between the neighbouring legs, or else the stations. */
  private fill(
    { places }: TrackPattern,
    hop: number,
    before: HopPath | undefined,
    after: HopPath | undefined
  ): HopPath {
    const from = places[hop]!;
    const to = places[hop + 1]!;
    const onward = after && spotAt(after.coords, 0);
    const start = before
      ? lastSpot(before.coords)
      : (from === to && onward) || from.spot;
    const end = onward ?? to.spot;
    if (from !== to && metresApart(start, end) >= 2) {
      return remember(this.straights, `${start} ${end}`, () => ({
        origin: STRAIGHT,
        coords: Int32Array.of(...start, ...end),
      }));
    }
    // The train stays where it is, and keeps facing along its track.
    const towards = after
      ? firstStep(after.coords)
      : (places[hop + 2] ?? to).spot;
    return {
      origin: (before ?? after)?.origin ?? STRAIGHT,
      coords: before
        ? stub(start, firstStep(reversed(before.coords)), start)
        : stub(start, start, towards),
    };
  }
}
