import { remember } from '../../common/collections';
import { joinArrays } from '../../common/typed-arrays';
import {
  boxOf,
  compareLists,
  coordAt,
  type CoordBox,
  type Coords,
  lastCoord,
  lengthOf,
  measure,
  metresApart,
  reversed,
  startsOf,
} from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import { type Simplified, simplify } from '../geometry/simplify';
import { HOP_SOURCES, type HopCounts, type HopRef, type Track } from '../track';
import {
  type HopPath,
  OTHER_SHAPE,
  pairKey,
  RAIL_LINES,
  type TrackStation,
} from './hop-path';

const TOLERANCE = 4;
/** A path that stays this near a stored hop is that hop. */
const SAME_HOP = 5.5;
/** A path is compared with no more lines than this; past them it is stored again. */
const MAX_COMPARED = 64;

export interface StoredHop extends Simplified {
  readonly index: number;
  /** It runs from the station with the lower id. */
  readonly from: TrackStation;
  readonly to: TrackStation;
  /** An index into `HOP_SOURCES`. */
  readonly source: number;
  readonly metres: Float64Array;
  readonly box: CoordBox;
  /** The lines that matched it, as most come again point for point. */
  readonly originals: Coords[];
}

const sourceOf = ({ sourceRank }: HopPath): number =>
  HOP_SOURCES.indexOf(
    sourceRank <= OTHER_SHAPE
      ? 'shape'
      : sourceRank === RAIL_LINES
        ? 'routed'
        : 'approximate'
  );

/** Whether the line is this hop. If so, the hop remembers it. */
function matchHop(coords: Coords, hop: StoredHop): boolean {
  if (hop.originals.some((line) => compareLists(line, coords) === 0)) {
    return true;
  }
  const stored = hop.coords;
  if (
    // A stub at a station is too short to compare, but its heading matters.
    hop.metres[hop.metres.length - 1]! < SAME_HOP ||
    metresApart(coordAt(coords, 0), coordAt(stored, 0)) > SAME_HOP ||
    metresApart(lastCoord(coords), lastCoord(stored)) > SAME_HOP
  ) {
    return false;
  }
  const same =
    follow(coords, stored, SAME_HOP).points * 2 === coords.length &&
    follow(stored, coords, SAME_HOP).points * 2 === stored.length;
  if (same && hop.originals.length < MAX_COMPARED) hop.originals.push(coords);
  return same;
}

/** Keeps each distinct track between two stations once. */
export class HopStore {
  readonly hops: StoredHop[] = [];
  private readonly pairs = new Map<number, StoredHop[]>();
  private readonly known = new Map<HopPath, { key: number; ref: HopRef }>();

  add(from: TrackStation, to: TrackStation, path: HopPath): HopRef {
    const key = pairKey(from, to);
    const known = this.known.get(path);
    if (known?.key === key) return known.ref;
    const ref =
      from.id > to.id
        ? this.findOrAdd(to, from, reversed(path.coords), sourceOf(path)) + 1
        : this.findOrAdd(from, to, path.coords, sourceOf(path));
    this.known.set(path, { key, ref });
    return ref;
  }

  /** A pair of stations counts under the least exact of its hops. */
  counts(): HopCounts {
    const counts = { shape: 0, routed: 0, approximate: 0 };
    for (const hops of this.pairs.values()) {
      if (hops[0]!.from === hops[0]!.to) continue;
      counts[HOP_SOURCES[Math.max(...hops.map((hop) => hop.source))]!]++;
    }
    return counts;
  }

  toTrack(hopDrawn: Uint8Array): Track {
    const { hops } = this;
    const starts = startsOf(hops.map((hop) => hop.metres.length));
    const pointMetres = new Float32Array(starts[hops.length]!);
    const pointSignificance = new Uint16Array(pointMetres.length);
    for (const { index, metres, significance } of hops) {
      pointMetres.set(metres, starts[index]);
      pointSignificance.set(significance, starts[index]);
    }
    return {
      hopPoints: Uint32Array.from(starts),
      hopSource: Uint8Array.from(hops, (hop) => hop.source),
      hopDrawn,
      hopBoxes: joinArrays(
        Int32Array,
        hops.map((hop) => hop.box)
      ),
      pointCoords: joinArrays(
        Int32Array,
        hops.map((hop) => hop.coords)
      ),
      pointMetres,
      pointSignificance,
    };
  }

  private findOrAdd(
    from: TrackStation,
    to: TrackStation,
    line: Coords,
    source: number
  ): HopRef {
    const variants = remember(this.pairs, pairKey(from, to), () => []);
    const same = variants
      .slice(-MAX_COMPARED)
      .find((hop) => hop.source === source && matchHop(line, hop));
    if (same) return same.index * 2;
    const simplified = simplify(line, TOLERANCE);
    // A tiny loop would be left without a length or a heading.
    const isPoint =
      simplified.coords.length === 4 && lengthOf(simplified.coords) === 0;
    const { coords, significance } = isPoint ? simplify(line, 0) : simplified;
    const hop: StoredHop = {
      index: this.hops.length,
      from,
      to,
      source,
      coords,
      significance,
      metres: measure(coords),
      box: boxOf(coords),
      originals: [line],
    };
    variants.push(hop);
    this.hops.push(hop);
    return hop.index * 2;
  }
}
