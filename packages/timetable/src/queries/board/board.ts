import { DAY, HOUR } from '../../common/clock';
import { type Run, stationAt } from '../../format/run';
import type { Station } from '../../format/timetable';
import type { Snapshot } from '../../realtime/live-data';
import { passingAt } from '../passing/passing';
import type { Spot } from '../passing/spot';
import {
  type BoardFilter,
  filterTrips,
  kindTest,
  otherCallOf,
} from './board-filter';
import { type BoardRow, boardRow } from './board-row';
import { oppositeEnd } from './onward-stops';
import { callOfPassing, throughCalls } from './passing-calls';
import {
  type BoardKind,
  type CallQuery,
  callsAt,
  gatherRows,
  type StationCall,
} from './station-calls';

export interface BoardQuery extends BoardFilter {
  readonly station: Station;
  readonly kind: BoardKind;
  /** Lists all that passes this spot near the station, and nothing else. */
  readonly spot?: Spot;
  readonly at: number;
  /** How many rows are wanted before `at`, and from it on. */
  readonly before: number;
  readonly after: number;
}

export interface Board {
  readonly earlier: readonly BoardRow[];
  readonly upcoming: readonly BoardRow[];
  readonly hasEarlier: boolean;
  readonly hasLater: boolean;
}

/** No run lasts longer, so no call lies further outside the calendar. */
const LONGEST_RUN = 7 * DAY;

const byExpectedTime = (a: StationCall[], b: StationCall[]): number =>
  a[0]!.expected - b[0]!.expected || a[0]!.time - b[0]!.time;

type CallFinder = (from: number, until: number) => StationCall[];

/** Gives the function that finds the calls which pass the query's filter. */
function callFinder(
  snapshot: Snapshot,
  query: BoardFilter & Pick<BoardQuery, 'station' | 'kind' | 'spot'>
): CallFinder {
  const { station, kind, otherStation, spot } = query;
  if (spot) {
    return (from, until) =>
      passingAt(snapshot, spot, from, until).map((passing) =>
        callOfPassing(snapshot, passing)
      );
  }
  const isOfKind = kindTest(snapshot.timetable, query.trainKinds);
  const trips = filterTrips(snapshot.timetable, station, kind, query);
  return (from, until) => {
    const span = { station, kind, from, until, trips };
    const stopping = trips?.size === 0 ? [] : callsAt(snapshot, span);
    const calls = query.withThrough
      ? stopping
          .concat(
            throughCalls(snapshot, span).filter(({ run }) => isOfKind(run.trip))
          )
          .sort((a, b) => a.time - b.time)
      : stopping;
    return otherStation
      ? calls.filter((call) => otherCallOf(snapshot, call, kind, otherStation))
      : calls;
  };
}

/** The rows nearest to `at` on one side, however many days off they are. */
function nearestRows(
  snapshot: Snapshot,
  { station, kind, at, spot, withThrough }: BoardQuery,
  findCalls: CallFinder,
  count: number,
  direction: 1 | -1
): StationCall[][] {
  const { startsAt, endsAt } = snapshot.timetable;
  const room =
    direction > 0 ? endsAt + LONGEST_RUN - at : at - startsAt + LONGEST_RUN;
  // Mostly enough at the first try, as each try scans all of the station's trips.
  let span = Math.max(HOUR, (2 * count * DAY) / Math.max(station.traffic, 1));
  // A station's traffic says nothing of the trains that pass it.
  if (spot || withThrough) span = Math.min(span, 2 * HOUR);
  for (; ; span *= 4) {
    const [from, until] = direction > 0 ? [at, at + span] : [at - span, at];
    const calls = findCalls(from, until);
    const rows = gatherRows(snapshot, calls, kind).sort(byExpectedTime);
    if (rows.length >= count || span >= room) {
      return direction > 0 ? rows.slice(0, count) : rows.slice(-count);
    }
  }
}

/** A station's rows around an instant, in the order in which they are expected. */
export function buildBoard(snapshot: Snapshot, query: BoardQuery): Board {
  const { station, kind, at, before, after } = query;
  const toRow = (calls: StationCall[]): BoardRow => {
    const { run, call, passing } = calls[0]!;
    return boardRow(
      snapshot,
      passing?.stops ? stationAt(snapshot.timetable, run.trip, call) : station,
      passing?.ends ? 'arrivals' : kind,
      calls,
      query.otherStation
    );
  };
  const findCalls = callFinder(snapshot, query);
  const upcoming = nearestRows(snapshot, query, findCalls, after + 1, 1);
  const earlier =
    before > 0 ? nearestRows(snapshot, query, findCalls, before + 1, -1) : null;
  return {
    earlier: earlier?.slice(-before).map(toRow) ?? [],
    upcoming: upcoming.slice(0, after).map(toRow),
    hasEarlier: earlier
      ? earlier.length > before
      : at > snapshot.timetable.startsAt,
    hasLater: upcoming.length > after,
  };
}

interface RunRow extends BoardRow {
  readonly run: Run;
  /** Where a departure has come from, or where an arrival goes on to. */
  readonly oppositeEnd: Station;
}

/** The rows of a span of time as planned, with one for each coupled section. */
export function boardByRun(
  snapshot: Snapshot,
  query: BoardFilter & Omit<CallQuery, 'trips'>
): RunRow[] {
  const { station, kind, from, until, otherStation } = query;
  return callFinder(snapshot, query)(from, until).map((call) => ({
    ...boardRow(snapshot, station, kind, [call], otherStation),
    run: call.run,
    oppositeEnd: oppositeEnd(snapshot, call, kind) ?? station,
  }));
}
