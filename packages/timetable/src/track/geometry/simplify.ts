import { END_SIGNIFICANCE } from '../track';
import { type Coords, longitudeScaleAt, METRES_PER_UNIT } from './polyline';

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
  // The kept points as a linked list: in Hermes, a stack's push and pop are slow.
  const nextKept = new Int32Array(count);
  nextKept[0] = count - 1;
  let kept = 2;
  for (let first = 0; first < count - 1;) {
    const last: number = nextKept[first]!;
    if (last === first + 1) {
      first = last;
      continue;
    }
    const lat = coords[first * 2]!;
    const lon = coords[first * 2 + 1]!;
    const lonScale = longitudeScaleAt(lat);
    const dy = coords[last * 2]! - lat;
    const dx = (coords[last * 2 + 1]! - lon) * lonScale;
    const length = Math.sqrt(dx * dx + dy * dy);
    const north = length > 0 ? dy / length : 1;
    const east = length > 0 ? dx / length : 0;
    let worst = limit;
    let split = -1;
    for (let i = first * 2 + 2, end = last * 2; i < end; i += 2) {
      const y = coords[i]! - lat;
      const x = (coords[i + 1]! - lon) * lonScale;
      const along = x * east + y * north;
      const across = x * north - y * east;
      let squared = across * across;
      if (along < 0) squared += along * along;
      else if (along > length) squared += (along - length) ** 2;
      if (squared > worst) {
        worst = squared;
        split = i / 2;
      }
    }
    if (split < 0) {
      first = last;
      continue;
    }
    const metres = Math.ceil(Math.sqrt(worst) * METRES_PER_UNIT);
    // No point outranks those that it was found between.
    ranks[split] = Math.min(
      metres,
      ranks[first]!,
      ranks[last]!,
      END_SIGNIFICANCE - 1
    );
    kept++;
    nextKept[first] = split;
    nextKept[split] = last;
  }
  const result = new Int32Array(kept * 2);
  const significance = new Uint16Array(kept);
  for (let point = 0, next = 0; next < kept; point = nextKept[point]!) {
    result[next * 2] = coords[point * 2]!;
    result[next * 2 + 1] = coords[point * 2 + 1]!;
    significance[next++] = ranks[point]!;
  }
  return { coords: result, significance };
}
