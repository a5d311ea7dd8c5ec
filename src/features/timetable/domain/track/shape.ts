import { remember } from '../import/collections';
import { type Leg, OWN_SHAPE, type Place } from './leg';
import {
  type Box,
  boxAround,
  boxOf,
  type Coords,
  cut,
  measure,
  valueAt,
} from './polyline';
import { type Approach, approaches } from './proximity';

/** A stop this near fits a shape. */
const REACH = 2000;
/** Segments under one bounding box. */
const BLOCK = 64;
/** Bounds the work on a shape that scribbles around a station. */
const MAX_PASSES = 32;

/** A leg leaps if its segments are this many times the shape's usual length. */
const LEAP = 20;

/** A place on a shape at which a train could call at a station. */
export interface Pass extends Approach {
  readonly metres: number;
}

const overlaps = (a: Box, b: Box): boolean =>
  a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

export const reachOf = (place: Place): Box => boxAround(place.spot, REACH);

/** A feed's shape, measured and indexed. */
export class Shape {
  private readonly metres: Float64Array;
  private readonly blocks: Box[] = [];
  private readonly box: Box;
  private readonly passes = new Map<Place, readonly Pass[]>();
  private readonly legs = new Map<Pass, Map<Pass, Leg>>();

  constructor(readonly coords: Coords) {
    this.metres = measure(coords);
    for (let i = 0; i < coords.length - 2; i += BLOCK * 2) {
      this.blocks.push(boxOf(coords.subarray(i, i + BLOCK * 2 + 2)));
    }
    const corners = this.blocks.flatMap(([w, s, e, n]) => [s, w, n, e]);
    this.box = boxOf(Int32Array.from(corners));
  }

  /** In the shape's order. `around` saves work when asking many shapes. */
  passesOf(place: Place, around = reachOf(place)): readonly Pass[] {
    if (!overlaps(this.box, around)) return [];
    return remember(this.passes, place, () => this.find(place, around));
  }

  legBetween(from: Pass, to: Pass): Leg {
    const legs = remember(this.legs, from, () => new Map());
    return remember(legs, to, () => {
      const segments = this.metres.length - 1;
      const usual = this.metres[segments]! / segments;
      const own = (to.metres - from.metres) / (to.at - from.at);
      const coords = cut(this.coords, from.at, to.at);
      return { origin: OWN_SHAPE, coords, isLeap: own > usual * LEAP };
    });
  }

  private find(place: Place, around: Box): Pass[] {
    const { blocks, coords, metres } = this;
    const found: Pass[] = [];
    for (let block = 0; block < blocks.length; block++) {
      if (!overlaps(blocks[block]!, around)) continue;
      const first = block * BLOCK;
      while (blocks[block + 1] && overlaps(blocks[block + 1]!, around)) block++;
      const last = Math.min((block + 1) * BLOCK, metres.length - 1);
      for (const near of approaches(coords, place.spot, REACH, first, last)) {
        const { at, offset } = near;
        found.push({ at, offset, metres: valueAt(metres, at) });
      }
    }
    if (found.length <= MAX_PASSES) return found;
    return found
      .sort((a, b) => a.offset - b.offset || a.at - b.at)
      .slice(0, MAX_PASSES)
      .sort((a, b) => a.at - b.at);
  }
}
