import { memoize } from '../common/memoize';
import type { Station, Timetable } from '../format/timetable';
import { isSearchable, keyOf, match } from './match';
import { findableText } from './words';

/** The words of a station's name and its other names. */
export const textOfStation = (timetable: Timetable, station: Station): string =>
  findableText(
    [station.name, station.code, ...timetable.aliasesOf(station)].join(' ')
  );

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

const indexOf = memoize((timetable: Timetable) => {
  const stations = timetable.servedStations().sort(
    (a, b) =>
      b.traffic - a.traffic ||
      // A city's terminus, before the stop that all of its trains also make.
      startsAt(timetable, b) - startsAt(timetable, a) ||
      (a.name < b.name ? -1 : 1)
  );
  return {
    stations,
    texts: stations.map((station) => textOfStation(timetable, station)),
    keys: stations.map(({ code }) => code && keyOf(code)),
  };
});

/** An exact code first, then the busier stations. */
export function searchStations(
  timetable: Timetable,
  text: string,
  limit = Infinity
): Station[] {
  if (!isSearchable(text)) return [];
  const index = indexOf(timetable.planned);
  return match(index, { text, limit }).entries.map(
    (entry) => index.stations[entry]!
  );
}
