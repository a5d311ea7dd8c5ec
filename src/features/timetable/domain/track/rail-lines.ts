import Flatbush from 'flatbush';

import { joinArrays } from '@/core/typed-arrays';

import { writeSections } from '../packed/sections';
import { linesOf } from './geojson-lines';
import { boxOf, type Coords, lengthOf, startsOf } from './polyline';
import { RAIL_FORMAT } from './rail-format';
import { simplify } from './simplify';

/** Finer than the track that is cut from the lines. */
const TOLERANCE = 2;

/** Distinct points, and the distinct points that each is joined to. */
interface Mesh {
  readonly coords: readonly number[];
  readonly neighbours: readonly number[][];
}

function meshOf(lines: readonly Coords[]): Mesh {
  const coords: number[] = [];
  const neighbours: number[][] = [];
  // An open-addressed table: a Map would box a key for every point.
  const points = lines.reduce((sum, line) => sum + line.length / 2, 1);
  const bits = Math.ceil(Math.log2(points)) + 1;
  const slots = new Int32Array(2 ** bits).fill(-1);
  const vertexAt = (lat: number, lon: number): number => {
    let slot =
      Math.imul(Math.imul(lat, 0x85ebca6b) ^ lon, 0x9e3779b1) >>> (32 - bits);
    for (; slots[slot]! >= 0; slot = (slot + 1) % slots.length) {
      const vertex = slots[slot]!;
      if (coords[vertex * 2] === lat && coords[vertex * 2 + 1] === lon) {
        return vertex;
      }
    }
    coords.push(lat, lon);
    return (slots[slot] = neighbours.push([]) - 1);
  };
  for (const line of lines) {
    let previous = vertexAt(line[0]!, line[1]!);
    for (let i = 2; i < line.length; i += 2) {
      const vertex = vertexAt(line[i]!, line[i + 1]!);
      if (vertex !== previous && !neighbours[vertex]!.includes(previous)) {
        neighbours[vertex]!.push(previous);
        neighbours[previous]!.push(vertex);
      }
      previous = vertex;
    }
  }
  return { coords, neighbours };
}

/** The mesh's runs of vertices from one junction or end to the next. */
function chainsOf({ neighbours }: Mesh): number[][] {
  const chains: number[][] = [];
  const walked = new Uint8Array(neighbours.length);
  const leave = (start: number): void => {
    for (const first of neighbours[start]!) {
      if (walked[first]) continue;
      const chain = [start, first];
      let previous = start;
      let at = first;
      while (at !== start && neighbours[at]!.length === 2) {
        walked[at] = 1;
        const onward = neighbours[at]!;
        const next = onward[0] === previous ? onward[1]! : onward[0]!;
        previous = at;
        chain.push((at = next));
      }
      chains.push(chain);
    }
    walked[start] = 1;
  };
  neighbours.forEach((list, vertex) => list.length !== 2 && leave(vertex));
  // What is left are rings without a junction.
  neighbours.forEach((_, vertex) => walked[vertex] || leave(vertex));
  return chains;
}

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
  const mesh = meshOf(lines);
  const nodes = new Map<number, number>();
  const nodeCoords: number[] = [];
  const links: number[][] = [];
  const edgeNodes: number[] = [];
  const edges = chainsOf(mesh).map((chain) => {
    for (const vertex of [chain[0]!, chain[chain.length - 1]!]) {
      if (!nodes.has(vertex)) {
        nodes.set(vertex, links.push([]) - 1);
        nodeCoords.push(mesh.coords[vertex * 2]!, mesh.coords[vertex * 2 + 1]!);
      }
      const node = nodes.get(vertex)!;
      links[node]!.push(edgeNodes.push(node) - 1);
    }
    const coords = new Int32Array(chain.length * 2);
    for (let i = 0; i < chain.length; i++) {
      coords[i * 2] = mesh.coords[chain[i]! * 2]!;
      coords[i * 2 + 1] = mesh.coords[chain[i]! * 2 + 1]!;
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
