/** Checks a packed timetable that was made elsewhere, before a query trusts it. */
import * as z from 'zod';

import { DAY } from '../common/clock';
import { rangesPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { CORRECTIONS } from '../schedule/schedule';
import { HOP_SOURCES } from '../track/track';
import { type Columns, HEADER } from './format';
import type { Timetable } from './timetable';

type Name = keyof Columns;

/** Far above what an import allows. They bound the loops of a query. */
const MOST_SECONDS = 100 * DAY;
const MOST_DAYS = 3_000_000;

const texts = z.array(z.string());
const reportSchema = z.object({
  skipped: z.record(z.string(), z.number()),
  hops: z.record(z.enum(HOP_SOURCES), z.number()),
  corrections: z.array(z.enum(CORRECTIONS)),
  misplacedStops: z.array(z.object({})).optional(),
  attributions: texts,
  isSample: z.boolean(),
  missingFeeds: texts.optional(),
  outdatedFeeds: texts.optional(),
  earlierDays: z.int().min(0).max(MOST_DAYS).optional(),
  surveyedLines: z.string().optional(),
});

/** Each range, a section of its owners, and a section that it divides. */
const RANGES: readonly (readonly [Name, Name, Name])[] = [
  ['zonePeriods', 'zoneName', 'periodUntil'],
  ['zonePeriods', 'zoneName', 'periodOffset'],
  ['stationCalls', 'stationId', 'stationCall'],
  ['stationTransfers', 'stationId', 'transferSeconds'],
  ['tripOnward', 'tripPattern', 'onwardTrip'],
  ['tripInward', 'tripPattern', 'inwardTrip'],
  ['trainTrips', 'trainId', 'trainTrip'],
  ['sourceTrips', 'sourceId', 'sourceTrip'],
  ['hopPoints', 'hopSource', 'pointMetres'],
];

/** A section's values lie below its bound, and above its negative. */
type Bounds = Partial<Record<Name, number>>;

/** In groups of sections that have one length. */
function boundsOf(columns: Columns): readonly Bounds[] {
  const text = columns.textRange.length - 1;
  const pattern = columns.patternCalls.length - 1;
  const zone = columns.zoneName.length;
  const station = columns.stationId.length;
  const call = columns.callStation.length;
  const trip = columns.tripPattern.length;
  const shift = MOST_SECONDS / DAY;
  return [
    { textRange: columns.textBytes.length + 1 },
    { zoneName: text },
    { periodOffset: DAY },
    {
      stationId: text,
      stationName: text,
      stationCode: text,
      stationUrl: text,
      stationAliases: text,
      stationZone: zone,
      stationTraffic: Infinity,
    },
    { stationCall: call },
    { transferIds: text },
    { patternCalls: call + 1, patternTrips: trip + 1 },
    {
      callPattern: pattern,
      callStation: station,
      callHop: columns.hopSource.length * 2,
      callMetres: Infinity,
    },
    {
      tripPattern: pattern,
      tripZone: zone,
      tripStart: MOST_SECONDS,
      tripDuration: MOST_SECONDS,
      tripTimes: columns.times.length,
      tripLabels: columns.labelStop.length,
      tripDays: columns.dayBits.length,
      tripTrain: columns.trainId.length,
      tripNumber: text,
      tripRouteName: text,
      tripFullName: text,
      tripColour: text,
      tripRouteId: text,
      tripAgencyId: text,
    },
    { times: MOST_SECONDS },
    { labelStop: text, labelPlatform: text },
    { labelHeadsign: text },
    { onwardTrip: trip, onwardShift: shift },
    { inwardTrip: trip, inwardShift: shift },
    { trainId: text },
    { trainTrip: trip },
    { sourceId: text },
    { sourceTrip: trip },
    { stopId: text, stopStation: station, stopPlatform: text },
    { hopSource: HOP_SOURCES.length },
    { pointMetres: Infinity },
    ...RANGES.map(([range, , items]) => ({
      [range]: columns[items].length + 1,
    })),
  ];
}

function hasSoundSizes(columns: Columns): boolean {
  const { header } = columns;
  const dayCount = header[HEADER.dayCount]!;
  return (
    columns.tripPattern.length > 0 &&
    dayCount > 0 &&
    dayCount <= columns.dayBits.length * 8 &&
    Math.abs(header[HEADER.firstDay]!) + dayCount < MOST_DAYS &&
    header[HEADER.latest]! - header[HEADER.earliest]! < MOST_SECONDS &&
    columns.pointCoords.length === columns.pointMetres.length * 2 &&
    columns.transferIds.length === columns.transferSeconds.length * 6 &&
    RANGES.every(
      ([range, owners, items]) =>
        columns[range][columns[owners].length] === columns[items].length
    )
  );
}

async function isWithin(
  values: ArrayLike<number>,
  bound: number,
  pacer: Pacer
): Promise<boolean> {
  let holds = true;
  await rangesPaced(values.length, pacer, (first, end) => {
    for (let i = first; i < end; i++) {
      const value = values[i]!;
      if (!(value < bound && value > -bound)) holds = false;
    }
  });
  return holds;
}

/** Whether the trip has two calls or more, each with its times and labels. */
function isWholeTrip(columns: Columns, trip: number): boolean {
  const pattern = columns.tripPattern[trip]!;
  const calls =
    columns.patternCalls[pattern + 1]! - columns.patternCalls[pattern]!;
  return (
    calls >= 2 &&
    columns.tripTimes[trip]! + calls * 2 <= columns.times.length &&
    columns.tripLabels[trip]! + calls <= columns.labelStop.length
  );
}

const isOnEarth = ({ stationCoords }: Columns, station: number): boolean =>
  Math.abs(stationCoords[station * 2]!) <= 90 &&
  Math.abs(stationCoords[station * 2 + 1]!) <= 180;

/**
 * Whether every index stays within what it indexes, and places, links and
 * colours are such as an import gives. Throws if the report is not JSON.
 */
export async function isSound(
  timetable: Timetable,
  pacer: Pacer
): Promise<boolean> {
  const { columns } = timetable;
  if (!hasSoundSizes(columns)) return false;
  for (const group of boundsOf(columns)) {
    const names = Object.keys(group) as Name[];
    for (const name of names) {
      if (columns[name].length !== columns[names[0]!].length) return false;
      if (!(await isWithin(columns[name], group[name]!, pacer))) return false;
    }
  }
  let holds = true;
  const colours = new Set<number>();
  await rangesPaced(timetable.tripCount, pacer, (first, end) => {
    for (let trip = first; trip < end; trip++) {
      holds &&= isWholeTrip(columns, trip);
      colours.add(columns.tripColour[trip]!);
    }
  });
  const allMatch = (indexes: Set<number>, form: RegExp): boolean =>
    [...indexes].every((index) => form.test(timetable.text(index)));
  return (
    holds &&
    columns.stationId.every((_, station) => isOnEarth(columns, station)) &&
    allMatch(colours, /^([\dA-F]{6})?$/) &&
    allMatch(new Set(columns.stationUrl), /^(https?:\/\/|$)/i) &&
    reportSchema.safeParse(timetable.report).success
  );
}
