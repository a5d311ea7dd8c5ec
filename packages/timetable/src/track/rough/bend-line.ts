import { coordAlong, movedBy } from '../geometry/offset';
import { type Coords, measure, valueAt } from '../geometry/polyline';
import { type ControlPoint, shareAfter } from './control-points';
import type { RegionalShift } from './regional-shift';

/** A line's move is worked out every so many metres, and is linear between. */
const STEP = 3000;

/** A control point, and where on a line it is. */
export interface Mark {
  /** The fractional point. */
  readonly at: number;
  readonly metres: number;
  readonly point: ControlPoint;
}

export interface BentLine {
  readonly coords: Coords;
  /** Per point: the fractional point of the line that it came from. */
  readonly origins: Float64Array;
}

/** How far a place on the line moves, in microdegrees. */
interface Move {
  readonly at: number;
  readonly metres: number;
  readonly lat: number;
  readonly lon: number;
  /** The line gets a point here. */
  readonly isPoint: boolean;
}

function movesOf(
  line: Coords,
  metres: Float64Array,
  marks: readonly Mark[],
  shiftAt: RegionalShift
): Move[] {
  const moves: Move[] = [];
  const add = (
    at: number,
    north: number,
    east: number,
    isPoint: boolean
  ): void => {
    const from = coordAlong(line, at);
    const shift = shiftAt(from);
    const to = movedBy(from, shift.north + north, shift.east + east);
    moves.push({
      at,
      metres: valueAt(metres, at),
      lat: to[0] - from[0],
      lon: to[1] - from[1],
      isPoint,
    });
  };
  let point = 0;
  marks.forEach(({ at, point: b }, i) => {
    const { at: from, point: a } = marks[Math.max(0, i - 1)]!;
    const start = valueAt(metres, from);
    const span = valueAt(metres, at) - start;
    const steps = Math.ceil(span / STEP);
    for (let step = 1; step < steps; step++) {
      const along = (span * step) / steps;
      while (metres[point + 1]! < start + along) point++;
      const segment = metres[point + 1]! - metres[point]!;
      const ofA = shareAfter(along, span);
      const ofB = shareAfter(span - along, span);
      add(
        point + (start + along - metres[point]!) / segment,
        a.north * ofA + b.north * ofB,
        a.east * ofA + b.east * ofB,
        segment > STEP
      );
    }
    add(at, b.north, b.east, true);
  });
  return moves;
}

/** Moves a line by the regional shift and by its marks, which include both ends. */
export function bendLine(
  line: Coords,
  marks: readonly Mark[],
  shiftAt: RegionalShift
): BentLine {
  const metres = measure(line);
  const moves = movesOf(line, metres, marks, shiftAt);
  const origins = new Float64Array(metres.length + moves.length);
  const coords = new Int32Array(origins.length * 2);
  let count = 0;
  const add = (at: number, lat: number, lon: number): void => {
    coords[count * 2] = lat;
    coords[count * 2 + 1] = lon;
    origins[count++] = at;
  };
  moves.forEach((to, i) => {
    const from = moves[i - 1] ?? to;
    for (
      let point =
        Math.floor(from.at) + (from.isPoint || from.at % 1 > 0 ? 1 : 0);
      point < to.at;
      point++
    ) {
      const share = (metres[point]! - from.metres) / (to.metres - from.metres);
      add(
        point,
        line[point * 2]! + from.lat + (to.lat - from.lat) * share,
        line[point * 2 + 1]! + from.lon + (to.lon - from.lon) * share
      );
    }
    if (!to.isPoint) return;
    const [lat, lon] = coordAlong(line, to.at);
    add(to.at, Math.round(lat + to.lat), Math.round(lon + to.lon));
  });
  return {
    coords: coords.subarray(0, count * 2),
    origins: origins.subarray(0, count),
  };
}
