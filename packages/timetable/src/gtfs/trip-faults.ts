import type { Service } from '../schedule/draft';
import type { CallFault, CheckedCalls } from './check-calls';
import type { FeedTables } from './files/feed-tables';
import { CALL_WIDTH, type CallList, STOP } from './tables/call-lists';
import { twinFinder, unmatchedId } from './tables/rewritten-ids';
import type { Stops } from './tables/stops';

const TABLE = 'stop_times.txt';
const TOO_SHORT = 'fewer than two calls';

/** The faults that, in many rows, mean that the times cannot be trusted. */
const CAUSES: Partial<Record<CallFault, string>> = {
  'time goes backwards':
    'goes backwards in arrival_time or departure_time; ' +
    'after midnight times count on from 24:00:00',
  'no time at the end of a trip':
    'has no arrival_time or departure_time at its first or last stop',
};

/** Gives the function that reports a trip whose service no calendar has. */
export function serviceReporter(
  { faults }: FeedTables,
  ids: readonly string[],
  services: readonly (Service | undefined)[]
): (service: number) => void {
  const twinOf = twinFinder(() => ids.filter((_, i) => services[i]));
  const source = 'calendar.txt or calendar_dates.txt';
  return (service) => {
    const id = ids[service]!;
    faults.add('trips.txt', unmatchedId('service_id', id, source, twinOf(id)));
  };
}

/** Reports the rows that checking a trip's calls left out. */
export function reportCalls(
  { faults, reading }: FeedTables,
  tripId: string,
  { pattern }: CallList,
  checked: CheckedCalls,
  { stops, unknown }: Stops
): void {
  for (const reason of checked.faults) {
    if (reason === 'unknown stop_id') continue;
    const cause = CAUSES[reason];
    const row = { reason, column: 'trip_id', value: tripId };
    if (cause) faults.add(TABLE, { ...row, kind: 'invalid', cause });
    else reading.skip(`${TABLE}: ${reason}`);
  }
  if (checked.faults.includes('unknown stop_id')) {
    for (let at = STOP; at < pattern.length; at += CALL_WIDTH) {
      if (stops[pattern[at]!]) continue;
      // A stop without a position is already a fault of stops.txt.
      const fault = unknown.get(pattern[at]!);
      if (fault) faults.add(TABLE, fault);
      else reading.skip(`${TABLE}: unknown stop_id`);
    }
  }
  if (pattern.length === 0) {
    const fault = unmatchedId('trip_id', tripId, TABLE);
    faults.add('trips.txt', { ...fault, reason: TOO_SHORT });
  } else if (!checked.calls) reading.skip(`trips.txt: ${TOO_SHORT}`);
}
