import { size, space } from '../../theme';

/** Room for the grip, a title block and a row of chips. */
const LOW_HEIGHT = 152;
const MIDDLE_SHARE = { usual: 0.48, tall: 0.64 } as const;

/** At its highest the sheet takes this share, whatever lies above it. */
const LEAST_HIGH_SHARE = 0.7;

/** The row of buttons on the sheet's top edge. */
export const FLOATING_HEIGHT = size.target + space.md;

/** What the middle height leaves clear above the buttons: a mark and its name. */
const LEAST_VIEW = 56;

interface Room {
  readonly height: number;
  /** What the status bar and the headroom take of it. */
  readonly top: number;
  readonly tall: boolean;
}

/** The low, middle and high heights, which always rise. */
export function sheetHeights({
  height,
  top,
  tall,
}: Room): [number, number, number] {
  const free = height - top;
  const wanted = height * (tall ? MIDDLE_SHARE.tall : MIDDLE_SHARE.usual);
  const middle = Math.min(wanted, free - LEAST_VIEW - FLOATING_HEIGHT);
  const high = Math.max(free - space.sm, height * LEAST_HIGH_SHARE);
  return [
    LOW_HEIGHT,
    Math.max(LOW_HEIGHT + 1, Math.round(middle)),
    Math.max(LOW_HEIGHT + 2, Math.round(high)),
  ];
}
