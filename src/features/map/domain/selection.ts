import type { RunName } from '@/features/timetable/domain';

/** What is open in the map's sheet. Names, since a timetable can be replaced. */
export type Selection =
  | { readonly kind: 'none' | 'nearby' }
  | { readonly kind: 'train'; readonly name: RunName }
  | { readonly kind: 'station'; readonly id: string }
  | {
      readonly kind: 'choice';
      readonly trains: readonly RunName[];
      readonly stations: readonly string[];
    };

export type Query = Readonly<Record<string, string | string[] | undefined>>;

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

const listOf = (value: Query[string]): string[] =>
  [value ?? []].flat().filter(Boolean).slice(0, LONGEST_CHOICE);

/** Reads the links of `mapPath`, where a repeated name makes a choice. */
export function fromQuery(query: Query): Selection {
  if (query.nearby) return { kind: 'nearby' };
  const dates = listOf(query.date);
  return selectionOf(
    listOf(query.train).map((trainId, index) => ({
      trainId,
      serviceDate: dates[index] ?? '',
    })),
    listOf(query.station)
  );
}

export function toQuery(selection: Selection): Query {
  switch (selection.kind) {
    case 'none':
      return {};
    case 'nearby':
      return { nearby: '1' };
    case 'station':
      return { station: selection.id };
    case 'train':
      return {
        train: selection.name.trainId,
        date: selection.name.serviceDate,
      };
    case 'choice':
      return {
        train: selection.trains.map((name) => name.trainId),
        date: selection.trains.map((name) => name.serviceDate),
        station: [...selection.stations],
      };
  }
}

export const isSameSelection = (a: Selection, b: Selection): boolean =>
  JSON.stringify(toQuery(a)) === JSON.stringify(toQuery(b));
