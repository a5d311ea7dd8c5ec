export { ConnectionDetailsScreen } from './presentation/details-screen';
export {
  createSavedRoutes,
  SavedRoutesProvider,
  type SavedRoutesStore,
  useSavedRoutes,
  useSavedRoutesStore,
} from './presentation/saved-routes-store';
export { ConnectionSearchScreen } from './presentation/search-screen';
export { TimeSpan } from './presentation/time-span';
export { ZoneNote } from './presentation/zone-note';
