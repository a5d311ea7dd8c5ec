/**
 * The search, in a time of its own that runs backward for arrive-by. The near
 * station is the one whose time the traveller gave; at the far one, runs are
 * taken in order. A journey can be beaten only by one that ends no later, so
 * each is final once its end has been passed, and the scan can stop early.
 */
import { HOUR } from '../common/clock';
import { remember } from '../common/collections';
import type { Timetable } from '../format/timetable';
import { compareNumbers } from '../queries/coupling';
import type { Snapshot } from '../realtime/live-data';
import { LONGEST_CHANGE, type RunSegment } from './connection';
import { daysOf, EntryQueue, type Window } from './entry-queue';
import { compareApproaches, type Feeder } from './feeders';
import { delaySpreadOf, longestRideIn } from './longest-ride';
import { bestApproach, createRideSweep, startingAt } from './ride-sweep';
import { createRunScanner, type EnteredRun, segmentsOf } from './scan-run';
import { backward, onward } from './search-direction';
import { planConnection, planParts, type PlanRequest } from './search-plan';

/** A ride traced from the far station to a call, and the way to that call. */
type Journey = Pick<Feeder, 'approach' | 'entered' | 'call' | 'time'>;

/** How long before the far station's first train a journey is sought first. */
const FIRST_LEAD = 12 * HOUR;

export interface RouterQuery {
  readonly near: number;
  readonly far: number;
  /** When a journey may start at the near station. */
  readonly window: Window;
  readonly count: number;
  /** Journeys that end earlier can beat others, but are not returned. */
  readonly endsFrom?: number;
  /** Goes on until the direct trains that those journeys overtake are in. */
  readonly awaitsOvertaken?: boolean;
  readonly inParts?: boolean;
}

/** Of equals: the safest change, then the lowest train numbers. */
function isBetter(
  timetable: Timetable,
  a: Journey,
  b: Journey | null | undefined
): boolean {
  if (!b) return true;
  const own = a.approach.feeder ?? a;
  const other = b.approach.feeder ?? b;
  const order =
    compareApproaches(a.approach, b.approach) ||
    a.time - own.time - (b.time - other.time) ||
    compareNumbers(timetable, b.entered, a.entered) ||
    compareNumbers(timetable, other.entered, own.entered);
  return order > 0;
}

/** Its parts and their segments, in the order of travel. */
function partsOf(
  { timetable, nearDirection, farDirection }: PlanRequest,
  journey: Journey
): RunSegment[][] {
  const parts: RunSegment[][][] = [[]];
  for (let ride: Journey | null = journey; ride; ride = ride.approach.feeder) {
    const direction = ride === journey ? farDirection : nearDirection;
    parts
      .at(-1)!
      .push(segmentsOf(timetable, direction, ride.entered, ride.call));
    if (ride.approach.startsPart) parts.push([]);
  }
  const inOrder = <T>(items: T[]): T[] =>
    nearDirection.step > 0 ? items.reverse() : items;
  return inOrder(parts).map((rides) => inOrder(rides).flat());
}

/**
 * The first `count` journeys by their end, and more on a tie: every direct
 * train, and those with changes that no other beats. With a later `from`, it
 * gives none unless one of them ends with the far station's first train.
 */
