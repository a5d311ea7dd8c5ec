import {
  changeOf,
  type Connection,
  type ConnectionQuery,
  endsOfConnection,
  endsOfOffer,
  metresBetween,
  MINUTE,
  type Offer,
  type Station,
  zoneLabel,
} from '@train-timetable-map/timetable';

import { formatDuration, localDate, localTime } from '../formats';
import { printLine, printTable } from '../terminal';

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

export function printOffer(query: ConnectionQuery, offer: Offer): void {
  const whole = endsOfOffer(offer);
  const parts = offer.parts.map(endsOfConnection);
  printLine('');
  if (whole.from !== query.from)
    printLine(`From ${away(whole.from, query.from)}`);
  if (whole.to !== query.to) printLine(`To ${away(whole.to, query.to)}`);
  if (parts.length > 1) {
    const count = parts.length === 2 ? 'two' : parts.length;
    const names = parts.map(({ from, to }) => `${from.name} to ${to.name}`);
    printLine(`In ${count} parts: ${names.join(', then ')}`);
  }
  parts.slice(1).forEach(({ from }, before) => {
    const { to } = parts[before]!;
    if (from !== to) printLine(`Make your own way to ${away(from, to)}`);
  });
  printConnections(offer.parts);
}
