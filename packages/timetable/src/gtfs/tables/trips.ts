import { detach, TextPool } from '../../common/pools';
import type { Profile } from '../../profiles/profile';
import type { TrainName } from '../../schedule/schedule';
import type { FeedTables, Field } from '../files/feed-tables';
import { LIMITS, refuseOver } from '../limits';
import { badValue, isGarbled } from '../row-faults';
import { type Column, twinFinder, unmatchedId } from './rewritten-ids';
import type { TrainRoute } from './routes';
import { oneLine, plainLabel } from './values';

export interface TripRow {
  readonly id: string;
  readonly route: TrainRoute;
  readonly name: TrainName;
  /** Index into the feed's service ids. */
  readonly service: number;
  readonly shapeId: string;
  readonly blockId: string;
}

export const TRIP_IDS: Column = ['trips.txt', 'trip_id'];

const sameTrip = (a: TripRow, b: TripRow): boolean =>
  a.route === b.route &&
  a.name === b.name &&
  a.service === b.service &&
  a.shapeId === b.shapeId &&
  a.blockId === b.blockId;

/** The trains' trips by id. Equal names are one object. */
export async function readTrips(
  tables: FeedTables,
  routes: ReadonlyMap<string, TrainRoute | null>,
  serviceIds: TextPool,
  profile: Profile
): Promise<Map<string, TripRow>> {
  const { faults } = tables;
  const routeTwinOf = twinFinder(() => routes.keys());
  const trips = new Map<string, TripRow>();
  const contradicted = new Set<string>();
  const names = new Map<string, TrainName>();
  const ids = new TextPool();
  const shared = (id: string): string => id && ids.texts[ids.add(id)]!;
  let railRows = 0;
  const addUnknownRoute = (id: string): void => {
    const twin = routeTwinOf(id);
    if (twin && !routes.get(twin)) {
      return tables.reading.skip('trips.txt: unknown route_id');
    }
    railRows++;
    faults.add('trips.txt', unmatchedId('route_id', id, 'routes.txt', twin));
  };

  await tables.each(
    'trips.txt',
    ['route_id', 'service_id', 'trip_id'],
    (field) => {
      const route = routes.get(field('route_id'));
      if (route === undefined) return addUnknownRoute(field('route_id'));
      let garbled: Record<string, string> | undefined;
      const label: Field = (column) => {
        const text = field(column);
        if (isGarbled(text)) garbled = { [column]: text };
        return plainLabel(text);
      };
      const found = route && profile.nameTrain(label, route);
      if (!found) return;
      railRows++;
      if (garbled) faults.checkTexts('trips.txt', garbled);
      const id = detach(field('trip_id'));
      if (!id) return faults.add('trips.txt', badValue('trip_id', id, 'an id'));

      const key = `${found.number}\0${found.routeName}\0${found.fullName}`;
      let name = names.get(key);
      if (!name) {
        name = {
          number: detach(oneLine(found.number)),
          routeName: detach(oneLine(found.routeName)),
          fullName: detach(oneLine(found.fullName)) || route.agency || route.id,
        };
        names.set(key, name);
      }
      const trip: TripRow = {
        id,
        route,
        name,
        service: serviceIds.add(field('service_id')),
        shapeId: shared(field('shape_id')),
        blockId: shared(field('block_id')),
      };
      const twin = trips.get(id);
      if (twin) faults.addRepeated('trips.txt', 'trip_id', id);
      if (twin && !sameTrip(twin, trip)) contradicted.add(id);
      trips.set(id, trip);
      refuseOver(LIMITS.trainTrips, trips.size, 'train trips');
    },
    { column: 'route_id', keeps: (id) => routes.get(id) !== null }
  );
  faults.countRows('trips.txt', railRows);
  for (const id of contradicted) trips.delete(id);
  return trips;
}
