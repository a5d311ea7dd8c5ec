import { lastAtMost } from '../../common/binary-search';
import { joinArrays } from '../../common/typed-arrays';
import type { Coords } from '../geometry/polyline';
import { RailGraphBuilder } from '../rail/rail-graph-builder';
import { MICRODEGREES } from '../track';
import { lineSpeedOf, type OsmTags } from './osm-tags';

export type OsmElement =
  | {
      readonly type: 'node';
      readonly id: number;
      readonly lat: number;
      readonly lon: number;
    }
  | {
      readonly type: 'way';
      readonly refs: readonly number[];
      readonly tags?: OsmTags;
    }
  | { readonly type: 'relation' };

/** Reads an extract from its start, a block at a time. It is called twice. */
export type OsmReader = () => AsyncIterable<readonly OsmElement[]>;

/** The ways that passenger trains run on. */
export interface RailWays {
  readonly graph: RailGraphBuilder;
  /** Per line of the graph, in km/h. */
  readonly speeds: readonly number[];
}

interface WayNodes {
  /** The ids of every way's nodes, end to end. */
  readonly refs: Float64Array;
  /** Per way: where its nodes end. */
  readonly ends: readonly number[];
  readonly speeds: readonly number[];
}

/** The latitude of a node that the extract lacks. */
const ABSENT = 2 ** 31 - 1;

async function readWayNodes(read: OsmReader): Promise<WayNodes> {
  const blocks: Float64Array[] = [];
  const ends: number[] = [];
  const speeds: number[] = [];
  let count = 0;
  for await (const elements of read()) {
    const refs: (readonly number[])[] = [];
    for (const element of elements) {
      if (element.type !== 'way') continue;
      const speed = lineSpeedOf(element.tags ?? {});
      if (speed === 0) continue;
      refs.push(element.refs);
      ends.push((count += element.refs.length));
      speeds.push(speed);
    }
    blocks.push(joinArrays(Float64Array, refs));
  }
  return { refs: joinArrays(Float64Array, blocks), ends, speeds };
}

/** The position of each of the nodes, whose ids are sorted. */
async function readPositions(
  read: OsmReader,
  ids: Float64Array
): Promise<Coords> {
  const coords = new Int32Array(ids.length * 2).fill(ABSENT);
  for await (const elements of read()) {
    for (const element of elements) {
      if (element.type !== 'node') continue;
      const { id, lat, lon } = element;
      const at = lastAtMost(ids, id);
      if (ids[at] === id && Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
        coords[at * 2] = Math.round(lat * MICRODEGREES);
        coords[at * 2 + 1] = Math.round(lon * MICRODEGREES);
      }
    }
  }
  return coords;
}

/** Overwrites each id with its node's position, which takes the same room. */
async function locate(read: OsmReader, refs: Float64Array): Promise<Coords> {
  const ids = refs.slice().sort();
  const positions = await readPositions(read, ids);
  const coords = new Int32Array(refs.buffer);
  for (let i = 0; i < refs.length; i++) {
    const at = lastAtMost(ids, refs[i]!);
    coords[i * 2] = positions[at * 2]!;
    coords[i * 2 + 1] = positions[at * 2 + 1]!;
  }
  return coords;
}

/**
 * Reads the ways first and then only their nodes, so that nothing else of the
 * extract is held. A way is cut where the extract lacks its nodes.
 */
export async function readRailWays(read: OsmReader): Promise<RailWays> {
  const ways = await readWayNodes(read);
  const coords = await locate(read, ways.refs);
  const speeds: number[] = [];
  function* lines(): Generator<Coords> {
    for (const [way, end] of ways.ends.entries()) {
      let start = ways.ends[way - 1] ?? 0;
      for (let i = start; i <= end; i++) {
        if (i < end && coords[i * 2] !== ABSENT) continue;
        if (i - start > 1) {
          speeds.push(ways.speeds[way]!);
          yield coords.subarray(start * 2, i * 2);
        }
        start = i + 1;
      }
    }
  }
  return { graph: new RailGraphBuilder(lines(), coords.length / 2), speeds };
}
