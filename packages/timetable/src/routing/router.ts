/**
 * The search, in a time of its own that runs backward for arrive-by. The near
 * station is the one whose time the traveller gave; at the far one, runs are
 * taken in order. A journey can be beaten only by one that ends no later, so
 * each is final once its end has been passed, and the scan can stop early.
 */
import type { Timetable } from '../format/timetable';
import { compareNumbers } from '../queries/coupling';
import type { Snapshot } from '../realtime/live-data';
import { LONGEST_CHANGE, type RunSegment, SHORTEST_CHANGE } from './connection';
import { daysOf, EntryQueue, type Window } from './entry-queue';
import { longestRide } from './longest-ride';
import { entriesToward, reachableStations } from './reachable-stations';
import { createRunScanner, type EnteredRun, segmentsOf } from './scan-run';
import { backward, onward } from './search-direction';

/** A ride from the near station to one where a change may be made. */
interface Feeder {
  readonly entered: EnteredRun;
  readonly call: number;
  readonly time: number;
  /** The feeder into the same station that began before this one. */
  readonly earlier: Feeder | undefined;
}

/** A ride traced back from the far station, to the near one or to a feeder. */
interface Journey {
  readonly start: number;
  readonly entered: EnteredRun;
  readonly call: number;
  readonly feeder: Feeder | null;
  readonly wait: number;
}

export interface RouterQuery {
  readonly near: number;
  readonly far: number;
  /** When a journey may start at the near station. */
  readonly window: Window;
  readonly count: number;
}

/** Of equals: the safest change, then the lowest train numbers. */
function isBetter(timetable: Timetable, a: Journey, b: Journey): boolean {
  const order =
    a.start - b.start ||
    a.wait - b.wait ||
    compareNumbers(timetable, b.entered, a.entered) ||
    (a.feeder && b.feeder
      ? compareNumbers(timetable, b.feeder.entered, a.feeder.entered)
      : 0);
  return order > 0;
}

/** The first `count` unbeaten journeys by their end; one more on a tie. */
export function findJourneys(
  snapshot: Snapshot,
  { near, far, window, count }: RouterQuery
): RunSegment[][] {
  const { timetable, live } = snapshot;
  const { sign } = window;
  const nearDirection = (sign > 0 ? onward : backward)(timetable);
  const farDirection = (sign > 0 ? backward : onward)(timetable);
  // A late run can lead into one with no known delay, and so back in time.
  const delaySpread = live ? live.mostDelay - live.leastDelay : 0;
  const rideSec = longestRide(timetable) + delaySpread;
  const farWindow = {
    ...window,
    until: window.until + 2 * rideSec + LONGEST_CHANGE,
  };

  const days = daysOf(snapshot, farWindow);
  const nearReach = reachableStations(timetable, near, nearDirection, days);
  const farReach = reachableStations(timetable, far, farDirection, days);
  const targets = new Uint8Array(timetable.stationCount);
  for (let i = 0; i < targets.length; i++) {
    targets[i] = nearReach.stations[i]! & farReach.stations[i]!;
  }
  targets[near] = targets[far] = 0;
  const nearEntries = entriesToward(
    timetable,
    nearReach,
    nearDirection,
    targets
  );
  targets[near] = 1;
  const farEntries = entriesToward(timetable, farReach, farDirection, targets);
  targets[far] = 1;
  if (farEntries.length === 0) return [];

  const feeders = new Array<Feeder | undefined>(timetable.stationCount);
  /** The latest starts among the journeys that are final. */
  let latestDirect = window.from - 1;
  let latest = latestDirect;
  /** The best journeys that end at the time being looked at. */
  let direct = null as Journey | null;
  let changing = null as Journey | null;

  const scanNear = createRunScanner(snapshot, {
    direction: nearDirection,
    sign,
    targets,
    visit(entered, call, station, time) {
      if (time < entered.time) return true;
      if (station !== near && station !== far) {
        feeders[station] = { entered, call, time, earlier: feeders[station] };
      }
      return station !== far || delaySpread > 0;
    },
  });

  const scanFar = createRunScanner(snapshot, {
    direction: farDirection,
    sign,
    targets,
    visit(entered, call, station, time) {
      if (time + delaySpread <= latestDirect) return false;
      if (time > entered.time) return true;
      if (station === near) {
        if (time > latestDirect && time < window.until) {
          const found = { start: time, entered, call, feeder: null, wait: 0 };
          if (!direct || isBetter(timetable, found, direct)) direct = found;
        }
        return true;
      }
      for (let feeder = feeders[station]; feeder; feeder = feeder.earlier) {
        const start = feeder.entered.time;
        if (start <= latest || (changing && start < changing.start)) break;
        if (start + rideSec + LONGEST_CHANGE < time) break;
        const wait = time - feeder.time;
        if (wait < SHORTEST_CHANGE || wait > LONGEST_CHANGE) continue;
        const found = { start, entered, call, feeder, wait };
        if (!changing || isBetter(timetable, found, changing)) changing = found;
      }
      return true;
    },
  });

  const starts = new EntryQueue(snapshot, nearEntries, nearDirection, window);
  const ends = new EntryQueue(snapshot, farEntries, farDirection, farWindow);
  const journeys: Journey[] = [];
  while (journeys.length < count) {
    let end = ends.take(Infinity);
    if (!end) break;
    const { time } = end;
    for (let start; (start = starts.take(time));) scanNear(start);
    for (; end; end = ends.take(time)) scanFar(end);
    if (direct) {
      journeys.push(direct);
      latestDirect = direct.start;
      latest = Math.max(latest, latestDirect);
    }
    if (changing && changing.start > latest) {
      journeys.push(changing);
      latest = changing.start;
    }
    direct = changing = null;
  }

  return journeys.map(({ entered, call, feeder }) => {
    const last = segmentsOf(timetable, farDirection, entered, call);
    if (!feeder) return last;
    const first = segmentsOf(
      timetable,
      nearDirection,
      feeder.entered,
      feeder.call
    );
    return sign > 0 ? first.concat(last) : last.concat(first);
  });
}