export function findJourneys(
  snapshot: Snapshot,
  query: RouterQuery,
  from = query.window.from
): RunSegment[][][] {
  const { near, far, count, inParts, endsFrom = -Infinity } = query;
  const window = { ...query.window, from };
  const { timetable } = snapshot;
  const { sign } = window;
  const nearDirection = (sign > 0 ? onward : backward)(timetable);
  const farDirection = (sign > 0 ? backward : onward)(timetable);
  const delaySpread = delaySpreadOf(snapshot);
  const longestPart = 2 * longestRideIn(snapshot) + LONGEST_CHANGE;
  // A second part is sought over as many days as the first.
  const longest = inParts
    ? 2 * longestPart + window.until - query.window.from
    : longestPart;
  const farWindow = { ...window, until: window.until + longest };
  const days = daysOf(snapshot, farWindow);
  const request = { timetable, near, far, nearDirection, farDirection, days };
  const { rides, last } = (inParts ? planParts : planConnection)(request);
  if (last.entries.length === 0) return [];
  const ends = new EntryQueue(snapshot, last.entries, farDirection, farWindow);
  const firstEnd = ends.take(Infinity);
  if (!firstEnd) return [];
  if (inParts) {
    // Without a first train, weeks of the others would be read in vain.
    const { entries } = rides[0]!;
    const starts = new EntryQueue(snapshot, entries, nearDirection, window);
    if (!starts.take(Infinity)) return [];
    // The far station's first train may be days off. A journey that catches it
    // beats all that start earlier, so the days before need not be read.
    const lastStart = Math.min(firstEnd.time, window.until);
    const room = from === query.window.from ? lastStart - from : 0;
    for (let lead = FIRST_LEAD; 2 * lead < room; lead *= 2) {
      const found = findJourneys(snapshot, query, lastStart - lead);
      if (found.length > 0) return found;
    }
  }

  /** By their start, when the direct trains that have left will be in. */
  const directEnds = new Map<number, number>();
  const sweeps = rides.map((ride, index) =>
    createRideSweep(snapshot, ride, {
      direction: nearDirection,
      window: index === 0 ? window : farWindow,
      far,
      onFar: (start, end) =>
        directEnds.set(start, Math.max(end, directEnds.get(start) ?? end)),
    })
  );

  /** The latest start among the journeys that are final. */
  let latest = window.from - 1;
  /** By call at the near station, when its train first reaches the far one. */
  const firstEnds = new Map<string, number>();
  /** The shortest direct ride to the call being looked at. */
  let direct = null as (Journey & { firstEnd: number }) | null;
  /** The best journey with changes that ends at the time being looked at. */
  let changing = null as Journey | null;

  const scanFar = createRunScanner(snapshot, {
    direction: farDirection,
    sign,
    targets: last.targets,
    visit(entered, call, station, time) {
      if (time + delaySpread < window.from) return false;
      if (time > entered.time) return true;
      const { trip, day } = entered;
      if (station === near) {
        const key = `${trip} ${day} ${call}`;
        const firstEnd = remember(firstEnds, key, () => entered.time);
        const approach = startingAt(time);
        const found = { approach, entered, call, time, firstEnd };
        if (isBetter(timetable, found, direct)) direct = found;
      } else if (time > latest) {
        const approach = bestApproach(
          last.after,
          trip,
          call,
          station,
          time,
          latest
        );
        const found = approach && { approach, entered, call, time };
        if (found && isBetter(timetable, found, changing)) changing = found;
      }
      return true;
    },
  });

  const journeys: Journey[] = [];
  let until = Infinity;
  for (
    let end: EnteredRun | undefined = firstEnd;
    end;
    end = ends.take(until)
  ) {
    const { time } = end;
    const missedFirst = time > firstEnd.time && journeys.length === 0;
    if (missedFirst && from > query.window.from) break;
    for (const sweep of sweeps) sweep(time, latest);
    for (const feeders of last.after) feeders.advance(time);
    const byStart = new Map<number, Journey>();
    for (; end; end = ends.take(time)) {
      scanFar(end);
      if (
        direct?.firstEnd === time &&
        direct.time >= window.from &&
        direct.time < window.until &&
        isBetter(timetable, direct, byStart.get(direct.time))
      ) {
        byStart.set(direct.time, direct);
        latest = Math.max(latest, direct.time);
      }
      direct = null;
    }
    if (changing && changing.approach.start > latest) {
      latest = changing.approach.start;
      byStart.set(latest, changing);
    }
    changing = null;
    if (time < endsFrom || byStart.size === 0) continue;

    const wasShort = journeys.length < count;
    byStart.forEach((journey) => journeys.push(journey));
    // A costly search waits for more no longer than the first journey takes.
    if (inParts && until === Infinity) until = time + (time - latest);
    if (wasShort && journeys.length >= count) {
      until = time;
      for (const [start, directEnd] of query.awaitsOvertaken
        ? directEnds
        : []) {
        if (start <= latest) until = Math.max(until, directEnd);
      }
    }
  }
  return journeys.map((journey) => partsOf(request, journey));
}
