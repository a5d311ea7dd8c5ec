import type { LatLon } from '../../common/geo';
import { stateAt, type Town, townsAround } from '../../places/gazetteer';
import { KNOWN_STATIONS } from './known-stations';

interface AmtrakStop extends LatLon {
  readonly id: string;
  readonly name: string;
}

interface StationLabel {
  readonly name: string;
  /** Other words that should find the station in a search. */
  readonly aliases: readonly string[];
}

/** How far a station may lie from the centre of the town it is named after. */
const TOWN_METRES = 15_000;

const OPERATOR = /\s*\bAmtrak\b( Sta(tion)?\b\.?)?/gi;
/** "Station" stays where it is part of a name, as in "Union Station". */
const FILLER =
  /(^| )((Regional )?Transportation Center|Train Station)$|^Station$/;
const AUTO_TRAIN = / Auto Train Station$/;
const WRITTEN_STATE = /, ?[A-Z]{2}$/i;
const NAMES_NO_PLACE = /^((Union|Penn|Central|Downtown|Airport)( Station)?)?$/;

/** Drops the operator's name and mends the feed's automatic capitals. */
function tidy(name: string): string {
  return name
    .replace(OPERATOR, '')
    .trim()
    .replace(WRITTEN_STATE, '')
    .replace(AUTO_TRAIN, ' Auto Train')
    .replace(FILLER, '')
    .replace(/'S\b/g, "'s")
    .replace(/\bSt[ -](?=[A-Z])/, 'St. ')
    .replace(
      /(\bMc|\/)([a-z])/g,
      (_, lead: string, first: string) => lead + first.toUpperCase()
    );
}

const isNamedAfter = (name: string, town: Town): boolean =>
  name.startsWith(town.name) && !/\w/.test(name.charAt(town.name.length));

/**
 * "Town, ST" for a stop of Amtrak's feed, which gives neither city nor state.
 * The town that a stop is named after decides the state before the outlines
 * do, as many stations stand on the bank of a border river.
 */
export function labelAmtrakStation(stop: AmtrakStop): StationLabel {
  const tidied = tidy(stop.name);
  const [known, ...aliases] = KNOWN_STATIONS.get(stop.id) ?? [];
  if (known) return { name: known, aliases: [...aliases, tidied] };

  const towns = townsAround(stop, TOWN_METRES);
  const state =
    towns.find((town) => isNamedAfter(tidied, town))?.state ?? stateAt(stop);
  const town = NAMES_NO_PLACE.test(tidied)
    ? towns.find((nearby) => nearby.state === state)?.name
    : undefined;
  const place = [town, tidied].join(' ').trim() || stop.id;
  return { name: state ? `${place}, ${state}` : place, aliases: [] };
}
