/** Where the camera is, seen from the train. */
export interface Orbit {
  /** Radians clockwise from straight ahead. */
  readonly around: number;
  /** Radians above the ground. */
  readonly above: number;
  readonly metres: number;
}

export const FIRST_ORBIT: Orbit = { around: 0.42, above: 0.2, metres: 48 };

const RADIANS_PER_POINT = 0.006;
const ABOVE = [0.04, 1.5] as const;
const METRES = [24, 260] as const;

const clamp = (
  value: number,
  [least, most]: readonly [number, number]
): number => Math.min(Math.max(value, least), most);

/** After a drag by so many points right and down: the scene follows the finger. */
export function dragged(orbit: Orbit, right: number, down: number): Orbit {
  return {
    ...orbit,
    around: orbit.around + right * RADIANS_PER_POINT,
    above: clamp(orbit.above + down * RADIANS_PER_POINT, ABOVE),
  };
}

/** After a pinch that makes the train `scale` times as large. */
export function zoomed(orbit: Orbit, scale: number): Orbit {
  return scale > 0
    ? { ...orbit, metres: clamp(orbit.metres / scale, METRES) }
    : orbit;
}
