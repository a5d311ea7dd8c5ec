import type { Day, StopTime, TrainRun } from '@train-timetable-map/timetable';
import { useMemo } from 'react';

import { useFollowOf, useFollows } from '@/features/follow';
import { useSnapshot } from '@/features/timetable';
import {
  nameOfRide,
  type RideEnds,
  type RideName,
} from '@/features/timetable/domain';
import { type ByEnd, findRideStops } from '@/features/train-ui/domain';

import { datedRide } from '../../domain/dated-ride';

export interface MyStops {
  /** As the link names them, or else the follow. The run may lack them. */
  readonly ends: RideEnds;
  readonly stops: ByEnd<StopTime>;
  /** For links to this run with these stops. */
  readonly ride: RideName;
  /** The run's date at the user's stop, from which day marks count. */
  readonly day: Day;
  /** Changes the link, and the follow if there is one. */
  readonly choose: (stops: ByEnd<StopTime>) => void;
}

export function useMyStops(
  trainRun: TrainRun,
  linked: RideEnds,
  onSwitchRun: (ride: RideName) => void
): MyStops {
  const follows = useFollows();
  const follow = useFollowOf(trainRun);
  const ends =
    linked.boarding || linked.alighting ? linked : (follow ?? linked);
  const stops = useMemo(() => findRideStops(trainRun, ends), [trainRun, ends]);
  const { ride, day } = datedRide(useSnapshot().timetable, trainRun, ends);
  return {
    ends,
    stops,
    ride,
    day,
    choose({ boarding, alighting }) {
      const chosen = nameOfRide(trainRun, boarding, alighting);
      if (follow) void follows.setStops(follow, trainRun, chosen);
      onSwitchRun(chosen);
    },
  };
}
