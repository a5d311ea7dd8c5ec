import Flatbush from 'flatbush';

import { remember } from '../../common/collections';
import type { Pacer } from '../../common/pacer';
import { withoutKinks } from '../geometry/kinks';
import {
  boxAround,
  metresApart,
  metresAt,
  reversed,
} from '../geometry/polyline';
import { approaches } from '../geometry/proximity';
import {
  type HopPath,
  longestPath,
  pairKey,
  RAIL_LINES,
  shortestPath,
  type TrackPattern,
  type TrackStation,
} from '../hops/hop-path';
import { type HopCosts, viterbi } from '../hops/viterbi';
import { edgeCoords, type RailGraph, readRailGraph } from './rail-format';
import { type RailPath, RailSearch, type StopOnEdge } from './rail-search';

/** A stop this near fits a rail line. */
const REACH = 3000;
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
  readonly traced: Map<RailPath, HopPath>;
}

const NO_OPTIONS: HopCosts = { rows: 0, columns: 0, costs: [] };

const cheapest = (paths: HopOptions['paths']): RailPath | undefined =>
  paths.reduce((a, b) => (b && (!a || b.cost < a.cost) ? b : a), undefined);

/** Routes hops over one region's rail lines. */
export class RailRouter {
  private readonly graph: RailGraph;
  private readonly index: Flatbush | undefined;
  private readonly search: RailSearch;
  private readonly candidates = new Map<TrackStation, readonly StopOnEdge[]>();
  private readonly optionsByPair = new Map<number, HopOptions>();

  constructor(
    bytes: Uint8Array,
    private readonly reach = REACH
  ) {
    const graph = readRailGraph(bytes);
    if (!graph) {
      throw new Error('The rail lines are damaged or of another version.');
    }
    const { buffer, byteOffset, length } = graph.edgeIndex;
    this.graph = graph;
    this.index = length > 0 ? Flatbush.from(buffer, byteOffset) : undefined;
    this.search = new RailSearch(graph);
  }

  /**
   * Fills the pattern's missing paths. Their candidates are chosen together, so that
   * a train leaves a station from where it arrived, without a side trip.
   */
  async route({ stations, paths }: TrackPattern, pacer: Pacer): Promise<void> {
    const hops: number[] = [];
    const steps: HopCosts[] = [];
    for (let hop = 0; hop < paths.length; hop++) {
      const from = stations[hop]!;
      const to = stations[hop + 1]!;
      if (from === to) continue;
      let step = paths[hop]
        ? NO_OPTIONS
        : this.optionsByPair.get(pairKey(from, to));
      if (!step) {
        if (pacer.isDue()) await pacer.rest();
        step = this.findOptions(from, to);
      }
      hops.push(hop);
      steps.push(step);
    }
    const { choices } = viterbi(steps, CHANGE_COST);
    for (let i = 0; i < steps.length; i++) {
      if (steps[i] === NO_OPTIONS) continue;
      const options = steps[i] as HopOptions;
      const path = options.paths[choices[i]!] ?? options.best;
      if (path) {
        paths[hops[i]!] = options.traced.get(path) ?? this.trace(options, path);
      }
    }
  }

  private trace({ backwards, traced }: HopOptions, path: RailPath): HopPath {
    const coords = withoutKinks(this.search.trace(path));
    const hopPath = {
      sourceRank: RAIL_LINES,
      coords: backwards ? reversed(coords) : coords,
    };
    traced.set(path, hopPath);
    return hopPath;
  }

  /** Searches a pair of stations once, for both directions. */
  private findOptions(from: TrackStation, to: TrackStation): HopOptions {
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
            .find(starts, ends, b.coord, longest)
            .map((path) =>
              path &&
              path.metres <= longest &&
              path.metres >= shortestPath(straight)
                ? path
                : undefined
            );
    const starts = this.likelyCandidates(a);
    const ends = this.likelyCandidates(b);
    const table = starts.map((start) => find([start], ends));
    const best =
      cheapest(table.flat()) ??
      cheapest(
        this.candidatesOf(a).flatMap((start) =>
          find([start], this.candidatesOf(b))
        )
      );
    const store = (backwards: boolean, paths: HopOptions['paths']): void => {
      this.optionsByPair.set(backwards ? pairKey(b, a) : pairKey(a, b), {
        rows: (backwards ? ends : starts).length,
        columns: (backwards ? starts : ends).length,
        costs: paths.map((path) => (path ? path.cost - best!.cost : Infinity)),
        paths,
        backwards,
        best,
        traced: new Map(),
      });
    };
    store(false, table.flat());
    store(
      true,
      ends.flatMap((_, column) => table.map((row) => row[column]))
    );
    return this.optionsByPair.get(pairKey(from, to))!;
  }

  private likelyCandidates(station: TrackStation): readonly StopOnEdge[] {
    const candidates = this.candidatesOf(station);
    return candidates
      .slice(0, LIKELY_CANDIDATES)
      .filter(
        ({ offset }) => offset <= 2 * candidates[0]!.offset + LIKELY_MARGIN
      );
  }

  /** Where each line within reach comes nearest, the nearest first. */
  private candidatesOf(station: TrackStation): readonly StopOnEdge[] {
    return remember(this.candidates, station, () => {
      const { graph, reach } = this;
      const edges =
        this.index?.search(...boxAround(station.coord, reach)) ?? [];
      const candidates: StopOnEdge[] = [];
      const nodeHits = new Map<number, number>();
      for (const edge of edges) {
        const coords = edgeCoords(graph, edge);
        const last = coords.length / 2 - 1;
        for (const { at, offset } of approaches(coords, station.coord, reach)) {
          if (at === 0 || at === last) {
            // A junction counts only if none of its lines leads nearer.
            const node = graph.edgeNodes[edge * 2 + (at === 0 ? 0 : 1)]!;
            const hits = (nodeHits.get(node) ?? 0) + 1;
            nodeHits.set(node, hits);
            const degree = graph.nodeLinks[node + 1]! - graph.nodeLinks[node]!;
            if (hits < degree) continue;
          }
          candidates.push({ edge, at, offset, metres: metresAt(coords, at) });
        }
      }
      return candidates.sort((x, y) => x.offset - y.offset || x.edge - y.edge);
    });
  }
}
