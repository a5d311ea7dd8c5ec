import type {
  Clock,
  MarketCode,
  Station,
} from '@train-timetable-map/timetable';

import { createSavedStore, type SavedStore, type Saving } from '@/core/storage';

import {
  SAVED_ROUTES_FORMAT,
  type SavedRoute,
  type SavedRoutes,
  withLabel,
  withoutRoute,
  withRoute,
} from './saved-routes';

export interface SavedRoutesStore extends Omit<
  SavedStore<SavedRoutes>,
  'update'
> {
  /** Does nothing if that direction is saved already. */
  readonly add: (
    code: MarketCode,
    from: Station,
    to: Station
  ) => Promise<boolean>;
  readonly rename: (id: string, label: string) => Promise<boolean>;
  /** Offers to undo it. */
  readonly remove: (route: SavedRoute) => Promise<void>;
}

interface Deps extends Saving {
  readonly clock: Clock;
  readonly newId: () => string;
}

export function createSavedRoutes(deps: Deps): SavedRoutesStore {
  const { clock, newId, toasts } = deps;
  const { update, ...store } = createSavedStore(SAVED_ROUTES_FORMAT, deps);
  const put = (route: SavedRoute): Promise<boolean> =>
    update((routes) => withRoute(routes, route));
  return {
    ...store,
    add: (marketCode, from, to) =>
      put({
        id: newId(),
        marketCode,
        fromStationId: from.id,
        toStationId: to.id,
        fromName: from.name,
        toName: to.name,
        label: '',
        createdAt: clock(),
      }),
    rename: (id, label) => update((routes) => withLabel(routes, id, label)),
    async remove(route) {
      if (!(await update((routes) => withoutRoute(routes, route.id)))) return;
      toasts.show({
        tone: 'success',
        text: (t) => t('connections.route.removed'),
        action: { label: 'common.undo', run: () => put(route) },
      });
    },
  };
}
