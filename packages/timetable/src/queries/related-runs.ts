import { linkedRuns } from '../format/linked-runs';
import { isSameRun, type Run } from '../format/run';
import type { Station } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';
import { callsAt, gatherRows } from './board/station-calls';
import { type TrainRun, trainRunOf } from './train-run';

export interface RelatedRun {
  /** Coupled to it, or reached by staying aboard after it or before it. */
  readonly relation: 'coupled' | 'onward' | 'inward';
  readonly trainRun: TrainRun;
  /** The stretch that they share, or the whole of the other train's. */
  readonly from: Station;
  readonly to: Station;
}

/** The runs that share a row with this one on any departure board. */
function coupledRuns(snapshot: Snapshot, { stops }: TrainRun): Run[] {
  const found: Run[] = [];
  const kind = 'departures';
  for (const { station, run, dep, depDelaySec } of stops) {
    if (dep === null) continue;
    const from = dep + (depDelaySec ?? 0);
    const calls = callsAt(snapshot, { station, kind, from, until: from + 1 });
    const row = gatherRows(snapshot, calls, kind).find((sections) =>
      sections.some((section) => isSameRun(section.run, run))
    );
    for (const other of row ?? []) {
      if (![run, ...found].some((known) => isSameRun(known, other.run))) {
        found.push(other.run);
      }
    }
  }
  return found;
}

export function relatedRuns(snapshot: Snapshot, own: TrainRun): RelatedRun[] {
  const { timetable } = snapshot;
  const runs = {
    coupled: coupledRuns(snapshot, own),
    inward: linkedRuns(timetable, own.legs[0]!.run, 'inward'),
    onward: linkedRuns(timetable, own.legs.at(-1)!.run, 'onward'),
  };
  const related: RelatedRun[] = [];
  for (const relation of ['coupled', 'inward', 'onward'] as const) {
    for (const run of runs[relation]) {
      const trainRun = trainRunOf(snapshot, run);
      const isKnown = related.some((known) =>
        isSameRun(known.trainRun.legs[0]!.run, trainRun.legs[0]!.run)
      );
      const stretch = trainRun.stops.filter(
        ({ station, arr, dep }) =>
          relation !== 'coupled' ||
          own.stops.some(
            (stop) =>
              stop.station === station &&
              ((arr !== null && stop.arr === arr) ||
                (dep !== null && stop.dep === dep))
          )
      );
      if (isKnown || stretch.length === 0) continue;
      const [from, to] = [stretch[0]!.station, stretch.at(-1)!.station];
      related.push({ relation, trainRun, from, to });
    }
  }
  return related;
}
