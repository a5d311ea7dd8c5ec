import { MINUTE } from '../../common/clock';
import { memoize } from '../../common/memoize';
import type { Timetable } from '../../format/timetable';

const BIN = 20 * MINUTE;
/** Longer trips than this many bins share the last one. */
const DURATION_BINS = 16;

/** Trips of about the same start and duration, and the span that holds them all. */
interface TripGroup {
  start: number;
  end: number;
  readonly trips: number[];
}

/** Times count from the service day's start. */
export const tripsByTime = memoize(
  ({ columns, tripCount }: Timetable): readonly Readonly<TripGroup>[] => {
    const { tripStart, tripDuration } = columns;
    const groups = new Map<number, TripGroup>();
    let group: TripGroup | undefined;
    let groupKey = NaN;
    for (let trip = 0; trip < tripCount; trip++) {
      const start = tripStart[trip]!;
      const end = start + tripDuration[trip]!;
      const bins = ((end - start) / BIN) | 0;
      const key =
        ((start / BIN) | 0) * DURATION_BINS +
        (bins < DURATION_BINS ? bins : DURATION_BINS - 1);
      if (key !== groupKey) group = groups.get((groupKey = key));
      if (!group) groups.set(key, (group = { start, end, trips: [] }));
      if (start < group.start) group.start = start;
      if (end > group.end) group.end = end;
      group.trips.push(trip);
    }
    return [...groups.values()];
  }
);
