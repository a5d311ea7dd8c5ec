import type { Schedule } from '../schedule/schedule';
import type { Row } from './gtfs-zip';

/** Gives each id as it is, or made longer if it has been given before. */
export function uniqueIds(
  taken: Iterable<string> = []
): (id: string) => string {
  const repeats = new Map([...taken].map((id) => [id, 1]));
  return (id) => {
    let unique = id;
    while (repeats.has(unique)) {
      repeats.set(id, repeats.get(id)! + 1);
      unique = `${id}~${repeats.get(id)}`;
    }
    repeats.set(unique, 1);
    return unique;
  };
}

export interface StopTables {
  readonly tables: Record<string, Row[]>;
  /** Per station: the mirror's stop_id for each published one. */
  readonly stopIds: readonly ReadonlyMap<string, string>[];
}

/** A station is one stop, or the parent of its platforms. */
export function stopTables({
  stations,
  patterns,
  trips,
}: Schedule): StopTables {
  const stopIds = stations.map(() => new Map<string, string>());
  for (const { pattern, labels } of trips) {
    const calls = patterns[pattern]!.stations;
    labels.stopIds.forEach((id, call) => stopIds[calls[call]!]!.set(id, id));
  }
  const stops: Row[] = [
    [
      'stop_id',
      'stop_name',
      'stop_lat',
      'stop_lon',
      'stop_code',
      'stop_timezone',
      'location_type',
      'parent_station',
      'source_stop_id',
      'platform_code',
      'stop_url',
    ],
  ];
  const names: Row[] = [
    ['table_name', 'field_name', 'language', 'translation', 'record_id'],
  ];
  const unique = uniqueIds(stations.map((station) => station.id));
  stations.forEach((station, index) => {
    const { id, name, lat, lon, code, tz, aliases, url = '' } = station;
    aliases.forEach((alias, i) =>
      names.push(['stops', 'stop_name', `mul-x-${i + 1}`, alias, id])
    );
    const own = stopIds[index]!;
    const platforms = new Map<string, string>();
    for (const stop of station.stops) {
      if (stop.id !== id) own.set(stop.id, stop.id);
      platforms.set(stop.id, platforms.get(stop.id) || stop.platform);
    }
    const isParent = own.size > 1 || !own.has(id);
    const type = isParent ? 1 : 0;
    stops.push([id, name, lat, lon, code, tz, type, '', '', '', url]);
    for (const published of isParent ? [...own.keys()].sort() : []) {
      const stopId = unique(published);
      own.set(published, stopId);
      const source = stopId === published ? '' : published;
      const platform = platforms.get(published) ?? '';
      stops.push([stopId, name, lat, lon, '', '', 0, id, source, platform, '']);
    }
  });
  return { tables: { 'stops.txt': stops, 'translations.txt': names }, stopIds };
}
