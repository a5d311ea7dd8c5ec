import { metresBetween } from '../common/geo';
import type { Station, Timetable } from '../format/timetable';
import { nearestStations } from '../queries/nearest-stations';
import { isSearchable, LONGEST_QUERY } from './match';
import { namesOfPlace } from './place-names';
import { firstFound, stationReadings } from './readings';
import { namesRoute } from './route-names';
import {
  bestOf,
  FIT,
  matchMistyped,
  matchReadings,
  matchWords,
  type StationMatch,
} from './station-index';
import {
  type Town,
  type TownIndex,
  townsBegunBy,
  townsMistyped,
  townsNamed,
} from './towns';
import type { Words } from './words';

export interface StationHit {
  readonly station: Station;
  /** Set if it is offered for lying near a town. Towns are placed only to a kilometre. */
  readonly near?: { readonly town: string; readonly km: number };
}

export interface StationQuery {
  readonly text: string;
  readonly limit?: number;
  /** From `prepareStationSearch`. Without them only stations' names are found. */
  readonly towns?: TownIndex;
}

const STATIONS_PER_TOWN = 3;
/** Up to this many times the least distance, the busiest station leads. */
const AS_NEAR = 1.15;
/** A station with a town's name is the town's own within this distance. */
const TOWN_METRES = 20_000;
/** "San" and "New" name no place. */
const SHORTEST_PLACE = 4;
const MOST_PLACE_WORDS = 4;

function hitsNear(timetable: Timetable, town: Town): StationHit[] {
  const nearest = nearestStations(timetable, town, STATIONS_PER_TOWN);
  const weightOf = ({ station, metres }: (typeof nearest)[number]): number =>
    metres <= nearest[0]!.metres * AS_NEAR ? station.traffic : 0;
  return [...nearest]
    .sort((a, b) => weightOf(b) - weightOf(a) || a.metres - b.metres)
    .map(({ station, metres }) => ({
      station,
      near: { town: town.name, km: Math.max(1, Math.round(metres / 1000)) },
    }));
}

type Found = StationMatch | Town;

/** Stations and towns that are spelled as typed. */
function spelledRight(
  timetable: Timetable,
  readings: readonly Words[],
  towns?: TownIndex
): Found[] {
  const matches = matchReadings(timetable, readings);
  const whole = matches.filter(({ fit }) => fit <= FIT.wholeWords);
  const named = matches.filter(({ fit }) => fit <= FIT.firstLetters);
  const unserved = (towns ? townsNamed(towns, readings) : []).filter((town) =>
    named.every(({ station }) => metresBetween(town, station) > TOWN_METRES)
  );
  return [
    ...whole,
    ...unserved.filter(({ isCity }) => isCity),
    ...matches.slice(whole.length),
    ...unserved.filter(
      ({ isCity }) => !isCity && !whole.some(({ fit }) => fit <= FIT.firstWords)
    ),
  ];
}

/** Towns that the text begins, then what it is a slip or two away from. */
function guessed(
  timetable: Timetable,
  readings: readonly Words[],
  towns?: TownIndex
): Found[] {
  // London is abroad, not a slip for Landen.
  if (namesOfPlace(readings.at(-1)!).length > 0)
    return towns ? townsBegunBy(towns, readings[0]!) : [];
  const stations = matchMistyped(timetable, readings);
  if (!towns) return stations.found;
  const begun = townsBegunBy(towns, readings[0]!);
  if (begun.length > 0 || stations.slips <= 1)
    return [...begun, ...stations.found];
  const { found, slips } = townsMistyped(towns, readings[0]!);
  return slips < stations.slips
    ? [...found, ...stations.found]
    : stations.found;
}

/** The place that the text starts with: "Seattle King Street", "Ottawa Ontario". */
function leadingPlace(
  timetable: Timetable,
  words: Words,
  towns?: TownIndex
): Found[] {
  const starts = words
    .slice(1, MOST_PLACE_WORDS + 1)
    .map((_, n) => words.slice(0, n + 1))
    .reverse()
    .filter((start) => start.join('').length >= SHORTEST_PLACE);
  return firstFound(starts, (start): Found[] => {
    const matches = matchWords(timetable, start).filter(
      ({ fit }) => fit <= FIT.firstWords
    );
    const named = towns ? townsNamed(towns, [start]) : [];
    // Grand Canyon is not Grand Forks.
    const isPlace = named.length > 0 || matches[0]?.fit === FIT.place;
    return isPlace && matches.length > 0 ? matches : named;
  });
}

/** The stations of the one place that the text most likely names. */
export function stationsOfPlace(
  timetable: Timetable,
  { text, towns }: StationQuery,
  allowsGuesses: boolean
): Station[] {
  const readings = stationReadings(text);
  if (readings.length === 0) return [];
  const found = firstFound(
    allowsGuesses ? [spelledRight, guessed] : [spelledRight],
    (find) => find(timetable, readings, towns)
  );
  if (!found[0] || 'station' in found[0])
    return bestOf(found.filter((one) => 'station' in one));
  return nearestStations(timetable, found[0], STATIONS_PER_TOWN)
    .filter(
      ({ metres }, _, [nearest]) => metres <= nearest!.metres + TOWN_METRES
    )
    .map(({ station }) => station);
}

/** An exact code first, then whole names, main stations and the busier ones. */
export function searchPlaces(
  timetable: Timetable,
  { text, limit = Infinity, towns }: StationQuery
): StationHit[] {
  if (!isSearchable(text) || text.length > LONGEST_QUERY) return [];
  const readings = stationReadings(text);
  if (readings.length === 0) return [];
  let found = spelledRight(timetable, readings, towns);
  // "Empire Builder" is no guess at the town of Empire.
  if (found.length === 0 && namesRoute(timetable, text)) return [];
  if (found.length === 0) found = guessed(timetable, readings, towns);
  else if (found.every((one) => 'isCity' in one && !one.isCity)) {
    // A slip in a station's name may happen to spell a small town's.
    const mistyped = matchMistyped(timetable, readings);
    if (mistyped.slips === 1) found.splice(1, 0, ...mistyped.found.slice(0, 1));
  }
  if (found.length === 0) found = leadingPlace(timetable, readings[0]!, towns);

  const hits = new Map<Station, StationHit>();
  for (const one of found) {
    if (hits.size >= limit) break;
    const own =
      'station' in one ? [{ station: one.station }] : hitsNear(timetable, one);
    for (const hit of own)
      if (!hits.has(hit.station)) hits.set(hit.station, hit);
  }
  return Array.from(hits.values()).slice(0, limit);
}

/** `searchPlaces` without towns. */
export const searchStations = (
  timetable: Timetable,
  text: string,
  limit?: number
): Station[] =>
  searchPlaces(timetable, { text, limit }).map(({ station }) => station);
