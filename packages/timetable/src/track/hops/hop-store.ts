import { remember } from '../../common/collections';
import {
  compareLists,
  coordAt,
  type Coords,
  lastCoord,
  metresApart,
} from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import { HOP_SOURCES, type HopCounts, type HopRef } from '../track';
import {
  type HopPath,
  OTHER_SHAPE,
  pairKey,
  RAIL_LINES,
  type TrackStation,
} from './hop-path';
import { type StoredLine, storedLine } from './stored-line';
import { reversedPath, stretchesOf } from './stretches';

/** A path that stays this near a stored hop is that hop. */
const SAME_HOP = 5.5;
/** A path is compared with no more lines than this; past them it is stored again. */
const MAX_COMPARED = 64;

export interface StoredHop extends StoredLine {
  readonly index: number;
  /** It runs from the station with the lower id. */
  readonly from: TrackStation;
  readonly to: TrackStation;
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
        ? this.findOrAdd(to, from, reversedPath(path)) + 1
        : this.findOrAdd(from, to, path);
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

  private findOrAdd(
    from: TrackStation,
    to: TrackStation,
    path: HopPath
  ): HopRef {
    const source = sourceOf(path);
    const stretches = stretchesOf(path);
    const variants = remember(this.pairs, pairKey(from, to), () => []);
    const same = variants
      .slice(-MAX_COMPARED)
      .find(
        (hop) =>
          hop.source === source &&
          hop.stretches.length === stretches.length &&
          matchHop(path.coords, hop)
      );
    if (same) return same.index * 2;
    const hop: StoredHop = {
      index: this.hops.length,
      from,
      to,
      originals: [path.coords],
      ...storedLine(stretches, source),
    };
    variants.push(hop);
    this.hops.push(hop);
    return hop.index * 2;
  }
}
