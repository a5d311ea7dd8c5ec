/** Reads parts of a packed timetable back into the form that they came in. */
import { joinArrays } from '../common/typed-arrays';
import { callCountOf, plannedAt, type Run } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import {
  correctionsIn,
  type ScheduleStation,
  type ScheduleTrip,
} from '../schedule/schedule';
import type { Track } from '../track/track';

export function unpackStation(
  timetable: Timetable,
  station: Station
): ScheduleStation {
  const { id, name, code, lat, lon, tz } = station;
  const aliases = timetable.aliasesOf(station);
  const url = timetable.urlOf(station) || undefined;
  return { id, name, code, lat, lon, tz, aliases, url, stops: [] };
}

/** By trip, the feed's trip_ids of those in `wanted`. */
export function unpackSourceIds(
  timetable: Timetable,
  wanted: readonly Run[]
): Map<number, string[]> {
  const { sourceId, sourceTrips, sourceTrip } = timetable.columns;
  const ids = new Map(wanted.map(({ trip }) => [trip, [] as string[]]));
  for (let at = 0, source = 0; at < sourceTrip.length; at++) {
    if (at === sourceTrips[source + 1]) source++;
    ids.get(sourceTrip[at]!)?.push(timetable.text(sourceId[source]!));
  }
  return ids;
}

/** What a run's trip has that indexes nothing. */
export function unpackRun(
  timetable: Timetable,
  run: Run
): Omit<ScheduleTrip, 'pattern' | 'days' | 'links' | 'sourceIds'> {
  const { columns } = timetable;
  const { trip, day } = run;
  const calls = callCountOf(timetable, trip);
  const first = columns.tripLabels[trip]!;
  const labelsIn = (column: Uint32Array): string[] =>
    Array.from(column.subarray(first, first + calls), (i) => timetable.text(i));
  const headsigns = labelsIn(columns.labelHeadsign);
  const zone = columns.tripZone[trip]!;
  const dayStart = timetable.dayStart(zone, day);
  return {
    labels: {
      stopIds: labelsIn(columns.labelStop),
      sequences: columns.labelSequence.subarray(first, first + calls),
      platforms: labelsIn(columns.labelPlatform),
      ...(headsigns.some(Boolean) && { headsigns }),
    },
    zone: timetable.text(columns.zoneName[zone]!),
    times: Array.from(
      { length: calls * 2 },
      (_, slot) => plannedAt(timetable, run, slot) - dayStart
    ),
    number: timetable.text(columns.tripNumber[trip]!),
    routeName: timetable.text(columns.tripRouteName[trip]!),
    fullName: timetable.text(columns.tripFullName[trip]!),
    colour: timetable.text(columns.tripColour[trip]!),
    route: {
      id: timetable.text(columns.tripRouteId[trip] ?? 0),
      agencyId: timetable.text(columns.tripAgencyId[trip] ?? 0),
    },
    corrections: correctionsIn(columns.tripCorrections[trip]!),
  };
}

/** `track`, then the listed hops of `other`, which the network does not draw. */
export function appendHops(
  track: Track,
  other: Track,
  hops: readonly number[]
): Track {
  const range = other.hopPoints;
  const pointsOf = <T extends { subarray: (from: number, to: number) => T }>(
    column: T,
    width = 1
  ): T[] =>
    hops.map((h) => column.subarray(range[h]! * width, range[h + 1]! * width));
  let end = track.pointMetres.length;
  return {
    hopPoints: joinArrays(Uint32Array, [
      track.hopPoints,
      Uint32Array.from(hops, (hop) => (end += range[hop + 1]! - range[hop]!)),
    ]),
    hopSource: joinArrays(Uint8Array, [
      track.hopSource,
      Uint8Array.from(hops, (hop) => other.hopSource[hop]!),
    ]),
    hopDrawn: joinArrays(Uint8Array, [
      track.hopDrawn,
      new Uint8Array(hops.length),
    ]),
    hopBoxes: joinArrays(Int32Array, [
      track.hopBoxes,
      ...hops.map((hop) => other.hopBoxes.subarray(hop * 4, hop * 4 + 4)),
    ]),
    pointCoords: joinArrays(Int32Array, [
      track.pointCoords,
      ...pointsOf(other.pointCoords, 2),
    ]),
    pointMetres: joinArrays(Float32Array, [
      track.pointMetres,
      ...pointsOf(other.pointMetres),
    ]),
    pointSignificance: joinArrays(Uint16Array, [
      track.pointSignificance,
      ...pointsOf(other.pointSignificance),
    ]),
    pointInvented: joinArrays(Uint8Array, [
      track.pointInvented,
      ...pointsOf(other.pointInvented),
    ]),
  };
}
