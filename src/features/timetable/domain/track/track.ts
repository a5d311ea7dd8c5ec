import type { LatLon } from '@/core/geo';
import { RADIANS_PER_DEGREE } from '@/core/geo';

import type { Sections } from '../packed/sections';

/** The track is a set of hops: polylines from one station to the next. */
export const TRACK_LAYOUT = {
  /** Per hop and one more: its first point. A hop has two points or more. */
  hopPoints: Uint32Array,
  /** Per hop: an index into `HOP_SOURCES`. */
  hopSource: Uint8Array,
  /** Per point: latitude, then longitude, in millionths of a degree. */
  pointCoords: Int32Array,
  /** Per point: metres from its hop's start. */
  pointMetres: Float32Array,
} as const;

export type Track = Sections<typeof TRACK_LAYOUT>;

/** Twice a hop's index, plus one if it is travelled from its end. */
export type HopRef = number;

export const HOP_SOURCES = ['shape', 'routed', 'approximate'] as const;

/** Distinct pairs of consecutive stations, by where their track came from. */
export type HopCounts = Readonly<Record<(typeof HOP_SOURCES)[number], number>>;

export const MICRODEGREES = 1e6;

export interface TrackPoint extends LatLon {
  /** Degrees clockwise from north, in [0, 360). */
  readonly heading: number;
}

export function hopLength(track: Track, ref: HopRef): number {
  return track.pointMetres[track.hopPoints[(ref >> 1) + 1]! - 1]!;
}

/** Whether the hop is a straight line for want of any track. */
export function isApproximate(track: Track, ref: HopRef): boolean {
  return HOP_SOURCES[track.hopSource[ref >> 1]!] === 'approximate';
}

/** The place `metres` into the hop, facing the way it is travelled. */
export function pointOnHop(
  track: Track,
  ref: HopRef,
  metres: number
): TrackPoint {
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
  return { lat, lon, heading: (bearing + (reversed ? 540 : 360)) % 360 };
}

/** Calls `visit` for each point of the hop, in the order it is travelled. */
export function walkHop(
  track: Track,
  ref: HopRef,
  visit: (lat: number, lon: number, metres: number) => void
): void {
  const first = track.hopPoints[ref >> 1]!;
  const last = track.hopPoints[(ref >> 1) + 1]! - 1;
  const reversed = (ref & 1) === 1;
  for (let step = 0; step <= last - first; step++) {
    const point = reversed ? last - step : first + step;
    const metres = track.pointMetres[point]!;
    visit(
      track.pointCoords[point * 2]! / MICRODEGREES,
      track.pointCoords[point * 2 + 1]! / MICRODEGREES,
      reversed ? track.pointMetres[last]! - metres : metres
    );
  }
}
