import {
  type Coord,
  type Coords,
  longitudeScaleAt,
  METRES_PER_UNIT,
} from './polyline';

/** A point where a line stops nearing a position and starts to leave it. */
export interface Approach {
  /** The fractional point of the line. */
  readonly at: number;
  /** Metres from the position. */
  readonly offset: number;
}

/** Every approach within `reach` metres, between two points of a line. */
export function approaches(
  coords: Coords,
  [lat, lon]: Coord,
  reach: number,
  first = 0,
  last = coords.length / 2 - 1
): Approach[] {
  const lonScale = longitudeScaleAt(lat);
  const limit = (reach / METRES_PER_UNIT) ** 2;
  const found: Approach[] = [];
  let y = coords[first * 2]! - lat;
  let x = (coords[first * 2 + 1]! - lon) * lonScale;
  let nearing = true;
  for (let point = first; point <= last; point++) {
    let share = 0;
    let dy = 0;
    let dx = 0;
    if (point < last) {
      dy = coords[point * 2 + 2]! - lat - y;
      dx = (coords[point * 2 + 3]! - lon) * lonScale - x;
      const span = dx * dx + dy * dy;
      if (span < 1e-6) continue;
      share = -(x * dx + y * dy) / span;
    }
    if (share < 1 && (share > 0 || nearing)) {
      if (share < 0) share = 0;
      const north = y + dy * share;
      const east = x + dx * share;
      const squared = north * north + east * east;
      if (squared <= limit) {
        const offset = Math.sqrt(squared) * METRES_PER_UNIT;
        found.push({ at: point + share, offset });
      }
    }
    nearing = share >= 1;
    y += dy;
    x += dx;
  }
  return found;
}

/**
 * Walks `path` along `guide`, never back, from the guide's segment `start`.
 * Gives the segment beside the path's last point and how many points were
 * walked before one lay more than `tolerance` metres off.
 */
export function follow(
  path: Coords,
  guide: Coords,
  tolerance: number,
  start = 0
): { readonly segment: number; readonly points: number } {
  const lonScale = longitudeScaleAt(path[0]!);
  const limit = (tolerance / METRES_PER_UNIT) ** 2;
  const count = path.length / 2;
  let points = 0;
  let segment = start;
  for (let i = start * 2; i < guide.length - 2 && points < count; i += 2) {
    const lat = guide[i]!;
    const lon = guide[i + 1]!;
    const dy = guide[i + 2]! - lat;
    const dx = (guide[i + 3]! - lon) * lonScale;
    const span = dx * dx + dy * dy || 1;
    for (; points < count; points++) {
      const y = path[points * 2]! - lat;
      const x = (path[points * 2 + 1]! - lon) * lonScale;
      let share = (x * dx + y * dy) / span;
      share = share < 0 ? 0 : share > 1 ? 1 : share;
      const north = y - dy * share;
      const east = x - dx * share;
      if (north * north + east * east > limit) break;
      segment = i / 2;
    }
  }
  return { segment, points };
}
