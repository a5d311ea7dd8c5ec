import { MARKET_CODES } from '@train-timetable-map/timetable';
import * as z from 'zod';

import type { StoredFormat } from '@/core/storage/stored-format';

const savedRoute = z.object({
  id: z.string(),
  marketCode: z.enum(MARKET_CODES),
  fromStationId: z.string(),
  toStationId: z.string(),
  /** As they were when saved, for when no timetable has the stations. */
  fromName: z.string(),
  toName: z.string(),
  /** Empty until the traveller names it. */
  label: z.string(),
  createdAt: z.number(),
});

export type SavedRoute = Readonly<z.infer<typeof savedRoute>>;
export type SavedRoutes = readonly SavedRoute[];

/** What makes two routes the same. The other direction is another route. */
export type Direction = Pick<
  SavedRoute,
  'marketCode' | 'fromStationId' | 'toStationId'
>;

export const SAVED_ROUTES_FORMAT: StoredFormat<SavedRoutes> = {
  key: 'savedRoutes',
  schema: z.array(savedRoute),
  initial: [],
};

export const findRoute = (
  routes: SavedRoutes,
  { marketCode, fromStationId, toStationId }: Direction
): SavedRoute | undefined =>
  routes.find(
    (route) =>
      route.marketCode === marketCode &&
      route.fromStationId === fromStationId &&
      route.toStationId === toStationId
  );

/** Oldest first, so that a deletion that is undone returns to its place. */
export const withRoute = (
  routes: SavedRoutes,
  route: SavedRoute
): SavedRoutes =>
  findRoute(routes, route)
    ? routes
    : [...routes, route].sort((a, b) => a.createdAt - b.createdAt);

export const withoutRoute = (routes: SavedRoutes, id: string): SavedRoutes =>
  routes.filter((route) => route.id !== id);

export const withLabel = (
  routes: SavedRoutes,
  id: string,
  label: string
): SavedRoutes =>
  routes.map((route) =>
    route.id === id ? { ...route, label: label.trim() } : route
  );
