import {
  boardByRun,
  formatDay,
  HOUR,
  incompleteEdgeIn,
  MINUTE,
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
  localDate,
  localTime,
  printJson,
  printLine,
  printTable,
} from '../terminal';

export interface BoardOptions extends QueryOptions {
  readonly station: string;
  readonly arrivals?: boolean;
  readonly hours: number;
}

export async function board(options: BoardOptions): Promise<void> {
  const query = await openQuery(options);
  const { snapshot, now } = query;
  const station = requireStation(snapshot.timetable, options.station);
  const kind = options.arrivals ? 'arrivals' : 'departures';
  const until = now + options.hours * HOUR;
  const rows = boardByRun(snapshot, { station, kind, from: now, until }).map(
    ({ run, time, platform, delaySec, withdrawn, estimated, ...row }) => {
      const { id, number, fullName } = row.sections[0]!.train;
      return {
        trainId: id,
        number,
        serviceDate: formatDay(run.day),
        fullName,
        time,
        localTime: localTime(station, time),
        platform,
        delaySec,
        cancelled: withdrawn !== null,
        skipped: withdrawn === 'skipped',
        approximate: estimated,
        origin: row.origin.name,
        destination: row.destination.name,
      };
    }
  );
  const { id, name, tz } = station;
  const label = zoneLabel(station, now);
  const span = { station, from: now, until: until - 1 };
  const edge = incompleteEdgeIn(snapshot.timetable, span);
  remarkIncomplete(query, edge, !options.json && rows.length === 0);
  if (options.json) {
    return printJson({ station: { id, name, tz, zoneLabel: label }, rows });
  }

  printLine(`${name} (${id}): ${kind}, in ${label}`);
  if (rows.length === 0) {
    return console.log(whyEmpty(query, `No trains in ${options.hours} hours.`));
  }
  printTable(
    [
      'Date',
      'Time',
      'Train',
      options.arrivals ? 'From' : 'To',
      'Platform',
      'Live',
    ],
    rows.map((row) => [
      localDate(station, row.time),
      `${row.approximate ? '~' : ''}${row.localTime}`,
      row.fullName,
      options.arrivals ? row.origin : row.destination,
      row.platform,
      row.cancelled ? 'cancelled' : signedMinutes(row.delaySec),
    ])
  );
}

function signedMinutes(delaySec: number | null): string | null {
  if (delaySec === null) return null;
  const minutes = Math.trunc(delaySec / MINUTE);
  return `${minutes < 0 ? '' : '+'}${minutes} min`;
}
