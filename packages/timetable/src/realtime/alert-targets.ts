/** Finds the trains and stations that alerts name. */
import { addTo } from '../common/collections';
import type { Timetable } from '../format/timetable';
import { isRailType } from '../schedule/route-type';
import { type Day, parseDay } from '../time/days';
import { stopNamed } from './match-call';
import { startingAt, tripsWithId, tripsWithStem } from './match-run';
import type { ServiceAlert } from './read-alerts';
import { isOtherRoute } from './routes';

/** What one informed_entity names. All that it gives must fit. */
export interface AlertTarget {
  readonly alert: ServiceAlert;
  readonly agencyId?: string;
  readonly routeId?: string;
  readonly trips?: readonly number[];
  readonly day: Day | null;
  readonly station?: number;
}

export interface AlertTargets {
  /** Those that name trips, by `tripTrain`. */
  readonly byTrain: ReadonlyMap<number, readonly AlertTarget[]>;
  readonly byStation: ReadonlyMap<number, readonly AlertTarget[]>;
  /** Those that name a route but no trip. */
  readonly byRoute: ReadonlyMap<string, readonly AlertTarget[]>;
  /** Those for a whole agency, or for all trains. */
  readonly general: readonly AlertTarget[];
}

function targetsOf(timetable: Timetable, alert: ServiceAlert): AlertTarget[] {
  return alert.informedEntities.flatMap((entity): AlertTarget | [] => {
    const { routeType, stopId, trip = {} } = entity;
    const agencyId = entity.agencyId?.trim() || undefined;
    const routeId = (entity.routeId || trip.routeId)?.trim() || undefined;
    if (routeType !== undefined && !isRailType(routeType)) return [];
    if (!(agencyId || routeId || routeType || stopId || trip.tripId)) return [];
    const station = timetable.columns.stopStation[stopNamed(timetable, stopId)];
    if (stopId && station === undefined) return [];
    const day = parseDay(trip.startDate ?? '');
    if (!trip.tripId) {
      return isOtherRoute(timetable, routeId)
        ? []
        : { alert, agencyId, routeId, day, station };
    }
    const named = [
      ...tripsWithId(timetable, trip.tripId),
      ...tripsWithStem(timetable, trip.tripId),
    ];
    const trips = startingAt(timetable, named, trip.startTime);
    return trips.length > 0 ? { alert, trips, day, station } : [];
  });
}

export function indexAlerts(
  timetable: Timetable,
  alerts: readonly ServiceAlert[]
): AlertTargets {
  const byTrain = new Map<number, AlertTarget[]>();
  const byStation = new Map<number, AlertTarget[]>();
  const byRoute = new Map<string, AlertTarget[]>();
  const general: AlertTarget[] = [];
  for (const target of alerts.flatMap((it) => targetsOf(timetable, it))) {
    const { trips, routeId, station } = target;
    for (const trip of trips ?? [])
      addTo(byTrain, timetable.columns.tripTrain[trip]!, target);
    if (routeId) addTo(byRoute, routeId, target);
    if (station !== undefined) addTo(byStation, station, target);
    else if (!trips && !routeId) general.push(target);
  }
  return { byTrain, byStation, byRoute, general };
}
