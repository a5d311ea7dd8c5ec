import { metresBetween } from '@/core/geo';
import type { Pacer } from '@/core/pacer';

import { addTo } from './collections';
import type { DraftStation, DraftTrip } from './draft';
import { compareText, eachPaced, sortPaced } from './paced';

const SAME_STATION_METRES = 500;

interface FeedTrips {
  /** Put before the ids of its stations: "cercanias:", or nothing. */
  readonly prefix: string;
  readonly trips: readonly DraftTrip[];
}

const nameKey = ({ name }: DraftStation): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,'’()/-]/g, '');

/** The stations that the trips call at, each given its agency's zone if need be. */
async function stationsOf(
  trips: readonly DraftTrip[],
  pacer: Pacer
): Promise<DraftStation[]> {
  const zones = new Map<DraftStation, string>();
  const seen = new Set<readonly DraftStation[]>();
  await eachPaced(trips, pacer, ({ course, source }) => {
    if (seen.has(course.stations)) return;
    seen.add(course.stations);
    for (const station of course.stations) {
      const zone = zones.get(station);
      if (!zone || source.zone < zone) zones.set(station, source.zone);
    }
  });
  for (const [station, zone] of zones) station.tz ||= zone;
  return sortPaced([...zones.keys()], pacer, (a, b) => compareText(a.id, b.id));
}

/**
 * Gives the stations their final ids, and makes one station of those in
 * different feeds that are near each other and share an id or a name.
 */
export async function joinStations(
  feeds: readonly FeedTrips[],
  pacer: Pacer
): Promise<void> {
  const earlier = new Map<string, DraftStation[]>();
  const takenIds = new Set<string>();
  for (const { prefix, trips } of feeds) {
    const stations = await stationsOf(trips, pacer);
    if (feeds.length === 1 && prefix === '') return;
    const twins = new Map<DraftStation, DraftStation>();
    const added: [string, DraftStation][] = [];
    await eachPaced(stations, pacer, (station) => {
      const keys = [`id ${station.id}`, `name ${nameKey(station)}`];
      const twin = keys
        .flatMap((key) => earlier.get(key) ?? [])
        .find((other) => metresBetween(station, other) <= SAME_STATION_METRES);
      if (twin) {
        twins.set(station, twin);
        twin.code ||= station.code;
        twin.aliases = [...twin.aliases, station.name, ...station.aliases];
      } else {
        station.id = prefix + station.id;
        while (takenIds.has(station.id)) station.id += '+';
        takenIds.add(station.id);
      }
      for (const key of keys) added.push([key, twin ?? station]);
    });
    for (const [key, station] of added) addTo(earlier, key, station);
    if (twins.size === 0) continue;
    await eachPaced(trips, pacer, ({ course: { stations: calls } }) => {
      for (let i = 0; i < calls.length; i++) {
        calls[i] = twins.get(calls[i]!) ?? calls[i]!;
      }
    });
  }
}
