import {
  currentOrNextRun,
  isSearchable,
  type SearchKind,
  searchStations,
  searchTrains,
  trainRunOf,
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

  function print(headings: string[], hits: Record<string, Cell>[]): void {
    if (options.json) printJson(hits);
    else if (hits.length > 0) printTable(headings, hits.map(Object.values));
    else if (isSearchable(text)) console.log('No matches.');
  }

  if (by === 'station') {
    const stations = searchStations(snapshot.timetable, text);
    return print(
      ['Id', 'Station'],
      stations.map(({ id, name }) => ({ id, name }))
    );
  }
  print(
    ['Id', 'Number', 'Train', 'From', 'To', 'Current or next run'],
    searchTrains(snapshot.timetable, { by, text }).map((trips) => {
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
