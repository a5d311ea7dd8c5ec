import { isSameRun } from '../format/run';
import { type StopTime, type TrainRun, trainRunOf } from '../queries/train-run';
import type { Snapshot } from '../realtime/live-data';
import type { Connection, ConnectionLeg } from './connection';

/** What a traveller takes for one train: the legs that a feed cuts it in. */
export interface Ride {
  readonly trainRun: TrainRun;
  readonly staysAboard: boolean;
  /** From boarding to alighting. */
  readonly stops: readonly StopTime[];
}

function stopsRidden(
  { stops }: TrainRun,
  first: ConnectionLeg,
  last: ConnectionLeg
): StopTime[] {
  const start = stops.findIndex(
    ({ run, call }) => isSameRun(run, first.run) && call >= first.fromCall
  );
  let end = stops.findLastIndex(
    ({ run, call }) => isSameRun(run, last.run) && call <= last.toCall
  );
  // The stop between two legs counts to the later one.
  const joint = stops[end + 1];
  if (joint?.call === 0 && joint.arr === last.plannedArr) end++;
  return start < 0 ? [] : stops.slice(start, end + 1);
}

export function ridesOf(snapshot: Snapshot, { legs }: Connection): Ride[] {
  const rides: Ride[] = [];
  for (let i = 0; i < legs.length; i++) {
    const first = legs[i]!;
    const trainRun = trainRunOf(snapshot, first.run);
    const goesOn = (leg?: ConnectionLeg): boolean =>
      !!leg?.staysAboard &&
      trainRun.legs.some(({ run }) => isSameRun(run, leg.run));
    while (goesOn(legs[i + 1])) i++;
    const stops = stopsRidden(trainRun, first, legs[i]!);
    rides.push({ trainRun, staysAboard: first.staysAboard, stops });
  }
  return rides;
}
