import { formatDay } from '@/features/timetable/domain';

import { openQuery, type QueryOptions } from '../query/open-query';
import { type Cell, printJson, printTable } from '../terminal';

export async function check(options: QueryOptions): Promise<void> {
  const { timetable, live } = (await openQuery(options)).snapshot;
  const { skipped, hops, corrections } = timetable.report;
  const summary = {
    stations: timetable.servedStations().length,
    trains: timetable.trainCount,
    firstDay: formatDay(timetable.firstDay),
    lastDay: formatDay(timetable.lastDay),
    skipped,
    hops,
    corrections,
    realtime: live && { updates: live.updates, matched: live.matched },
  };
  if (options.json) return printJson(summary);

  const rows: Cell[][] = [
    ['Stations', summary.stations],
    ['Trains', summary.trains],
    ['Calendar', `${summary.firstDay} to ${summary.lastDay}`],
    ["Hops on the feed's shapes", hops.shape],
    ['Hops routed over rail lines', hops.routed],
    ['Hops as straight lines', hops.approximate],
    ...Object.entries(skipped).map(([why, count]) => [
      `Skipped: ${why}`,
      count,
    ]),
    ...corrections.map((correction) => ['Corrected', correction]),
  ];
  if (live)
    rows.push(['Updates matched', `${live.matched} of ${live.updates}`]);
  printTable(['Feed', options.feed], rows);
}
