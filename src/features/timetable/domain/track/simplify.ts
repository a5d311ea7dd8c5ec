import type { Coords } from './polyline';
import { METRES_PER_UNIT, narrowingAt } from './polyline';
import { END_SIGNIFICANCE } from './track';

export interface Simplified {
  readonly coords: Coords;
  /** Per point: the tolerance in metres from which it can be left out. */
  readonly significance: Uint16Array;
}

/** Douglas–Peucker, remembering how much each point that it keeps matters. */
export function simplify(coords: Coords, tolerance: number): Simplified {
  const count = coords.length / 2;
  const ranks = new Uint16Array(count);
  ranks[0] = ranks[count - 1] = END_SIGNIFICANCE;
  const limit = (tolerance / METRES_PER_UNIT) ** 2;
  const stack = [0, count - 1, END_SIGNIFICANCE - 1];
  let kept = 2;
  while (stack.length > 0) {
    const ceiling = stack.pop()!;
    const last = stack.pop()!;
    const first = stack.pop()!;
    const lat = coords[first * 2]!;
    const lon = coords[first * 2 + 1]!;
    const narrowing = narrowingAt(lat);
    const dy = coords[last * 2]! - lat;
    const dx = (coords[last * 2 + 1]! - lon) * narrowing;
    const span = dx * dx + dy * dy || 1;
    let worst = limit;
    let split = -1;
    for (let point = first + 1; point < last; point++) {
      const y = coords[point * 2]! - lat;
      const x = (coords[point * 2 + 1]! - lon) * narrowing;
      let share = (x * dx + y * dy) / span;
      share = share < 0 ? 0 : share > 1 ? 1 : share;
      const north = y - dy * share;
      const east = x - dx * share;
      const squared = north * north + east * east;
      if (squared > worst) {
        worst = squared;
        split = point;
      }
    }
    if (split < 0) continue;
    const metres = Math.ceil(Math.sqrt(worst) * METRES_PER_UNIT);
    const rank = metres < ceiling ? metres : ceiling;
    ranks[split] = rank;
    kept++;
    if (split - first > 1) stack.push(first, split, rank);
    if (last - split > 1) stack.push(split, last, rank);
  }
  const result = new Int32Array(kept * 2);
  const significance = new Uint16Array(kept);
  for (let point = 0, next = 0; point < count; point++) {
    if (ranks[point] === 0) continue;
    result[next * 2] = coords[point * 2]!;
    result[next * 2 + 1] = coords[point * 2 + 1]!;
    significance[next++] = ranks[point]!;
  }
  return { coords: result, significance };
}
