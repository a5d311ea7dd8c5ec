import { remember } from '../../common/collections';
import type { Pacer } from '../../common/pacer';
import { metresApart } from '../geometry/polyline';
import {
  type HopPath,
  longestPath,
  pairKey,
  shortestPath,
  type TrackPattern,
  type TrackStation,
} from '../hops/hop-path';
import { type HopCosts, viterbi } from '../hops/viterbi';
import type { RailPath, RailSearch, StopOnEdge } from './rail-search';

/** How many of a station's candidate points on the lines are compared. */
const LIKELY_CANDIDATES = 4;
/** A candidate is likely within twice the nearest one's offset and this much. */
const LIKELY_MARGIN = 1000;
/** Changing lines at a station, where no path joins them, weighs this much. */
const CHANGE_COST = 10_000;

/** The ways to make one hop, from each likely candidate to each. */
interface HopOptions extends HopCosts {
  readonly paths: readonly (RailPath | undefined)[];
  /** The paths run from the hop's end to its start. */
  readonly backwards: boolean;
  /** The cheapest path of all, which may use a candidate that is not likely. */
  readonly best: RailPath | undefined;
  /** Those chosen so far: of `best`, then of each path. */
  readonly routes: (Route | undefined)[];
}

/** A chosen path between two stations, shared by the patterns that take it. */
export interface Route {
  readonly from: TrackStation;
  readonly to: TrackStation;
  readonly path: RailPath;
  /** The path runs from the hop's end to its start. */
  readonly backwards: boolean;
  /** Its track, once the lines are bent, if they reach both stations. */
  traced: HopPath | undefined;
}

const NO_OPTIONS: HopOptions = {
  rows: 0,
  columns: 0,
  costs: [],
  paths: [],
  backwards: false,
  best: undefined,
  routes: [],
};

export const cheapest = (paths: HopOptions['paths']): RailPath | undefined =>
  paths.reduce((a, b) => (b && (!a || b.cost < a.cost) ? b : a), undefined);

/** Routes hops over one region's rail lines. */
export class RailRouter {
  /** Each that some pattern takes, once. */
  readonly routes: Route[] = [];
  private readonly candidates = new Map<TrackStation, readonly StopOnEdge[]>();
  private readonly optionsByPair = new Map<number, HopOptions>();
  private readonly fastOptionsByPair = new Map<number, HopOptions>();

  constructor(
    private readonly search: RailSearch,
    /** Where the lines pass a station, the nearest first. */
    private readonly stopsAt: (station: TrackStation) => readonly StopOnEdge[]
  ) {}

  /**
   * Routes the hops that have no path. Their candidates are chosen together, so that
   * a train leaves a station from where it arrived, without a side trip.
   */
  async route(
    pattern: TrackPattern,
    pacer: Pacer
  ): Promise<(Route | undefined)[]> {
    const { stations, paths, fastHops = [] } = pattern;
    const hops: number[] = [];
    const steps: HopOptions[] = [];
    for (let hop = 0; hop < paths.length; hop++) {
      const from = stations[hop]!;
      const to = stations[hop + 1]!;
      if (from === to) continue;
      const isFast = this.search.hasSpeeds && fastHops.includes(hop);
      let step = paths[hop]
        ? NO_OPTIONS
        : this.optionsOf(isFast).get(pairKey(from, to));
      if (!step) {
        if (pacer.isDue()) await pacer.rest();
        step = this.findOptions(from, to, isFast);
      }
      hops.push(hop);
      steps.push(step);
    }
    const { choices } = viterbi(steps, CHANGE_COST);
    const routed = new Array<Route | undefined>(paths.length);
    for (let i = 0; i < steps.length; i++) {
      const { paths: options, best, backwards, routes } = steps[i]!;
      const hop = hops[i]!;
      const choice = choices[i]!;
      let route = routes[choice + 1];
      if (!route) {
        const path = choice < 0 ? best : options[choice];
        if (!path) continue;
        const from = stations[hop]!;
        const to = stations[hop + 1]!;
        route = { from, to, path, backwards, traced: undefined };
        this.routes.push((routes[choice + 1] = route));
      }
      routed[hop] = route;
    }
    return routed;
  }

  private optionsOf(isFast: boolean): Map<number, HopOptions> {
    return isFast ? this.fastOptionsByPair : this.optionsByPair;
  }

  /** Searches a pair of stations once, for both directions. */
  private findOptions(
    from: TrackStation,
    to: TrackStation,
    isFast: boolean
  ): HopOptions {
    const [a, b] = from.id < to.id ? [from, to] : [to, from];
    const straight = metresApart(a.coord, b.coord);
    const longest = longestPath(straight);
    const find = (
      starts: readonly StopOnEdge[],
      ends: readonly StopOnEdge[]
    ): HopOptions['paths'] =>
      ends.length === 0
        ? []
        : this.search
            .find(starts, ends, b.coord, longest, isFast)
            .map((path) =>
              path &&
              path.metres <= longest &&
              path.metres >= shortestPath(straight)
                ? path
                : undefined
            );
    const starts = this.likelyCandidates(a);
    const ends = this.likelyCandidates(b);
    const table: (RailPath | undefined)[] = [];
    for (const start of starts) table.push(...find([start], ends));
    const best =
      cheapest(table) ??
      cheapest(
        this.candidatesOf(a).flatMap((start) =>
          find([start], this.candidatesOf(b))
        )
      );
    const store = (backwards: boolean, paths: HopOptions['paths']): void => {
      this.optionsOf(isFast).set(backwards ? pairKey(b, a) : pairKey(a, b), {
        rows: (backwards ? ends : starts).length,
        columns: (backwards ? starts : ends).length,
        costs: paths.map((path) => (path ? path.cost - best!.cost : Infinity)),
        paths,
        backwards,
        best,
        routes: new Array<Route | undefined>(paths.length + 1),
      });
    };
    store(false, table);
    store(
      true,
      table.map(
        (_, i) =>
          table[
            (i % starts.length) * ends.length + Math.floor(i / starts.length)
          ]
      )
    );
    return this.optionsOf(isFast).get(pairKey(from, to))!;
  }

  private likelyCandidates(station: TrackStation): readonly StopOnEdge[] {
    const candidates = this.candidatesOf(station);
    return candidates
      .slice(0, LIKELY_CANDIDATES)
      .filter(
        ({ offset }) => offset <= 2 * candidates[0]!.offset + LIKELY_MARGIN
      );
  }

  private candidatesOf(station: TrackStation): readonly StopOnEdge[] {
    return remember(this.candidates, station, this.stopsAt);
  }
}
