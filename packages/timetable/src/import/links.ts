/** Finds the trips that a passenger can stay aboard between. */
import { DAY, HOUR } from '../common/clock';
import { addTo, remember } from '../common/collections';
import { metresBetween } from '../common/geo';
import { memoize } from '../common/memoize';
import { compareText, eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { LIMITS, refuseOver } from '../gtfs/limits';
import {
  arrivalOf,
  departureOf,
  type DraftStation,
  type DraftTrip,
  type FeedTrip,
  lastStationOf,
  type TripCalls,
  type TripTransfers,
} from '../schedule/draft';
import { addDays, type DaySet, overlap, slide, within } from '../time/day-sets';
import { DailyDepartures } from './daily-departures';

/** A train that stands longer is put away, not waiting with its passengers. */
const LONGEST_STAND = 2 * HOUR;

/** A declared link may join two stops that the feed does not call one station. */
const NEAR_METRES = 1000;

/** Among how many trips of its block or number a trip's successor is sought. */
const LOOKAHEAD = 500;

/** For each trip, the trips that it goes on as, with their day shifts. */
type Links = Map<DraftTrip, Map<DraftTrip, number>>;

/** One departure of a published trip, divided where its platforms differ by day. */
interface Run {
  readonly calls: TripCalls;
  readonly parts: DraftTrip[];
}

/** The fewest days by which `to` must be moved to leave after `from` arrives. */
const dayShiftOf = (from: TripCalls, to: TripCalls): number =>
  Math.ceil((arrivalOf(from) - departureOf(to)) / DAY) || 0;

function link(
  links: Links,
  trip: DraftTrip,
  next: DraftTrip,
  dayShift: number
): void {
  const target = next.source.transfers;
  const isForbidden =
    target && trip.source.transfers?.onward.get(target) === false;
  if (
    trip !== next &&
    !isForbidden &&
    overlap(trip.days, slide(next.days, dayShift))
  ) {
    const onward = remember(links, trip, () => new Map());
    if (!onward.has(next)) onward.set(next, dayShift);
  }
}

const standBetween = (
  from: TripCalls,
  to: TripCalls,
  dayShift = dayShiftOf(from, to)
): number => departureOf(to) + dayShift * DAY - arrivalOf(from);

function continues(from: TripCalls, to: TripCalls): boolean {
  const stand = standBetween(from, to, 0);
  return (
    lastStationOf(from) === to.stations[0] &&
    stand >= 0 &&
    stand <= LONGEST_STAND
  );
}

/** Whether it leaves the way it came, to a station it has called at or passed. */
function turnsBack(from: TripCalls, to: TripCalls): boolean {
  const here = lastStationOf(from);
  const before = from.stations[from.stations.length - 2]!;
  const after = to.stations[1]!;
  if (before === after) return true;
  const isRetraced =
    to.stations.includes(before) ||
    from.stations.includes(after) ||
    lastStationOf(to) === from.stations[0];
  // A ring line calls at the same stations again, but goes straight on.
  const isAcute =
    metresBetween(before, after) ** 2 <
    metresBetween(before, here) ** 2 + metresBetween(here, after) ** 2;
  return isRetraced && isAcute;
}

/** The runs of each published trip that transfers.txt names. */
async function declaredRuns(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<Map<TripTransfers, Run[]>> {
  const parts = new Map<FeedTrip, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) => {
    if (trip.source.transfers) addTo(parts, trip.source, trip);
  });
  const runs = new Map<TripTransfers, Run[]>();
  await eachPaced(parts, pacer, ([{ transfers }, own]) =>
    addTo(runs, transfers!, { calls: own[0]!.calls, parts: own })
  );
  return runs;
}

/** Of trips that repeat, a departure takes over the last arrival before it. */
function pairRuns(
  arriving: readonly Run[],
  leaving: DailyDepartures<Run>,
  longestStand: number
): Iterable<{ from: Run; to: Run }> {
  const pairs = new Map<Run, { from: Run; to: Run; stand: number }>();
  for (const from of arriving) {
    const to = leaving.from(arrivalOf(from.calls), 1)[0]!;
    const stand = standBetween(from.calls, to.calls);
    if (stand <= (pairs.get(to)?.stand ?? longestStand))
      pairs.set(to, { from, to, stand });
  }
  return pairs.values();
}

