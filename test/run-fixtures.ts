/** Shorthands for the tests of what boards and train details say. */
import {
  findRun,
  readLiveData,
  type Snapshot,
  trainRunOf,
  withLive,
} from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import { type FeedSpec, importFixture } from './feed-builder';
import { buildLive, epochOf } from './live-builder';

export const english = createLocale('en', false);

/** With `updates`, also live data made at 10:00 in New York on 1 June 2026. */
export async function snapshotOf(
  feed: FeedSpec,
  updates?: object[],
  alerts?: object[]
): Promise<Snapshot> {
  const timetable = await importFixture(feed);
  const madeAt = '2026-06-01T14:00Z';
  const bytes = updates && buildLive(madeAt, updates, alerts);
  const live = bytes && readLiveData(timetable, bytes, epochOf(madeAt));
  return withLive(timetable, live?._unsafeUnwrap() ?? null);
}

export const runOf = (
  snapshot: Snapshot,
  trainId: string,
  serviceDate = '2026-06-01'
) =>
  trainRunOf(snapshot, findRun(snapshot.timetable, { trainId, serviceDate })!);

/** A time in New York on 1 June 2026, a Monday. */
export const june1 = (time: string) => epochOf(`2026-06-01T${time}-04:00`);

/** An update of a trip on that day: a delay in seconds or a state, by stop. */
export const updateFor = (
  tripId: string,
  stops: Record<string, number | 'SKIPPED' | 'NO_DATA'> | 'CANCELED'
) =>
  stops === 'CANCELED'
    ? { trip: { tripId, startDate: '20260601', scheduleRelationship: stops } }
    : {
        trip: { tripId, startDate: '20260601' },
        stopTimeUpdate: Object.entries(stops).map(([stopId, delay]) =>
          typeof delay === 'number'
            ? { stopId, arrival: { delay }, departure: { delay } }
            : { stopId, scheduleRelationship: delay }
        ),
      };

/** A `transfers.txt` by which passengers stay aboard from trip to trip. */
export const stayingAboard = (...pairs: [string, string][]) => ({
  'transfers.txt': pairs.map(([from, to]) => ({
    from_trip_id: from,
    to_trip_id: to,
    transfer_type: 4,
  })),
});
