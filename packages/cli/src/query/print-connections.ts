import {
  changeOf,
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  metresBetween,
  MINUTE,
  type Offer,
  type Station,
  zoneLabel,
} from '@train-timetable-map/timetable';

import {
  formatDuration,
  localDate,
  localTime,
  printLine,
  printTable,
} from '../terminal';

const HEAD = ['Departs', 'Arrives', 'Duration', 'Trains', 'Change'];

const dateAndTime = (station: Station, time: number): string =>
  `${localDate(station, time)} ${localTime(station, time)} ${zoneLabel(station, time)}`;

function cellsOf(connection: Connection): string[] {
  const { from, to } = endsOfConnection(connection);
  const change = changeOf(connection);
  return [
    dateAndTime(from, connection.dep),
    dateAndTime(to, connection.arr),
    formatDuration(connection.durationMin * MINUTE),
    [...new Set(connection.legs.map((leg) => leg.train.fullName))].join(', '),
    change
      ? `${formatDuration(change.waitSec)} at ${change.station.name}`
      : 'direct',
  ];
}

export const printConnections = (connections: readonly Connection[]): void =>
  printTable(HEAD, connections.map(cellsOf));

const away = (station: Station, other: Station): string =>
  `${station.name}, ${(metresBetween(station, other) / 1000).toFixed(1)} km away`;

export function printOffer(query: ConnectionQuery, { parts }: Offer): void {
  const first = endsOfConnection(parts[0]);
  const second = parts[1] && endsOfConnection(parts[1]);
  printLine('');
  if (second) {
    const names = [first, second].map(
      ({ from, to }) => `${from.name} to ${to.name}`
    );
    printLine(`In two parts: ${names.join(', then ')}`);
    if (first.to !== second.from)
      printLine(`Make your own way to ${away(second.from, first.to)}`);
  } else {
    if (first.from !== query.from)
      printLine(`From ${away(first.from, query.from)}`);
    if (first.to !== query.to) printLine(`To ${away(first.to, query.to)}`);
  }
  printConnections(parts);
}
