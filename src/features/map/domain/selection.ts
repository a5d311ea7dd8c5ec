import {
  type LatLon,
  parseLatLon,
  type RunName,
} from '@train-timetable-map/timetable';
import { fromThrowable } from 'neverthrow';
import * as z from 'zod';

import { readStart } from '@/features/board/domain';
import {
  type BoardStart,
  readRideEnds,
  type RideName,
  rideQuery,
} from '@/features/timetable/domain';

/** What is open in the map's sheet. Names, since a timetable can be replaced. */
export type Selection =
  | { readonly kind: 'none' | 'nearby' }
  | { readonly kind: 'spot'; readonly place: LatLon }
  | { readonly kind: 'train'; readonly name: RideName }
  | {
      readonly kind: 'station';
      readonly id: string;
      readonly start?: BoardStart;
    }
  | {
      readonly kind: 'choice';
      readonly trains: readonly RunName[];
      readonly stations: readonly string[];
    };

export type SelectionQuery = Readonly<
  Record<string, string | string[] | undefined>
>;

/** One thing opens at once; several are offered as a choice. */
export function selectionOf(
  trains: readonly RunName[],
  stations: readonly string[]
): Selection {
  if (trains.length + stations.length > 1) {
    return { kind: 'choice', trains, stations };
  }
  if (trains[0]) return { kind: 'train', name: trains[0] };
  return stations[0] ? { kind: 'station', id: stations[0] } : { kind: 'none' };
}

/** The most that a choice offers. */
export const LONGEST_CHOICE = 12;

/** Ids may hold any character, and the router joins a list with commas. */
const CHOICE = z.object({
  trains: z
    .array(z.object({ trainId: z.string(), serviceDate: z.string() }))
    .max(LONGEST_CHOICE),
  stations: z.array(z.string()).max(LONGEST_CHOICE),
});

const readChoice = fromThrowable((text: string) => {
  const { trains, stations } = CHOICE.parse(JSON.parse(text));
  return selectionOf(trains, stations);
});

const firstOf = (value: SelectionQuery[string]): string =>
  [value].flat()[0] ?? '';

/** Reads the links of `mapPath` and of `toQuery`. */
export function fromQuery(query: SelectionQuery): Selection {
  if (query.nearby) return { kind: 'nearby' };
  if (query.choice) {
    return readChoice(firstOf(query.choice)).unwrapOr({ kind: 'none' });
  }
  const place = parseLatLon([query.spot].flat().join());
  if (place) return { kind: 'spot', place };
  const name = {
    trainId: firstOf(query.train),
    serviceDate: firstOf(query.date),
    ...readRideEnds(query),
  };
  if (name.trainId) return { kind: 'train', name };
  const id = firstOf(query.station);
  const kind = firstOf(query.kind);
  // Without a kind, `at` is the map's time, which the board follows.
  const start = kind ? readStart(kind, firstOf(query.at)) : undefined;
  return id ? { kind: 'station', id, start } : { kind: 'none' };
}

export function toQuery(selection: Selection): SelectionQuery {
  switch (selection.kind) {
    case 'none':
      return {};
    case 'nearby':
      return { nearby: '1' };
    case 'spot': {
      const { lat, lon } = selection.place;
      return { spot: `${lat.toFixed(5)},${lon.toFixed(5)}` };
    }
    case 'station': {
      const { id, start } = selection;
      return { station: id, ...(start && { ...start, at: `${start.at}` }) };
    }
    case 'train':
      return {
        train: selection.name.trainId,
        date: selection.name.serviceDate,
        ...rideQuery(selection.name),
      };
    case 'choice':
      return {
        choice: JSON.stringify({
          trains: selection.trains,
          stations: selection.stations,
        }),
      };
  }
}

export const isSameSelection = (a: Selection, b: Selection): boolean =>
  JSON.stringify(toQuery(a)) === JSON.stringify(toQuery(b));
