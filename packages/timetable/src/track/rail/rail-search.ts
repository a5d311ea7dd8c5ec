import FlatQueue from 'flatqueue';

import {
  type Coord,
  longitudeScaleAt,
  METRES_PER_UNIT,
} from '../geometry/polyline';
import { OFFSET_WEIGHT } from '../hops/hop-path';
import type { StopOnShape } from '../shapes/feed-shape';
import { FAST_WEIGHTS, ORDINARY_WEIGHTS, TurnCosts } from './rail-costs';
import { type RailGraph, SURVEYED } from './rail-format';

/** A point on an edge at which a train could call at a station. */
export interface StopOnEdge extends StopOnShape {
  readonly edge: number;
}

export interface RailPath {
  readonly start: StopOnEdge;
  readonly end: StopOnEdge;
  readonly metres: number;
  /** The metres and the offsets of both ends, weighted, and the turns. */
  readonly cost: number;
  /** The links travelled, the first and last in part; none within one edge. */
  readonly links: readonly number[];
}

/** Paths that cost this much more than the best one are not looked for. */
export const SLACK = 12_000;

/** A stop within this many metres of a node is on all of the node's edges. */
const AT_NODE = 1;

/**
 * A* over a rail graph. Its working arrays are reused between searches.
 * Where a train can go from a node depends on the surveyed link it came by, so
 * each of those is a state. Links of other kinds share their node's state.
 */
export class RailSearch {
  /** Whether a fast hop can take another path than a slow one. */
  readonly hasSpeeds: boolean;
  private readonly costs: Float64Array;
  private readonly metres: Float64Array;
  /** Per state: the link it was reached by. */
  private readonly arrivals: Int32Array;
  /** Per state: the state before, or -1 - the start's index. */
  private readonly previous: Int32Array;
  /** Per state: `visit` once it is reached, and its negative once it is left. */
  private readonly visits: Int32Array;
  /** Per node. */
  private readonly goals: Uint32Array;
  private readonly turns: TurnCosts;
  private readonly queue = new FlatQueue<number>();
  private visit = 0;

  constructor(private readonly graph: RailGraph) {
    const nodes = graph.nodeCoords.length / 2;
    const states = nodes + graph.edgeNodes.length;
    this.costs = new Float64Array(states);
    this.metres = new Float64Array(states);
    this.arrivals = new Int32Array(states);
    this.previous = new Int32Array(states);
    this.visits = new Int32Array(states);
    this.goals = new Uint32Array(nodes);
    this.hasSpeeds = graph.edgeSpeeds.some((speed) => speed > 0);
    this.turns = new TurnCosts(graph);
  }

