import { type LatLon, RADIANS_PER_DEGREE } from '../common/geo';
import type { Sections } from '../common/sections';

/**
 * The track is a set of hops: polylines from one station to the next. After
 * them come pieces of hops, which no train runs on and only the map draws.
 */
export const TRACK_LAYOUT = {
  /** Per hop and one more: its first point. A hop has two points or more. */
  hopPoints: Uint32Array,
  /** Per hop: an index into `HOP_SOURCES`. */
  hopSource: Uint8Array,
  /** Per hop: 1 if the map draws it, 0 if other hops cover it. */
  hopDrawn: Uint8Array,
  /** Per hop: west, south, east and north, in millionths of a degree. */
  hopBoxes: Int32Array,
  /** Per point: latitude, then longitude, in millionths of a degree. */
  pointCoords: Int32Array,
  /** Per point: metres from its hop's start. */
  pointMetres: Float32Array,
  /** Per point: the tolerance in metres from which it can be left out. */
  pointSignificance: Uint16Array,
  /** Per point: 1 if the segment from it (or, at a hop's end, to it) is invented. */
  pointInvented: Uint8Array,
} as const;

export type Track = Sections<typeof TRACK_LAYOUT>;

/** Twice a hop's index, plus one if it is travelled from its end. */
export type HopRef = number;

export const HOP_SOURCES = ['shape', 'routed', 'approximate'] as const;

/** Distinct pairs of consecutive stations, by where their track came from. */
export type HopCounts = Readonly<Record<(typeof HOP_SOURCES)[number], number>>;

export const MICRODEGREES = 1e6;

/** The significance of a hop's ends, which are never left out. */
export const END_SIGNIFICANCE = 0xffff;

/** The significance up to which points are left out at a tolerance. */
export function significanceFor(toleranceMetres: number): number {
  return Math.min(toleranceMetres, END_SIGNIFICANCE - 1);
}

export interface TrackPoint extends LatLon {
  /** Degrees clockwise from north, in [0, 360). */
  readonly heading: number;
}

export function hopLength(track: Track, ref: HopRef): number {
  return track.pointMetres[track.hopPoints[(ref >> 1) + 1]! - 1]!;
}

/** Whether most of the hop is invented, for want of any track. */
export function isApproximate(track: Track, ref: HopRef): boolean {
  return HOP_SOURCES[track.hopSource[ref >> 1]!] === 'approximate';
}

/** `pointInvented` for track that was stored before hops had invented parts. */
export function inventedWholeHops({
  hopPoints,
  hopSource,
  pointMetres,
}: Omit<Track, 'pointInvented'>): Uint8Array {
  const pointInvented = new Uint8Array(pointMetres.length);
  hopSource.forEach((source, hop) => {
    if (HOP_SOURCES[source] !== 'approximate') return;
    pointInvented.fill(1, hopPoints[hop], hopPoints[hop + 1]);
  });
  return pointInvented;
}

/** The place `metres` into the hop, facing the way it is travelled. */
export function pointOnHop(
  track: Track,
  ref: HopRef,
  metres: number
): TrackPoint & { readonly approximate: boolean } {
  const { hopPoints, pointCoords, pointMetres } = track;
  const reversed = (ref & 1) === 1;
  let low = hopPoints[ref >> 1]!;
  let high = hopPoints[(ref >> 1) + 1]! - 1;
  const target = reversed ? pointMetres[high]! - metres : metres;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (pointMetres[middle]! <= target) low = middle;
    else high = middle;
  }
  const span = pointMetres[high]! - pointMetres[low]!;
  const share = span > 0 ? (target - pointMetres[low]!) / span : 0;
  const north = pointCoords[high * 2]! - pointCoords[low * 2]!;
  const east = pointCoords[high * 2 + 1]! - pointCoords[low * 2 + 1]!;
  const lat = (pointCoords[low * 2]! + north * share) / MICRODEGREES;
  const lon = (pointCoords[low * 2 + 1]! + east * share) / MICRODEGREES;
  const bearing =
    Math.atan2(east * Math.cos(lat * RADIANS_PER_DEGREE), north) /
    RADIANS_PER_DEGREE;
  return {
    lat,
    lon,
    heading: (bearing + (reversed ? 540 : 360)) % 360,
    approximate: track.pointInvented[low] === 1,
  };
}

/**
 * Calls `visit` for each point of the hop, in the order it is travelled. With
 * a tolerance, only for its ends and the points needed to stay that near it.
 * `isInvented` tells of the way to the point, or from it if it is the first.
 */
export function walkHop(
  track: Track,
  ref: HopRef,
  visit: (
    lat: number,
    lon: number,
    metres: number,
    isInvented: boolean
  ) => void,
  toleranceMetres = 0
): void {
  const threshold = significanceFor(toleranceMetres);
  const first = track.hopPoints[ref >> 1]!;
  const last = track.hopPoints[(ref >> 1) + 1]! - 1;
  const reversed = (ref & 1) === 1;
  for (let step = 0; step <= last - first; step++) {
    const point = reversed ? last - step : first + step;
    if (track.pointSignificance[point]! <= threshold) continue;
    const metres = track.pointMetres[point]!;
    visit(
      track.pointCoords[point * 2]! / MICRODEGREES,
      track.pointCoords[point * 2 + 1]! / MICRODEGREES,
      reversed ? track.pointMetres[last]! - metres : metres,
      track.pointInvented[reversed || step === 0 ? point : point - 1] === 1
    );
  }
}
