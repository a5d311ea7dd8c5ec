import Flatbush from 'flatbush';

import { writeSections } from '../../common/sections';
import { joinArrays } from '../../common/typed-arrays';
import { boxOf, type Coords, lengthOf, startsOf } from '../geometry/polyline';
import { simplify } from '../geometry/simplify';
import { linesOf } from './geojson-lines';
import { RAIL_FORMAT } from './rail-format';
import { RailGraphBuilder } from './rail-graph-builder';

/** Finer than the track that is cut from the lines. */
const TOLERANCE = 2;

function indexOf(edges: readonly Coords[]): Uint8Array {
  if (edges.length === 0) return new Uint8Array(0);
  const index = new Flatbush(edges.length, 16, Int32Array);
  for (const edge of edges) index.add(...boxOf(edge));
  index.finish();
  return new Uint8Array(index.data);
}

/** Packs lines for routing. They connect wherever they share a position. */
export function packLines(
  lines: readonly Coords[],
  tolerance = TOLERANCE
): Uint8Array {
  const builder = new RailGraphBuilder(lines);
  const nodes = new Map<number, number>();
  const nodeCoords: number[] = [];
  const links: number[][] = [];
  const edgeNodes: number[] = [];
  const edges = builder.chains().map((chain) => {
    for (const vertex of [chain[0]!, chain[chain.length - 1]!]) {
      if (!nodes.has(vertex)) {
        nodes.set(vertex, links.push([]) - 1);
        nodeCoords.push(
          builder.coords[vertex * 2]!,
          builder.coords[vertex * 2 + 1]!
        );
      }
      const node = nodes.get(vertex)!;
      links[node]!.push(edgeNodes.push(node) - 1);
    }
    const coords = new Int32Array(chain.length * 2);
    for (let i = 0; i < chain.length; i++) {
      coords[i * 2] = builder.coords[chain[i]! * 2]!;
      coords[i * 2 + 1] = builder.coords[chain[i]! * 2 + 1]!;
    }
    return simplify(coords, tolerance).coords;
  });
  return writeSections(RAIL_FORMAT, {
    edgePoints: startsOf(edges.map((edge) => edge.length / 2)),
    edgeNodes,
    edgeMetres: edges.map((edge) => lengthOf(edge)),
    pointCoords: joinArrays(Int32Array, edges),
    nodeCoords,
    nodeLinks: startsOf(links.map((list) => list.length)),
    links: links.flat(),
    edgeIndex: indexOf(edges),
  });
}

/** Packs parsed GeoJSON. Throws, with the cause, if it is not line GeoJSON. */
export function packRailLines(geojson: unknown): Uint8Array {
  return packLines(linesOf(geojson));
}
