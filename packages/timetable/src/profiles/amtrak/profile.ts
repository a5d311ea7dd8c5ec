import { lineOf, train, unpadded } from '../naming';
import type { Profile } from '../profile';
import { correctClockChanges } from './clock-changes';
import { correctZonesAndTimes } from './corrections';
import { labelAmtrakStation } from './station-names';

export const AMTRAK_PROFILE: Profile = {
  isTrainRoute: ({ agency, longName }) =>
    /^amtrak$/i.test(agency) && !/thruway/i.test(longName),
  nameTrain: (trip, route) =>
    train(route.longName || lineOf(route), unpadded(trip('trip_short_name'))),
  labelStation: (station) => ({
    ...labelAmtrakStation(station),
    code: station.id,
  }),
  codeTellsApart: true,
  correctTrips: correctZonesAndTimes,
  correctRuns: correctClockChanges,
  topKmh: 200,
};
