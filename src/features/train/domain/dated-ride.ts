import {
  adjacentRun,
  type Day,
  leavingDay,
  localDay,
  type Snapshot,
  type Station,
  type Timetable,
  type TrainRun,
  trainRunOf,
} from '@train-timetable-map/timetable';

import {
  nameOfRide,
  type RideEnds,
  type RideName,
  type StopName,
} from '@/features/timetable/domain';
import { callOf, findRideStops } from '@/features/train-ui/domain';

interface DatedRide {
  readonly ride: RideName;
  /** The planned date at `station`: the user's first stop, or else the run's. */
  readonly day: Day;
  readonly station: Station;
}

export function datedRide(
  timetable: Timetable,
  run: TrainRun,
  ends: RideEnds
): DatedRide {
  const { boarding, alighting } = findRideStops(run, ends);
  const call = boarding
    ? callOf(boarding, 'dep')
    : alighting && callOf(alighting, 'arr');
  return {
    ride: nameOfRide(run, boarding, alighting),
    day: call
      ? localDay(call.station, call.time)
      : leavingDay(timetable, run.legs[0]!.run),
    station: (call ?? run.stops[0]!).station,
  };
}

/** The ends of a ride on `run`, moved to the same train's run of another day. */
function endsOnOtherDay(
  run: TrainRun,
  ends: RideEnds,
  other: TrainRun
): RideEnds {
  const startOf = ({ stops }: TrainRun): number =>
    callOf(stops[0]!, 'dep').time;
  const moved = (stop: StopName | undefined): StopName | undefined =>
    stop?.time
      ? { ...stop, time: stop.time + startOf(other) - startOf(run) }
      : stop;
  return { boarding: moved(ends.boarding), alighting: moved(ends.alighting) };
}

/** The same ride on the train's next or previous run. */
export function adjacentRide(
  snapshot: Snapshot,
  run: TrainRun,
  ends: RideEnds,
  step: 1 | -1
): DatedRide | undefined {
  const adjacent = adjacentRun(snapshot.timetable, run.legs[0]!.run, step);
  if (!adjacent) return undefined;
  const other = trainRunOf(snapshot, adjacent);
  return datedRide(snapshot.timetable, other, endsOnOtherDay(run, ends, other));
}
