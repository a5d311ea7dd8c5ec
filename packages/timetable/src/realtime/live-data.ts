import type { AddedRun } from '../format/add-runs';
import { runKey } from '../format/run';
import type { Timetable } from '../format/timetable';
import type { Day } from '../time/days';
import type { ServiceAlert } from './read-alerts';
import type { TripUpdate } from './trip-updates';

/** What realtime says of one run. */
export interface RunUpdate {
  readonly trip: number;
  readonly day: Day;
  readonly cancelled: boolean;
  /** Cancelled, and not to be listed either. */
  readonly deleted: boolean;
  /** Arrival and departure delay of each call in turn; NaN where unknown. */
  readonly delays: readonly number[];
  readonly skipped: readonly boolean[];
  /** The calls whose platform has changed, with the new one as a text. */
  readonly platforms: ReadonlyMap<number, number>;
  /** The first and last call that it still makes. */
  readonly firstCall: number;
  readonly lastCall: number;
  /** The times that place it, laid out like `times`; never decreasing. */
  readonly times: readonly number[];
}

/** A run that only live data has, and the update that goes with its calls. */
export interface LiveRun {
  readonly run: AddedRun;
  readonly update: TripUpdate;
}

export interface LiveData {
  /** The planned timetable with the `added` runs. */
  readonly timetable: Timetable;
  readonly added: readonly LiveRun[];
  /** Those that came with the trip updates. */
  readonly alerts: readonly ServiceAlert[];
  /** When the publisher made it. */
  readonly timestamp: number;
  /** By `runKey`. */
  readonly runs: ReadonlyMap<number, RunUpdate>;
  /** No run is earlier or later than these; they enclose zero. */
  readonly leastDelay: number;
  readonly mostDelay: number;
  /** How many trip updates it had, and how many of them found their run. */
  readonly updates: number;
  readonly matched: number;
}

/** What every query reads: a timetable, and the live data matched to it. */
export interface Snapshot {
  readonly timetable: Timetable;
  readonly live: LiveData | null;
  /** Those of a feed of their own, which outlast the trip updates. */
  readonly alerts?: readonly ServiceAlert[];
}

/** Live data brings its own timetable, which has the trains that it adds. */
export const withLive = (
  timetable: Timetable,
  live: LiveData | null
): Snapshot => ({ timetable: live?.timetable ?? timetable, live });

export function updateOf(
  { timetable, live }: Snapshot,
  trip: number,
  day: Day
): RunUpdate | undefined {
  return live?.runs.get(runKey(timetable, trip, day));
}

/** The delay at `2 * call` (arrival) or `2 * call + 1` (departure). */
export function delayAt(
  update: RunUpdate | undefined,
  slot: number
): number | null {
  const delay = update?.delays[slot] ?? NaN;
  return Number.isNaN(delay) ? null : delay;
}

/** The platform of a call, as realtime has it or else as planned. */
export function platformAt(
  timetable: Timetable,
  trip: number,
  call: number,
  update: RunUpdate | undefined
): string | null {
  const { labelPlatform, tripLabels } = timetable.columns;
  const text =
    update?.platforms.get(call) ?? labelPlatform[tripLabels[trip]! + call]!;
  return text ? timetable.text(text) : null;
}
