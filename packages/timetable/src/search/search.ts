import type { Station, Timetable } from '../format/timetable';
import { searchStations } from './stations';
import { searchTrains, type TrainHit } from './trains';

export const SEARCH_KINDS = ['number', 'route', 'station'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type Hit = { readonly station: Station } | { readonly trips: TrainHit };

export function searchBy(
  timetable: Timetable,
  by: SearchKind,
  text: string,
  limit: number
): Hit[] {
  return by === 'station'
    ? searchStations(timetable, text, limit).map((station) => ({ station }))
    : searchTrains(timetable, { by, text, limit }).map((trips) => ({ trips }));
}
