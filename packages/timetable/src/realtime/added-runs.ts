/** Turns ADDED, NEW, DUPLICATED and REPLACEMENT trips into runs for `addRuns`. */
import { DAY, MINUTE } from '../common/clock';
import type { AddedRun } from '../format/add-runs';
import { type Run, stationAt } from '../format/run';
import type { Timetable } from '../format/timetable';
import { addedTrainId } from '../schedule/train-id';
import { parseDay } from '../time/days';
import { localDay } from '../time/zone';
import { copyCalls, readCalls } from './added-calls';
import type { LiveRun } from './live-data';
import { matchCall } from './match-call';
import { statedNumber } from './match-number';
import { parseStartTime, tripsWithId } from './match-run';
import { isOtherRoute, tripOfRoute } from './routes';
import type { StopUpdate, TripUpdate } from './trip-updates';

/** For a train that has neither a known route nor a number. */
const UNNAMED = 'Extra';

const LATEST_START = 7 * DAY;

/** A train can pass a stop this much sooner than the last poll expected. */
const EARLY_MARGIN = 5 * MINUTE;

function nameTrain(
  timetable: Timetable,
  tripId: string,
  update: TripUpdate,
  original: number | undefined
): Pick<AddedRun, 'train' | 'sameRouteAs'> {
  const { tripFullName, tripNumber, tripRouteName } = timetable.columns;
  const sameRouteAs = original ?? tripOfRoute(timetable, update.routeId);
  const textOf = (column: Uint32Array, trip: number | undefined): string =>
    trip === undefined ? '' : timetable.text(column[trip]!);
  // A vehicle's label does not rename a train that the timetable knows.
  const named = update.properties?.shortName ? undefined : original;
  const number =
    named === undefined ? statedNumber(update) : textOf(tripNumber, named);
  const fullName =
    textOf(tripFullName, named) ||
    `${textOf(tripRouteName, sameRouteAs)} ${number}`.trim() ||
    UNNAMED;
  return { train: { id: addedTrainId(tripId), number, fullName }, sameRouteAs };
}

/** A copy of a planned trip at another start time. */
export function duplicatedRun(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number
): LiveRun | undefined {
  const startDate = update.properties?.startDate ?? update.startDate ?? '';
  const startTime = update.properties?.startTime ?? update.startTime;
  const trips = tripsWithId(timetable, update.tripId);
  if (trips.length === 0) return undefined;
  const day =
    parseDay(startDate) ??
    localDay(stationAt(timetable, trips[0]!, 0), timestamp);
  const trip = trips.find((it) => timetable.runsOn(it, day)) ?? trips[0]!;
  const offset = parseStartTime(startTime);
  if (!(offset >= 0 && offset < LATEST_START)) return undefined;
  const start =
    timetable.dayStart(timetable.columns.tripZone[trip]!, day) + offset;
  const tripId =
    update.properties?.tripId?.trim() || `${update.tripId!.trim()}-${offset}`;
  const calls = copyCalls(timetable, trip, start);
  const name = nameTrain(timetable, tripId, update, trip);
  return { run: { ...name, day, tripId, calls }, update };
}

/** Publishers drop the stops behind a train, without which it has no position. */
function passedStops(
  { stops }: TripUpdate,
  earlier: LiveRun | undefined,
  timestamp: number
): StopUpdate[] {
  const known = earlier?.update.stops ?? [];
  const next = known.findIndex(({ stopId }) => stopId === stops[0]?.stopId);
  return known
    .slice(0, Math.max(next, 0))
    .filter(
      ({ arrival, departure }) =>
        (arrival?.time ?? departure?.time ?? 0) <= timestamp + EARLY_MARGIN
    );
}

/** A train made from the update's own stops. `earlier` is it at the last poll. */
export function newRun(
  timetable: Timetable,
  update: TripUpdate,
  timestamp: number,
  earlier: LiveRun | undefined
): LiveRun | undefined {
  if (isOtherRoute(timetable, update.routeId)) return undefined;
  const listed = [...passedStops(update, earlier, timestamp), ...update.stops];
  const { calls, stops } = readCalls(timetable, listed, timestamp);
  if (calls.length < 2) return undefined;
  const { stopId, dep } = calls[0]!;
  const day =
    parseDay(update.startDate ?? '') ??
    earlier?.run.day ??
    localDay(timetable.findStation(stopId)!, dep);
  const tripId =
    update.tripId?.trim() || `${stopId}-${update.startTime ?? dep}`;
  const name = nameTrain(
    timetable,
    tripId,
    update,
    tripsWithId(timetable, tripId)[0]
  );
  return { run: { ...name, day, tripId, calls }, update: { ...update, stops } };
}

/**
 * The run that takes the place of a diverted train's legs. Undefined if it only
 * leaves stops out, which the planned run can show on its own track.
 */
export function divertedRun(
  timetable: Timetable,
  replaced: readonly Run[],
  update: TripUpdate,
  timestamp: number
): LiveRun | undefined {
  const { trip, day } = replaced[0]!;
  const { trainId, tripFullName, tripNumber, tripTrain } = timetable.columns;
  const { calls, stops } = readCalls(
    timetable,
    update.stops,
    timestamp,
    replaced
  );
  let last = -1;
  const followsPlan = stops.every(({ stopId }) => {
    const before = last;
    last = matchCall(timetable, trip, { stopId }, before + 1);
    return last > before;
  });
  if (followsPlan || calls.length < 2) return undefined;
  const train = {
    id: timetable.text(trainId[tripTrain[trip]!]!),
    number: timetable.text(tripNumber[trip]!),
    fullName: timetable.text(tripFullName[trip]!),
  };
  const tripId = update.tripId?.trim() ?? '';
  return {
    run: { train, sameRouteAs: trip, day, tripId, calls },
    update: { ...update, relationship: undefined, stops },
  };
}
