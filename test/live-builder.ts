/** GTFS-Realtime messages for tests, encoded by the official bindings. */
import { transit_realtime as rt } from 'gtfs-realtime-bindings';

export const epochOf = (instant: string) => Date.parse(instant) / 1000;

/**
 *   buildLive('2026-06-01T14:00Z', [{
 *     trip: { tripId: 't1', startDate: '20260601' },
 *     stopTimeUpdate: [{ stopSequence: 2, arrival: { delay: 300 } }],
 *   }]);
 *
 * Enums may be given by name: `scheduleRelationship: 'SKIPPED'`.
 */
export function buildLive(madeAt: string, tripUpdates: object[]): Uint8Array {
  return rt.FeedMessage.encode(
    rt.FeedMessage.fromObject({
      header: { gtfsRealtimeVersion: '2.0', timestamp: epochOf(madeAt) },
      entity: tripUpdates.map((tripUpdate, i) => ({ id: `${i}`, tripUpdate })),
    })
  ).finish();
}
