import type { StopTime, TrainRun } from '@train-timetable-map/timetable';

import {
  nameOfRide,
  type RideEnds,
  type RideName,
} from '@/features/timetable/domain';
import {
  type ByEnd,
  findRideStops,
  type RideEnd,
} from '@/features/train-ui/domain';

/** Sets one end, and drops the other if it would lie on the wrong side. */
export function withRideStop(
  { stops }: TrainRun,
  chosen: ByEnd<StopTime>,
  end: RideEnd,
  stop: StopTime
): ByEnd<StopTime> {
  const both = { ...chosen, [end]: stop };
  const { boarding, alighting } = both;
  const isBackwards =
    boarding &&
    alighting &&
    stops.indexOf(boarding) >= stops.indexOf(alighting);
  return isBackwards ? { [end]: stop } : both;
}

/** The run, with those of the ends that it has. */
export function rideOn(run: TrainRun, ends: RideEnds): RideName {
  const { boarding, alighting } = findRideStops(run, ends);
  return nameOfRide(run, boarding, alighting);
}
