export interface Tap {
  readonly x: number;
  readonly y: number;
  readonly timeMs: number;
  /** The system's own count of clicks in a row, where it keeps one. */
  readonly count?: number;
}

/** From the end of one tap to the end of the next. */
const DOUBLE_TAP_MS = 400;

/** How far apart the two halves of a double tap land, in points. */
const DOUBLE_TAP_RADIUS = 24;

/** Shared by all controls, as a first tap often puts another under the finger. */
let last: { readonly tap: Tap; readonly repeats: boolean } | null = null;

function isSecondHalf({ x, y, timeMs, count }: Tap): boolean {
  if (count === 1) return false;
  if (count === 2) return true;
  return (
    last !== null &&
    timeMs - last.tap.timeMs < DOUBLE_TAP_MS &&
    Math.hypot(x - last.tap.x, y - last.tap.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Whether a tap should act. The second half of a double tap does not, unless
 * both halves fall on a control that `repeats`. A press by a key or a screen
 * reader is no tap, and always acts.
 */
export function acceptTap(tap: Tap | null, repeats = false): boolean {
  if (tap && isSecondHalf(tap) && !(repeats && last?.repeats)) return false;
  last = tap && { tap, repeats };
  return true;
}
