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
export function buildLive(
  madeAt: string,
  tripUpdates: object[],
  alerts: object[] = []
): Uint8Array {
  return rt.FeedMessage.encode(
    rt.FeedMessage.fromObject({
      header: { gtfsRealtimeVersion: '2.0', timestamp: epochOf(madeAt) },
      entity: [
        ...tripUpdates.map((tripUpdate, i) => ({ id: `${i}`, tripUpdate })),
        ...alerts.map((alert, i) => ({ id: `alert${i}`, alert })),
      ],
    })
  ).finish();
}

/** A TranslatedString from texts by language. */
export const translated = (texts: Record<string, string>) => ({
  translation: Object.entries(texts).map(([language, text]) => ({
    language,
    text,
  })),
});

export const alertOn = (informedEntity: object[], en: string, rest = {}) => ({
  informedEntity,
  headerText: translated({ en }),
  ...rest,
});
