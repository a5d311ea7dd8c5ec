import { DAY, HOUR } from '../common/clock';
import { memoize } from '../common/memoize';
import type { Timetable } from '../format/timetable';
import type { Snapshot } from '../realtime/live-data';

/** The longest that anyone can stay aboard as planned, clock change included. */
const longestRide = memoize(({ columns, tripCount }: Timetable) => {
  const { onwardShift, onwardTrip, tripDuration, tripOnward, tripStart } =
    columns;
  // From each trip's start to the end of the trips that it leads into.
  const spans = tripDuration.slice();
  const isVisited = new Uint8Array(tripCount);
  function spanOf(trip: number): number {
    if (isVisited[trip]) return spans[trip]!;
    isVisited[trip] = 1;
    for (let link = tripOnward[trip]!; link < tripOnward[trip + 1]!; link++) {
      const next = onwardTrip[link]!;
      const gap =
        onwardShift[link]! * DAY + tripStart[next]! - tripStart[trip]!;
      spans[trip] = Math.max(spans[trip]!, gap + spanOf(next));
    }
    return spans[trip]!;
  }
  let longest = 0;
  for (let trip = 0; trip < tripCount; trip++) {
    const isLinked = tripOnward[trip] !== tripOnward[trip + 1];
    const span = isLinked ? spanOf(trip) : spans[trip]!;
    if (span > longest) longest = span;
  }
  return longest + HOUR;
});

/** A late run can lead into one with no known delay, and so back in time. */
export const delaySpreadOf = ({ live }: Snapshot): number =>
  live ? live.mostDelay - live.leastDelay : 0;

export const longestRideIn = (snapshot: Snapshot): number =>
  longestRide(snapshot.timetable) + delaySpreadOf(snapshot);
