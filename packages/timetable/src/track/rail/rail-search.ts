import FlatQueue from 'flatqueue';

import { joinArrays } from '../../common/typed-arrays';
import {
  type Coord,
  type Coords,
  cut,
  longitudeScaleAt,
  METRES_PER_UNIT,
  reversed,
} from '../geometry/polyline';
import { OFFSET_WEIGHT } from '../hops/hop-path';
import type { StopOnShape } from '../shapes/feed-shape';
import { edgeCoords, type RailGraph } from './rail-format';

/** A point on an edge at which a train could call at a station. */
export interface StopOnEdge extends StopOnShape {
  readonly edge: number;
}

export interface RailPath {
  readonly start: StopOnEdge;
  readonly end: StopOnEdge;
  readonly metres: number;
  /** The metres, and the weighted offsets of both ends. */
  readonly cost: number;
  /** The links travelled, the first and last in part; none within one edge. */
  readonly links: readonly number[];
}

/** Paths that cost this much more than the best one are not looked for. */
const SLACK = 12_000;

/** A* over a rail graph. Its working arrays are reused between searches. */
export class RailSearch {
  private readonly costs: Float64Array;
  /** Per node: the link it was reached by, or -1 - (2 × start + end). */
  private readonly arrivals: Int32Array;
  private readonly visits: Uint32Array;
  private readonly goals: Uint32Array;
  private readonly queue = new FlatQueue<number>();
  private visit = 0;

  constructor(private readonly graph: RailGraph) {
    const nodes = graph.nodeCoords.length / 2;
    this.costs = new Float64Array(nodes);
    this.arrivals = new Int32Array(nodes);
    this.visits = new Uint32Array(nodes);
    this.goals = new Uint32Array(nodes);
  }

  /** For each end, which lie around `goal`, the cheapest path from any start. */
  find(
    starts: readonly StopOnEdge[],
    ends: readonly StopOnEdge[],
    goal: Coord,
    longest: number
  ): (RailPath | undefined)[] {
    const { costs, arrivals, visits, goals, queue } = this;
    const { edgeNodes, edgeMetres, nodeCoords, nodeLinks, links } = this.graph;
    const visit = ++this.visit;
    const [lat, lon] = goal;
    const lonScale = longitudeScaleAt(lat);
    const reach = (node: number, cost: number, arrival: number): void => {
      if (visits[node] === visit && costs[node]! <= cost) return;
      visits[node] = visit;
      costs[node] = cost;
      arrivals[node] = arrival;
      const y = nodeCoords[node * 2]! - lat;
      const x = (nodeCoords[node * 2 + 1]! - lon) * lonScale;
      queue.push(node, cost + Math.sqrt(x * x + y * y) * METRES_PER_UNIT);
    };

    const paths = ends.map((end) => directPath(starts, end));
    const offsets = Math.max(...starts.map((start) => start.offset));
    const limit = longest + offsets * OFFSET_WEIGHT + SLACK;
    let bound = boundOf(paths, limit);
    queue.clear();
    starts.forEach((start, i) => {
      for (let side = 0; side < 2; side++) {
        const cost = start.offset * OFFSET_WEIGHT + this.toSide(start, side);
        reach(edgeNodes[start.edge * 2 + side]!, cost, -1 - (i * 2 + side));
      }
    });
    for (const { edge } of ends) {
      goals[edgeNodes[edge * 2]!] = goals[edgeNodes[edge * 2 + 1]!] = visit;
    }
    while (queue.length > 0 && queue.peekValue()! <= bound) {
      const node = queue.pop()!;
      const cost = costs[node]!;
      if (goals[node] === visit) {
        this.arrive(node, starts, ends, paths);
        bound = boundOf(paths, limit);
      }
      for (let i = nodeLinks[node]!, end = nodeLinks[node + 1]!; i < end; i++) {
        const link = links[i]!;
        reach(edgeNodes[link ^ 1]!, cost + edgeMetres[link >> 1]!, link);
      }
    }
    return paths;
  }

  trace({ start, end, links }: RailPath): Coords {
    const { graph } = this;
    if (links.length === 0) {
      return cut(edgeCoords(graph, start.edge), start.at, end.at);
    }
    return joinArrays(
      Int32Array,
      links.map((link, i) => {
        const coords = edgeCoords(graph, link >> 1);
        const entry = (link & 1) * (coords.length / 2 - 1);
        if (i === 0)
          return cut(coords, start.at, coords.length / 2 - 1 - entry);
        if (i === links.length - 1) return cut(coords, entry, end.at);
        return link & 1 ? reversed(coords) : coords;
      })
    );
  }

  /** Metres from a stop to its edge's start (side 0) or end (side 1). */
  private toSide({ edge, metres }: StopOnEdge, side: number): number {
    return side ? Math.max(0, this.graph.edgeMetres[edge]! - metres) : metres;
  }

  /** Improves the paths to the ends whose edges leave from `node`. */
  private arrive(
    node: number,
    starts: readonly StopOnEdge[],
    ends: readonly StopOnEdge[],
    paths: (RailPath | undefined)[]
  ): void {
    const { edgeNodes } = this.graph;
    for (let i = 0; i < ends.length * 2; i++) {
      const end = ends[i >> 1]!;
      const last = end.edge * 2 + (i & 1);
      if (edgeNodes[last] !== node) continue;
      const cost =
        this.costs[node]! +
        this.toSide(end, i & 1) +
        end.offset * OFFSET_WEIGHT;
      if (cost >= (paths[i >> 1]?.cost ?? Infinity)) continue;
      const links = [last];
      let arrival = this.arrivals[node]!;
      for (; arrival >= 0; arrival = this.arrivals[edgeNodes[arrival]!]!) {
        links.push(arrival);
      }
      const start = starts[(-1 - arrival) >> 1]!;
      links.push(start.edge * 2 + (((-1 - arrival) & 1) ^ 1));
      const metres = cost - (start.offset + end.offset) * OFFSET_WEIGHT;
      paths[i >> 1] = { start, end, metres, cost, links: links.reverse() };
    }
  }
}

function directPath(
  starts: readonly StopOnEdge[],
  end: StopOnEdge
): RailPath | undefined {
  let best: RailPath | undefined;
  for (const start of starts) {
    if (start.edge !== end.edge) continue;
    const metres = Math.abs(end.metres - start.metres);
    const cost = metres + (start.offset + end.offset) * OFFSET_WEIGHT;
    if (!best || cost < best.cost) {
      best = { start, end, metres, cost, links: [] };
    }
  }
  return best;
}

/** The estimate past which no node can lead to a path worth having. */
function boundOf(
  paths: readonly (RailPath | undefined)[],
  limit: number
): number {
  let least = Infinity;
  let most = 0;
  for (const path of paths) {
    const cost = path?.cost ?? Infinity;
    if (cost < least) least = cost;
    if (cost > most) most = cost;
  }
  return Math.min(limit, most, least + SLACK);
}
