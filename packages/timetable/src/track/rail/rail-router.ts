import Flatbush from 'flatbush';

import { remember } from '../../common/collections';
import type { Pacer } from '../../common/pacer';
import { readSections } from '../../common/sections';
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
import { edgeCoords, RAIL_FORMAT, type RailGraph } from './rail-format';
import { type RailPath, RailSearch, type StopOnEdge } from './rail-search';

/** A stop this near fits a rail line. */
const REACH = 3000;
/** How many of a station's berths are weighed against each other. */
const LIKELY_BERTHS = 4;
/** A berth is likely within twice the nearest one's offset and this much. */
const LIKELY_MARGIN = 1000;
/** Changing lines at a station, where no path joins them, weighs this much. */
const CHANGE_COST = 10_000;

/** The ways to make one hop, from each likely berth to each. */
interface Crossing extends HopCosts {
  readonly paths: readonly (RailPath | undefined)[];
  /** The paths run from the hop's end to its start. */
  readonly backwards: boolean;
  /** The cheapest path of all, which may use a berth that is not likely. */
  readonly best: RailPath | undefined;
  readonly legs: Map<RailPath, HopPath>;
}

const NO_CROSSING: HopCosts = { rows: 0, columns: 0, costs: [] };

const cheapest = (paths: Crossing['paths']): RailPath | undefined =>
  paths.reduce((a, b) => (b && (!a || b.cost < a.cost) ? b : a), undefined);

/** Lays hops over one region's rail lines. */
export class RailRouter {
  private readonly graph: RailGraph;
  private readonly index: Flatbush | undefined;
  private readonly search: RailSearch;
  private readonly stopsOnEdges = new Map<
    TrackStation,
    readonly StopOnEdge[]
  >();
  private readonly crossings = new Map<number, Crossing>();

  constructor(
    bytes: Uint8Array,
    private readonly reach = REACH
  ) {
    const graph = readSections(RAIL_FORMAT, bytes);
    if (!graph) {
      throw new Error('The rail lines are damaged or of another version.');
    }
    const { buffer, byteOffset, length } = graph.edgeIndex;
    this.graph = graph;
    this.index = length > 0 ? Flatbush.from(buffer, byteOffset) : undefined;
    this.search = new RailSearch(graph);
  }

  /**
   * Fills the course's missing legs. Their berths are chosen together, so that
   * a train leaves a station from where it arrived, without a side trip.
   */
  async route({ places, legs }: TrackPattern, pacer: Pacer): Promise<void> {
    const hops: number[] = [];
    const steps: HopCosts[] = [];
    for (let hop = 0; hop < legs.length; hop++) {
      const from = places[hop]!;
      const to = places[hop + 1]!;
      if (from === to) continue;
      let step = legs[hop]
        ? NO_CROSSING
        : this.crossings.get(pairKey(from, to));
      if (!step) {
        if (pacer.isDue()) await pacer.rest();
        step = this.cross(from, to);
      }
      hops.push(hop);
      steps.push(step);
    }
    const { choices } = viterbi(steps, CHANGE_COST);
    for (let i = 0; i < steps.length; i++) {
      if (steps[i] === NO_CROSSING) continue;
      const crossing = steps[i] as Crossing;
      const path = crossing.paths[choices[i]!] ?? crossing.best;
      if (path) {
        legs[hops[i]!] = crossing.legs.get(path) ?? this.legOf(crossing, path);
      }
    }
  }

  private legOf({ backwards, legs }: Crossing, path: RailPath): HopPath {
    const coords = withoutKinks(this.search.trace(path));
    const leg = {
      origin: RAIL_LINES,
      coords: backwards ? reversed(coords) : coords,
    };
    legs.set(path, leg);
    return leg;
  }

  /** Searches a pair of stations once, for both directions. */
  private cross(from: TrackStation, to: TrackStation): Crossing {
    const [a, b] = from.id < to.id ? [from, to] : [to, from];
    const straight = metresApart(a.spot, b.spot);
    const longest = longestPath(straight);
    const find = (
      starts: readonly StopOnEdge[],
      ends: readonly StopOnEdge[]
    ): Crossing['paths'] =>
      ends.length === 0
        ? []
        : this.search
            .find(starts, ends, b.spot, longest)
            .map((path) =>
              path &&
              path.metres <= longest &&
              path.metres >= shortestPath(straight)
                ? path
                : undefined
            );
    const starts = this.likelyBerths(a);
    const ends = this.likelyBerths(b);
    const table = starts.map((start) => find([start], ends));
    const best =
      cheapest(table.flat()) ??
      cheapest(
        this.berthsOf(a).flatMap((start) => find([start], this.berthsOf(b)))
      );
    const store = (backwards: boolean, paths: Crossing['paths']): void => {
      this.crossings.set(backwards ? pairKey(b, a) : pairKey(a, b), {
        rows: (backwards ? ends : starts).length,
        columns: (backwards ? starts : ends).length,
        costs: paths.map((path) => (path ? path.cost - best!.cost : Infinity)),
        paths,
        backwards,
        best,
        legs: new Map(),
      });
    };
    store(false, table.flat());
    store(
      true,
      ends.flatMap((_, column) => table.map((row) => row[column]))
    );
    return this.crossings.get(pairKey(from, to))!;
  }

  private likelyBerths(place: TrackStation): readonly StopOnEdge[] {
    const stopsOnEdges = this.berthsOf(place);
    return stopsOnEdges
      .slice(0, LIKELY_BERTHS)
      .filter(
        ({ offset }) => offset <= 2 * stopsOnEdges[0]!.offset + LIKELY_MARGIN
      );
  }

  /** Where each line within reach comes nearest, the nearest first. */
  private berthsOf(place: TrackStation): readonly StopOnEdge[] {
    return remember(this.stopsOnEdges, place, () => {
      const { graph, reach } = this;
      const edges = this.index?.search(...boxAround(place.spot, reach)) ?? [];
      const stopsOnEdges: StopOnEdge[] = [];
      const nodeVotes = new Map<number, number>();
      for (const edge of edges) {
        const coords = edgeCoords(graph, edge);
        const last = coords.length / 2 - 1;
        for (const { at, offset } of approaches(coords, place.spot, reach)) {
          if (at === 0 || at === last) {
            // A junction counts only if none of its lines leads nearer.
            const node = graph.edgeNodes[edge * 2 + (at === 0 ? 0 : 1)]!;
            const votes = (nodeVotes.get(node) ?? 0) + 1;
            nodeVotes.set(node, votes);
            const degree = graph.nodeLinks[node + 1]! - graph.nodeLinks[node]!;
            if (votes < degree) continue;
          }
          stopsOnEdges.push({ edge, at, offset, metres: metresAt(coords, at) });
        }
      }
      return stopsOnEdges.sort(
        (x, y) => x.offset - y.offset || x.edge - y.edge
      );
    });
  }
}
