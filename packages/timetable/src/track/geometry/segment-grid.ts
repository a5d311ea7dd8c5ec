import { addTo } from '../../common/collections';
import { joinArrays } from '../../common/typed-arrays';
import {
  type Coord,
  type Coords,
  longitudeScaleAt,
  METRES_PER_UNIT,
} from './polyline';

/** A cell spans 2^16 microdegrees, or 7 km of latitude. */
const CELL_BITS = 16;
/** A row has fewer than 2^13 cells. */
const ROW_BITS = 13;

export const NO_SEGMENT = -1;

/** Finds the segments near a position, while more are being added. */
export class SegmentGrid {
  /** Per segment: the latitude and longitude of both ends. */
  private ends = new Int32Array(0);
  private count = 0;
  private readonly cells = new Map<number, number[]>();
  private readonly reach: number;

  constructor(reachMetres: number) {
    this.reach = reachMetres / METRES_PER_UNIT;
  }

  add(line: Coords): void {
    const needed = this.count * 4 + line.length * 2;
    if (needed > this.ends.length) {
      this.ends = joinArrays(Int32Array, [this.ends, new Int32Array(needed)]);
    }
    const { ends, reach } = this;
    const lonReach = reach / Math.max(0.1, longitudeScaleAt(line[0]!));
    for (let i = 0, end = line.length - 2; i < end; i += 2) {
      const lat = line[i]!;
      const lon = line[i + 1]!;
      const north = line[i + 2]! - lat;
      const east = line[i + 3]! - lon;
      const high = north < 0 ? -north : north;
      const wide = east < 0 ? -east : east;
      const parts = ((high > wide ? high : wide) >> CELL_BITS) + 1;
      const segment = this.count++;
      for (let n = 0; n < 4; n++) ends[segment * 4 + n] = line[i + n]!;
      for (let part = 0.5; part < parts; part++) {
        this.note(
          segment,
          lat + (north * part) / parts,
          lon + (east * part) / parts,
          high / parts / 2 + reach,
          wide / parts / 2 + lonReach
        );
      }
    }
  }

  /**
   * The number of some segment within `metres` (the reach at most), or
   * `NO_SEGMENT`. `likely` and its neighbours are tried first.
   */
  near(lat: number, lon: number, metres: number, likely: number): number {
    const segments = this.cells.get(
      ((lat >> CELL_BITS) << ROW_BITS) + (lon >> CELL_BITS)
    );
    if (!segments) return NO_SEGMENT;
    const scale = longitudeScaleAt(lat);
    const reach = metres / METRES_PER_UNIT;
    const limit = reach * reach;
    for (let i = likely - 1; likely > 0 && i <= likely + 1; i++) {
      if (i < this.count && this.squared(i, lat, lon, scale) <= limit) return i;
    }
    for (let i = 0; i < segments.length; i++) {
      const segment = segments[i]!;
      if (this.squared(segment, lat, lon, scale) <= limit) return segment;
    }
    return NO_SEGMENT;
  }

  /** The place on a segment that is nearest to a position. */
  foot(segment: number, [lat, lon]: Coord): Coord {
    const offset: [number, number] = [0, 0];
    const scale = longitudeScaleAt(lat);
    this.squared(segment, lat, lon, scale, offset);
    return [Math.round(lat + offset[0]), Math.round(lon + offset[1] / scale)];
  }

  /** Lists the segment in each cell that a box around the position touches. */
  private note(
    segment: number,
    lat: number,
    lon: number,
    height: number,
    width: number
  ): void {
    const lastRow = (lat + height) >> CELL_BITS;
    const lastColumn = (lon + width) >> CELL_BITS;
    for (let row = (lat - height) >> CELL_BITS; row <= lastRow; row++) {
      for (let at = (lon - width) >> CELL_BITS; at <= lastColumn; at++) {
        addTo(this.cells, (row << ROW_BITS) + at, segment);
      }
    }
  }

  /** The squared distance to a segment, noting in `offset` the way to it. */
  private squared(
    segment: number,
    lat: number,
    lon: number,
    scale: number,
    offset?: [number, number]
  ): number {
    const { ends } = this;
    const y = ends[segment * 4]! - lat;
    const x = (ends[segment * 4 + 1]! - lon) * scale;
    const dy = ends[segment * 4 + 2]! - lat - y;
    const dx = (ends[segment * 4 + 3]! - lon) * scale - x;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const north = y + dy * share;
    const east = x + dx * share;
    offset?.splice(0, 2, north, east);
    return north * north + east * east;
  }
}
