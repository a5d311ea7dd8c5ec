import { err, ok, type Result } from 'neverthrow';

import { isSameRun, stationAt } from '../format/run';
import type { Snapshot } from '../realtime/live-data';
import {
  type Connection,
  connectionOf,
  endsOfConnection,
  type RunSegment,
} from './connection';
import {
  type ConnectionQuery,
  hasGone,
  routerQueryOf,
  searchConnections,
} from './find-connections';
import { findJourneys } from './router';

const MOST_JOURNEYS = 3;

export interface JourneyInParts {
  /** The second leaves from where the first ends, or elsewhere in that city. */
  readonly parts: readonly [Connection, Connection];
}

function doublesBack({ timetable }: Snapshot, segments: RunSegment[]): boolean {
  const reached = new Set<number>();
  for (const { run, fromCall, toCall } of segments) {
    for (let call = fromCall + 1; call <= toCall; call++) {
      const { index } = stationAt(timetable, run.trip, call);
      if (reached.has(index)) return true;
      reached.add(index);
    }
  }
  return false;
}

/**
 * Two trains may meet at several stations, and the search in parts takes the
 * first that it finds. If that means riding there and back, the part changes
 * where an ordinary result would.
 */
function partOf(snapshot: Snapshot, segments: RunSegment[]): Connection {
  const part = connectionOf(snapshot, segments);
  if (!doublesBack(snapshot, segments)) return part;
  const { from, to } = endsOfConnection(part);
  const [ordinary] = searchConnections(snapshot, {
    near: from.index,
    far: to.index,
    window: { sign: 1, from: part.dep, until: part.dep + 1 },
    count: 1,
  });
  const hasSameTrains =
    ordinary?.arr === part.arr &&
    [0, -1].every((end) =>
      isSameRun(ordinary.legs.at(end)!.run, part.legs.at(end)!.run)
    );
  return hasSameTrains ? ordinary : part;
}

/**
 * Journeys of two connections, so with up to three changes: the first to arrive
 * comes first, or with `arriveBy` the last to leave.
 */
export function findJourneysInParts(
  snapshot: Snapshot,
  query: ConnectionQuery
): Result<JourneyInParts[], 'sameStation'> {
  if (query.from.index === query.to.index) return err('sameStation');
  const search = routerQueryOf({ count: MOST_JOURNEYS, ...query });
  return ok(
    findJourneys(snapshot, { ...search, inParts: true })
      .map(([first, second]): JourneyInParts => ({
        parts: [partOf(snapshot, first!), partOf(snapshot, second!)],
      }))
      .filter(({ parts }) => !hasGone(query, parts[0]))
  );
}
