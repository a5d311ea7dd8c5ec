import { joinArrays } from '../../common/typed-arrays';
import {
  type Coords,
  lengthOf,
  longitudeScaleAt,
  METRES_PER_UNIT,
} from '../geometry/polyline';
import { simplify } from '../geometry/simplify';
import { SHARPEST_TURN } from '../rail/rail-costs';
import { NO_LINK, type RailGraphBuilder } from '../rail/rail-graph-builder';
import type { RailWays } from './osm-ways';

/** Tracks followed straight on through their switches, end to end in one list. */
export interface ThroughTracks {
  readonly coords: Coords;
  /** Per point: the km/h from it to the next; 0 at a track's last point. */
  readonly speeds: Uint16Array;
  /** Per track and one more: its first point. */
  readonly starts: readonly number[];
  /** The tracks, the longest and fastest first. */
  readonly order: readonly number[];
}

/** In metres. Under the distance between two tracks. */
export const OSM_TOLERANCE = 3;

/**
 * A track that ends at a switch goes on this many metres along the one it
 * joins. That overlap is what connects the two once they are merged.
 */
const OVERLAP = 100;

/** Metres north and east. */
function vectorOf(graph: RailGraphBuilder, link: number): [number, number] {
  const [lat, lon] = graph.coordOf(graph.linkVertices[link]!);
  const to = graph.coordOf(graph.linkVertices[link ^ 1]!);
  return [
    (to[0] - lat) * METRES_PER_UNIT,
    (to[1] - lon) * longitudeScaleAt(lat) * METRES_PER_UNIT,
  ];
}

/** The link that goes on most nearly straight, unless all turn back. */
function straightestAfter(graph: RailGraphBuilder, link: number): number {
  const [north, east] = vectorOf(graph, link);
  let best = NO_LINK;
  let most = SHARPEST_TURN * Math.sqrt(north * north + east * east);
  for (const next of graph.linksFrom(graph.linkVertices[link ^ 1]!)) {
    if (next === (link ^ 1)) continue;
    const [y, x] = vectorOf(graph, next);
    const ahead = (north * y + east * x) / Math.sqrt(x * x + y * y);
    if (ahead > most) [best, most] = [next, ahead];
  }
  return best;
}

/** The points of the overlap that follows a track's last link. */
function overlapAfter(graph: RailGraphBuilder, last: number): number[][] {
  const points: number[][] = [];
  let link = straightestAfter(graph, last);
  for (let left = OVERLAP; left > 0 && link !== NO_LINK;) {
    const metres = Math.hypot(...vectorOf(graph, link));
    const share = Math.min(1, left / metres);
    const from = graph.coordOf(graph.linkVertices[link]!);
    const to = graph.coordOf(graph.linkVertices[link ^ 1]!);
    points.push(from.map((value, i) => value + (to[i]! - value) * share));
    left -= Math.max(1, metres);
    link = straightestAfter(graph, link);
  }
  return points;
}

export function throughTracksOf({
  graph,
  speeds: lineSpeeds,
}: RailWays): ThroughTracks {
  const chains = graph.chains((link) => {
    const next = straightestAfter(graph, link);
    if (next === NO_LINK || next === graph.onlyLinkAfter(link)) return next;
    return straightestAfter(graph, next ^ 1) === (link ^ 1) ? next : NO_LINK;
  });
  const speedOf = (link: number): number =>
    lineSpeeds[graph.segmentLines[link >> 1]!]!;
  let coords = new Int32Array(2048);
  let speeds = new Uint16Array(1024);
  let points = 0;
  const add = (lat: number, lon: number, speed: number): void => {
    if (points === speeds.length) {
      coords = joinArrays(Int32Array, [coords, new Int32Array(points & ~1)]);
      speeds = joinArrays(Uint16Array, [speeds, new Uint16Array(points >> 1)]);
    }
    coords[points * 2] = lat;
    coords[points * 2 + 1] = lon;
    speeds[points++] = speed;
  };
  const starts = [0];
  const weights: number[] = [];
  for (const chain of chains) {
    const [first, last] = [chain[0]!, chain[chain.length - 1]!];
    const line = graph.coordsOf(chain);
    let weight = 0;
    for (const [lat, lon] of overlapAfter(graph, first ^ 1).reverse()) {
      add(lat!, lon!, speedOf(first));
    }
    for (let from = 0, to = 1; from < chain.length; to++) {
      const speed = speedOf(chain[from]!);
      if (to < chain.length && speedOf(chain[to]!) === speed) continue;
      const part = simplify(
        line.subarray(from * 2, to * 2 + 2),
        OSM_TOLERANCE
      ).coords;
      for (let i = 0; i < part.length - 2; i += 2)
        add(part[i]!, part[i + 1]!, speed);
      weight += lengthOf(part) * speed;
      from = to;
    }
    add(...graph.coordOf(graph.vertexOf(chain, chain.length)), speedOf(last));
    for (const [lat, lon] of overlapAfter(graph, last))
      add(lat!, lon!, speedOf(last));
    speeds[points - 1] = 0;
    starts.push(points);
    weights.push(weight);
  }
  return {
    coords: coords.subarray(0, points * 2),
    speeds: speeds.subarray(0, points),
    starts,
    order: [...weights.keys()].sort((a, b) => weights[b]! - weights[a]!),
  };
}
