import type { Station, Timetable } from '../format/timetable';
import { isSearchable, keyOf, LONGEST_QUERY } from './match';
import { splitState } from './place-names';
import { firstFound, stationReadings } from './readings';
import { bestOf, FIT, matchReadings } from './station-index';

/**
 * The stations that an id, a code or a name can mean: one if it is unambiguous.
 * Unlike a search it never guesses from a slip, half a word or a nearby town.
 */
export function identifyStation(timetable: Timetable, text: string): Station[] {
  const byId = timetable.findStation(text);
  if (byId) return [byId];
  const typed = text.trim().toLowerCase();
  if (typed === '' || text.length > LONGEST_QUERY) return [];
  const key = keyOf(text);
  // The feed's "Portland" does not say which state's is meant.
  const namesOf = (station: Station): string[] =>
    splitState(station.name)[1].length > 0 ? [] : timetable.aliasesOf(station);
  const stations = timetable.servedStations();
  const exact = firstFound<(station: Station) => boolean, Station>(
    [
      ({ id, code }) => [id, code].some((own) => own.toLowerCase() === typed),
      ({ name }) => keyOf(name) === key,
      (station) => namesOf(station).some((name) => keyOf(name) === key),
    ],
    (isMeant) => stations.filter(isMeant)
  );
  // A number is an id, not a word of "Hall 1".
  if (exact.length > 0 || !isSearchable(text) || /^[\d ]*$/.test(key))
    return exact;
  const matches = matchReadings(timetable, stationReadings(text));
  return bestOf(matches.filter(({ fit }) => fit <= FIT.wholeWords));
}
