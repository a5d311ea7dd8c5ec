import {
  type Connection,
  findConnections,
  readLiveData,
  type Snapshot,
} from '@train-timetable-map/timetable';

import { type FeedSpec, importFixture } from './feed-builder';
import { buildLive, epochOf } from './live-builder';
import { planned } from './queries';

const MORNING = '2026-06-01T06:00-04:00';

/** Trips that run on 1 June 2026 only, unless they name a service. */
export async function feed(calls: string[], rest: Partial<FeedSpec> = {}) {
  const trips = calls.map((text, i) => ({
    calls: text,
    service: 'once',
    ...rest.trips?.[i],
  }));
  const services = { once: { add: ['2026-06-01'] }, ...rest.services };
  return planned(await importFixture({ ...rest, trips, services }));
}

export function queryOf(
  snapshot: Snapshot,
  pair: string,
  at = MORNING,
  arriveBy = false
) {
  const [from, to] = [...pair].map((id) => snapshot.timetable.findStation(id)!);
  return { from: from!, to: to!, at: epochOf(at), arriveBy };
}

export const search = (...query: Parameters<typeof queryOf>) =>
  findConnections(query[0], queryOf(...query));

export const first = (...query: Parameters<typeof search>) =>
  search(...query)._unsafeUnwrap()[0]!;

/** "101+102" is a change, and "101=102" staying aboard. */
export const namesOf = ({ legs }: Connection) =>
  legs
    .map(({ staysAboard, train }) => (staysAboard ? '=' : '+') + train.number)
    .join('')
    .slice(1);

export const trains = (...query: Parameters<typeof search>) =>
  search(...query)
    ._unsafeUnwrap()
    .map(namesOf);

export function withLive(
  { timetable }: Snapshot,
  tripId: string,
  update: object,
  trip = {}
) {
  const message = buildLive(MORNING, [
    { trip: { tripId, startDate: '20260601', ...trip }, ...update },
  ]);
  return {
    timetable,
    live: readLiveData(timetable, message, 0)._unsafeUnwrap(),
  };
}
