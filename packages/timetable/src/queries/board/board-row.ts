import { MINUTE } from '../../common/clock';
import { isSameRun, type Train } from '../../format/run';
import type { Station } from '../../format/timetable';
import type { Snapshot } from '../../realtime/live-data';
import { legsOf } from '../legs';
import { nameOfRun, type RunName, trainOf } from '../trains';
import { type OtherCall, otherCallOf } from './board-filter';
import { headsignAt } from './headsign';
import { branchEnds, type OnwardStop, onwardStops } from './onward-stops';
import type { BoardKind, StationCall } from './station-calls';

const VIA_COUNT = 3;
const DOUBLING_WAIT = 3 * MINUTE;
const LONG_WAIT = 15 * MINUTE;

/** One run in a row; a train that splits or joins has several. */
export interface Section {
  readonly name: RunName;
  readonly train: Train;
  /** Its destination, or on the arrivals board its origin. */
  readonly end: Station;
  /** The same, or each part's where the train splits or joins by a link. */
  readonly ends: readonly Station[];
  /** The sign on a departing train, where that says other than `ends`. */
  readonly headsign: string | null;
  /** With a filter by station: its call there. */
  readonly otherCall?: OtherCall & {
    /** False if by then it has become another train. */
    readonly isSameTrain: boolean;
  };
}

export interface BoardRow extends Omit<StationCall, 'run' | 'call'> {
  readonly station: Station;
  readonly key: string;
  readonly sections: readonly Section[];
  /** A few stops that all sections make on the way, in travelling order. */
  readonly via: readonly Station[];
}

/** A train stands longer where it matters more, which its traffic can hide. */
const weightOf = ({ station, wait }: OnwardStop): number =>
  station.traffic * (1 + Math.min(wait, LONG_WAIT) / DOUBLING_WAIT);

/** The main stop of each third, so that they span the whole way. */
function pickVia(stops: readonly OnwardStop[]): Station[] {
  const parts = Math.min(VIA_COUNT, stops.length);
  const picked: Station[] = [];
  let most = 0;
  for (let i = 0; i < stops.length; i++) {
    const part = Math.floor((i * parts) / stops.length);
    const weight = weightOf(stops[i]!);
    if (part === picked.length || weight > most) {
      picked[part] = stops[i]!.station;
      most = weight;
    }
  }
  return picked;
}

/** The row for calls that `gatherRows` put together. */
export function boardRow(
  snapshot: Snapshot,
  station: Station,
  kind: BoardKind,
  calls: readonly StationCall[],
  otherStation?: Station
): BoardRow {
  const { timetable } = snapshot;
  const sections: Section[] = [];
  let shared: OnwardStop[] | undefined;
  for (const call of calls) {
    const legs = legsOf(timetable, call.run);
    const { end = station, between } = onwardStops(snapshot, legs, call, kind);
    const ends = branchEnds(snapshot, legs, call, kind, end);
    const sign =
      kind === 'departures' && ends.length === 1 && ends[0] === end
        ? headsignAt(timetable, call, end)
        : null;
    const isCutShort = (): boolean =>
      onwardStops({ ...snapshot, live: null }, legs, call, kind).end !== end;
    const other =
      otherStation && otherCallOf(snapshot, call, kind, otherStation);
    sections.push({
      name: nameOfRun(timetable, legs[0]!),
      train: trainOf(timetable, call.run.trip),
      end,
      ends,
      headsign: sign && snapshot.live && isCutShort() ? null : sign,
      otherCall: other && {
        ...other,
        isSameTrain: legs.some((leg) => isSameRun(leg, other.run)),
      },
    });
    const before = shared;
    shared = before
      ? between.filter((stop) =>
          before.some((other) => other.station === stop.station)
        )
      : between;
  }
  const { run, call, ...facts } = calls[0]!;
  const via = pickVia(shared!);
  return {
    // A train can come past again before its next call.
    key: `${run.trip}:${run.day}:${call + (facts.passing?.share ?? 0)}`,
    station,
    ...facts,
    platform: calls.find(({ platform }) => platform)?.platform ?? null,
    sections,
    via: kind === 'departures' ? via : via.reverse(),
  };
}
