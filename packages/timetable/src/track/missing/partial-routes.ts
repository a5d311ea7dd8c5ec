import { addTo } from '../../common/collections';
import { coordAlong } from '../geometry/offset';
import {
  type Coord,
  lastCoord,
  lengthOf,
  metresApart,
} from '../geometry/polyline';
import { type HopPath, longestPath, type TrackStation } from '../hops/hop-path';
import { withEnds } from '../hops/join-hop-paths';
import { pathAlong, reversedPath, stretchesOf } from '../hops/stretches';
import { type NearbyLines, RAIL_REACH } from '../rail/nearby-lines';
import { edgeCoords } from '../rail/rail-format';
import { cheapest } from '../rail/rail-router';
import {
  type RailPath,
  type RailSearch,
  SLACK,
  type StopOnEdge,
} from '../rail/rail-search';
import type { BentLines } from '../rough/bent-lines';

/** Lines are looked for within these many metres of the stations, in turn. */
const REACHES = [25_000, 250_000];
/** How many of the lines around a station are tried. */
const MAX_STOPS = 128;
/** A stretch of line shorter than this is not worth going to. */
const SHORTEST_RUN = 1000;

/** Routes the part of a hop that has lines, and invents the rest. */
export class PartialRoutes {
  private readonly calls = new Map<TrackStation, StopOnEdge[]>();

  constructor(
    private readonly lines: NearbyLines,
    private readonly search: RailSearch,
    private readonly bent: BentLines,
    stops: ReadonlyMap<StopOnEdge, TrackStation>
  ) {
    stops.forEach((station, stop) => {
      if (bent.reaches(stop)) addTo(this.calls, station, stop);
    });
  }

  find(from: TrackStation, to: TrackStation): HopPath | undefined {
    const straight = metresApart(from.coord, to.coord);
    for (const most of REACHES) {
      const reach = Math.min(most, straight);
      const main = this.route(
        this.stopsOf(from, reach),
        this.stopsOf(to, reach),
        to.coord,
        straight
      );
      if (main) {
        const path = this.complete(from, main, to);
        if (lengthOf(path.coords) <= longestPath(straight)) return path;
      }
      if (reach < most) break;
    }
    return undefined;
  }

  private stopsOf(station: TrackStation, reach: number): StopOnEdge[] {
    const calls = this.calls.get(station) ?? [];
    const others = this.lines
      .around(station.coord, reach)
      .filter(({ offset }) => calls.length === 0 || offset > RAIL_REACH);
    return [...calls, ...others.slice(0, MAX_STOPS)];
  }

  private route(
    starts: readonly StopOnEdge[],
    ends: readonly StopOnEdge[],
    goal: Coord,
    straight: number
  ): RailPath | undefined {
    if (starts.length === 0 || ends.length === 0) return undefined;
    const longest = longestPath(straight);
    // The cheapest path may go too far round, and hide those that do not.
    for (const limit of [longest, (straight + longest) / 2 - SLACK]) {
      const path = cheapest(this.search.find(starts, ends, goal, limit));
      if (!path || path.metres < SHORTEST_RUN) break;
      const { start, metres, end } = path;
      if (start.offset + metres + end.offset <= longest) return path;
    }
    return undefined;
  }

  private complete(
    from: TrackStation,
    main: RailPath,
    to: TrackStation
  ): HopPath {
    const before = this.upToGap(from, main.start);
    const after = this.upToGap(to, main.end);
    const middle = withEnds(
      this.bent.trace(main),
      before ? lastCoord(before.coords) : this.unreached(from, main.start),
      after ? lastCoord(after.coords) : this.unreached(to, main.end)
    );
    return pathAlong(
      [before, middle, after && reversedPath(after)].flatMap((path) =>
        path ? stretchesOf(path) : []
      )
    );
  }

  /** The way along the station's own line, if that breaks off on the way to `stop`. */
  private upToGap(
    station: TrackStation,
    stop: StopOnEdge
  ): HopPath | undefined {
    if (stop.offset <= RAIL_REACH) return undefined;
    const goal = coordAlong(edgeCoords(this.lines.graph, stop.edge), stop.at);
    const path = this.route(
      this.stopsOf(station, RAIL_REACH),
      this.lines.around(goal, stop.offset / 2).slice(0, MAX_STOPS),
      goal,
      stop.offset
    );
    return (
      path &&
      withEnds(this.bent.trace(path), this.unreached(station, path.start))
    );
  }

  private unreached(
    station: TrackStation,
    stop: StopOnEdge
  ): Coord | undefined {
    return this.bent.reaches(stop) ? undefined : station.coord;
  }
}
