import Flatbush from 'flatbush';

import { boxOf, lengthOf, measure } from '../geometry/polyline';
import { simplify } from '../geometry/simplify';
import { railLinesOf } from './geojson-lines';
import { type RailLine, SPEED_UNIT, writeRailGraph } from './rail-format';
import { NO_LINK, RailGraphBuilder } from './rail-graph-builder';

/** Finer than the track that is cut from the lines. */
const TOLERANCE = 2;

function indexOf(starts: Uint32Array, coords: Int32Array): Uint8Array {
  if (starts.length === 1) return new Uint8Array(0);
  const index = new Flatbush(starts.length - 1, 16, Int32Array);
  for (let i = 1; i < starts.length; i++) {
    index.add(...boxOf(coords.subarray(starts[i - 1]! * 2, starts[i]! * 2)));
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Sorts the edges' ends by their nodes. */
function linksOf(
  edgeNodes: Uint32Array,
  nodes: number
): { nodeLinks: Uint32Array; links: Uint32Array } {
  const nodeLinks = new Uint32Array(nodes + 1);
  for (const node of edgeNodes) nodeLinks[node]!++;
  for (let node = 0; node < nodes; node++) {
    nodeLinks[node + 1]! += nodeLinks[node]!;
  }
  const links = new Uint32Array(edgeNodes.length);
  for (let link = links.length - 1; link >= 0; link--) {
    links[--nodeLinks[edgeNodes[link]!]!] = link;
  }
  return { nodeLinks, links };
}

/** The mean of the known speeds of a line's segments, by length; else 0. */
function meanSpeed(coords: Int32Array, speeds: readonly number[]): number {
  if (speeds.every((speed) => speed === speeds[0])) return speeds[0]!;
  const metres = measure(coords);
  let known = 0;
  let sum = 0;
  speeds.forEach((speed, i) => {
    const length = speed > 0 ? metres[i + 1]! - metres[i]! : 0;
    known += length;
    sum += length * speed;
  });
  return sum / known;
}

/**
 * Packs lines for routing. They connect wherever they share a position, and
 * an edge ends where their kind changes.
 */
export function packLines(
  lines: readonly RailLine[],
  tolerance = TOLERANCE
): Uint8Array {
  const points = lines.reduce((sum, { coords }) => sum + coords.length / 2, 0);
  const builder = new RailGraphBuilder(
    lines.map(({ coords }) => coords),
    points
  );
  const lineOf = (link: number): RailLine =>
    lines[builder.segmentLines[link >> 1]!]!;
  const chains = builder.chains((link) => {
    const next = builder.onlyLinkAfter(link);
    return next !== NO_LINK && lineOf(next).kind === lineOf(link).kind
      ? next
      : NO_LINK;
  });

  // Room for an edge per segment. What stays unwritten takes no memory.
  const edgePoints = new Uint32Array(points + 1);
  const edgeNodes = new Uint32Array(points * 2);
  const edgeMetres = new Float32Array(points);
  const edgeKinds = new Uint8Array(points);
  const edgeSpeeds = new Uint8ClampedArray(points);
  const pointCoords = new Int32Array(points * 4);
  const nodeCoords = new Int32Array(points * 2);
  const vertexNodes = new Int32Array(builder.vertexCount).fill(-1);
  let edges = 0;
  let nodes = 0;
  const nodeAt = (vertex: number): number => {
    if (vertexNodes[vertex]! < 0) {
      nodeCoords.set(builder.coordOf(vertex), nodes * 2);
      vertexNodes[vertex] = nodes++;
    }
    return vertexNodes[vertex]!;
  };
  for (const chain of chains) {
    const edge = edges++;
    const whole = builder.coordsOf(chain);
    const { coords } = simplify(whole, tolerance);
    const speeds = chain.map((link) => lineOf(link).speed ?? 0);
    pointCoords.set(coords, edgePoints[edge]! * 2);
    edgePoints[edge + 1] = edgePoints[edge]! + coords.length / 2;
    edgeNodes[edge * 2] = nodeAt(builder.vertexOf(chain, 0));
    edgeNodes[edge * 2 + 1] = nodeAt(builder.vertexOf(chain, chain.length));
    edgeMetres[edge] = lengthOf(coords);
    edgeKinds[edge] = lineOf(chain[0]!).kind;
    edgeSpeeds[edge] = meanSpeed(whole, speeds) / SPEED_UNIT;
  }
  return writeRailGraph({
    edgePoints: edgePoints.subarray(0, edges + 1),
    edgeNodes: edgeNodes.subarray(0, edges * 2),
    edgeMetres: edgeMetres.subarray(0, edges),
    edgeKinds: edgeKinds.subarray(0, edges),
    edgeSpeeds: edgeSpeeds.subarray(0, edges),
    pointCoords: pointCoords.subarray(0, edgePoints[edges]! * 2),
    nodeCoords: nodeCoords.subarray(0, nodes * 2),
    ...linksOf(edgeNodes.subarray(0, edges * 2), nodes),
    edgeIndex: indexOf(edgePoints.subarray(0, edges + 1), pointCoords),
  });
}

/** Packs parsed GeoJSON. Throws, with the cause, if it is not line GeoJSON. */
export function packRailLines(geojson: unknown): Uint8Array {
  return packLines(railLinesOf(geojson));
}
