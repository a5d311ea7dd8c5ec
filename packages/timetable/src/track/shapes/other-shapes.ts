import { remember } from '../../common/collections';
import { joinArrays } from '../../common/typed-arrays';
import {
  coordAt,
  type Coords,
  lastCoord,
  lengthOf,
  metresApart,
  reversed,
} from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import {
  type HopPath,
  longestPath,
  OFFSET_WEIGHT,
  OTHER_SHAPE,
  pairKey,
  shortestPath,
  type TrackPattern,
  type TrackStation,
} from '../hops/hop-path';
import { type FeedShape, searchBoxOf, type StopOnShape } from './feed-shape';

/** A path changes shapes only at a point that both pass this near. */
const JUNCTION_REACH = 250;
/** The metres of track that one more piece weighs. */
const PIECE_COST = 2000;
/** Bounds the search for a pieced path. */
const MAX_JUNCTIONS = 48;
/** Shapes this near each other run on the same line. */
const SAME_LINE = 30;
/** Stations in one square of this many microdegrees, about 10 m, are one junction. */
const SAME_JUNCTION = 100;

interface Piece {
  readonly shape: FeedShape;
  readonly start: StopOnShape;
  readonly end: StopOnShape;
  readonly cost: number;
}

/** Joins two pieces, leaving out any run to their junction and back. */
function splice(before: Coords, after: Coords): Coords {
  const back = reversed(before);
  const shared = follow(after, back, SAME_LINE).points;
  const sharedBack = follow(back, after, SAME_LINE).points;
  if (shared * 2 === after.length || sharedBack * 2 === back.length) {
    return joinArrays(Int32Array, [before, after]);
  }
  return joinArrays(Int32Array, [
    before.subarray(0, before.length - Math.max(0, sharedBack - 1) * 2),
    after.subarray(Math.max(0, shared - 1) * 2),
  ]);
}

/** Finds track in the feed's shapes for hops that their own shape lacks. */
export class OtherShapes {
  private readonly fitted = new Map<number, Set<HopPath>>();
  private readonly byPair = new Map<number, HopPath | null>();
  private readonly passing = new Map<
    TrackStation,
    Map<FeedShape, readonly StopOnShape[]>
  >();
  private readonly junctions: readonly TrackStation[];

  constructor(
    private readonly shapes: readonly FeedShape[],
    stations: readonly TrackStation[]
  ) {
    const ends = new Map<string, TrackStation>();
    for (const { coords } of shapes) {
      for (const coord of [coordAt(coords, 0), lastCoord(coords)]) {
        ends.set(coord.join(), { id: -1, coord });
      }
    }
    const bySquare = new Map<string, TrackStation>();
    for (const station of stations) {
      const square = station.coord.map((part) =>
        Math.floor(part / SAME_JUNCTION)
      );
      remember(bySquare, square.join(), () => station);
    }
    this.junctions = [...bySquare.values(), ...ends.values()];
  }

  /** Notes the paths that a pattern took from its own shape. */
  addFitted({ stations, paths }: TrackPattern): void {
    paths.forEach((path, hop) => {
      if (!path) return;
      const key = pairKey(stations[hop]!, stations[hop + 1]!);
      remember(this.fitted, key, () => new Set()).add(path);
    });
  }

  pathBetween(from: TrackStation, to: TrackStation): HopPath | undefined {
    const path = remember(this.byPair, pairKey(from, to), () => {
      const same = this.sameHop(from, to);
      if (same) return same;
      const coords = this.search(from, to);
      return coords ? { sourceRank: OTHER_SHAPE, coords } : null;
    });
    return path ?? undefined;
  }

