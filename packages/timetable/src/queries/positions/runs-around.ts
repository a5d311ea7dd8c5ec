import { HOUR, MINUTE } from '../../common/clock';
import type { Bounds } from '../../common/geo';
import { memoize } from '../../common/memoize';
import type { Run } from '../../format/run';
import { type Snapshot, updateOf } from '../../realtime/live-data';
import { MICRODEGREES } from '../../track/track';
import { compareNumbers } from '../coupling';
import { tripsByTime } from './trips-by-time';

/** The longest that a train is shown standing between two of its legs. */
export const LONGEST_LEG_WAIT = HOUR;

/** The runs are looked up once per this long, not at every tick. */
const PERIOD = 10 * MINUTE;

/** The last call from `low` and before `high` that is reached by `elapsed`. */
export function callReached(
  times: ArrayLike<number>,
  base: number,
  low: number,
  high: number,
  elapsed: number
): number {
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (times[base + middle * 2]! <= elapsed) low = middle;
    else high = middle;
  }
  return low;
}

/** The planned times that delays can bring into the period. */
const plannedSpan = ({ live }: Snapshot, from: number): [number, number] => [
  from - (live?.mostDelay ?? 0),
  from + PERIOD - (live?.leastDelay ?? 0),
];

function findRuns(snapshot: Snapshot, from: number): Run[] {
  const { timetable } = snapshot;
  const { tripStart, tripDuration, tripInward, tripZone, zoneName } =
    timetable.columns;
  const [earliest, latest] = plannedSpan(snapshot, from);
  const days = timetable.serviceDays(earliest, latest + LONGEST_LEG_WAIT);
  const runs: Run[] = [];
  for (let day = days[0]; day <= days[1]; day++) {
    const dayStarts = Array.from(zoneName, (_, zone) =>
      timetable.dayStart(zone, day)
    );
    const leastEnd = earliest - Math.max(...dayStarts);
    const mostStart = latest + LONGEST_LEG_WAIT - Math.min(...dayStarts);
    for (const group of tripsByTime(timetable)) {
      if (group.end < leastEnd || group.start > mostStart) continue;
      for (const trip of group.trips) {
        const start = dayStarts[tripZone[trip]!]! + tripStart[trip]!;
        const end = start + tripDuration[trip]!;
        if (end < earliest || start > latest + LONGEST_LEG_WAIT) continue;
        const isFirstLeg = tripInward[trip] === tripInward[trip + 1];
        if (start > latest && isFirstLeg) continue;
        if (!timetable.runsOn(trip, day)) continue;
        if (end >= from || updateOf(snapshot, trip, day)) {
          runs.push({ trip, day });
        }
      }
    }
  }
  return runs;
}

/** Those of the runs that may use a hop within the bounds during the period. */
function runsWithin(
  snapshot: Snapshot,
  runs: readonly Run[],
  from: number,
  bounds: Bounds
): Run[] {
  const { timetable } = snapshot;
  const { callHop, hopBoxes, patternCalls, times, tripPattern, tripTimes } =
    timetable.columns;
  const [west, south, east, north] = bounds.map((it) => it * MICRODEGREES);
  return runs.filter(({ trip, day }) => {
    const pattern = tripPattern[trip]!;
    const first = patternCalls[pattern]!;
    const hops = patternCalls[pattern + 1]! - first - 1;
    const update = snapshot.live ? updateOf(snapshot, trip, day) : undefined;
    const own = update ? update.times : times;
    const base = update ? 0 : tripTimes[trip]!;
    const elapsed = from - timetable.startOf(trip, day);
    let call = callReached(own, base, update?.firstCall ?? 0, hops, elapsed);
    do {
      const box = (callHop[first + call]! >> 1) * 4;
      if (
        hopBoxes[box]! <= east! &&
        hopBoxes[box + 1]! <= north! &&
        hopBoxes[box + 2]! >= west! &&
        hopBoxes[box + 3]! >= south!
      ) {
        return true;
      }
    } while (++call < hops && own[base + call * 2]! <= elapsed + PERIOD);
    return false;
  });
}

interface PeriodRuns {
  readonly from: number;
  readonly runs: readonly Run[];
  byNumber?: readonly Run[];
  readonly within: (bounds: Bounds) => readonly Run[];
}

/** Two periods, since in playback the list is a moment behind the map. */
const recentPeriodsOf = memoize((_: Snapshot): PeriodRuns[] => []);

/**
 * Every run that can be under way, or about to be, in the minutes around `now`:
 * all of them by number, or in no order those that come near `bounds`.
 */
export function runsAround(
  snapshot: Snapshot,
  now: number,
  bounds?: Bounds
): readonly Run[] {
  const from = Math.floor(now / PERIOD) * PERIOD;
  const recent = recentPeriodsOf(snapshot);
  let period = recent.find((known) => known.from === from);
  if (!period) {
    const runs = findRuns(snapshot, from);
    const within = memoize((area: Bounds) =>
      runsWithin(snapshot, runs, from, area)
    );
    period = { from, runs, within };
    recent.unshift(period);
    recent.splice(2);
  }
  if (bounds) return period.within(bounds);
  return (period.byNumber ??= [...period.runs].sort((a, b) =>
    compareNumbers(snapshot.timetable, a, b)
  ));
}