  /**
   * For each end, which lie around `goal`, the cheapest path from any start.
   * A fast hop prefers fast lines.
   */
  find(
    starts: readonly StopOnEdge[],
    ends: readonly StopOnEdge[],
    goal: Coord,
    longest: number,
    isFast = false
  ): (RailPath | undefined)[] {
    const { costs, metres, arrivals, previous, visits, goals, turns, queue } =
      this;
    const { edgeNodes, edgeMetres, edgeKinds, edgeSpeeds } = this.graph;
    const { nodeCoords, nodeLinks, links } = this.graph;
    const weights = isFast ? FAST_WEIGHTS : ORDINARY_WEIGHTS;
    const visit = ++this.visit;
    const nodes = goals.length;
    const [lat, lon] = goal;
    const lonScale = longitudeScaleAt(lat);
    const reach = (
      link: number,
      cost: number,
      length: number,
      before: number
    ): void => {
      const node = edgeNodes[link ^ 1]!;
      const state = edgeKinds[link >> 1] === SURVEYED ? nodes + link : node;
      const seen = visits[state];
      if ((seen === visit || seen === -visit) && costs[state]! <= cost) return;
      const y = nodeCoords[node * 2]! - lat;
      const x = (nodeCoords[node * 2 + 1]! - lon) * lonScale;
      const left = Math.sqrt(x * x + y * y) * METRES_PER_UNIT;
      if (length + left > longest + SLACK) return;
      visits[state] = visit;
      costs[state] = cost;
      metres[state] = length;
      arrivals[state] = link;
      previous[state] = before;
      queue.push(state, cost + left);
    };
    const weightOf = ({ edge }: StopOnEdge): number =>
      weights[edgeSpeeds[edge]!]!;

    const paths = ends.map((end) => directPath(starts, end, weightOf(end)));
    let bound = boundOf(paths);
    queue.clear();
    starts.forEach((start, i) => {
      for (let side = 0; side < 2; side++) {
        const length = this.toSide(start, side);
        const cost = start.offset * OFFSET_WEIGHT + length * weightOf(start);
        reach(start.edge * 2 + (side ^ 1), cost, length, -1 - i);
      }
    });
    for (const { edge } of ends) {
      goals[edgeNodes[edge * 2]!] = goals[edgeNodes[edge * 2 + 1]!] = visit;
    }
    while (queue.length > 0 && queue.peekValue()! <= bound) {
      const state = queue.pop()!;
      if (visits[state] !== visit) continue;
      visits[state] = -visit;
      const arrival = arrivals[state]!;
      const node = edgeNodes[arrival ^ 1]!;
      if (goals[node] === visit) {
        for (let i = 0; i < ends.length; i++) {
          const end = ends[i]!;
          paths[i] = this.arrive(state, starts, end, weightOf(end), paths[i]);
        }
        bound = boundOf(paths);
      }
      const cost = costs[state]!;
      const length = metres[state]!;
      const hasDirection = state >= nodes && length >= AT_NODE;
      for (let i = nodeLinks[node]!, end = nodeLinks[node + 1]!; i < end; i++) {
        const link = links[i]!;
        if (link === (arrival ^ 1)) continue;
        const turn = hasDirection ? turns.between(arrival, link) : 0;
        if (turn === Infinity) continue;
        const step = edgeMetres[link >> 1]!;
        const weight = weights[edgeSpeeds[link >> 1]!]!;
        reach(link, cost + turn + step * weight, length + step, state);
      }
    }
    return paths;
  }

  /** Metres from a stop to its edge's start (side 0) or end (side 1). */
  private toSide({ edge, metres }: StopOnEdge, side: number): number {
    return side ? Math.max(0, this.graph.edgeMetres[edge]! - metres) : metres;
  }

  /** The path to `end` by way of `state`, if there is one that beats `best`. */
  private arrive(
    state: number,
    starts: readonly StopOnEdge[],
    end: StopOnEdge,
    weight: number,
    best: RailPath | undefined
  ): RailPath | undefined {
    const { edgeNodes } = this.graph;
    const arrival = this.arrivals[state]!;
    const before = this.metres[state]!;
    for (let side = 0; side < 2; side++) {
      const last = end.edge * 2 + side;
      if (edgeNodes[last] !== edgeNodes[arrival ^ 1]) continue;
      const rest = this.toSide(end, side);
      const turn =
        before < AT_NODE || rest < AT_NODE
          ? 0
          : this.turns.between(arrival, last);
      const cost =
        this.costs[state]! + turn + rest * weight + end.offset * OFFSET_WEIGHT;
      if (cost >= (best?.cost ?? Infinity)) continue;
      const links = [last];
      let at = state;
      for (; at >= 0; at = this.previous[at]!) links.push(this.arrivals[at]!);
      const start = starts[-1 - at]!;
      best = {
        start,
        end,
        metres: before + rest,
        cost,
        links: links.reverse(),
      };
    }
    return best;
  }
}

function directPath(
  starts: readonly StopOnEdge[],
  end: StopOnEdge,
  weight: number
): RailPath | undefined {
  let best: RailPath | undefined;
  for (const start of starts) {
    if (start.edge !== end.edge) continue;
    const metres = Math.abs(end.metres - start.metres);
    const cost = metres * weight + (start.offset + end.offset) * OFFSET_WEIGHT;
    if (!best || cost < best.cost) {
      best = { start, end, metres, cost, links: [] };
    }
  }
  return best;
}

/** The estimate past which no node can lead to a path worth having. */
function boundOf(paths: readonly (RailPath | undefined)[]): number {
  let least = Infinity;
  let most = 0;
  for (const path of paths) {
    const cost = path?.cost ?? Infinity;
    if (cost < least) least = cost;
    if (cost > most) most = cost;
  }
  return Math.min(most, least + SLACK);
}
