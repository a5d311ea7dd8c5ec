import FlatQueue from 'flatqueue';

import { HEADER } from '../format/format';
import type { Timetable } from '../format/timetable';
import { type Snapshot, updateOf } from '../realtime/live-data';
import type { Day } from '../time/days';
import type { EnteredRun } from './scan-run';
import type { SearchDirection } from './search-direction';

/** The span [from, until) of a search's own time: `sign` times the epoch. */
export interface Window {
  readonly sign: 1 | -1;
  readonly from: number;
  readonly until: number;
}

/** The service dates that can have a time in the window, delays included. */
export function daysOf(
  { timetable, live }: Snapshot,
  { sign, from, until }: Window
): readonly [Day, Day] {
  return timetable.serviceDays(
    (sign > 0 ? from : -until) - (live?.mostDelay ?? 0),
    (sign > 0 ? until : -from) - (live?.leastDelay ?? 0)
  );
}

/** By pattern, the calls of the entries, in the order of the search's time. */
function callsByPattern(
  { columns }: Timetable,
  entries: readonly number[],
  sign: 1 | -1
): Map<number, number[]> {
  const { callPattern, patternCalls } = columns;
  const byPattern = new Map<number, number[]>();
  for (let i = 0; i < entries.length; i++) {
    const pattern = callPattern[entries[i]!]!;
    const call = entries[i]! - patternCalls[pattern]!;
    const calls = byPattern.get(pattern);
    if (!calls) {
      byPattern.set(pattern, [call]);
      continue;
    }
    // An insertion sort, which in Hermes is far quicker than `sort`.
    let at = calls.length;
    for (; at > 0 && (calls[at - 1]! - call) * sign > 0; at--) {
      calls[at] = calls[at - 1]!;
    }
    calls[at] = call;
  }
  return byPattern;
}

interface QueuedRun extends EnteredRun {
  readonly start: number;
  /** All its entries, and the place among them of the one after `call`. */
  readonly calls: readonly number[];
  readonly next: number;
}

/**
 * The runs that make some calls, in the order of the search's time. A service
 * date is read only once a run of it could be next, and a run is queued for
 * one call at a time.
 */
export class EntryQueue {
  private readonly heap = new FlatQueue<QueuedRun>();
  private readonly calls: Map<number, number[]>;
  private readonly days: readonly [Day, Day];
  private day: Day;
  /** No run of `day` or a later date comes before this. */
  private earliestOfDay: number;

  constructor(
    private readonly snapshot: Snapshot,
    entries: readonly number[],
    private readonly direction: SearchDirection,
    private readonly window: Window
  ) {
    this.calls = callsByPattern(snapshot.timetable, entries, window.sign);
    this.days = daysOf(snapshot, window);
    this.day = this.days[window.sign > 0 ? 0 : 1];
    this.earliestOfDay = this.boundOfDay(-1);
  }

  /** The next run, unless it comes after `limit`. */
  take(limit: number): EnteredRun | undefined {
    let next = this.heap.peekValue() ?? Infinity;
    while (
      this.earliestOfDay <= next &&
      this.earliestOfDay <= limit &&
      this.earliestOfDay < Infinity
    ) {
      if (this.boundOfDay(1) >= this.window.from) this.readDay();
      this.day += this.window.sign;
      this.earliestOfDay = this.boundOfDay(-1);
      next = this.heap.peekValue() ?? Infinity;
    }
    const run = next <= limit ? this.heap.pop() : undefined;
    if (run && run.next < run.calls.length) {
      this.queue(run.trip, run.day, run.start, run.calls, run.next);
    }
    return run;
  }

  /** The least (-1) or greatest (1) time that a run of `day` can have. */
  private boundOfDay(side: 1 | -1): number {
    const { day, days, snapshot, window } = this;
    if (day < days[0] || day > days[1]) return Infinity;
    const { timetable, live } = snapshot;
    const { header, zoneName } = timetable.columns;
    const starts = Array.from(zoneName, (_, i) => timetable.dayStart(i, day));
    const edge =
      side === window.sign
        ? Math.max(...starts) + header[HEADER.latest]! + (live?.mostDelay ?? 0)
        : Math.min(...starts) +
          header[HEADER.earliest]! +
          (live?.leastDelay ?? 0);
    return window.sign * edge;
  }

  private readDay(): void {
    const { day } = this;
    const { timetable } = this.snapshot;
    const { dayBits, patternTrips, tripDays } = timetable.columns;
    // `runsOn` spelled out: most trips end here, and Hermes inlines nothing.
    const byte = (day - timetable.firstDay) >> 3;
    const bit = 1 << ((day - timetable.firstDay) & 7);
    this.calls.forEach((calls, pattern) => {
      const end = patternTrips[pattern + 1]!;
      for (let trip = patternTrips[pattern]!; trip < end; trip++) {
        if (!(dayBits[tripDays[trip]! + byte]! & bit)) continue;
        this.queue(trip, day, timetable.startOf(trip, day), calls, 0);
      }
    });
  }

  /** Queues the first call in the window that the run makes, from `next` on. */
  private queue(
    trip: number,
    day: Day,
    start: number,
    calls: readonly number[],
    next: number
  ): void {
    const { snapshot } = this;
    const { times, tripTimes } = snapshot.timetable.columns;
    const { sign, from, until } = this.window;
    const update = snapshot.live ? updateOf(snapshot, trip, day) : undefined;
    if (update?.cancelled) return;
    const offsets = update ? update.times : times;
    const base = (update ? 0 : tripTimes[trip]!) + this.direction.entrySlot;
    while (next < calls.length) {
      const call = calls[next++]!;
      const time = sign * (start + offsets[base + call * 2]!);
      if (time < from || time >= until || update?.skipped[call]) continue;
      const run = { trip, day, call, time, previous: null, start, calls, next };
      return this.heap.push(run, time);
    }
  }
}
