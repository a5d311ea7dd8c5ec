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

/** The feeders of one station that the same rules of transfers.txt name. */
interface FeederGroup {
  readonly ends: readonly string[];
  readonly feeders: Feeder[];
}

/** The rides that lead to one kind of change, by station and time. */
export class Feeders {
  private readonly underWay = new FlatQueue<Feeder>();
  private readonly arrived: (Feeder[] | undefined)[];
  private readonly groups = new Map<number, Map<string, FeederGroup>>();
  /** By the last feeder in, and the earliest time that counts. */
  private readonly searched = new Map<Feeder, Map<number, Feeder | null>>();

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
      const { entered, call, station } = feeder;
      const ends = this.rulesAt(station)?.endsOf(entered.trip, call);
      if (ends) this.append(this.groupOf(station, ends), { ...feeder });
      this.append((arrived[station] ??= []), feeder);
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
    let feeder = this.bestOf(feeders, time, (rules ?? kind).shortest);
    if (!feeder || feeder.approach.start <= after) return null;
    if (rules && time - feeder.time < rules.longest) {
      feeder = this.bestAllowed(feeder, rules, rules.endsOf(trip, call), time);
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

  private groupOf(station: number, ends: readonly string[]): Feeder[] {
    const groups = remember(this.groups, station, () => new Map());
    return remember(groups, ends.join(), () => ({ ends, feeders: [] })).feeders;
  }

  private append(feeders: Feeder[], feeder: Feeder): void {
    if (feeders.length > 0) {
      const last = feeders[feeders.length - 1]!;
      const best = last.better ?? last;
      if (!this.isBetter(feeder, best)) feeder.better = best;
    }
    feeders.push(feeder);
  }

  /** The best that is in `shortest` before `time`, and not too long before. */
  private bestOf(
    feeders: readonly Feeder[],
    time: number,
    shortest: number
  ): Feeder | null {
    const count = countBy(feeders, time - shortest);
    if (count === 0) return null;
    const last = feeders[count - 1]!;
    const best = last.better ?? last;
    const earliest = time - this.kind.longest;
    if (best.time >= earliest) return best;
    return last.time < earliest ? null : this.search(feeders, count, earliest);
  }

  /** Tries the first `count` feeders one by one, once for trains of one time. */
  private search(
    feeders: readonly Feeder[],
    count: number,
    earliest: number
  ): Feeder | null {
    const known = remember(this.searched, feeders[count - 1]!, () => new Map());
    return remember(known, earliest, () =>
      feeders
        .slice(countBy(feeders, earliest - 1), count)
        .reduce((best, next) => (this.isBetter(next, best) ? next : best))
    );
  }

  /** `first` if the rules allow it, else the best that they do allow. */
  private bestAllowed(
    first: Feeder,
    rules: ChangeTimes,
    next: readonly string[],
    time: number
  ): Feeder | null {
    const shortestFrom = (ends: readonly string[]): number =>
      this.sign > 0 ? rules.between(ends, next) : rules.between(next, ends);
    const own = rules.endsOf(first.entered.trip, first.call);
    if (time - first.time >= shortestFrom(own)) return first;
    let best: Feeder | null = null;
    for (const { ends, feeders } of this.groups.get(first.station)!.values()) {
      const feeder = this.bestOf(feeders, time, shortestFrom(ends));
      if (feeder && (!best || this.isBetter(feeder, best))) best = feeder;
    }
    return best;
  }
}
