import * as z from 'zod';

import { callCountOf, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import { findRun } from '../queries/trains';
import type { Snapshot } from '../realtime/live-data';
import { type Connection, connectionOf, type RunSegment } from './connection';

/** A leg as `Connection.id` names it. */
const legName = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  z.int(),
  z.string(),
  z.int(),
  z.boolean(),
]);

function readId(id: string): z.infer<typeof legName>[] {
  try {
    return z.array(legName).parse(JSON.parse(id));
  } catch {
    return [];
  }
}

/** The trip's call at the station that is nearest to `was`, or -1. */
function callAt(
  timetable: Timetable,
  trip: number,
  stationId: string,
  was: number
): number {
  let best = -1;
  for (let call = 0; call < callCountOf(timetable, trip); call++) {
    if (stationAt(timetable, trip, call).id !== stationId) continue;
    if (best < 0 || Math.abs(call - was) < Math.abs(best - was)) best = call;
  }
  return best;
}

/** The connection of that id with today's times, if its trains still run. */
export function findConnection(
  snapshot: Snapshot,
  id: string
): Connection | undefined {
  const { timetable } = snapshot;
  const segments: RunSegment[] = [];
  for (const name of readId(id)) {
    const [trainId, serviceDate, from, fromWas, to, toWas, staysAboard] = name;
    const run = findRun(timetable, { trainId, serviceDate });
    if (!run) return undefined;
    const fromCall = callAt(timetable, run.trip, from, fromWas);
    const toCall = callAt(timetable, run.trip, to, toWas);
    if (fromCall < 0 || toCall <= fromCall) return undefined;
    segments.push({ run, fromCall, toCall, staysAboard });
  }
  return segments[0]?.staysAboard === false
    ? connectionOf(snapshot, segments)
    : undefined;
}
