import { HOUR } from '../common/clock';
import type { Bounds } from '../common/geo';
import type { AlertMessage } from './proto/gtfs-realtime';
import { decodeTripUpdates, type FeedMessage } from './trip-updates';

/** Alerts are shown for this long after they were last fetched. */
export const ALERT_EXPIRY_SEC = HOUR;

/** A publisher's notice to passengers. `alertTexts` words it. */
export interface ServiceAlert extends AlertMessage {
  /** When the publisher made the message that holds it. */
  readonly timestamp: number;
  /** Where its ids apply, if not in the whole market. */
  readonly bounds?: Bounds;
}

export const alertsIn = (
  messages: readonly FeedMessage[],
  now: number,
  bounds?: Bounds
): ServiceAlert[] =>
  messages.flatMap(({ alerts, timestamp = now }) =>
    alerts.map((alert) => ({ ...alert, timestamp, bounds }))
  );

/** Null if the bytes are damaged. `now` dates a message without a timestamp. */
export function readAlerts(
  bytes: Uint8Array,
  now: number,
  bounds?: Bounds
): ServiceAlert[] | null {
  const messages = decodeTripUpdates(bytes);
  return messages && alertsIn(messages, now, bounds);
}
