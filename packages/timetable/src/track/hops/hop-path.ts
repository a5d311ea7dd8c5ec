import type { Coords, Spot } from '../geometry/polyline';

/** Where a leg's track came from, the most trusted first. */
export const OWN_SHAPE = 0;
export const OTHER_SHAPE = 1;
export const RAIL_LINES = 2;
export const STRAIGHT = 3;

/** The track from one call to the next. Itineraries share legs by identity. */
export interface HopPath {
  readonly origin: number;
  /** Two points or more, in the order they are travelled. */
  readonly coords: Coords;
  /** Its shape is detailed elsewhere, but leaps from one stop to the next. */
  readonly isLeap?: boolean;
}

/** A station. Places are numbered by position, not by the feed's order. */
export interface TrackStation {
  readonly id: number;
  readonly spot: Spot;
}

/** An itinerary whose track is being laid. */
export interface TrackPattern {
  readonly places: readonly TrackStation[];
  /** From each place to the next; undefined until some track is found. */
  readonly legs: (HopPath | undefined)[];
}

const MAX_PLACES = 2 ** 24;

/** Names an ordered pair of places. */
export const pairKey = (from: TrackStation, to: TrackStation): number =>
  from.id * MAX_PLACES + to.id;

/** The longest believable path between stations, where the path is a guess. */
export const longestPath = (straight: number): number =>
  Math.max(2 * straight, straight + 5000);

/** Below this, both stations have merely fallen on the same end of a line. */
export const shortestPath = (straight: number): number =>
  Math.max(1, straight / 4);

/** The metres of track that a metre between station and track weighs. */
export const OFFSET_WEIGHT = 3;
