import { DAY } from '../common/clock';
import type { Timetable } from '../format/timetable';
import { type IncompleteEdge, incompleteEdgeIn } from '../queries/coverage';
import type { Connection } from './connection';
import { type ConnectionQuery, SEARCH_DAYS } from './find-connections';

/** Where a train that the timetable lacks could have changed what was found. */
export function incompleteEdgeOfSearch(
  timetable: Timetable,
  { from, to, at, arriveBy }: ConnectionQuery,
  found: readonly Connection[]
): IncompleteEdge | null {
  const times =
    found.length > 0
      ? found.flatMap(({ dep, arr }) => [dep, arr])
      : [at + (arriveBy ? -SEARCH_DAYS : SEARCH_DAYS) * DAY];
  const span = {
    from: Math.min(at, ...times),
    until: Math.max(at, ...times),
  };
  // With one change at most, each train calls at one of the two stations.
  return (
    incompleteEdgeIn(timetable, { ...span, station: from }) ??
    incompleteEdgeIn(timetable, { ...span, station: to })
  );
}
