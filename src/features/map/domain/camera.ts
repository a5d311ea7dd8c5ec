import {
  type Bounds,
  latitudeAt,
  type LatLon,
  METRES_PER_DEGREE,
  northing,
  RADIANS_PER_DEGREE,
} from '@train-timetable-map/timetable';

import { ZOOM } from './zooms';

/** The place in the middle of the whole map. North is always up. */
export interface Camera extends LatLon {
  readonly zoom: number;
}

/** The map's size, and how far panels cover it from each edge, in points. */
export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly top: number;
  readonly bottom: number;
  readonly left: number;
}

/** Room left around what the camera fits. */
const MARGIN = 16;

/** Web Mercator, with MapLibre's world of 512 points at zoom 0. */
const worldSize = (zoom: number): number => 512 * 2 ** zoom;

function project({ lat, lon }: LatLon, zoom: number): [number, number] {
  const scale = worldSize(zoom) / 360;
  return [lon * scale, -northing(lat) * scale];
}

function unproject(x: number, y: number, zoom: number): LatLon {
  const scale = worldSize(zoom) / 360;
  return { lat: latitudeAt(-y / scale), lon: x / scale };
}

export const metresPerPoint = (lat: number, zoom: number): number =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) /
  worldSize(zoom);

/** How far right of and below the camera's centre a place is drawn. */
export function offsetOf(place: LatLon, camera: Camera): [number, number] {
  const scale = worldSize(camera.zoom) / 360;
  return [
    (place.lon - camera.lon) * scale,
    (northing(camera.lat) - northing(place.lat)) * scale,
  ];
}

function placeAt(camera: Camera, right: number, down: number): LatLon {
  const [x, y] = project(camera, camera.zoom);
  return unproject(x + right, y + down, camera.zoom);
}

/** Puts a place in the middle of what the panels leave clear. */
export function cameraOn(place: LatLon, zoom: number, frame: Frame): Camera {
  const level = Math.min(Math.max(zoom, ZOOM.least), ZOOM.most);
  const on = { lat: place.lat, lon: place.lon, zoom: level };
  const centre = placeAt(on, -frame.left / 2, (frame.bottom - frame.top) / 2);
  return { ...centre, zoom: level };
}

/** The place in the middle of what the panels leave clear. */
export const visibleCentreOf = (camera: Camera, frame: Frame): LatLon =>
  placeAt(camera, frame.left / 2, (frame.top - frame.bottom) / 2);

/** Fits bounds into what the panels leave clear, no nearer than `closest`. */
export function cameraOver(
  [west, south, east, north]: Bounds,
  frame: Frame,
  closest: number = ZOOM.town,
  margin = MARGIN
): Camera {
  const [left, top] = project({ lat: north, lon: west }, 0);
  const [right, bottom] = project({ lat: south, lon: east }, 0);
  const room = (length: number): number =>
    Math.max(length - 2 * margin, margin);
  const scale = Math.min(
    room(frame.width - frame.left) / (right - left),
    room(frame.height - frame.top - frame.bottom) / (bottom - top)
  );
  const middle = unproject((left + right) / 2, (top + bottom) / 2, 0);
  return cameraOn(middle, Math.min(Math.log2(scale), closest), frame);
}

/** What the camera shows, grown `times` times in width and height. */
export function boundsInView(camera: Camera, frame: Frame, times = 1): Bounds {
  const across = (frame.width / 2) * times;
  const down = (frame.height / 2) * times;
  const southWest = placeAt(camera, -across, down);
  const northEast = placeAt(camera, across, -down);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

export const contains = (outer: Bounds, inner: Bounds): boolean =>
  outer[0] <= inner[0] &&
  outer[1] <= inner[1] &&
  outer[2] >= inner[2] &&
  outer[3] >= inner[3];

export function isInView(place: LatLon, camera: Camera, frame: Frame): boolean {
  const [x, y] = offsetOf(place, camera);
  return Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2;
}

export function boundsAround(places: readonly LatLon[]): Bounds {
  const lons = places.map(({ lon }) => lon);
  const lats = places.map(({ lat }) => lat);
  return [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];
}
