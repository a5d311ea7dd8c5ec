import { DAY, HOUR } from '../common/clock';
import type { Run } from '../format/run';
import type { Station } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import { type BoardRow, boardRow } from './board-row';
import { oppositeEnd } from './onward-stops';
import {
  type BoardKind,
  type CallQuery,
  callsAt,
  gatherRows,
  type StationCall,
} from './station-calls';

export interface BoardQuery {
  readonly station: Station;
  readonly kind: BoardKind;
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

const expectedOf = ([call]: readonly StationCall[]): number =>
  call!.time + (call!.delaySec ?? 0);

const byExpectedTime = (a: StationCall[], b: StationCall[]): number =>
  expectedOf(a) - expectedOf(b) || a[0]!.time - b[0]!.time;

/** The rows nearest to `at` on one side, however many days off they are. */
function nearestRows(
  snapshot: Snapshot,
  { station, kind, at }: BoardQuery,
  count: number,
  direction: 1 | -1
): StationCall[][] {
  const { startsAt, endsAt } = snapshot.timetable;
  const room =
    direction > 0 ? endsAt + LONGEST_RUN - at : at - startsAt + LONGEST_RUN;
  // Mostly enough at the first try, as each try scans all of the station's trips.
  let span = Math.max(HOUR, (2 * count * DAY) / Math.max(station.traffic, 1));
  for (; ; span *= 4) {
    const [from, until] = direction > 0 ? [at, at + span] : [at - span, at];
    const calls = callsAt(snapshot, { station, kind, from, until });
    const rows = gatherRows(snapshot, calls, kind).sort(byExpectedTime);
    if (rows.length >= count || span >= room) {
      return direction > 0 ? rows.slice(0, count) : rows.slice(-count);
    }
  }
}

/** A station's rows around an instant, in the order in which they are expected. */
export function buildBoard(snapshot: Snapshot, query: BoardQuery): Board {
  const { station, kind, at, before, after } = query;
  const toRow = (calls: StationCall[]): BoardRow =>
    boardRow(snapshot, station, kind, calls);
  const upcoming = nearestRows(snapshot, query, after + 1, 1);
  const earlier =
    before > 0 ? nearestRows(snapshot, query, before + 1, -1) : null;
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
  readonly origin: Station;
  readonly destination: Station;
}

/** The rows of a span of time as planned, with one for each coupled section. */
export function boardByRun(snapshot: Snapshot, query: CallQuery): RunRow[] {
  const { station, kind } = query;
  return callsAt(snapshot, query).map((call) => {
    const row = boardRow(snapshot, station, kind, [call]);
    const { end } = row.sections[0]!;
    const other = oppositeEnd(snapshot, call, kind) ?? station;
    const [origin, destination] =
      kind === 'departures' ? [other, end] : [end, other];
    return { ...row, run: call.run, origin, destination };
  });
}
