/**
 * A train's id is the least that tells its run from all others of that day:
 * its number, then if need be origin, destination and minute of departure, as
 * in "48" or "106~8841004". It has nothing that a feed update renumbers.
 */

const SEPARATOR = '~';

interface TrainIdParts {
  /** The number, or the name of a train without one. */
  readonly name: string;
  readonly origin?: string;
  readonly destination?: string;
  /** Minutes from the service day's start. */
  readonly minute?: number;
}

const escaped = (part: string): string => part.replaceAll(SEPARATOR, '-');

export function extendTrainId(id: string | null, part: string): string {
  return id === null ? escaped(part) : id + SEPARATOR + escaped(part);
}

export function splitTrainId(id: string): TrainIdParts {
  const [name = '', origin, destination, minute] = id.split(SEPARATOR);
  return {
    name,
    origin,
    destination,
    minute: minute === undefined ? undefined : Number(minute),
  };
}

export const isStationPart = (part: string, stationId: string): boolean =>
  part === escaped(stationId);

const ADDED = 'added';

/** A train that only live data has is named by its trip_id. */
export const addedTrainId = (tripId: string): string =>
  extendTrainId(ADDED, tripId);

export const isAddedTrain = (id: string): boolean =>
  id.startsWith(ADDED + SEPARATOR);
