import { remember } from '../../common/collections';
import { offsetBetween, sizeOf } from '../geometry/offset';
import {
  type Coord,
  coordAt,
  type Coords,
  cut,
  lastCoord,
  lengthOf,
  measure,
  METRES_PER_UNIT,
  metresApart,
  pointAtMetres,
  reversed,
  valueAt,
} from '../geometry/polyline';
import { approaches } from '../geometry/proximity';
import {
  type HopPath,
  OFFSET_WEIGHT,
  RAIL_LINES,
  STRAIGHT,
  type Stretch,
  type TrackPattern,
} from './hop-path';
import { pathAlong, reversedStretches, stretchesOf } from './stretches';

/** Paths whose ends are this near already meet. */
const MEETING = 10;
/** Moving an end replaces no more than this share of a path. */
const MERGE_SHARE = 0.4;
/** An end that moves farther than this has left its line. */
const LONGEST_SHIFT = 150;
/**
 * An invented way meets its line this share of its offset farther on: the
 * cheapest place, given what a metre off the line weighs.
 */
const INVENTED_RUN = 1 / Math.sqrt(OFFSET_WEIGHT ** 2 - 1);

/** How far along a line to join it from behind or beside its start. */
function runFromStart(coord: Coord, coords: Coords, run: number): number {
  const to = offsetBetween(coordAt(coords, 0), coord);
  const way = offsetBetween(coordAt(coords, 0), firstStep(coords));
  const along = to.north * way.north + to.east * way.east;
  const across = Math.abs(to.north * way.east - to.east * way.north);
  return Math.max(0, along + across * run) / (sizeOf(way) || 1);
}

/** Starts the line at `coord`, merging into it without turning back. */
function withStart(
  coord: Coord,
  [first, ...rest]: readonly Stretch[]
): Stretch[] {
  const { coords, isInvented } = first!;
  if (isInvented) {
    const moved = coords.slice();
    moved.set(coord);
    return [{ coords: moved, isInvented }, ...rest];
  }
  const metres = measure(coords);
  const last = metres.length - 1;
  const gap = metresApart(coord, coordAt(coords, 0));
  const [beside] = approaches(coords, coord, gap + 1);
  const isOff = (beside?.offset ?? gap) > LONGEST_SHIFT;
  const run = isOff ? INVENTED_RUN : 1;
  const passed = beside ? valueAt(metres, beside.at) : 0;
  const ahead =
    passed >= 1
      ? passed + beside!.offset * run
      : runFromStart(coord, coords, run);
  const merge = Math.min(ahead, metres[last]! * MERGE_SHARE);
  const kept = cut(coords, pointAtMetres(metres, merge), last);
  return [
    {
      coords: Int32Array.of(...coord, ...coordAt(kept, 0)),
      isInvented: isOff,
    },
    { coords: kept, isInvented },
    ...rest,
  ];
}

/** The path, bent to start and end at the positions that are given. */
export function withEnds(path: HopPath, start?: Coord, end?: Coord): HopPath {
  let stretches = stretchesOf(path);
  if (start) stretches = withStart(start, stretches);
  if (end) {
    stretches = reversedStretches(withStart(end, reversedStretches(stretches)));
  }
  return pathAlong(stretches, Math.min(path.sourceRank, RAIL_LINES));
}

/** Two metres of track from `coord`, facing as the segment `from`–`to` does. */
function stub(coord: Coord, from: Coord, to: Coord): Coords {
  const metres = metresApart(from, to);
  const step = (field: 0 | 1): number =>
    Math.round(((to[field] - from[field]) / metres) * 2);
  return metres > 0
    ? Int32Array.of(...coord, coord[0] + step(0), coord[1] + step(1))
    : Int32Array.of(...coord, coord[0] + 2 / METRES_PER_UNIT, coord[1]);
}

/** The point of a line nearest to its start that is a metre or more from it. */
function firstStep(coords: Coords): Coord {
  const start = coordAt(coords, 0);
  let point = 1;
  while (
    point < coords.length / 2 - 1 &&
    metresApart(start, coordAt(coords, point)) < 1
  ) {
    point++;
  }
  return coordAt(coords, point);
}

function meets(before: Coords, after: Coords): boolean {
  const end = before.length - 2;
  if (before[end] === after[0] && before[end + 1] === after[1]) return true;
  return metresApart(lastCoord(before), coordAt(after, 0)) <= MEETING;
}

/** Completes patterns: a path for every hop, each starting where the last ends. */
export class HopPathJoiner {
  private readonly straights = new Map<string, HopPath>();
  private readonly adjusted = new Map<HopPath, Map<string, HopPath | null>>();

  join(pattern: TrackPattern): HopPath[] {
    const { stations, paths } = pattern;
    let before: HopPath | undefined;
    const joined: HopPath[] = [];
    for (let hop = 0; hop < paths.length; hop++) {
      let next = hop + 1;
      while (
        !paths[next] &&
        stations[next + 1] === stations[next] &&
        stations[next]
      ) {
        next++;
      }
      const path = paths[hop];
      before =
        (path && this.meet(before, path, paths[next])) ??
        this.straightPath(pattern, hop, before, paths[next]);
      joined.push(before);
    }
    return joined;
  }

  /** Bends the less trusted of two paths to meet the other; null if nothing is left of it. */
  private meet(
    before: HopPath | undefined,
    path: HopPath,
    after: HopPath | undefined
  ): HopPath | null {
    const start =
      before && !meets(before.coords, path.coords)
        ? lastCoord(before.coords)
        : undefined;
    const end =
      after &&
      after.sourceRank < path.sourceRank &&
      !meets(path.coords, after.coords)
        ? coordAt(after.coords, 0)
        : undefined;
    if (!start && !end) return path;
    const variants = remember(this.adjusted, path, () => new Map());
    return remember(variants, `${start} ${end}`, () => {
      const bent = withEnds(path, start, end);
      return lengthOf(bent.coords) >= 2 ? bent : null;
    });
  }

  /** A straight line between the neighbouring paths, or else the stations. */
  private straightPath(
    { stations }: TrackPattern,
    hop: number,
    before: HopPath | undefined,
    after: HopPath | undefined
  ): HopPath {
    const from = stations[hop]!;
    const to = stations[hop + 1]!;
    const onward = after && coordAt(after.coords, 0);
    const start = before
      ? lastCoord(before.coords)
      : (from === to && onward) || from.coord;
    const end = onward ?? to.coord;
    if (from !== to && metresApart(start, end) >= 2) {
      return remember(this.straights, `${start} ${end}`, () => ({
        sourceRank: STRAIGHT,
        coords: Int32Array.of(...start, ...end),
      }));
    }
    // The train stays where it is, and keeps facing along its track.
    const towards = after
      ? firstStep(after.coords)
      : (stations[hop + 2] ?? to).coord;
    return {
      sourceRank: (before ?? after)?.sourceRank ?? STRAIGHT,
      coords: before
        ? stub(start, firstStep(reversed(before.coords)), start)
        : stub(start, start, towards),
    };
  }
}
