import type { Snapshot } from '../realtime/live-data';
import { daysOf, EntryQueue } from './entry-queue';
import { type ConnectionQuery, routerQueryOf } from './find-connections';
import { createReachFinder } from './reachable-stations';
import { backward, onward } from './search-direction';

/** The end at which nobody can get on, or off, in the days that are searched. */
export function unservedEndOf(
  snapshot: Snapshot,
  query: ConnectionQuery
): 'from' | 'to' | undefined {
  const { timetable } = snapshot;
  const { window } = routerQueryOf(query);
  const reach = createReachFinder(timetable, daysOf(snapshot, window));
  return (['from', 'to'] as const).find((end) => {
    const direction = (end === 'from' ? onward : backward)(timetable);
    const { entries } = reach([query[end].index], direction);
    return !new EntryQueue(snapshot, entries, direction, window).take(Infinity);
  });
}
