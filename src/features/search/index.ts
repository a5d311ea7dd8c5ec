export { FindConnectionRow } from './presentation/find-connection-row';
export { SearchScreen } from './presentation/search-screen';
export { StationRow } from './presentation/station-row';
