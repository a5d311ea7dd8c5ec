/** Decodes GTFS-Realtime. A field that the publisher left out stays undefined. */
import { PbfReader } from 'pbf';

import {
  type AlertMessage,
  readAlertMessage,
  readFeedEntity,
  readFeedHeader,
  type TripDescriptor,
  type TripUpdateMessage,
} from './proto/gtfs-realtime';

export type { StopEvent, StopUpdate } from './proto/gtfs-realtime';

export type TripUpdate = Omit<TripUpdateMessage, 'trip'> & TripDescriptor;

export interface FeedMessage {
  timestamp?: number;
  readonly trips: TripUpdate[];
  readonly alerts: AlertMessage[];
}

export const STOP_SKIPPED = 1;
export const STOP_NO_DATA = 2;
export const TRIP_ADDED = 1;
export const TRIP_CANCELED = 3;
export const TRIP_REPLACEMENT = 5;
export const TRIP_DUPLICATED = 6;
export const TRIP_DELETED = 7;
export const TRIP_NEW = 8;

const HEADER_TAG = 1;
const ENTITY_TAG = 2;

/** Empty if it is malformed. */
function decodeAlert(bytes: Uint8Array): AlertMessage[] {
  try {
    return [readAlertMessage(new PbfReader(bytes), bytes.length)];
  } catch {
    return [];
  }
}

/**
 * The messages that the bytes hold end to end, each begun by its header. Null
 * if they hold none, or are cut off.
 */
export function decodeTripUpdates(bytes: Uint8Array): FeedMessage[] | null {
  const pbf = new PbfReader(bytes);
  const messages: FeedMessage[] = [];
  let message: FeedMessage = { trips: [], alerts: [] };
  const readEnd = (): number => pbf.readVarint() + pbf.pos;
  const readField = (tag: number): void => {
    if (tag === HEADER_TAG) {
      if (messages.length > 0) message = { trips: [], alerts: [] };
      message.timestamp = readFeedHeader(pbf, readEnd()).timestamp || undefined;
      messages.push(message);
    } else if (tag === ENTITY_TAG) {
      const { tripUpdate: update, alert } = readFeedEntity(pbf, readEnd());
      if (update) message.trips.push(Object.assign(update, update.trip));
      if (alert) message.alerts.push(...decodeAlert(alert));
    }
  };
  try {
    pbf.readFields(readField, null);
  } catch {
    return null;
  }
  return messages.length > 0 && pbf.pos === bytes.length ? messages : null;
}
