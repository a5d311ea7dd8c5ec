import FlatQueue from 'flatqueue';

import { HEADER } from '../format/format';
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

/**
 * The runs that make some calls, in the order of the search's time. A service
 * date is read only once a run of it could be next.
 */
export class EntryQueue {
  private readonly heap = new FlatQueue<EnteredRun>();
  private readonly days: readonly [Day, Day];
  private day: Day;
  /** No run of `day` or a later date comes before this. */
  private earliestOfDay: number;

  constructor(
    private readonly snapshot: Snapshot,
    private readonly entries: readonly number[],
    private readonly direction: SearchDirection,
    private readonly window: Window
  ) {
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
    return next <= limit ? this.heap.pop() : undefined;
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
    const { day, entries, heap, snapshot } = this;
    const { timetable, live } = snapshot;
    const { callPattern, patternCalls, patternTrips } = timetable.columns;
    const { dayBits, times, tripDays, tripTimes } = timetable.columns;
    const { sign, from, until } = this.window;
    // `runsOn` spelled out: most trips end here, and Hermes inlines nothing.
    const byte = (day - timetable.firstDay) >> 3;
    const bit = 1 << ((day - timetable.firstDay) & 7);
    for (let i = 0; i < entries.length; i++) {
      const pattern = callPattern[entries[i]!]!;
      const call = entries[i]! - patternCalls[pattern]!;
      const slot = call * 2 + this.direction.entrySlot;
      const end = patternTrips[pattern + 1]!;
      for (let trip = patternTrips[pattern]!; trip < end; trip++) {
        if (!(dayBits[tripDays[trip]! + byte]! & bit)) continue;
        const update = live ? updateOf(snapshot, trip, day) : undefined;
        if (update && (update.cancelled || update.skipped[call])) continue;
        const offset = update
          ? update.times[slot]!
          : times[tripTimes[trip]! + slot]!;
        const time = sign * (timetable.startOf(trip, day) + offset);
        if (time < from || time >= until) continue;
        heap.push({ trip, day, call, time, previous: null }, time);
      }
    }
  }
}
