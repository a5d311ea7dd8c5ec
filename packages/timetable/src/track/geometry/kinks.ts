/**
 * Shapes are often pieced from lines that overlap a little, or are tied to a
 * stop by a spur. A train that followed such a kink would spin round twice.
 */
import { joinArrays } from '../../common/typed-arrays';
import {
  coordAt,
  type Coords,
  lengthOf,
  longitudeScaleAt,
  metresApart,
  reversed,
} from './polyline';
import { approaches, follow } from './proximity';

/** The cosine of a turn of 70°, which no track makes at one point. */
const SHARP = 0.34;
/** A real reversal runs back farther than this, or does not turn again. */
const LONGEST_RUN_BACK = 300;
/** How far a kink's points may lie from the line that replaces them. */
const WIDEST = 150;
/** These bound the work on a shape with very many sharp turns. */
const MAX_POINTS = 16;
const MAX_KINKS = 500;

/** Never where either way has no length. */
function isSharp(x1: number, y1: number, x2: number, y2: number): boolean {
  const dot = x1 * x2 + y1 * y2;
  return (
    dot < 0 ||
    dot * dot < SHARP * SHARP * (x1 * x1 + y1 * y1) * (x2 * x2 + y2 * y2)
  );
}

/** The points at which the line turns sharply. */
function sharpTurns(coords: Coords): number[] {
  const turns: number[] = [];
  const lonScale = longitudeScaleAt(coords[0]!);
  let lastY = 0;
  let lastX = 0;
  for (let i = 2, end = coords.length; i < end; i += 2) {
    const y = coords[i]! - coords[i - 2]!;
    const x = (coords[i + 1]! - coords[i - 1]!) * lonScale;
    if (x === 0 && y === 0) continue;
    if (isSharp(lastX, lastY, x, y) && turns.push(i / 2 - 1) === MAX_KINKS)
      break;
    lastY = y;
    lastX = x;
  }
  return turns;
}

/** The nearest point on one side that lies elsewhere, or else the line's end. */
function neighbour(coords: Coords, point: number, step: 1 | -1): number {
  const [lat, lon] = coordAt(coords, point);
  let at = point;
  while (
    coords[at * 2] === lat &&
    coords[at * 2 + 1] === lon &&
    coords[(at + step) * 2] !== undefined
  ) {
    at += step;
  }
  return at;
}

/** Whether the ways from `a` to `b` and from `c` to `d` are much the same. */
function isAligned(
  coords: Coords,
  a: number,
  b: number,
  c: number,
  d: number
): boolean {
  const lonScale = longitudeScaleAt(coords[a * 2]!);
  const north = (from: number, to: number): number =>
    coords[to * 2]! - coords[from * 2]!;
  const east = (from: number, to: number): number =>
    (coords[to * 2 + 1]! - coords[from * 2 + 1]!) * lonScale;
  return !isSharp(east(a, b), north(a, b), east(c, d), north(c, d));
}

const slice = (coords: Coords, from: number, to: number): Coords =>
  coords.subarray(from * 2, to * 2 + 2);

/** Whether the line runs on smoothly, and much as before, if cut short so. */
function isShortcut(coords: Coords, from: number, to: number): boolean {
  const before = neighbour(coords, from, -1);
  const after = neighbour(coords, to, 1);
  if (
    !isAligned(coords, before, from, to, after) ||
    !isAligned(coords, before, from, from, to) ||
    !isAligned(coords, from, to, to, after)
  ) {
    return false;
  }
  const kink = slice(coords, from, to);
  const ends = [coordAt(coords, from), coordAt(coords, to)] as const;
  const line = joinArrays(Int32Array, ends);
  return (
    lengthOf(kink) - metresApart(...ends) <= 2 * LONGEST_RUN_BACK &&
    follow(kink, line, WIDEST).points * 2 === kink.length
  );
}

/** The first point on one side that is too far from a turn to be in its kink. */
function clearOf(coords: Coords, turn: number, end: number): number {
  const coord = coordAt(coords, turn);
  const step = Math.sign(end - turn);
  let at = turn + step;
  while (
    at !== end &&
    Math.abs(at - turn) < MAX_POINTS &&
    metresApart(coord, coordAt(coords, at)) <= LONGEST_RUN_BACK
  ) {
    at += step;
  }
  return at;
}

/** The shortcut past a turn that leaves out the fewest points, from `start` on. */
function shortcutAt(
  coords: Coords,
  turn: number,
  start: number
): readonly [number, number] | undefined {
  if (turn <= start) return undefined;
  const first = clearOf(coords, turn, start);
  const last = clearOf(coords, turn, coords.length / 2 - 1);
  for (let span = 2; span <= MAX_POINTS; span++) {
    for (let to = turn + 1; to < turn + span && to <= last; to++) {
      const from = to - span;
      if (from >= first && isShortcut(coords, from, to)) return [from, to];
    }
  }
  return undefined;
}

/** The line without its spikes and short doublings back. Reversals stay. */
export function withoutKinks(coords: Coords): Coords {
  const last = coords.length / 2 - 1;
  const kept: Coords[] = [];
  let start = 0;
  for (const turn of sharpTurns(coords)) {
    const shortcut = shortcutAt(coords, turn, start);
    if (!shortcut) continue;
    kept.push(slice(coords, start, shortcut[0]));
    start = shortcut[1];
  }
  if (kept.length === 0) return coords;
  return joinArrays(Int32Array, [...kept, slice(coords, start, last)]);
}

/** How many points lead the wrong way before the line turns round. */
function stubPoints(head: Coords): number {
  const turns = sharpTurns(head).filter(
    (turn) =>
      lengthOf(slice(head, 0, turn)) <= LONGEST_RUN_BACK &&
      approaches(head.subarray(turn * 2), coordAt(head, 0), WIDEST).length > 0
  );
  return turns[turns.length - 1] ?? 0;
}

/** The line without a stub by which it starts or ends the wrong way. */
export function withoutStubs(coords: Coords): Coords {
  const first = stubPoints(coords.subarray(0, MAX_POINTS * 2));
  const last =
    coords.length / 2 -
    1 -
    stubPoints(reversed(coords.subarray(-MAX_POINTS * 2)));
  return first < last ? slice(coords, first, last) : coords;
}
