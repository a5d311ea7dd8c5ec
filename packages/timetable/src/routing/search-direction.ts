import type { Timetable } from '../format/timetable';
import { NO_DROP_OFF, NO_PICKUP } from '../schedule/schedule';

/**
 * A way to follow trains from a station: onward from the departures there, or
 * backward from the arrivals. "Entry" and "exit" are boarding and alighting,
 * swapped when going backward, so that one piece of code serves both.
 */
export interface SearchDirection {
  readonly step: 1 | -1;
  /** The call flags that forbid an entry and an exit. */
  readonly noEntry: number;
  readonly noExit: number;
  /** Added to `2 * call` for the slot of the time. */
  readonly entrySlot: 0 | 1;
  readonly exitSlot: 0 | 1;
  /** The staying-aboard links that lead this way. */
  readonly tripLinks: Uint32Array;
  readonly linkTrip: Uint32Array;
  readonly linkShift: Int32Array;
}

export const onward = ({ columns }: Timetable): SearchDirection => ({
  step: 1,
  noEntry: NO_PICKUP,
  noExit: NO_DROP_OFF,
  entrySlot: 1,
  exitSlot: 0,
  tripLinks: columns.tripOnward,
  linkTrip: columns.onwardTrip,
  linkShift: columns.onwardShift,
});

export const backward = ({ columns }: Timetable): SearchDirection => ({
  step: -1,
  noEntry: NO_DROP_OFF,
  noExit: NO_PICKUP,
  entrySlot: 0,
  exitSlot: 1,
  tripLinks: columns.tripInward,
  linkTrip: columns.inwardTrip,
  linkShift: columns.inwardShift,
});
