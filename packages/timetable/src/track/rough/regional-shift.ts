import { remember } from '../../common/collections';
import type { Pacer } from '../../common/pacer';
import {
  coordAlong,
  type Offset,
  offsetBetween,
  sizeOf,
} from '../geometry/offset';
import type { Coord } from '../geometry/polyline';
import type { NearbyLines } from '../rail/nearby-lines';
import { edgeCoords, ROUGH } from '../rail/rail-format';

/** The shift is worked out on a grid of this many microdegrees. */
const GRID = 400_000;
/** A station tells about the grid's points within this many steps. */
const RADIUS = 3;
/** The belief that there is no shift weighs as much as this many stations. */
const DOUBT = 2;
/** A station this many metres off counts half: it may be on another line. */
const HALF_WEIGHT = 1500;
/** One station counts in each square of 2^16 microdegrees, or cities would decide. */
const SAMPLE_BITS = 16;
/** Fewer stations than this show no pattern. */
const FEWEST_STATIONS = 10;

/** The normal equations of a least-squares fit at one point of the grid. */
interface Sums extends Offset {
  northNorth: number;
  northEast: number;
  eastEast: number;
}

const keyOf = (row: number, column: number): number => row * 8192 + column;

function solve({ north, east, northNorth, northEast, eastEast }: Sums): Offset {
  const determinant = northNorth * eastEast - northEast * northEast;
  return {
    north: (north * eastEast - east * northEast) / determinant,
    east: (east * northNorth - north * northEast) / determinant,
  };
}

/** A station shows only the part of the shift that is across its line. */
function addStation(
  grid: Map<number, Sums>,
  coord: Coord,
  offset: Offset
): void {
  const size = sizeOf(offset);
  if (size === 0) return;
  const [north, east] = [offset.north / size, offset.east / size];
  const [y, x] = [coord[0] / GRID, coord[1] / GRID];
  const trust = 1 / (1 + (size / HALF_WEIGHT) ** 2);
  for (let row = Math.ceil(y - RADIUS); row < y + RADIUS; row++) {
    for (let column = Math.ceil(x - RADIUS); column < x + RADIUS; column++) {
      const nearness = 1 - ((row - y) ** 2 + (column - x) ** 2) / RADIUS ** 2;
      if (nearness <= 0) continue;
      const weight = trust * nearness * nearness;
      const sums = remember(grid, keyOf(row, column), noSums);
      sums.north += weight * offset.north;
      sums.east += weight * offset.east;
      sums.northNorth += weight * north * north;
      sums.northEast += weight * north * east;
      sums.eastEast += weight * east * east;
    }
  }
}

const noSums = (): Sums => ({
  north: 0,
  east: 0,
  northNorth: DOUBT,
  northEast: 0,
  eastEast: DOUBT,
});

/** The way from rough lines to the real ones around a position. */
export type RegionalShift = (coord: Coord) => Offset;

/**
 * Rough lines were traced from map sheets, so a whole region tends to lie off
 * to one side. The stations show to which, also for lines that have none.
 */
export async function regionalShift(
  stations: readonly Coord[],
  lines: NearbyLines,
  pacer: Pacer
): Promise<RegionalShift> {
  const grid = new Map<number, Sums>();
  const samples = new Map<number, Coord>();
  for (const coord of stations.length < FEWEST_STATIONS ? [] : stations) {
    samples.set(keyOf(coord[0] >> SAMPLE_BITS, coord[1] >> SAMPLE_BITS), coord);
  }
  for (const coord of samples.values()) {
    if (pacer.isDue()) await pacer.rest();
    const [stop] = lines.around(coord);
    if (!stop || lines.graph.edgeKinds[stop.edge] !== ROUGH) continue;
    if (lines.isAtDeadEnd(stop)) continue;
    const onLine = coordAlong(edgeCoords(lines.graph, stop.edge), stop.at);
    addStation(grid, coord, offsetBetween(onLine, coord));
  }
  const shifts = new Map<number, Offset>();
  grid.forEach((sums, key) => shifts.set(key, solve(sums)));
  return (coord) => {
    const y = coord[0] / GRID;
    const x = coord[1] / GRID;
    const row = Math.floor(y);
    const column = Math.floor(x);
    const sum = { north: 0, east: 0 };
    for (let corner = 0; corner < 4; corner++) {
      const shift = shifts.get(
        keyOf(row + (corner >> 1), column + (corner & 1))
      );
      if (!shift) continue;
      const weight =
        (corner >> 1 ? y - row : row + 1 - y) *
        (corner & 1 ? x - column : column + 1 - x);
      sum.north += shift.north * weight;
      sum.east += shift.east * weight;
    }
    return sum;
  };
}
