import {
  type Dot,
  nameOfRun,
  nearestTrack,
  type Station,
  type Timetable,
} from '@train-timetable-map/timetable';

import {
  type Camera,
  type Frame,
  metresPerPoint,
  offsetOf,
  visibleCentreOf,
} from './camera';
import { LONGEST_CHOICE, type Selection, selectionOf } from './selection';

/** How far a tap may miss, in points: half of a thumb-sized target, and more. */
const TAP_RADIUS = 26;

/** Things less than this much further off than the nearest are as likely meant. */
const TIE_MARGIN = 7;

/** What a tap means, given the dots and the stations that are drawn. */
export function selectionAt(
  timetable: Timetable,
  tap: Camera,
  dots: readonly Dot[],
  stations: readonly Station[]
): Selection {
  const hits = [...dots.map((dot) => dot[0]!), ...stations]
    .map((thing) => ({ thing, miss: Math.hypot(...offsetOf(thing, tap)) }))
    .filter(({ miss }) => miss <= TAP_RADIUS)
    .sort((a, b) => a.miss - b.miss);
  const meant = hits
    .filter(({ miss }) => miss <= hits[0]!.miss + TIE_MARGIN)
    .slice(0, LONGEST_CHOICE)
    .map(({ thing }) => thing);
  return selectionOf(
    meant.flatMap((it) => ('run' in it ? nameOfRun(timetable, it.run) : [])),
    meant.flatMap((it) => ('run' in it ? [] : it.id))
  );
}

/** The track's nearest spot within reach of a tap. */
export function trackAt(timetable: Timetable, tap: Camera): Selection {
  const reach = TAP_RADIUS * metresPerPoint(tap.lat, tap.zoom);
  const place = nearestTrack(timetable, tap, reach);
  return place ? { kind: 'spot', place } : { kind: 'none' };
}

/** For those who cannot point: the spot nearest to the middle of the view. */
export function centralSpot(
  timetable: Timetable,
  camera: Camera,
  frame: Frame
): Selection {
  const centre = visibleCentreOf(camera, frame);
  const reach = frame.width * metresPerPoint(centre.lat, camera.zoom);
  const place = nearestTrack(timetable, centre, reach) ?? centre;
  return { kind: 'spot', place };
}
