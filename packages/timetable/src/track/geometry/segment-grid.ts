import { addTo } from '../../common/collections';
import {
  type Coord,
  type Coords,
  longitudeScaleAt,
  METRES_PER_UNIT,
} from './polyline';

/** A cell spans 2^14 microdegrees, or 1.8 km of latitude. */
const CELL_BITS = 14;

const keyOf = (row: number, column: number): number => (row << 15) + column;

export const NO_SEGMENT = -1;

/** Finds the segments near a position, while more are being added. */
export class SegmentGrid {
  /** Per segment: the latitude and longitude of both ends. */
  private readonly ends: number[] = [];
  private readonly cells = new Map<number, number[]>();
  private readonly reach: number;

  constructor(reachMetres: number) {
    this.reach = reachMetres / METRES_PER_UNIT;
  }

  add(line: Coords): void {
    const { abs, ceil, max } = Math;
    const { ends, cells, reach } = this;
    const lonReach = reach / max(0.1, longitudeScaleAt(line[0]!));
    for (let i = 0; i < line.length - 2; i += 2) {
      const lat = line[i]!;
      const lon = line[i + 1]!;
      const north = line[i + 2]! - lat;
      const east = line[i + 3]! - lon;
      const segment = ends.push(lat, lon, lat + north, lon + east) - 4;
      const parts = ceil(max(abs(north), abs(east)) / (1 << CELL_BITS));
      const height = abs(north) / parts / 2 + reach;
      const width = abs(east) / parts / 2 + lonReach;
      for (let part = 0.5; part < parts; part++) {
        const y = lat + (north * part) / parts;
        const x = lon + (east * part) / parts;
        const lastRow = (y + height) >> CELL_BITS;
        const lastColumn = (x + width) >> CELL_BITS;
        for (let row = (y - height) >> CELL_BITS; row <= lastRow; row++) {
          for (let at = (x - width) >> CELL_BITS; at <= lastColumn; at++) {
            addTo(cells, keyOf(row, at), segment);
          }
        }
      }
    }
  }

  /** Some segment within `metres` (the reach at most), `likely` being tried first; or `NO_SEGMENT`. */
  near(lat: number, lon: number, metres: number, likely: number): number {
    const segments = this.segmentsAt(lat, lon);
    if (!segments) return NO_SEGMENT;
    const scale = longitudeScaleAt(lat);
    const limit = (metres / METRES_PER_UNIT) ** 2;
    if (likely >= 0 && this.squared(likely, lat, lon, scale) <= limit) {
      return likely;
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

  private segmentsAt(lat: number, lon: number): number[] | undefined {
    return this.cells.get(keyOf(lat >> CELL_BITS, lon >> CELL_BITS));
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
    const y = ends[segment]! - lat;
    const x = (ends[segment + 1]! - lon) * scale;
    const dy = ends[segment + 2]! - lat - y;
    const dx = (ends[segment + 3]! - lon) * scale - x;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const north = y + dy * share;
    const east = x + dx * share;
    offset?.splice(0, 2, north, east);
    return north * north + east * east;
  }
}
