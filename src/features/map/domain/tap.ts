import {
  type Dot,
  nameOfRun,
  type Station,
  type Timetable,
} from '@train-timetable-map/timetable';

import { type Camera, offsetOf } from './camera';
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
