export { ConnectionDetailsScreen } from './presentation/details-screen';
export {
  createSavedRoutes,
  type SavedRoutesStore,
} from './domain/saved-routes-store';
export { ConnectionSearchScreen } from './presentation/search-screen';
export { TimeSpan } from './presentation/time-span';
export {
  SavedRoutesProvider,
  useSavedRoutes,
  useSavedRoutesStore,
} from './presentation/use-saved-routes';
export { ZoneNote } from './presentation/zone-note';
