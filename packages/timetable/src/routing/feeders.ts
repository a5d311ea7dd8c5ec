import FlatQueue from 'flatqueue';

import { remember } from '../common/collections';
import type { Timetable } from '../format/timetable';
import { compareNumbers } from '../queries/coupling';
import { type ChangeTimes, changeTimesAt } from './change-times';
import type { EnteredRun } from './scan-run';

/** The journey up to where a ride is entered. Times are the search's own. */
export interface Approach {
  /** When it left the near station. */
  readonly start: number;
  /** The sum of its changes' `effort`. */
  readonly effort: number;
  /** How busy the station is where its second part began, and when; or zero. */
  readonly partTraffic: number;
  readonly partStart: number;
  /** The ride before; null at the near station. */
  readonly feeder: Feeder | null;
  readonly startsPart: boolean;
}

/** A ride to an exit, from which a change at `station` may be made. */
export interface Feeder {
  readonly approach: Approach;
  readonly entered: EnteredRun;
  readonly call: number;
  readonly station: number;
  readonly time: number;
  /** The best of the station's earlier feeders, if it is better than this. */
  better: Feeder | null;
}

/** A way to get from one ride to the next. */
export interface ChangeKind {
  /** 1 for each station at which the next ride may be entered. */
  readonly stations: Uint8Array;
  /** If given, the change leads from each station to these others. */
  readonly neighbours?: readonly (readonly number[] | undefined)[];
  readonly shortest: number;
  readonly longest: number;
  readonly effort: number;
  readonly startsPart: boolean;
}

/** Positive if `a` is the better way to the same ride. */
export const compareApproaches = (a: Approach, b: Approach): number =>
  a.start - b.start ||
  b.effort - a.effort ||
  a.partTraffic - b.partTraffic ||
  a.partStart - b.partStart;

/** How many of the feeders, which are in order of time, are in by `time`. */
function countBy(feeders: readonly Feeder[], time: number): number {
  let low = 0;
  let high = feeders.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (feeders[middle]!.time <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rides that lead to one kind of change, by station and time. */
export class Feeders {
  private readonly underWay = new FlatQueue<Feeder>();
  private readonly arrived: (Feeder[] | undefined)[];
  private readonly searched = new Map<string, Feeder | null>();

  constructor(
    private readonly timetable: Timetable,
    private readonly sign: 1 | -1,
    private readonly kind: ChangeKind
  ) {
    this.arrived = new Array(timetable.stationCount).fill(undefined);
  }

  add(
    approach: Approach,
    entered: EnteredRun,
    call: number,
    exit: number,
    time: number
  ): void {
    const { neighbours, stations } = this.kind;
    const others = neighbours?.[exit];
    const count = neighbours ? (others?.length ?? 0) : 1;
    for (let i = 0; i < count; i++) {
      const station = others ? others[i]! : exit;
      if (!stations[station] || this.isNeedless(approach, station)) continue;
      const feeder = { approach, entered, call, station, time, better: null };
      this.underWay.push(feeder, time);
    }
  }

  /** Lets the rides arrive that do so by `time`. None added later may. */
  advance(time: number): void {
    const { arrived, underWay } = this;
    while (underWay.length > 0 && underWay.peekValue()! <= time) {
      const feeder = underWay.pop()!;
      const feeders = (arrived[feeder.station] ??= []);
      if (feeders.length > 0) {
        const last = feeders[feeders.length - 1]!;
        const best = last.better ?? last;
        if (!this.isBetter(feeder, best)) feeder.better = best;
      }
      feeders.push(feeder);
    }
  }

  /** The best way to a call of `trip` among those that start after `after`. */
  approach(
    trip: number,
    call: number,
    station: number,
    time: number,
    after: number
  ): Approach | null {
    const feeders = this.arrived[station];
    if (!feeders) return null;
    const { kind, timetable } = this;
    const rules = this.rulesAt(station);
    const count = countBy(feeders, time - (rules ?? kind).shortest);
    if (count === 0) return null;
    let feeder: Feeder | null = feeders[count - 1]!;
    feeder = feeder.better ?? feeder;
    if (feeder.approach.start <= after) return null;
    const wait = time - feeder.time;
    if (wait > kind.longest || (rules && wait < rules.longest)) {
      feeder = this.search(station, count, time, rules?.endsOf(trip, call));
      if (!feeder || feeder.approach.start <= after) return null;
    }
    const { start, effort, partTraffic, partStart } = feeder.approach;
    const { startsPart } = kind;
    return {
      start,
      effort: effort + kind.effort,
      partTraffic: startsPart
        ? timetable.columns.stationTraffic[station]!
        : partTraffic,
      partStart: startsPart ? time : partStart,
      feeder,
      startsPart,
    };
  }

  private rulesAt(station: number): ChangeTimes | undefined {
    return this.kind.neighbours
      ? undefined
      : changeTimesAt(this.timetable, station);
  }

  /** One that is as good is in already, and serves every later train. */
  private isNeedless(approach: Approach, station: number): boolean {
    const feeders = this.arrived[station];
    if (!feeders || this.kind.longest < Infinity) return false;
    const last = feeders[feeders.length - 1]!;
    return (
      compareApproaches(approach, (last.better ?? last).approach) <= 0 &&
      !this.rulesAt(station)
    );
  }

  /** Of equals: the safest change, then the lowest train number. */
  private isBetter(a: Feeder, b: Feeder): boolean {
    const order =
      compareApproaches(a.approach, b.approach) ||
      b.time - a.time ||
      compareNumbers(this.timetable, b.entered, a.entered);
    return order > 0;
  }

  /** Tries the first `count` feeders one by one, once for calls that are alike. */
  private search(
    station: number,
    count: number,
    time: number,
    ends: readonly string[] = []
  ): Feeder | null {
    const feeders = this.arrived[station]!;
    const rules = this.rulesAt(station);
    const isAllowed = ({ entered, call, time: exit }: Feeder): boolean => {
      if (!rules || time - exit >= rules.longest) return true;
      const own = rules.endsOf(entered.trip, call);
      const least =
        this.sign > 0 ? rules.between(own, ends) : rules.between(ends, own);
      return time - exit >= least;
    };
    return remember(this.searched, `${station} ${time} ${ends.join()}`, () => {
      let best: Feeder | null = null;
      for (let i = count - 1; i >= 0; i--) {
        const feeder = feeders[i]!;
        if (time - feeder.time > this.kind.longest) break;
        if (best && !this.isBetter(feeder.better ?? feeder, best)) break;
        if ((!best || this.isBetter(feeder, best)) && isAllowed(feeder))
          best = feeder;
      }
      return best;
    });
  }
}
