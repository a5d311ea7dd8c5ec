import {
  type Bounds,
  type Timetable,
  trainOf,
} from '@train-timetable-map/timetable';

import { cameraOver, type Frame } from './camera';
import type { TrainFilter } from './train-filter';
import { ZOOM } from './zooms';

/** The whole zoom levels from which trains show more of themselves. */
export interface DotZooms {
  readonly mainLabels: number;
  /** Further out, local trains are specks. */
  readonly localDots: number;
  readonly localLabels: number;
}

export const AT_EVERY_ZOOM: DotZooms = {
  mainLabels: 0,
  localDots: 0,
  localLabels: 0,
};

const PHONE: Frame = { width: 390, height: 520, top: 0, bottom: 0, left: 0 };

/** From the whole country on a phone to a region of it. */
const REGION_LEVELS = 3;

/** Enough to tell whether a timetable has main-line trains to speak of. */
const SAMPLED_TRIPS = 200;

function hasMainLine(timetable: Timetable): boolean {
  const step = Math.ceil(timetable.tripCount / SAMPLED_TRIPS);
  for (let trip = 0; trip < timetable.tripCount; trip += step) {
    if (trainOf(timetable, trip).isMainLine) return true;
  }
  return false;
}

/**
 * "Zoomed out" depends on the country: zoom 6 shows all of Belgium, but only
 * one American state. Trains that were asked for are never specks.
 */
export function dotZoomsFor(
  timetable: Timetable,
  country: Bounds,
  filter: TrainFilter | null
): DotZooms {
  if (filter?.by === 'routeName') return AT_EVERY_ZOOM;
  const region = Math.min(
    Math.round(cameraOver(country, PHONE).zoom) + REGION_LEVELS,
    ZOOM.stations
  );
  const mainLabels = region - 1;
  return filter || !hasMainLine(timetable)
    ? { mainLabels, localDots: 0, localLabels: mainLabels }
    : { mainLabels, localDots: region, localLabels: region };
}
