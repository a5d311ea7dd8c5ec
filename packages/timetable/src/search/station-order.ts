import { addTo } from '../common/collections';
import { metresBetween } from '../common/geo';
import type { Steps } from '../common/stepwise';
import type { Station, Timetable } from '../format/timetable';
import type { StationEntry } from './station-entry';
import { MAIN_WORDS } from './tables/spare-words';
import { wordsOf } from './words';

/** Stations this near each other, with the same first word, are of one city. */
const CITY_METRES = 15_000;

/** How many stop patterns begin at the station. */
function startsAt({ columns }: Timetable, { index }: Station): number {
  const { callPattern, patternCalls, stationCall, stationCalls } = columns;
  let count = 0;
  for (let i = stationCalls[index]!; i < stationCalls[index + 1]!; i++) {
    const call = stationCall[i]!;
    if (patternCalls[callPattern[call]!] === call) count++;
  }
  return count;
}

/** Of two equally busy, a terminus leads the stop that all its trains also make. */
export function* busiestFirst(timetable: Timetable): Steps<Station[]> {
  const { stationTraffic } = timetable.columns;
  const byTraffic = new Map<number, Station[]>();
  const starts: number[] = [];
  for (let i = 0; i < stationTraffic.length; i++) {
    const station = timetable.station(i);
    starts.push(startsAt(timetable, station));
    if (station.traffic > 0) addTo(byTraffic, stationTraffic[i]!, station);
    yield;
  }
  const groups: Station[][] = [];
  // In Hermes a typed array's `from` takes no iterator.
  const traffics = Float32Array.from(Array.from(byTraffic.keys()));
  for (const traffic of traffics.sort().reverse()) {
    groups.push(
      byTraffic
        .get(traffic)!
        .sort(
          (a, b) =>
            starts[b.index]! - starts[a.index]! || (a.name < b.name ? -1 : 1)
        )
    );
    yield;
  }
  return groups.flat();
}

/** Moves each city's main station ahead of the city's other stations. */
export function* mainFirst(
  entries: readonly StationEntry[]
): Steps<StationEntry[]> {
  const cityOf = ({ phrases }: StationEntry): string =>
    phrases[0]!.split(' ')[0]!;
  const isListed = (entry: StationEntry): boolean => entry.isListedAsMain;
  const isNamedMain = ({ station }: StationEntry): boolean => {
    const words = wordsOf(
      station.name.replace(/\(.*?\)|, [A-Z]{2}$| station| kolodvor/gi, '')
    );
    return words.length > 1 && MAIN_WORDS.includes(words[words.length - 1]!);
  };
  const mains = new Map<string, StationEntry[]>();
  for (const isMain of [isListed, isNamedMain]) {
    for (const entry of entries) {
      if (isMain(entry)) addTo(mains, cityOf(entry), entry);
      yield;
    }
  }
  const ordered = new Set<StationEntry>();
  for (const entry of entries) {
    const main = mains
      .get(cityOf(entry))
      ?.find(
        ({ station }) => metresBetween(station, entry.station) < CITY_METRES
      );
    ordered.add(main ?? entry).add(entry);
    yield;
  }
  return Array.from(ordered);
}
