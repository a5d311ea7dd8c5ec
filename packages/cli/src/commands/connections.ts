import {
  changeOf,
  type Connection,
  findConnections,
  incompleteEdgeOfSearch,
  MINUTE,
  SEARCH_DAYS,
  type Station,
  zoneLabel,
} from '@train-timetable-map/timetable';

import {
  openQuery,
  type QueryOptions,
  requireStation,
  whyEmpty,
} from '../query/open-query';
import { remarkIncomplete } from '../query/remark-incomplete';
import {
  formatDuration,
  localDate,
  localTime,
  printJson,
  printLine,
  printTable,
} from '../terminal';

export interface ConnectionsOptions extends QueryOptions {
  readonly from: string;
  readonly to: string;
  readonly arriveBy?: boolean;
}

const ERRORS = { sameStation: 'Choose two different stations' };

const toJson = ({ id, legs, durationMin, changes }: Connection): object => ({
  id,
  legs: legs.map((leg) => ({
    trainId: leg.trainId,
    number: leg.train.number,
    fullName: leg.train.fullName,
    serviceDate: leg.serviceDate,
    fromStationId: leg.from.id,
    toStationId: leg.to.id,
    dep: leg.dep,
    arr: leg.arr,
    plannedDep: leg.plannedDep,
    plannedArr: leg.plannedArr,
    staysAboard: leg.staysAboard,
  })),
  durationMin,
  changes,
});

const dateAndTime = (station: Station, time: number): string =>
  `${localDate(station, time)} ${localTime(station, time)} ${zoneLabel(station, time)}`;

export async function connections(options: ConnectionsOptions): Promise<void> {
  const query = await openQuery(options);
  const { snapshot, now: at } = query;
  const from = requireStation(snapshot.timetable, options.from);
  const to = requireStation(snapshot.timetable, options.to);
  const search = { from, to, at, arriveBy: options.arriveBy };
  const found = findConnections(snapshot, search);
  if (found.isErr()) throw new Error(ERRORS[found.error]);
  const edge = incompleteEdgeOfSearch(snapshot.timetable, search, found.value);
  remarkIncomplete(query, edge, !options.json && found.value.length === 0);
  if (options.json) return printJson(found.value.map(toJson));

  printLine(`${from.name} to ${to.name}`);
  if (found.value.length === 0) {
    const usual = `No connection within ${SEARCH_DAYS} days. Only direct trains and one change were tried.`;
    return console.log(whyEmpty(query, usual));
  }
  printTable(
    ['Departs', 'Arrives', 'Duration', 'Trains', 'Change'],
    found.value.map((connection) => {
      const change = changeOf(connection);
      return [
        dateAndTime(from, connection.dep),
        dateAndTime(to, connection.arr),
        formatDuration(connection.durationMin * MINUTE),
        [...new Set(connection.legs.map((leg) => leg.train.fullName))].join(
          ', '
        ),
        change
          ? `${formatDuration(change.waitSec)} at ${change.station.name}`
          : 'direct',
      ];
    })
  );
}
