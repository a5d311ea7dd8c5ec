import {
  currentOrNextRun,
  isSearchable,
  prepareStationSearch,
  type SearchKind,
  searchPlaces,
  searchTrains,
  trainRunOf,
  unpaced,
} from '@train-timetable-map/timetable';

import { openQuery, type QueryOptions } from '../query/open-query';
import { type Cell, printJson, printTable, remark } from '../terminal';

export interface SearchOptions extends QueryOptions {
  readonly by: SearchKind;
}

export async function search(
  text: string,
  options: SearchOptions
): Promise<void> {
  const { snapshot, now } = await openQuery(options);
  const { by } = options;
  if (!isSearchable(text)) {
    remark('Type at least 2 characters; "01" finds train 1.');
  }

  function print<Hit extends object>(
    headings: string[],
    hits: Hit[],
    cellsOf: (hit: Hit) => Cell[] = Object.values
  ): void {
    if (options.json) printJson(hits);
    else if (hits.length > 0) printTable(headings, hits.map(cellsOf));
    else if (isSearchable(text)) console.log('No matches.');
  }

  const towns =
    by === 'number'
      ? undefined
      : await prepareStationSearch(snapshot.timetable, unpaced);
  if (by === 'station') {
    const hits = searchPlaces(snapshot.timetable, { text, towns }).map(
      ({ station: { id, name }, near }) => ({ id, name, near })
    );
    return print(
      ['Id', 'Station', ...(hits.some(({ near }) => near) ? ['Distance'] : [])],
      hits,
      ({ id, name, near }) =>
        near ? [id, name, `${near.km} km from ${near.town}`] : [id, name]
    );
  }
  print(
    ['Id', 'Number', 'Train', 'From', 'To', 'Current or next run'],
    searchTrains(snapshot.timetable, { by, text, towns }).map((trips) => {
      const run = trainRunOf(snapshot, currentOrNextRun(snapshot, trips, now)!);
      return {
        id: run.trainId,
        number: run.train.number,
        fullName: run.train.fullName,
        origin: run.stops[0]?.station.name ?? null,
        destination: run.stops.at(-1)?.station.name ?? null,
        serviceDate: run.serviceDate,
      };
    })
  );
}