async function linkDeclared(
  links: Links,
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<void> {
  const runs = await declaredRuns(trips, pacer);
  const sorted = new Map<Run[], DailyDepartures<Run>>();
  let count = 0;
  await eachPaced(runs, pacer, ([{ onward }, arriving]) => {
    for (const [target, staysAboard] of onward) {
      const leaving = runs.get(target);
      if (!staysAboard || !leaving) continue;
      const gap = metresBetween(
        lastStationOf(arriving[0]!.calls),
        leaving[0]!.calls.stations[0]!
      );
      if (gap > NEAR_METRES) continue;
      count += arriving.length;
      refuseOver(LIMITS.trainTrips, count, 'runs linked in transfers.txt');
      const repeats = arriving.length > 1 || leaving.length > 1;
      for (const { from, to } of pairRuns(
        arriving,
        remember(sorted, leaving, () => new DailyDepartures(leaving)),
        repeats ? LONGEST_STAND : DAY
      )) {
        const dayShift = dayShiftOf(from.calls, to.calls);
        for (const trip of from.parts) {
          for (const next of to.parts) link(links, trip, next, dayShift);
        }
      }
    }
  });
}

/** Links each trip to those that follow it directly on every day they share. */
async function linkBlock(
  links: Links,
  block: DraftTrip[],
  pacer: Pacer
): Promise<void> {
  block.sort(
    (a, b) =>
      departureOf(a.calls) - departureOf(b.calls) ||
      arrivalOf(a.calls) - arrivalOf(b.calls) ||
      compareText(a.ids[0]!, b.ids[0]!)
  );
  for (let i = 0; i < block.length - 1; i++) {
    const trip = block[i]!;
    const latest = arrivalOf(trip.calls) + LONGEST_STAND;
    const followed: DaySet = new Uint8Array(trip.days.length);
    for (const next of block.slice(i + 1, i + 1 + LOOKAHEAD)) {
      if (departureOf(next.calls) > latest) break;
      if (departureOf(next.calls) < arrivalOf(trip.calls)) continue;
      if (!overlap(trip.days, next.days)) continue;
      const shared = within(trip.days, next.days);
      if (
        !overlap(shared, followed) &&
        continues(trip.calls, next.calls) &&
        !turnsBack(trip.calls, next.calls)
      ) {
        link(links, trip, next, 0);
      }
      addDays(followed, shared);
    }
    if (pacer.isDue()) await pacer.rest();
  }
}

/** Whether two of them leave at different times of one day, as a line's trains do. */
function repeatsInADay(trips: readonly DraftTrip[]): boolean {
  if (trips.length === 1) return false;
  const noDays = (): DaySet => new Uint8Array(trips[0]!.days.length);
  const byTime = new Map<number, DaySet>();
  for (const { calls, days } of trips) {
    addDays(remember(byTime, departureOf(calls), noDays), days);
  }
  const taken = noDays();
  for (const days of byTime.values()) {
    if (overlap(taken, days)) return true;
    addDays(taken, days);
  }
  return false;
}

/**
 * Links the legs of a train that its feed cuts into several trips. Unless the
 * feed is known for that, the number must name one train that goes straight on.
 */
async function linkLegs(
  links: Links,
  trips: readonly DraftTrip[],
  cutsTrains: boolean,
  pacer: Pacer
): Promise<void> {
  const starts = new Map<string, Map<string, DraftTrip[]>>();
  const startsAt = ({ id }: DraftStation): Map<string, DraftTrip[]> =>
    remember(starts, id, () => new Map());
  await eachPaced(trips, pacer, (trip) => {
    const { number } = trip.source.name;
    if (number) addTo(startsAt(trip.calls.stations[0]!), number, trip);
  });
  const sorted = new Map<DraftTrip[], DailyDepartures<DraftTrip>>();
  const isLine = memoize(repeatsInADay);
  await eachPaced(trips, pacer, (trip) => {
    const { calls, source } = trip;
    const leaving = startsAt(lastStationOf(calls)).get(source.name.number);
    if (!leaving) return;
    const own = startsAt(calls.stations[0]!).get(source.name.number)!;
    if (!cutsTrains && (isLine(own) || isLine(leaving))) return;
    const departures = remember(
      sorted,
      leaving,
      () => new DailyDepartures(leaving)
    );
    const firstRuns = new Map<string, FeedTrip>();
    for (const next of departures.from(arrivalOf(calls), LOOKAHEAD)) {
      if (standBetween(calls, next.calls) > LONGEST_STAND) break;
      // Of a leg that repeats, only the next run carries this train on.
      const first = remember(firstRuns, next.ids[0]!, () => next.source);
      if (
        first === next.source &&
        lastStationOf(next.calls) !== calls.stations[0] &&
        (cutsTrains || !turnsBack(calls, next.calls))
      ) {
        link(links, trip, next, dayShiftOf(calls, next.calls));
      }
    }
  });
}

interface FeedKind {
  readonly cutsTrains: boolean;
  /** A mirror declares all its links, and leaves out the forbidden ones. */
  readonly isMirror: boolean;
}

export async function linkTrips(
  trips: readonly DraftTrip[],
  { cutsTrains, isMirror }: FeedKind,
  pacer: Pacer
): Promise<void> {
  const links: Links = new Map();
  await linkDeclared(links, trips, pacer);
  const blocks = new Map<string, DraftTrip[]>();
  await eachPaced(trips, pacer, (trip) => {
    if (trip.source.block) addTo(blocks, trip.source.block, trip);
  });
  for (const block of blocks.values()) {
    if (block.length > 1) await linkBlock(links, block, pacer);
  }
  if (!isMirror) await linkLegs(links, trips, cutsTrains, pacer);
  await eachPaced(links, pacer, ([from, onward]) => {
    from.links = Array.from(onward, ([trip, dayShift]) => ({ trip, dayShift }));
  });
}
