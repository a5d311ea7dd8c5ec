export { FindConnectionRow } from './presentation/find-connection-row';
export { SearchScreen } from './presentation/search-screen';
