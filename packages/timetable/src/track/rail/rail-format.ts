import type { Format, Sections } from '../../common/sections';

/** Rail lines as a graph: nodes at junctions and ends, edges between them. */
const RAIL_LAYOUT = {
  /** Per edge and one more: its first point. */
  edgePoints: Uint32Array,
  /** Per edge: the node at its start, then the node at its end. */
  edgeNodes: Uint32Array,
  edgeMetres: Float32Array,
  /** Per point: latitude, then longitude, in millionths of a degree. */
  pointCoords: Int32Array,
  /** Per node: the same. */
  nodeCoords: Int32Array,
  /** Per node and one more: its first link. */
  nodeLinks: Uint32Array,
  /** Per link: twice an edge's index, plus one if it leaves from its end. */
  links: Uint32Array,
  /** A Flatbush of the edges' boxes; empty if there are no edges. */
  edgeIndex: Uint8Array,
} as const;

export type RailGraph = Sections<typeof RAIL_LAYOUT>;

export const RAIL_FORMAT: Format<typeof RAIL_LAYOUT> = {
  magic: 0x4c494152, // "RAIL"
  version: 1,
  layout: RAIL_LAYOUT,
};

export function edgeCoords(graph: RailGraph, edge: number): Int32Array {
  const { edgePoints, pointCoords } = graph;
  return pointCoords.subarray(edgePoints[edge]! * 2, edgePoints[edge + 1]! * 2);
}
