import { DAY, MINUTE } from '../common/clock';
import { plannedAt, type Run, stationAt, type Train } from '../format/run';
import type { Station } from '../format/timetable';
import { nameOfRun, type RunName, trainOf } from '../queries/trains';
import { delayAt, type Snapshot, updateOf } from '../realtime/live-data';
import { SHORTEST_CHANGE } from '../schedule/transfer-rule';
import { changeTimesAt } from './change-times';

export const LONGEST_CHANGE = DAY;

/** The part of one run that a traveller rides. */
export interface RunSegment {
  readonly run: Run;
  readonly fromCall: number;
  readonly toCall: number;
  /** The segment before it leads into it without a change. */
  readonly staysAboard: boolean;
}

export interface ConnectionLeg extends RunSegment, RunName {
  readonly train: Train;
  readonly from: Station;
  readonly to: Station;
  /** As expected: with the delay, where realtime gives one. */
  readonly dep: number;
  readonly arr: number;
  readonly plannedDep: number;
  readonly plannedArr: number;
}

export interface Connection {
  /** Names its legs, so `findConnection` can rebuild it from a later snapshot. */
  readonly id: string;
  /** One for each run, so there can be more legs than changes and one. */
  readonly legs: readonly ConnectionLeg[];
  readonly dep: number;
  readonly arr: number;
  readonly durationMin: number;
  readonly changes: number;
}

/** Where the traveller leaves one train for another. */
export interface Change {
  readonly station: Station;
  readonly waitSec: number;
}

function legOf(snapshot: Snapshot, segment: RunSegment): ConnectionLeg {
  const { timetable } = snapshot;
  const { run, fromCall, toCall } = segment;
  const update = updateOf(snapshot, run.trip, run.day);
  const start = timetable.startOf(run.trip, run.day);
  const plannedDep = plannedAt(timetable, run, fromCall * 2 + 1);
  const plannedArr = plannedAt(timetable, run, toCall * 2);
  const { trainId, serviceDate } = nameOfRun(timetable, run);
  return {
    run,
    fromCall,
    toCall,
    staysAboard: segment.staysAboard,
    trainId,
    serviceDate,
    train: trainOf(timetable, run.trip),
    from: stationAt(timetable, run.trip, fromCall),
    to: stationAt(timetable, run.trip, toCall),
    dep: update ? start + update.times[fromCall * 2 + 1]! : plannedDep,
    arr: update ? start + update.times[toCall * 2]! : plannedArr,
    plannedDep,
    plannedArr,
  };
}

export function connectionOf(
  snapshot: Snapshot,
  segments: readonly RunSegment[]
): Connection {
  const legs = segments.map((segment) => legOf(snapshot, segment));
  const { dep } = legs[0]!;
  const { arr } = legs.at(-1)!;
  return {
    id: JSON.stringify(
      legs.map((leg) => [
        leg.trainId,
        leg.serviceDate,
        leg.from.id,
        leg.fromCall,
        leg.to.id,
        leg.toCall,
        leg.staysAboard,
      ])
    ),
    legs,
    dep,
    arr,
    durationMin: Math.round((arr - dep) / MINUTE),
    changes: legs.filter((leg) => !leg.staysAboard).length - 1,
  };
}

const followsChange = (leg: ConnectionLeg, index: number): boolean =>
  index > 0 && !leg.staysAboard;

export function changeOf({ legs }: Connection): Change | undefined {
  const index = legs.findIndex(followsChange);
  const leg = legs[index];
  return leg && { station: leg.from, waitSec: leg.dep - legs[index - 1]!.arr };
}

/** The least time that its change needs. */
export function shortestChangeOf(
  { timetable }: Snapshot,
  { legs }: Connection
): number {
  const index = legs.findIndex(followsChange);
  const [before, after] = [legs[index - 1], legs[index]];
  const rules = after && changeTimesAt(timetable, after.from.index);
  if (!before || !rules) return SHORTEST_CHANGE;
  return rules.between(
    rules.endsOf(before.run.trip, before.toCall),
    rules.endsOf(after.run.trip, after.fromCall)
  );
}

export const endsOfConnection = ({
  legs,
}: Connection): { from: Station; to: Station } => ({
  from: legs[0]!.from,
  to: legs.at(-1)!.to,
});

/** One end of a leg, with its planned time. */
export function callOfLeg(
  snapshot: Snapshot,
  leg: ConnectionLeg,
  side: 'dep' | 'arr'
): { station: Station; time: number; delaySec: number | null } {
  const update = updateOf(snapshot, leg.run.trip, leg.run.day);
  const [station, time, expected, slot] =
    side === 'dep'
      ? [leg.from, leg.plannedDep, leg.dep, leg.fromCall * 2 + 1]
      : [leg.to, leg.plannedArr, leg.arr, leg.toCall * 2];
  return { station, time, delaySec: expected - time || delayAt(update, slot) };
}

/** One of its runs is cancelled, or skips the stop for getting on or off. */
export const isWithdrawn = (
  snapshot: Snapshot,
  { legs }: Connection
): boolean =>
  legs.some(({ run, fromCall, toCall }) => {
    const update = updateOf(snapshot, run.trip, run.day);
    return (
      update?.cancelled || update?.skipped[fromCall] || update?.skipped[toCall]
    );
  });
