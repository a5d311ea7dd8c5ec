import { addTo, remember } from '../common/collections';
import { memoize } from '../common/memoize';
import type { Timetable } from '../format/timetable';
import { transferRulesAt } from '../format/transfer-rules';
import {
  SHORTEST_CHANGE,
  type TransferEnd,
  type TransferRule,
} from '../schedule/transfer-rule';

/** The least times for the changes at one station, from transfers.txt. */
export interface ChangeTimes {
  /** No change there needs less or more time than these. */
  readonly shortest: number;
  readonly longest: number;
  /** Names the rules' ends that fit a call; calls with equal names fare alike. */
  readonly endsOf: (trip: number, call: number) => string[];
  readonly between: (from: readonly string[], to: readonly string[]) => number;
}

const nameOf = ({ stopId, routeId, tripId }: TransferEnd): string =>
  `${stopId}\0${routeId}\0${tripId}`;

/** As GTFS ranks them, a trip outweighs two routes; and a route two stops. */
const weightOf = ({ stopId, routeId, tripId }: TransferEnd): number =>
  (tripId ? 9 : 0) + (routeId ? 3 : 0) + (stopId ? 1 : 0);

const specificityOf = ({ from, to }: TransferRule): number =>
  weightOf(from) + weightOf(to);

/** The more specific rule holds, and of equals the stricter. */
const overrules = (a: TransferRule, b: TransferRule | undefined): boolean =>
  !b || (specificityOf(a) - specificityOf(b) || a.seconds - b.seconds) > 0;

function indexRules(timetable: Timetable, station: number): ChangeTimes {
  const { labelStop, tripLabels, tripRouteId } = timetable.columns;
  const { sourceId, sourceTrip, sourceTrips } = timetable.columns;
  const rules = transferRulesAt(timetable, station);
  const byEnds = new Map<string, Map<string, TransferRule>>();
  for (const rule of rules) {
    const byTo = remember(byEnds, nameOf(rule.from), () => new Map());
    const to = nameOf(rule.to);
    if (overrules(rule, byTo.get(to))) byTo.set(to, rule);
  }
  const ends = rules.flatMap(({ from, to }) => [from, to]);
  const names = new Set(ends.map(nameOf));
  const tripIds = new Map<number, string[]>();
  for (const id of new Set(ends.map(({ tripId }) => tripId))) {
    const source = id ? timetable.lookUp(sourceId, id) : -1;
    if (source < 0) continue;
    sourceTrip
      .subarray(sourceTrips[source], sourceTrips[source + 1])
      .forEach((trip) => addTo(tripIds, trip, id));
  }
  const least = rules.some((rule) => specificityOf(rule) === 0)
    ? rules.reduce((min, { seconds }) => Math.min(min, seconds), Infinity)
    : 0;

  return {
    shortest: Math.max(SHORTEST_CHANGE, least),
    endsOf(trip, call) {
      const routeId = timetable.text(tripRouteId[trip]!);
      const trains = [
        { routeId: '', tripId: '' },
        { routeId, tripId: '' },
        ...(tripIds.get(trip) ?? []).map((tripId) => ({ routeId: '', tripId })),
      ];
      return ['', timetable.text(labelStop[tripLabels[trip]! + call]!)]
        .flatMap((stopId) => trains.map((ids) => nameOf({ ...ids, stopId })))
        .filter((name) => names.has(name));
    },
    between(from, to) {
      let holds: TransferRule | undefined;
      for (const arriving of from) {
        for (const leaving of to) {
          const rule = byEnds.get(arriving)?.get(leaving);
          if (rule && overrules(rule, holds)) holds = rule;
        }
      }
      return Math.max(SHORTEST_CHANGE, holds?.seconds ?? 0);
    },
    longest: rules.reduce((max, { seconds }) => Math.max(max, seconds), 0),
  };
}

const indexesOf = memoize((_: Timetable) => new Map<number, ChangeTimes>());

/** Undefined where every change takes `SHORTEST_CHANGE`. */
export function changeTimesAt(
  timetable: Timetable,
  station: number
): ChangeTimes | undefined {
  const { stationTransfers } = timetable.columns;
  return stationTransfers[station] === stationTransfers[station + 1]
    ? undefined
    : remember(indexesOf(timetable), station, () =>
        indexRules(timetable, station)
      );
}
