export { createRecentStations } from './domain/recent-stations';
export { FindConnectionRow } from './presentation/find-connection-row';
export { OfferedStations } from './presentation/offered-stations';
export { SearchScreen } from './presentation/search-screen';
export { StationHitRow } from './presentation/station-hit-row';
export {
  SearchProvider,
  type SearchServices,
  useRememberStation,
} from './presentation/use-search';
export { usePreparedSearch } from './presentation/use-prepared-search';
