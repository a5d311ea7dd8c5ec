/** Finds an older timetable's stations and runs in a newer schedule. */

import { DAY, MINUTE } from '../common/clock';
import { addTo, remember, rememberPairs } from '../common/collections';
import { metresBetween } from '../common/geo';
import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import {
  callCountOf,
  plannedAt,
  type Run,
  runKey,
  stationAt,
} from '../format/run';
import type { Station, Timetable } from '../format/timetable';
import type { Schedule } from '../schedule/schedule';
import { hasDay } from '../time/day-sets';
import { dayStartIn } from '../time/zone-database';

/** Some publishers number their stops anew in each edition. */
const SAME_STATION_METRES = 1000;

/** Under the headway of a line whose trains all have one name. */
const RETIMED = 4 * MINUTE;

/** Gives the index of the station of that id or name in that place, or -1. */
export async function stationFinder(
  { stations }: Schedule,
  pacer: Pacer
): Promise<(station: Station) => number> {
  const byLabel = new Map<string, number[]>();
  await eachPaced(stations, pacer, ({ id, name }, index) => {
    addTo(byLabel, id, index);
    addTo(byLabel, name, index);
  });
  const find = (station: Station): number =>
    [station.id, station.name]
      .flatMap((label) => byLabel.get(label) ?? [])
      .find(
        (i) => metresBetween(station, stations[i]!) < SAME_STATION_METRES
      ) ?? -1;
  const found = new Map<Station, number>();
  return (station) => remember(found, station, find);
}

/** Gives the same run in the schedule, whose `trips` it then indexes. */
export type TwinFinder = (run: Run) => Run | undefined;

interface Departure {
  readonly run: Run;
  readonly time: number;
  readonly nextStation: number;
}

/**
 * A run's twin has its number, and leaves one of its stations for the same next
 * one at the same time. It may have another service date, or be only its end.
 */
export async function findTwins(
  schedule: Schedule,
  older: Timetable,
  runs: readonly Run[],
  pacer: Pacer
): Promise<TwinFinder> {
  const { firstDay, patterns, trips } = schedule;
  const { tripNumber, tripFullName } = older.columns;
  const indexOf = await stationFinder(schedule, pacer);
  const byName = new Map<string, Map<number, Departure[]>>();
  await eachPaced(runs, pacer, (run) => {
    const { trip } = run;
    const name = older.text(tripNumber[trip] || tripFullName[trip]!);
    const byStation = remember(byName, name, () => new Map());
    for (let call = callCountOf(older, trip) - 2; call >= 0; call--) {
      addTo(byStation, indexOf(stationAt(older, trip, call)), {
        run,
        time: plannedAt(older, run, call * 2 + 1),
        nextStation: indexOf(stationAt(older, trip, call + 1)),
      });
    }
  });

  const keyOf = ({ trip, day }: Run): number => runKey(older, trip, day);
  const dayStart = rememberPairs(dayStartIn);
  const twins = new Map<number, Run>();
  await eachPaced(trips, pacer, (own, trip) => {
    const byStation = byName.get(own.number || own.fullName);
    if (!byStation) return;
    const { stations } = patterns[own.pattern]!;
    const base = dayStart(own.zone, firstDay);
    for (let call = 0; call < stations.length - 1; call++) {
      for (const other of byStation.get(stations[call]!) ?? []) {
        if (other.nextStation !== stations[call + 1]) continue;
        const start = other.time - own.times[call * 2 + 1]!;
        const day = firstDay + Math.round((start - base) / DAY);
        if (
          hasDay(own.days, day - firstDay) &&
          Math.abs(dayStart(own.zone, day) - start) <= RETIMED
        ) {
          twins.set(keyOf(other.run), { trip, day });
        }
      }
    }
  });
  return (run) => twins.get(keyOf(run));
}
