import type { Ring } from './polygons';

type Point = Ring[number];

/** The cosine of the gentlest turn worth cutting. */
const GENTLE = Math.cos(Math.PI / 7);

/**
 * Cuts each sharp corner of a closed ring, by at most `reach` along its edges,
 * so that a coarse shore does not look jagged when enlarged.
 */
export function roundCorners(ring: Ring, reach: number): Ring {
  const corners = ring.slice(1);
  const rounded = corners.flatMap(([x, y], i): Point[] => {
    const [back, on] = [
      corners.at(i - 1)!,
      corners[(i + 1) % corners.length]!,
    ].map(([toX, toY]) => ({
      dx: toX - x,
      dy: toY - y,
      length: Math.hypot(toX - x, toY - y),
    }));
    const turn =
      -(back!.dx * on!.dx + back!.dy * on!.dy) / (back!.length * on!.length);
    if (!(turn < GENTLE) || Math.max(back!.length, on!.length) < reach)
      return [[x, y]];
    return [back!, on!].map(({ dx, dy, length }) => {
      const share = Math.min(0.25, reach / length);
      return [Math.round(x + dx * share), Math.round(y + dy * share)];
    });
  });
  return [...rounded, rounded[0]!];
}
