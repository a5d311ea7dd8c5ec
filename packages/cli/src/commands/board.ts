import {
  alertsForStation,
  boardByRun,
  HOUR,
  incompleteEdgeIn,
  type Train,
  trainsOnBoard,
  zoneLabel,
} from '@train-timetable-map/timetable';

import {
  localDate,
  localTime,
  nameAndId,
  runFields,
  signedMinutes,
} from '../formats';
import { remarkIncomplete, whyEmpty } from '../query/coverage-remarks';
import { openQuery, type QueryOptions } from '../query/open-query';
import { requireStation } from '../query/require-station';
import {
  inUserLanguage,
  printAlerts,
  trainAlerts,
} from '../query/service-alerts';
import { printJson, printLine, printTable } from '../terminal';

export interface BoardOptions extends QueryOptions {
  readonly station: string;
  readonly arrivals?: boolean;
  readonly through?: boolean;
  readonly hours: number;
  readonly callsAt?: string;
  readonly kind?: readonly string[];
}

export async function board(options: BoardOptions): Promise<void> {
  const query = await openQuery(options);
  const { snapshot, now } = query;
  const station = requireStation(snapshot.timetable, options.station);
  const kind = options.arrivals ? 'arrivals' : 'departures';
  const until = now + options.hours * HOUR;
  const otherStation =
    options.callsAt === undefined
      ? undefined
      : requireStation(snapshot.timetable, options.callsAt);
  const trainKinds = options.kind?.map((name) =>
    requireKind(
      trainsOnBoard(snapshot.timetable, station, kind, options.through),
      name
    )
  );
  const rows = boardByRun(snapshot, {
    station,
    kind,
    from: now,
    until,
    otherStation,
    trainKinds,
    withThrough: options.through,
  }).map(({ run, time, platform, delaySec, withdrawn, estimated, ...row }) => {
    const { train, ends, headsign, otherCall } = row.sections[0]!;
    const shown = headsign ?? ends.map((end) => end.name).join(' and ');
    const opposite = row.oppositeEnd.name;
    return {
      ...runFields(train, run),
      time,
      localTime: localTime(station, time),
      platform,
      delaySec,
      cancelled: withdrawn !== null,
      skipped: withdrawn === 'skipped',
      approximate: estimated,
      origin: options.arrivals ? shown : opposite,
      destination: options.arrivals ? opposite : shown,
      onRequest: row.onRequest,
      stops: !row.passing,
      category: train.category,
      kind: train.kind,
      alerts: trainAlerts(snapshot, run),
      callsAt: otherCall && {
        time: otherCall.time,
        localTime: localTime(otherCall.station, otherCall.time),
        delaySec: otherCall.delaySec,
      },
    };
  });
  const { id, name, tz } = station;
  const label = zoneLabel(station, now);
  const span = { station, from: now, until: until - 1 };
  const edge = incompleteEdgeIn(snapshot.timetable, span);
  remarkIncomplete(query, edge, !options.json && rows.length === 0);
  const alerts = inUserLanguage(
    alertsForStation(snapshot, station, now, until)
  );
  if (options.json) {
    return printJson({
      station: { id, name, tz, zoneLabel: label },
      rows,
      alerts,
    });
  }

  printLine(`${nameAndId(station)}: ${kind}, in ${label}`);
  printAlerts([
    [name, alerts],
    ...rows.map((row) => [row.fullName, row.alerts] as const),
  ]);
  if (rows.length === 0) {
    return console.log(whyEmpty(query, `No trains in ${options.hours} hours.`));
  }
  printTable(
    [
      'Date',
      'Time',
      'Train',
      options.arrivals ? 'From' : 'To',
      ...(otherStation ? [`At ${otherStation.name}`] : []),
      'Platform',
      'Live',
    ],
    rows.map((row) => [
      localDate(station, row.time),
      `${row.approximate ? '~' : ''}${row.localTime}${row.onRequest ? ' on request' : ''}${row.stops ? '' : ' no stop'}`,
      row.fullName,
      options.arrivals ? row.origin : row.destination,
      ...(row.callsAt ? [row.callsAt.localTime] : []),
      row.platform,
      row.cancelled ? 'cancelled' : signedMinutes(row.delaySec),
    ])
  );
}

function requireKind(trains: readonly Train[], name: string): string {
  const kinds = [...new Set(trains.map(({ kind }) => kind))].sort();
  const found = kinds.find((kind) => kind.toLowerCase() === name.toLowerCase());
  if (found) return found;
  throw new Error(
    `No train of kind "${name}" on this board, which has: ${kinds.join(', ') || 'none'}.`
  );
}
