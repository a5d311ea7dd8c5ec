import {
  formatDay,
  impossibleHops,
  loadImporter,
  MINUTE,
  suspectZones,
  trainOf,
} from '@train-timetable-map/timetable';

import { nameAndId } from '../formats';
import { openQuery, type QueryOptions } from '../query/open-query';
import {
  allAlerts,
  inUserLanguage,
  printAlerts,
} from '../query/service-alerts';
import { type Cell, printJson, printTable } from '../terminal';

interface Named {
  readonly id: string;
  readonly name: string;
}

const named = ({ id, name }: Named): Named => ({ id, name });

export async function check(options: QueryOptions): Promise<void> {
  const { PROFILES } = await loadImporter();
  const { snapshot } = await openQuery(options);
  const { live } = snapshot;
  const alerts = allAlerts(snapshot);
  const timetable = snapshot.timetable.planned;
  const { skipped, hops, corrections, misplacedStops = [] } = timetable.report;
  const topKmh = options.market && PROFILES[options.market].topKmh;
  const summary = {
    stations: timetable.servedStations().length,
    trains: timetable.trainCount,
    firstDay: formatDay(timetable.firstFullDay),
    lastDay: formatDay(timetable.lastDay),
    skipped,
    hops,
    corrections,
    misplacedStops,
    suspectZones: suspectZones(timetable).map(({ station, neighbourTz }) => ({
      ...named(station),
      tz: station.tz,
      neighbourTz,
    })),
    impossibleHops: impossibleHops(timetable, topKmh).map((hop) => ({
      from: named(hop.from),
      to: named(hop.to),
      km: Math.round(hop.metres / 1000),
      minutes: Math.round(hop.seconds / MINUTE),
      train: trainOf(timetable, hop.trip).fullName,
    })),
    realtime: live && { updates: live.updates, matched: live.matched },
    ...(alerts.length > 0 && { alerts: inUserLanguage(alerts) }),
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
    ...misplacedStops.map((stop) => [
      'Misplaced stop',
      `${nameAndId(stop)}: moved to its line from ${stop.lat}, ${stop.lon}`,
    ]),
    ...summary.suspectZones.map((station) => [
      'Suspect zone',
      `${nameAndId(station)}: ${station.tz} amid ${station.neighbourTz}`,
    ]),
    ...summary.impossibleHops.map(({ from, to, km, minutes, train }) => [
      'Impossible speed',
      `${nameAndId(from)} to ${nameAndId(to)}: ${km} km in ${minutes} min, ${train}`,
    ]),
  ];
  if (live)
    rows.push(['Updates matched', `${live.matched} of ${live.updates}`]);
  printTable(['Feed', options.feed], rows);
  printAlerts([['the feed', summary.alerts ?? []]]);
}
