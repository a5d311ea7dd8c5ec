import type { Coord, Coords } from '../geometry/polyline';

/** Where a path came from, the most trusted first. */
export const OWN_SHAPE = 0;
export const OTHER_SHAPE = 1;
export const RAIL_LINES = 2;
export const STRAIGHT = 3;

/** A part of a path that is all on known lines, or all invented. */
export interface Stretch {
  readonly coords: Coords;
  readonly isInvented: boolean;
}

/** The track from one call to the next. Patterns share paths by identity. */
export interface HopPath {
  /** `OWN_SHAPE`, `OTHER_SHAPE`, `RAIL_LINES` or `STRAIGHT`. */
  readonly sourceRank: number;
  /** Two points or more, in the order they are travelled. */
  readonly coords: Coords;
  /** The same line in parts. Without them, it is invented if it is straight. */
  readonly stretches?: readonly Stretch[];
  /** Its length over the rail lines before they were bent, which saves measuring. */
  readonly routedMetres?: number;
  /** The path that it is the reverse of. */
  readonly opposite?: HopPath;
  /** Its shape is detailed elsewhere, but has hardly a point between these stops. */
  readonly isGap?: boolean;
}

/** Stations are numbered by position, not by the feed's order. */
export interface TrackStation {
  readonly id: number;
  readonly coord: Coord;
}

/** A sequence of stations whose track is being built. */
export interface TrackPattern {
  readonly stations: readonly TrackStation[];
  /** The hops that prefer fast lines. */
  readonly fastHops?: readonly number[];
  /** From each station to the next; undefined until some track is found. */
  readonly paths: (HopPath | undefined)[];
}

/** Whether the hop has no track yet and leads somewhere. */
export const needsPath = (
  { stations, paths }: TrackPattern,
  hop: number
): boolean => !paths[hop] && stations[hop] !== stations[hop + 1];

/** Names an ordered pair of stations by a small number (Szudzik's pairing). */
export const pairKey = (
  { id: from }: TrackStation,
  { id: to }: TrackStation
): number => (from < to ? to * to + from : from * from + from + to);

/** The longest plausible path between stations, where the path is a guess. */
export const longestPath = (straight: number): number =>
  Math.max(2 * straight, straight + 5000);

/** Below this, both stations have merely fallen on the same end of a line. */
export const shortestPath = (straight: number): number =>
  Math.max(1, straight / 4);

/** The metres of track that a metre between station and track weighs. */
export const OFFSET_WEIGHT = 3;
