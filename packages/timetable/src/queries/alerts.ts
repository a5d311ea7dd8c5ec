import { DAY, HOUR } from '../common/clock';
import { isInBounds } from '../common/geo';
import { memoize } from '../common/memoize';
import { endOf, type Run } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import {
  type AlertTarget,
  type AlertTargets,
  indexAlerts,
} from '../realtime/alert-targets';
import type { Snapshot } from '../realtime/live-data';
import type { ServiceAlert } from '../realtime/read-alerts';
import type { TrainRun } from './train-run';

/** An alert without dates is about the present, not about next week's trains. */
const UNDATED_REACH = DAY;

/** A board also shows the alerts that begin this soon. */
const BOARD_REACH = 3 * HOUR;

const indexOf = memoize((alerts: readonly ServiceAlert[]) =>
  memoize((timetable: Timetable) => indexAlerts(timetable, alerts))
);

const indexesOf = ({ timetable, live, alerts }: Snapshot): AlertTargets[] =>
  [alerts, live?.alerts].flatMap((list) =>
    list?.length ? indexOf(list)(timetable) : []
  );

function isActive(
  { alert, day }: AlertTarget,
  from: number,
  until: number
): boolean {
  const { activePeriods, timestamp } = alert;
  return activePeriods.length === 0
    ? day !== null ||
        (from < timestamp + UNDATED_REACH && until > timestamp - UNDATED_REACH)
    : activePeriods.some(
        ({ start = 0, end }) => start <= until && (!end || from < end)
      );
}

const covers = ({ alert }: AlertTarget, station: Station): boolean =>
  !alert.bounds || isInBounds(station, alert.bounds);

function isOfAgency(
  timetable: Timetable,
  { agencyId }: AlertTarget,
  trip: number
): boolean {
  return (
    !agencyId ||
    timetable.text(timetable.columns.tripAgencyId[trip] ?? 0) === agencyId
  );
}

/** The alerts that name the train, its route or its agency while it runs. */
export function alertsForTrain(
  snapshot: Snapshot,
  { legs, stops }: TrainRun
): ServiceAlert[] {
  const { timetable } = snapshot;
  const { tripRouteId, tripTrain } = timetable.columns;
  const [first, last] = [legs[0]!.run, legs.at(-1)!.run];
  const from = timetable.startOf(first.trip, first.day);
  const until = endOf(timetable, last) + (stops.at(-1)?.arrDelaySec ?? 0);
  const targetsOf = ({ trip, day }: Run): AlertTarget[] =>
    indexesOf(snapshot)
      .flatMap(({ byTrain, byRoute, general }) => [
        ...(byTrain.get(tripTrain[trip]!) ?? []),
        ...(byRoute.get(timetable.text(tripRouteId[trip] ?? 0)) ?? []),
        ...general,
      ])
      .filter(
        (target) =>
          (target.day ?? day) === day &&
          isOfAgency(timetable, target, trip) &&
          isActive(target, from, until) &&
          stops.some(
            ({ station }) =>
              (target.station ?? station.index) === station.index &&
              covers(target, station)
          )
      );
  return [
    ...new Set(
      legs.flatMap(({ run }) => targetsOf(run)).map(({ alert }) => alert)
    ),
  ];
}

function someTripAt(
  { columns }: Timetable,
  { index }: Station,
  fits: (trip: number) => boolean
): boolean {
  const { callPattern, patternTrips, stationCall, stationCalls } = columns;
  return stationCall
    .subarray(stationCalls[index], stationCalls[index + 1])
    .some((call) => {
      const end = patternTrips[callPattern[call]! + 1]!;
      for (let trip = patternTrips[callPattern[call]!]!; trip < end; trip++) {
        if (fits(trip)) return true;
      }
      return false;
    });
}

/** The alerts that name the station, or an agency that serves it, in the span. */
export function alertsForStation(
  snapshot: Snapshot,
  station: Station,
  from: number,
  until = from + BOARD_REACH
): ServiceAlert[] {
  const { timetable, live } = snapshot;
  const runsInSpan = ({ trips, day }: AlertTarget): boolean =>
    !trips ||
    day === null ||
    trips.some(
      (trip) =>
        timetable.runsOn(trip, day) &&
        timetable.startOf(trip, day) <= until &&
        endOf(timetable, { trip, day }) + (live?.mostDelay ?? 0) >= from
    );
  const targets = indexesOf(snapshot)
    .flatMap(({ byStation, general }) => [
      ...(byStation.get(station.index) ?? []),
      ...general,
    ])
    .filter(
      (target) =>
        covers(target, station) &&
        isActive(target, from, until) &&
        runsInSpan(target) &&
        someTripAt(timetable, station, (trip) =>
          isOfAgency(timetable, target, trip)
        )
    );
  return [...new Set(targets.map(({ alert }) => alert))];
}
