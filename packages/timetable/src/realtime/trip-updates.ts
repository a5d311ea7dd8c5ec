import { PbfReader } from 'pbf';

/**
 * The parts of a GTFS-Realtime FeedMessage that the app uses. A field that the
 * publisher left out stays undefined. Tags are those of gtfs-realtime.proto.
 */

export interface StopEvent {
  delay?: number;
  time?: number;
}

export interface StopUpdate {
  sequence?: number;
  stopId?: string;
  assignedStopId?: string;
  arrival?: StopEvent;
  departure?: StopEvent;
  relationship?: number;
}

export interface TripUpdate {
  tripId?: string;
  startTime?: string;
  startDate?: string;
  relationship?: number;
  delay?: number;
  readonly stops: StopUpdate[];
}

export interface FeedMessage {
  timestamp?: number;
  readonly trips: TripUpdate[];
}

export const STOP_SKIPPED = 1;
export const STOP_NO_DATA = 2;
/** REPLACEMENT. */
export const TRIP_DIVERTED = 5;
/** CANCELED and DELETED. */
export const TRIP_WITHDRAWN: readonly number[] = [3, 7];
/** ADDED, DUPLICATED and NEW: trains that the timetable does not have. */
export const TRIP_EXTRA: readonly number[] = [1, 6, 8];

type FieldReader<T> = (tag: number, into: T, pbf: PbfReader) => void;

/** A nested message, which must end where its length says. */
function nested<T>(pbf: PbfReader, read: FieldReader<T>, into: T): T {
  const end = pbf.readVarint() + pbf.pos;
  if (end > pbf.length) throw new RangeError('A message is cut off');
  pbf.readFields(read, into, end);
  if (pbf.pos !== end) throw new RangeError('A field overruns its message');
  return into;
}

const readEvent: FieldReader<StopEvent> = (tag, event, pbf) => {
  if (tag === 1) event.delay = pbf.readVarint(true) | 0;
  else if (tag === 2) event.time = pbf.readVarint(true) || undefined;
};

const readProperties: FieldReader<StopUpdate> = (tag, stop, pbf) => {
  if (tag === 1) stop.assignedStopId = pbf.readString();
};

const readStop: FieldReader<StopUpdate> = (tag, stop, pbf) => {
  if (tag === 1) stop.sequence = pbf.readVarint();
  else if (tag === 2) stop.arrival = nested(pbf, readEvent, {});
  else if (tag === 3) stop.departure = nested(pbf, readEvent, {});
  else if (tag === 4) stop.stopId = pbf.readString();
  else if (tag === 5) stop.relationship = pbf.readVarint();
  else if (tag === 6) nested(pbf, readProperties, stop);
};

const readDescriptor: FieldReader<TripUpdate> = (tag, trip, pbf) => {
  if (tag === 1) trip.tripId = pbf.readString();
  else if (tag === 2) trip.startTime = pbf.readString();
  else if (tag === 3) trip.startDate = pbf.readString();
  else if (tag === 4) trip.relationship = pbf.readVarint();
};

const readTrip: FieldReader<TripUpdate> = (tag, trip, pbf) => {
  if (tag === 1) nested(pbf, readDescriptor, trip);
  else if (tag === 2) trip.stops.push(nested(pbf, readStop, {}));
  else if (tag === 5) trip.delay = pbf.readVarint(true) | 0;
};

const readEntity: FieldReader<FeedMessage> = (tag, message, pbf) => {
  if (tag === 3) message.trips.push(nested(pbf, readTrip, { stops: [] }));
};

const readHeader: FieldReader<FeedMessage> = (tag, message, pbf) => {
  if (tag === 3) message.timestamp = pbf.readVarint() || undefined;
};

/**
 * The messages that the bytes hold end to end, each begun by its header. Null
 * if they hold none, or are cut off.
 */
export function decodeTripUpdates(bytes: Uint8Array): FeedMessage[] | null {
  const pbf = new PbfReader(bytes);
  const messages: FeedMessage[] = [];
  let message: FeedMessage = { trips: [] };
  const readField = (tag: number): void => {
    if (tag === 2) nested(pbf, readEntity, message);
    if (tag !== 1) return;
    if (messages.length > 0) message = { trips: [] };
    messages.push(nested(pbf, readHeader, message));
  };
  try {
    pbf.readFields(readField, null);
  } catch {
    return null;
  }
  return messages.length > 0 && pbf.pos === bytes.length ? messages : null;
}
