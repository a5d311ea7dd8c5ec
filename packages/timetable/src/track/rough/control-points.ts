/**
 * Spreads the stations' offsets over the network. An offset fades along the
 * line as exp(-metres / FADE), and through junctions, so lines stay joined.
 */
import { eachPaced, sortPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { type Offset, sizeOf } from '../geometry/offset';

const FADE = 8000;
/** Offsets have settled once none changes by more metres than this. */
const SETTLED = 2;
/** Points count as at least this far apart, so that offsets settle soon. */
const SHORTEST_SPAN = 100;
/** A station that would change its line's slope by more is not on that line. */
const SHARPEST_BEND = 2;
/** A station within this many metres is on the line, however it bends it. */
export const SURELY_ON_LINE = 400;

/** A junction, or a place where trains call, with the way that it moves. */
export interface ControlPoint extends Offset {
  /** Its offset is known, and does not follow from its neighbours'. */
  isFixed: boolean;
  readonly neighbours: { point: ControlPoint; weight: number }[];
  /** What its own offset weighs against the neighbours'. */
  weight: number;
}

export const controlPoint = (fixed?: Offset): ControlPoint => ({
  north: fixed?.north ?? 0,
  east: fixed?.east ?? 0,
  isFixed: fixed !== undefined,
  neighbours: [],
  weight: 0,
});

export function connect(
  a: ControlPoint,
  b: ControlPoint,
  metres: number
): void {
  const span = Math.max(metres, SHORTEST_SPAN) / FADE;
  const weight = 1 / Math.sinh(span);
  a.neighbours.push({ point: b, weight });
  b.neighbours.push({ point: a, weight });
  a.weight += 1 / Math.tanh(span);
  b.weight += 1 / Math.tanh(span);
}

/** What is left of a point's offset after `metres`, on the `span` to the next point. */
export function shareAfter(metres: number, span = Infinity): number {
  const { exp, expm1 } = Math;
  return (
    (exp(-metres / FADE) * expm1((2 * (metres - span)) / FADE)) /
    expm1((-2 * span) / FADE)
  );
}

/** The change of offset that its neighbours ask of a point. */
function pullOn({
  neighbours,
  weight: own,
  north,
  east,
}: ControlPoint): Offset {
  const pull = { north: -north, east: -east };
  for (let i = 0; i < neighbours.length; i++) {
    const { point, weight } = neighbours[i]!;
    pull.north += (point.north * weight) / own;
    pull.east += (point.east * weight) / own;
  }
  return pull;
}

const bendAt = (point: ControlPoint): number =>
  (sizeOf(pullOn(point)) * point.weight) / FADE;

/** Gauss–Seidel, from the given points on to wherever an offset changes. */
export async function settle(
  points: Iterable<ControlPoint>,
  pacer: Pacer
): Promise<void> {
  const pending = new Set(points);
  let steps = 0;
  for (const point of pending) {
    pending.delete(point);
    if (point.isFixed) continue;
    if (++steps % 256 === 0 && pacer.isDue()) await pacer.rest();
    const pull = pullOn(point);
    point.north += pull.north;
    point.east += pull.east;
    if (sizeOf(pull) <= SETTLED) continue;
    for (const neighbour of point.neighbours) pending.add(neighbour.point);
  }
}

/** Frees the stations that disagree with those around them, the farthest off first. */
export async function freeOutliers(
  stations: readonly ControlPoint[],
  pacer: Pacer
): Promise<void> {
  const far: ControlPoint[] = [];
  await eachPaced(stations, pacer, (point) => {
    if (point.isFixed && sizeOf(point) > SURELY_ON_LINE) far.push(point);
  });
  const doubtful = await sortPaced(far, pacer, (a, b) => sizeOf(b) - sizeOf(a));
  for (let hasChanged = true; hasChanged;) {
    hasChanged = false;
    for (const point of doubtful) {
      if (pacer.isDue()) await pacer.rest();
      if (!point.isFixed || bendAt(point) <= SHARPEST_BEND) continue;
      point.isFixed = false;
      hasChanged = true;
      await settle([point], pacer);
    }
  }
}
