import { remember } from '../../common/collections';
import { boundsOverlap } from '../../common/geo';
import {
  boxAround,
  boxOf,
  compareLists,
  type CoordBox,
  type Coords,
  cut,
  lengthOf,
  metresAt,
} from '../geometry/polyline';
import { type Approach, approaches } from '../geometry/proximity';
import { type HopPath, OWN_SHAPE, type TrackStation } from '../hops/hop-path';

/** A stop this near fits a shape. */
const REACH = 2000;
/** Segments under one bounding box. */
const BLOCK = 64;
/** Bounds the work on a shape that passes a station very often. */
const MAX_PASSES = 32;

/** A path is a gap if its segments are this many times the shape's usual length. */
const GAP_RATIO = 20;

/** A point on a shape at which a train could call at a station. */
export interface StopOnShape extends Approach {
  readonly metres: number;
}

export const searchBoxOf = (station: TrackStation): CoordBox =>
  boxAround(station.coord, REACH);

/** Most shapes repeat the stretches of others, which then become one path. */
export class HopPathPool {
  private readonly byEnds = new Map<number, HopPath[]>();

  share(coords: Coords, isGap: boolean): HopPath {
    const key = (coords[0]! + 31 * coords[coords.length - 1]!) & 0x3fffffff;
    const alike = remember(this.byEnds, key, () => []);
    let path = alike.find(
      (other) =>
        other.isGap === isGap && compareLists(other.coords, coords) === 0
    );
    if (!path) alike.push((path = { sourceRank: OWN_SHAPE, coords, isGap }));
    return path;
  }
}

/** A feed's shape, measured and indexed. */
export class FeedShape {
  private readonly blocks: CoordBox[] = [];
  /** To the start of each block, and last to the shape's end. */
  private readonly metres = [0];
  private readonly box: CoordBox;
  private readonly passes = new Map<TrackStation, readonly StopOnShape[]>();
  private readonly paths = new Map<StopOnShape, Map<StopOnShape, HopPath>>();

  constructor(
    readonly coords: Coords,
    private readonly pool: HopPathPool
  ) {
    const corners: number[] = [];
    for (let i = 0, total = 0; i < coords.length - 2; i += BLOCK * 2) {
      const block = coords.subarray(i, i + BLOCK * 2 + 2);
      const box = boxOf(block);
      this.blocks.push(box);
      this.metres.push((total += lengthOf(block)));
      corners.push(box[1], box[0], box[3], box[2]);
    }
    this.box = boxOf(new Int32Array(corners));
  }

  /** In the shape's order. `around` saves work when asking many shapes. */
  passesOf(
    station: TrackStation,
    around = searchBoxOf(station)
  ): readonly StopOnShape[] {
    if (!boundsOverlap(this.box, around)) return [];
    return remember(this.passes, station, () => this.find(station, around));
  }

  pathBetween(from: StopOnShape, to: StopOnShape): HopPath {
    const paths = remember(this.paths, from, () => new Map());
    return remember(paths, to, () => {
      const usual =
        this.metres[this.blocks.length]! / (this.coords.length / 2 - 1);
      const own = (to.metres - from.metres) / (to.at - from.at);
      const coords = cut(this.coords, from.at, to.at);
      return this.pool.share(coords, own > usual * GAP_RATIO);
    });
  }

  private metresAt(at: number): number {
    const block = Math.floor(at / BLOCK);
    const rest = this.coords.subarray(block * BLOCK * 2);
    return this.metres[block]! + metresAt(rest, at - block * BLOCK);
  }

  private find(station: TrackStation, around: CoordBox): StopOnShape[] {
    const { blocks, coords } = this;
    const found: StopOnShape[] = [];
    for (let block = 0; block < blocks.length; block++) {
      if (!boundsOverlap(blocks[block]!, around)) continue;
      const first = block * BLOCK;
      while (blocks[block + 1] && boundsOverlap(blocks[block + 1]!, around))
        block++;
      const last = Math.min((block + 1) * BLOCK, coords.length / 2 - 1);
      for (const near of approaches(
        coords,
        station.coord,
        REACH,
        first,
        last
      )) {
        const { at, offset } = near;
        found.push({ at, offset, metres: this.metresAt(at) });
      }
    }
    if (found.length <= MAX_PASSES) return found;
    return found
      .sort((a, b) => a.offset - b.offset || a.at - b.at)
      .slice(0, MAX_PASSES)
      .sort((a, b) => a.at - b.at);
  }
}
