import { rangesPaced } from '../../common/paced';
import { unpaced } from '../../common/pacer';
import {
  type Format,
  readSections,
  type Sections,
  writeSections,
} from '../../common/sections';
import type { Coords } from '../geometry/polyline';

/** May lie hundreds of metres from the railway, as Natural Earth's lines do. */
export const ROUGH = 0;
/** Lies where the railway does. */
export const SURVEYED = 1;
/** Invented, to bridge a gap between other lines. */
export const BRIDGED = 2;

export type EdgeKind = typeof ROUGH | typeof SURVEYED | typeof BRIDGED;

export interface RailLine {
  readonly coords: Coords;
  readonly kind: EdgeKind;
  /** The line speed in km/h, if it is known. */
  readonly speed?: number;
}

/** The km/h in one unit of `edgeSpeeds`. */
export const SPEED_UNIT = 2;

const GRAPH_LAYOUT = {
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

const EDGE_LAYOUT = {
  /** Per edge: its `EdgeKind`. */
  edgeKinds: Uint8Array,
  /** Per edge: its mean line speed in `SPEED_UNIT`s, or 0 if it is unknown. */
  edgeSpeeds: Uint8Array,
} as const;

const STORED_LAYOUT = {
  ...GRAPH_LAYOUT,
  ...EDGE_LAYOUT,
  /**
   * Per coordinate: its change from the point before, or `LONG_STEP`. The
   * stored `pointCoords` holds only the coordinates that are marked so.
   */
  pointSteps: Int16Array,
} as const;

const LONG_STEP = -0x8000;

/** Up to this many points are stored without steps, and so open with no work. */
const MOST_WHOLE_POINTS = 400_000;

/** Rail lines as a graph: nodes at junctions and ends, edges between them. */
export type RailGraph = Sections<typeof GRAPH_LAYOUT & typeof EDGE_LAYOUT>;

const RAIL_FORMAT: Format<typeof STORED_LAYOUT> = {
  magic: 0x4c494152, // "RAIL"
  version: 2,
  layout: STORED_LAYOUT,
};

export function writeRailGraph(
  graph: Readonly<Record<keyof RailGraph, ArrayLike<number>>>
): Uint8Array {
  const coords = graph.pointCoords;
  if (coords.length <= MOST_WHOLE_POINTS * 2) {
    return writeSections(RAIL_FORMAT, { ...graph, pointSteps: [] });
  }
  const pointSteps = new Int16Array(coords.length);
  const pointCoords: number[] = [];
  for (let i = 0; i < coords.length; i++) {
    const step = i < 2 ? Infinity : coords[i]! - coords[i - 2]!;
    const isLong = Math.abs(step) >= -LONG_STEP;
    pointSteps[i] = isLong ? LONG_STEP : step;
    if (isLong) pointCoords.push(coords[i]!);
  }
  return writeSections(RAIL_FORMAT, { ...graph, pointCoords, pointSteps });
}

/** False if the bytes are damaged, or of a later version. */
export const isRailGraph = (bytes: Uint8Array): boolean =>
  (readSections(RAIL_FORMAT, bytes) ?? readVersion1(bytes)) !== null;

/** Null unless `isRailGraph`. */
export async function readRailGraph(
  bytes: Uint8Array,
  pacer = unpaced
): Promise<RailGraph | null> {
  const stored = readSections(RAIL_FORMAT, bytes);
  if (!stored) return readVersion1(bytes);
  if (stored.pointSteps.length === 0) return stored;
  const { pointSteps, pointCoords: whole, ...graph } = stored;
  const pointCoords = new Int32Array(pointSteps.length);
  let next = 0;
  await rangesPaced(pointSteps.length, pacer, (first, end) => {
    for (let i = first; i < end; i++) {
      const step = pointSteps[i]!;
      pointCoords[i] =
        step === LONG_STEP ? whole[next++]! : pointCoords[i - 2]! + step;
    }
  });
  return { ...graph, pointCoords };
}

/** Version 1 does not say what its lines are, so they count as rough. */
function readVersion1(bytes: Uint8Array): RailGraph | null {
  const format = { ...RAIL_FORMAT, version: 1, layout: GRAPH_LAYOUT };
  const graph = readSections(format, bytes);
  if (!graph) return null;
  const edges = graph.edgeMetres.length;
  return {
    ...graph,
    edgeKinds: new Uint8Array(edges).fill(ROUGH),
    edgeSpeeds: new Uint8Array(edges),
  };
}

export function edgeCoords(graph: RailGraph, edge: number): Int32Array {
  const { edgePoints, pointCoords } = graph;
  return pointCoords.subarray(edgePoints[edge]! * 2, edgePoints[edge + 1]! * 2);
}
