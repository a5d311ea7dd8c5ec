import { addTo } from '../common/collections';
import { linkedRuns } from '../format/linked-runs';
import { type Run, runKey } from '../format/run';
import type { Timetable } from '../format/timetable';
import { parseDay } from '../time/days';
import { divertedRun, duplicatedRun, newRun } from './added-runs';
import type { LiveRun } from './live-data';
import { matchCall, stopNamed } from './match-call';
import { matchByNumber } from './match-number';
import { matchRun, parseStartTime } from './match-run';
import {
  TRIP_ADDED,
  TRIP_CANCELED,
  TRIP_DELETED,
  TRIP_DUPLICATED,
  TRIP_NEW,
  TRIP_REPLACEMENT,
  type TripUpdate,
} from './trip-updates';

export interface MatchedUpdate {
  readonly run: Run;
  readonly update: TripUpdate;
}

interface Matches {
  readonly planned: MatchedUpdate[];
  readonly added: LiveRun[];
  readonly unmatched: TripUpdate[];
}

export const hasNoRailStop = (
  timetable: Timetable,
  { stops }: TripUpdate
): boolean =>
  stops.length > 0 &&
  stops.every(({ stopId }) => stopId && stopNamed(timetable, stopId) < 0);

export const addsTrain = ({ relationship }: TripUpdate): boolean =>
  relationship === TRIP_ADDED ||
  relationship === TRIP_NEW ||
  relationship === TRIP_DUPLICATED;

/** An added train is a planned one once the timetable has caught up with it. */
function matchById(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number
): Run | undefined {
  if (update.relationship === TRIP_DUPLICATED) return undefined;
  const run = matchRun(timetable, update, timestamp);
  const isCopy =
    run &&
    addsTrain(update) &&
    update.startTime &&
    parseStartTime(update.startTime) !== timetable.columns.tripStart[run.trip];
  return isCopy ? undefined : run;
}

function unplannedRun(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number,
  known: readonly LiveRun[] = []
): LiveRun | undefined {
  const earlier = known.find(
    ({ run }) => run.day === (parseDay(update.startDate ?? '') ?? run.day)
  );
  switch (update.relationship) {
    case TRIP_DUPLICATED:
      return duplicatedRun(timetable, update, timestamp);
    case TRIP_NEW:
    case TRIP_ADDED:
      // Before DUPLICATED existed, ADDED also stood for it.
      return (
        newRun(timetable, update, timestamp, earlier) ??
        duplicatedRun(timetable, update, timestamp)
      );
    case TRIP_CANCELED:
      return earlier && { run: earlier.run, update };
    default:
      return undefined;
  }
}

/**
 * Poland diverts a train of several legs by giving the first one the whole way
 * and cancelling the rest. These are that rest.
 */
function absorbedLegs(
  timetable: Timetable,
  byRun: ReadonlyMap<number, MatchedUpdate>,
  { run, update }: MatchedUpdate
): Run[] {
  const legs: Run[] = [];
  const isAbsorbed = ({ trip, day }: Run): boolean =>
    byRun.get(runKey(timetable, trip, day))?.update.relationship ===
      TRIP_CANCELED &&
    !legs.some((leg) => leg.trip === trip) &&
    update.stops.some(
      ({ stopId }) =>
        matchCall(timetable, trip, { stopId }, 0) > 0 &&
        matchCall(timetable, run.trip, { stopId }, 0) < 0
    );
  for (
    let leg: Run | undefined = run;
    (leg = linkedRuns(timetable, leg, 'onward').find(isAbsorbed));
  ) {
    legs.push(leg);
  }
  return legs;
}

/** Takes the diverted trains out of `byRun`, and gives the runs that replace them. */
function takeDiverted(
  timetable: Timetable,
  byRun: Map<number, MatchedUpdate>,
  timestamp: number
): LiveRun[] {
  const added: LiveRun[] = [];
  byRun.forEach((match, key) => {
    if (match.update.relationship !== TRIP_REPLACEMENT) return;
    const absorbed = absorbedLegs(timetable, byRun, match);
    const diverted = divertedRun(
      timetable,
      [match.run, ...absorbed],
      match.update,
      timestamp
    );
    if (!diverted) return;
    added.push(diverted);
    byRun.delete(key);
    for (const run of absorbed) {
      const update = { relationship: TRIP_DELETED, stops: [] };
      byRun.set(runKey(timetable, run.trip, run.day), { run, update });
    }
  });
  return added;
}

/**
 * Finds or makes each update's run, and keeps one update for each run.
 * `earlier` are the runs that the last poll added.
 */
export function matchUpdates(
  timetable: Timetable,
  updates: readonly TripUpdate[],
  timestamp: number,
  earlier: readonly LiveRun[]
): Matches {
  const earlierById = new Map<string | undefined, LiveRun[]>();
  for (const known of earlier) addTo(earlierById, known.run.tripId, known);
  const byRun = new Map<number, MatchedUpdate>();
  const byName = new Map<string, LiveRun>();
  const keyOf = ({ trip, day }: Run): number => runKey(timetable, trip, day);

  function takeById(update: TripUpdate): boolean {
    const run = matchById(timetable, update, timestamp);
    if (run) byRun.set(keyOf(run), { run, update });
    return run !== undefined;
  }
  function takeAsAdded(update: TripUpdate): boolean {
    const known = earlierById.get(update.tripId?.trim());
    const made = unplannedRun(timetable, update, timestamp, known);
    if (
      !made ||
      made.run.day < timetable.firstDay ||
      made.run.day > timetable.lastDay
    )
      return false;
    byName.set(`${made.run.day} ${made.run.train.id}`, made);
    return true;
  }
  function takeByNumber(update: TripUpdate): boolean {
    if (addsTrain(update) || hasNoRailStop(timetable, update)) return false;
    const run = matchByNumber(timetable, update, timestamp);
    if (!run || byRun.has(keyOf(run))) return false;
    byRun.set(keyOf(run), { run, update });
    return true;
  }
  const unmatched = updates
    .filter((update) => !takeById(update))
    .filter((update) => !takeAsAdded(update) && !takeByNumber(update));

  const added = [
    ...byName.values(),
    ...takeDiverted(timetable, byRun, timestamp),
  ];
  return { planned: [...byRun.values()], added, unmatched };
}
