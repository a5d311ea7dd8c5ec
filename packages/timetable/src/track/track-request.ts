import type { LatLon } from '../common/geo';
import type { HopCounts, HopRef, Track } from './track';

/** The bundled rail lines come as one file per region. */
export type RailRegion = 'north-america' | 'europe' | 'australia';

export function railRegionAt(lon: number): RailRegion {
  if (lon < -30) return 'north-america';
  return lon < 75 ? 'europe' : 'australia';
}

/**
 * Gives a region's packed rail lines, or several sets of them, the best first.
 * Called only if some hop needs them.
 */
export type RailLoader = (
  region: RailRegion
) => Promise<Uint8Array | readonly Uint8Array[]>;

/** A sequence of stations that some trip calls at. */
export interface Itinerary {
  /** Indexes into the request's stations; at least two. */
  readonly stations: readonly number[];
  /** Index into the request's shapes, or -1. */
  readonly shape: number;
  /** The hops that are run quickly enough to prefer fast lines. */
  readonly fastHops?: readonly number[];
}

export interface TrackRequest {
  readonly stations: readonly LatLon[];
  readonly itineraries: readonly Itinerary[];
  /** Each shape's latitude and longitude pairs, in millionths of a degree. */
  readonly shapes: readonly Int32Array[];
  readonly loadRail: RailLoader;
}

export interface BuiltTrack {
  readonly track: Track;
  /** For each itinerary, the hop from each station to the next. */
  readonly hops: readonly (readonly HopRef[])[];
  readonly counts: HopCounts;
}
