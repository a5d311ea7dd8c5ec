/** The timetable's answers in a form that is short to assert. */
import {
  type BoardKind,
  formatDay,
  positionsAt,
  type Snapshot,
  type Timetable,
  trainOf,
  wallClock,
} from '@train-timetable-map/timetable';

import { callsAt } from '../packages/timetable/src/queries/board/station-calls';
import { epochOf } from './live-builder';

export const planned = (timetable: Timetable): Snapshot => ({
  timetable,
  live: null,
});

export function boardAt(
  snapshot: Snapshot,
  id: string,
  at: string,
  { kind = 'departures' as BoardKind, hours = 24 } = {}
) {
  const station = snapshot.timetable.findStation(id)!;
  const from = epochOf(at);
  const query = { station, kind, from, until: from + hours * 3600 };
  return callsAt(snapshot, query).map((call) => ({
    ...call,
    number: trainOf(snapshot.timetable, call.run.trip).number,
    serviceDate: formatDay(call.run.day),
    local: new Date(wallClock(station, call.time) * 1000)
      .toISOString()
      .slice(0, 16),
  }));
}

export function trainsAt(snapshot: Snapshot, at: string) {
  return positionsAt(snapshot, epochOf(at)).map((position) => ({
    ...position,
    number: trainOf(snapshot.timetable, position.run.trip).number,
    serviceDate: formatDay(position.run.day),
    km: Math.round(position.shapeDist / 100) / 10,
  }));
}