  /** The shortest track that another trip takes between the same stations. */
  private sameHop(from: TrackStation, to: TrackStation): HopPath | undefined {
    const there = [...(this.fitted.get(pairKey(from, to)) ?? [])];
    const back = [...(this.fitted.get(pairKey(to, from)) ?? [])];
    const paths = [...there, ...back];
    const allGaps = paths.every((path) => path.isGap);
    const lengths = paths.map(({ coords, isGap }) =>
      isGap && !allGaps ? Infinity : lengthOf(coords)
    );
    const best = lengths.indexOf(Math.min(...lengths));
    if (best < 0) return undefined;
    const { coords } = paths[best]!;
    return {
      sourceRank: OTHER_SHAPE,
      coords: best < there.length ? coords : reversed(coords),
      isGap: allGaps,
    };
  }

  private search(from: TrackStation, to: TrackStation): Coords | undefined {
    if (this.passes(from).size === 0 || this.passes(to).size === 0) return;
    const straight = metresApart(from.coord, to.coord);
    const plausible = (pieces: readonly Piece[]): Coords | undefined => {
      if (pieces.length === 0) return undefined;
      const coords = pieces
        .map(({ shape, start, end }) => shape.pathBetween(start, end).coords)
        .reduce(splice);
      const metres = lengthOf(coords);
      return metres >= shortestPath(straight) && metres <= longestPath(straight)
        ? coords
        : undefined;
    };
    return (
      plausible(this.cheapestPath([from, to])) ??
      plausible(this.cheapestPath([from, ...this.between(from, to), to]))
    );
  }

  /** The junctions that lie least out of the way. */
  private between(from: TrackStation, to: TrackStation): TrackStation[] {
    const longest = longestPath(metresApart(from.coord, to.coord));
    return this.junctions
      .map((station) => ({
        station,
        metres:
          metresApart(from.coord, station.coord) +
          metresApart(station.coord, to.coord),
      }))
      .filter(({ metres }) => metres <= longest)
      .sort((a, b) => a.metres - b.metres)
      .slice(0, MAX_JUNCTIONS)
      .map(({ station }) => station);
  }

  /** Dijkstra from the first station to the last, by way of any of the others. */
  private cheapestPath(stations: readonly TrackStation[]): readonly Piece[] {
    const last = stations.length - 1;
    const costs = stations.map((_, i) => (i === 0 ? 0 : Infinity));
    const paths = stations.map((): readonly Piece[] => []);
    const open = new Set(stations.keys());
    const reach = (i: number): number =>
      i === 0 || i === last ? Infinity : JUNCTION_REACH;
    for (let at = 0; at !== last;) {
      open.delete(at);
      let next = last;
      for (const i of open) {
        const piece = this.piece(
          stations[at]!,
          reach(at),
          stations[i]!,
          reach(i)
        );
        if (piece && costs[at]! + piece.cost < costs[i]!) {
          costs[i] = costs[at]! + piece.cost;
          paths[i] = [...paths[at]!, piece];
        }
      }
      for (const i of open) if (costs[i]! < costs[next]!) next = i;
      at = next;
    }
    return paths[last]!;
  }

  /** The best stretch of any one shape from one station to another. */
  private piece(
    from: TrackStation,
    fromReach: number,
    to: TrackStation,
    toReach: number
  ): Piece | undefined {
    const arriving = this.passes(to);
    let best: Piece | undefined;
    this.passes(from).forEach((starts, shape) => {
      for (const end of arriving.get(shape) ?? []) {
        for (const start of starts) {
          if (start.offset > fromReach || end.offset > toReach) continue;
          const cost =
            PIECE_COST +
            Math.abs(end.metres - start.metres) +
            (start.offset + end.offset) * OFFSET_WEIGHT;
          if (!best || cost < best.cost) best = { shape, start, end, cost };
        }
      }
    });
    return best;
  }

  private passes(
    station: TrackStation
  ): Map<FeedShape, readonly StopOnShape[]> {
    return remember(this.passing, station, () => {
      const found = new Map<FeedShape, readonly StopOnShape[]>();
      const around = searchBoxOf(station);
      for (const shape of this.shapes) {
        const passes = shape.passesOf(station, around);
        if (passes.length > 0) found.set(shape, passes);
      }
      return found;
    });
  }
}
