import Flatbush from 'flatbush';

import { boxAround, type Coord, metresAt } from '../geometry/polyline';
import { approaches } from '../geometry/proximity';
import { edgeCoords, type RailGraph } from './rail-format';
import type { StopOnEdge } from './rail-search';

/** A stop this near can lie on a rail line. */
export const RAIL_REACH = 3000;

/** Finds the rail lines around a position. */
export class NearbyLines {
  private readonly index: Flatbush | undefined;

  constructor(readonly graph: RailGraph) {
    const { buffer, byteOffset, length } = graph.edgeIndex;
    this.index = length > 0 ? Flatbush.from(buffer, byteOffset) : undefined;
  }

  /** Where each line within reach comes nearest, the nearest first. */
  around(coord: Coord, reach = RAIL_REACH): StopOnEdge[] {
    const stops: StopOnEdge[] = [];
    const nodeHits = new Map<number, number>();
    for (const edge of this.index?.search(...boxAround(coord, reach)) ?? []) {
      const coords = edgeCoords(this.graph, edge);
      for (const { at, offset } of approaches(coords, coord, reach)) {
        const node = this.nodeAt(edge, at);
        if (node !== undefined) {
          // A junction counts only if none of its lines leads nearer.
          const hits = (nodeHits.get(node) ?? 0) + 1;
          nodeHits.set(node, hits);
          if (hits < this.degreeOf(node)) continue;
        }
        stops.push({ edge, at, offset, metres: metresAt(coords, at) });
      }
    }
    return stops.sort((a, b) => a.offset - b.offset || a.edge - b.edge);
  }

  isAtDeadEnd({ edge, at }: StopOnEdge): boolean {
    const node = this.nodeAt(edge, at);
    return node !== undefined && this.degreeOf(node) === 1;
  }

  private nodeAt(edge: number, at: number): number | undefined {
    const { edgeNodes, edgePoints } = this.graph;
    if (at === 0) return edgeNodes[edge * 2];
    const last = edgePoints[edge + 1]! - edgePoints[edge]! - 1;
    return at === last ? edgeNodes[edge * 2 + 1] : undefined;
  }

  private degreeOf(node: number): number {
    return this.graph.nodeLinks[node + 1]! - this.graph.nodeLinks[node]!;
  }
}
