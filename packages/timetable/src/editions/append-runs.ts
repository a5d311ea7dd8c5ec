import { remember } from '../common/collections';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { linkedRuns } from '../format/linked-runs';
import { type Run, runKey } from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import { transferRulesAt } from '../format/transfer-rules';
import type { Schedule, ScheduleTrip, TripLink } from '../schedule/schedule';
import { type DaySet, slide } from '../time/day-sets';
import { type HopRef, type Track, TRACK_LAYOUT } from '../track/track';
import { stationFinder, type TwinFinder } from './match-editions';
import {
  appendHops,
  unpackRun,
  unpackSourceIds,
  unpackStation,
} from './unpack';

interface OlderRuns {
  readonly older: Timetable;
  /** None has a service date after the schedule's last. */
  readonly runs: readonly Run[];
  /** Lets passengers stay aboard from these into the schedule's own runs. */
  readonly twinOf?: TwinFinder;
}

/** The schedule's calendar and report, without any train. */
export function emptied(schedule: Schedule): Schedule {
  const columns = Object.entries(TRACK_LAYOUT).map(([name, Type]) => [
    name,
    new Type(name === 'hopPoints' ? 1 : 0),
  ]);
  const track = Object.fromEntries(columns) as Track;
  return { ...schedule, stations: [], patterns: [], trips: [], track };
}

interface PatternCopier {
  /** Gives the index of an older pattern's copy. */
  readonly copy: (pattern: number) => number;
  /** Takes the trip_ids that only the older runs have, whose rules stay. */
  readonly finish: (
    tripIds: ReadonlySet<string>
  ) => Pick<Schedule, 'stations' | 'patterns' | 'track'>;
}

/** Copies patterns with their track, and the stations that the schedule lacks. */
async function patternCopier(
  schedule: Schedule,
  older: Timetable,
  pacer: Pacer
): Promise<PatternCopier> {
  const { patternCalls, callStation, callFlags, callHop } = older.columns;
  const stations = [...schedule.stations];
  const patterns = [...schedule.patterns];
  const find = await stationFinder(schedule, pacer);
  const takenIds = new Set(stations.map(({ id }) => id));
  const stationIndexes = new Map<Station, number>();
  const patternIndexes = new Map<number, number>();
  const hopIndexes = new Map<number, number>();

  function addStation(station: Station): number {
    if (find(station) >= 0) return find(station);
    let { id } = station;
    while (takenIds.has(id)) id += '+';
    takenIds.add(id);
    return stations.push({ ...unpackStation(older, station), id }) - 1;
  }

  const nextHop = (): number =>
    schedule.track.hopSource.length + hopIndexes.size;
  const copyHop = (ref: HopRef): HopRef =>
    remember(hopIndexes, ref >> 1, nextHop) * 2 + (ref & 1);

  function addPattern(pattern: number): number {
    const first = patternCalls[pattern]!;
    const end = patternCalls[pattern + 1]!;
    patterns.push({
      stations: Array.from(callStation.subarray(first, end), (station) =>
        remember(stationIndexes, older.station(station), addStation)
      ),
      flags: callFlags.subarray(first, end),
      hops: Array.from(callHop.subarray(first, end - 1), copyHop),
    });
    return patterns.length - 1;
  }

  function withOlderRules(tripIds: ReadonlySet<string>): Schedule['stations'] {
    stationIndexes.forEach((index, station) => {
      const kept = transferRulesAt(older, station.index).filter(
        ({ from, to }) =>
          index >= schedule.stations.length ||
          tripIds.has(from.tripId) ||
          tripIds.has(to.tripId)
      );
      if (kept.length === 0) return;
      const transferRules = kept.concat(stations[index]!.transferRules ?? []);
      stations[index] = { ...stations[index]!, transferRules };
    });
    return stations;
  }

  return {
    copy: (pattern) => remember(patternIndexes, pattern, addPattern),
    finish: (tripIds) => ({
      stations: withOlderRules(tripIds),
      patterns,
      track: appendHops(schedule.track, older.columns, [...hopIndexes.keys()]),
    }),
  };
}

/** Adds each run as a trip of one day, and extends the calendar back to them. */
export async function appendRuns(
  schedule: Schedule,
  { older, runs, twinOf }: OlderRuns,
  pacer: Pacer
): Promise<Schedule> {
  const firstDay = runs.reduce(
    (first, { day }) => Math.min(first, day),
    schedule.firstDay
  );
  const added = schedule.firstDay - firstDay;
  const dayCount = schedule.dayCount + added;
  const bytes = Math.ceil(dayCount / 8);
  const extended = new Map<DaySet, DaySet>();
  const extend = (days: DaySet): DaySet => slide(days, -added, bytes);
  const trips: ScheduleTrip[] = [];
  await eachPaced(schedule.trips, pacer, (trip) =>
    trips.push({ ...trip, days: remember(extended, trip.days, extend) })
  );

  const keyOf = ({ trip, day }: Run): number => runKey(older, trip, day);
  const copies = new Map<number, Run>(
    runs.map((run, i) => [keyOf(run), { ...run, trip: trips.length + i }])
  );
  const linksOf = (run: Run): TripLink[] =>
    linkedRuns(older, run, 'onward')
      .flatMap((next) => copies.get(keyOf(next)) ?? twinOf?.(next) ?? [])
      .map(({ trip, day }) => ({ trip, dayShift: day - run.day }));
  const patterns = await patternCopier(schedule, older, pacer);
  const sourceIds = unpackSourceIds(older, runs);
  await eachPaced(runs, pacer, (run) =>
    trips.push({
      ...unpackRun(older, run),
      pattern: patterns.copy(older.columns.tripPattern[run.trip]!),
      days: slide(Uint8Array.of(1), firstDay - run.day, bytes),
      sourceIds: sourceIds.get(run.trip)!,
      links: linksOf(run),
    })
  );

  const olderIds = new Set([...sourceIds.values()].flat());
  await eachPaced(schedule.trips, pacer, (trip) =>
    trip.sourceIds.forEach((id) => olderIds.delete(id))
  );

  const { report } = schedule;
  const earlierDays = (report.earlierDays ?? 0) + added;
  return {
    ...schedule,
    ...patterns.finish(olderIds),
    firstDay,
    dayCount,
    trips,
    report: { ...report, earlierDays },
  };
}
