import { addTo } from '../common/collections';
import { metresBetween } from '../common/geo';
import type { Day } from '../time/days';
import {
  END_SIGNIFICANCE,
  HOP_SOURCES,
  hopLength,
  type HopRef,
  MICRODEGREES,
} from '../track/track';
import { ColumnAppender } from './column-appender';
import { HEADER } from './format';
import { callCountOf, stationAt, type Train } from './run';
import { type Station, Timetable } from './timetable';

export interface AddedCall {
  readonly stopId: string;
  readonly sequence: number;
  /** Instants, never decreasing along the run. */
  readonly arr: number;
  readonly dep: number;
  readonly flags: number;
}

/** A run that the feed's timetable lacks, such as one known from live data. */
export interface AddedRun {
  /** It replaces the timetable's run of this `id` and `day`, if there is one. */
  readonly train: Pick<Train, 'id' | 'number' | 'fullName'>;
  /** A trip whose route it shares. */
  readonly sameRouteAs: number | undefined;
  readonly day: Day;
  /** The trip_id by which trip updates name it. */
  readonly tripId: string;
  readonly calls: readonly AddedCall[];
}

/** The track of a train between the two, or else a new straight line. */
function hopBetween(
  out: ColumnAppender,
  from: Station,
  to: Station
): readonly [ref: HopRef, metres: number] {
  const { columns } = out.base;
  const { callHop, callPattern, callStation, stationCall, stationCalls } =
    columns;
  for (
    let i = stationCalls[from.index]!;
    i < stationCalls[from.index + 1]!;
    i++
  ) {
    const at = stationCall[i]!;
    for (const other of [at + 1, at - 1]) {
      if (callPattern[other] !== callPattern[at]) continue;
      if (callStation[other] !== to.index) continue;
      const ref = other > at ? callHop[at]! : callHop[other]! ^ 1;
      return [ref, hopLength(columns, ref)];
    }
  }
  const metres = metresBetween(from, to);
  const ref = out.lengthOf('hopSource') * 2;
  out.append({
    hopPoints: out.lengthOf('pointMetres') + 2,
    hopSource: HOP_SOURCES.indexOf('approximate'),
    hopDrawn: 0,
    hopBoxes: [0, 0, 0, 0],
    pointCoords: [from.lat, from.lon, to.lat, to.lon].map((degrees) =>
      Math.round(degrees * MICRODEGREES)
    ),
    pointMetres: [0, metres],
    pointSignificance: [END_SIGNIFICANCE, END_SIGNIFICANCE],
    pointInvented: [1, 1],
  });
  return [ref, metres];
}

function appendCalls(
  out: ColumnAppender,
  calls: readonly AddedCall[],
  pattern: number
): void {
  const { base } = out;
  const stations = calls.map(({ stopId }) => base.findStation(stopId)!);
  let callMetres = 0;
  calls.forEach(({ stopId, sequence, arr, dep, flags }, i) => {
    const [station, next] = [stations[i]!, stations[i + 1]];
    const [callHop, metres] = next ? hopBetween(out, station, next) : [0, 0];
    const stop = base.lookUp(base.columns.stopId, stopId);
    out.callsByStation.push([station.index, out.lengthOf('callStation')]);
    out.append({
      callPattern: pattern,
      callStation: station.index,
      callFlags: flags,
      callHop,
      callMetres,
      times: [arr - calls[0]!.dep, dep - calls[0]!.dep],
      labelStop: base.columns.stopId[stop]!,
      labelSequence: sequence,
      labelPlatform: base.columns.stopPlatform[stop]!,
    });
    callMetres += metres;
  });
}

/** Passengers still stay aboard at each end that the new calls have not moved. */
function keepLinks(
  { base, sameEnd, sameStart }: ColumnAppender,
  replaced: number,
  trip: number,
  calls: readonly AddedCall[]
): void {
  const isAt = (call: number, { stopId }: AddedCall): boolean =>
    stationAt(base, replaced, call) === base.findStation(stopId);
  if (isAt(0, calls[0]!)) addTo(sameStart, replaced, trip);
  if (isAt(callCountOf(base, replaced) - 1, calls.at(-1)!))
    addTo(sameEnd, replaced, trip);
}

/** Appends a pattern with one trip, which runs on one day. */
function appendRun(out: ColumnAppender, run: AddedRun): void {
  const { train, sameRouteAs = -1, day, tripId, calls } = run;
  const { base, header } = out;
  const trip = out.lengthOf('tripPattern');
  const pattern = out.lengthOf('patternCalls') - 1;
  const start = calls[0]!.dep - base.dayStart(0, day);
  const end = calls.at(-1)!.arr - base.dayStart(0, day);
  header[HEADER.earliest] = Math.min(header[HEADER.earliest]!, start);
  header[HEADER.latest] = Math.max(header[HEADER.latest]!, end);

  const days = new Array<number>(
    ((base.lastDay - base.firstDay) >> 3) + 1
  ).fill(0);
  days[(day - base.firstDay) >> 3] = 1 << ((day - base.firstDay) & 7);
  for (const other of base.tripsOfTrain(train.id)) {
    if (!base.runsOn(other, day)) continue;
    out.removeDays(other, days);
    keepLinks(out, other, trip, calls);
  }
  out.tripsByTrainId.push([train.id, trip]);
  out.tripsByTripId.push([tripId, trip]);
  out.append({
    patternCalls: out.lengthOf('callStation') + calls.length,
    patternTrips: trip + 1,
    tripPattern: pattern,
    tripZone: 0,
    tripStart: start,
    tripDuration: end - start,
    tripTimes: out.lengthOf('times'),
    tripLabels: out.lengthOf('labelStop'),
    tripDays: out.lengthOf('dayBits'),
    tripNumber: out.number(train.number),
    tripRouteName: base.columns.tripRouteName[sameRouteAs] ?? 0,
    tripFullName: out.text(train.fullName),
    tripColour: base.columns.tripColour[sameRouteAs] ?? 0,
    tripRouteId: base.columns.tripRouteId[sameRouteAs] ?? 0,
    tripAgencyId: base.columns.tripAgencyId[sameRouteAs] ?? 0,
    tripCorrections: 0,
    tripOnward: out.lengthOf('onwardTrip'),
    tripInward: out.lengthOf('inwardTrip'),
    dayBits: days,
  });
  appendCalls(out, calls, pattern);
}

/**
 * A copy of the timetable in which the runs are trips like any other, so that
 * no query knows of them. Stations and trip indexes stay valid, and the runs follow
 * in order. Calls at unknown stops are left out, and so are runs outside
 * the calendar or with fewer than two calls.
 */
export function addRuns(base: Timetable, runs: readonly AddedRun[]): Timetable {
  const out = new ColumnAppender(base);
  for (const run of runs) {
    if (run.day < base.firstDay || run.day > base.lastDay) continue;
    const calls = run.calls.filter(({ stopId }) => base.findStation(stopId));
    if (calls.length >= 2) appendRun(out, { ...run, calls });
  }
  return out.tripsByTripId.length > 0
    ? new Timetable(out.finish(), base)
    : base;
}
