import {
  HOUR,
  incompleteEdgeIn,
  type LatLon,
  passingAt,
  SPOT_REACH,
  spotNear,
  trainOf,
  zoneLabel,
} from '@train-timetable-map/timetable';

import { localDate, localTime, runFields, signedMinutes } from '../formats';
import { remarkIncomplete, whyEmpty } from '../query/coverage-remarks';
import { openQuery, type QueryOptions } from '../query/open-query';
import { printJson, printLine, printTable, remark } from '../terminal';

export interface PassingOptions extends QueryOptions {
  readonly near: LatLon;
  readonly hours: number;
}

export async function passing(options: PassingOptions): Promise<void> {
  const { near, hours, json } = options;
  const query = await openQuery(options);
  const { snapshot, now } = query;
  const { timetable } = snapshot;
  const spot = spotNear(timetable, near);
  if (!spot) {
    const cause = `No train runs within ${SPOT_REACH / 1000} km of latitude ${near.lat}, longitude ${near.lon}.`;
    if (!json) return printLine(cause);
    remark(cause);
    return printJson([]);
  }
  const { station } = spot;
  const until = now + hours * HOUR;
  const rows = passingAt(snapshot, spot, now, until).map(
    ({ run, time, heading, stops, delaySec }) => ({
      ...runFields(trainOf(timetable, run.trip), run),
      time,
      localTime: localTime(station, time),
      heading,
      stops,
      delaySec,
    })
  );
  const edge = incompleteEdgeIn(timetable, { from: now, until: until - 1 });
  remarkIncomplete(query, edge, !json && rows.length === 0);
  if (json) return printJson(rows);

  printLine(
    `Passing ${spot.lat.toFixed(5)},${spot.lon.toFixed(5)}, near ${station.name}, in ${zoneLabel(station, now)} (~ is estimated)`
  );
  if (rows.length === 0) {
    return console.log(whyEmpty(query, `No trains in ${hours} hours.`));
  }
  printTable(
    ['Date', 'Time', 'Train', 'Heading', 'Stops', 'Delay included'],
    rows.map((row) => [
      localDate(station, row.time),
      `${row.stops ? '' : '~'}${row.localTime}`,
      row.fullName,
      Math.round(row.heading) % 360,
      row.stops ? 'yes' : 'no',
      signedMinutes(row.delaySec),
    ])
  );
}
