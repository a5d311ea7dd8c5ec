/** A ring is x and y in turn, and ends on its first point. */

export function encloses(
  ring: readonly number[],
  x: number,
  y: number
): boolean {
  let inside = false;
  for (let i = 2; i < ring.length; i += 2) {
    const y0 = ring[i - 1]!;
    const y1 = ring[i + 1]!;
    if (y0 > y === y1 > y) continue;
    const x0 = ring[i - 2]!;
    if (x < x0 + ((y - y0) / (y1 - y0)) * (ring[i]! - x0)) inside = !inside;
  }
  return inside;
}

export function squaredGap(
  ring: readonly number[],
  x: number,
  y: number
): number {
  let least = Infinity;
  for (let i = 2; i < ring.length; i += 2) {
    const east = x - ring[i - 2]!;
    const north = y - ring[i - 1]!;
    const dx = ring[i]! - ring[i - 2]!;
    const dy = ring[i + 1]! - ring[i - 1]!;
    const along = (east * dx + north * dy) / (dx * dx + dy * dy || 1);
    const t = Math.max(0, Math.min(1, along));
    least = Math.min(least, (east - t * dx) ** 2 + (north - t * dy) ** 2);
  }
  return least;
}
