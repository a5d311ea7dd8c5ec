export { changeOf, type Connection } from './connection';
export { findConnections, SEARCH_DAYS } from './find-connections';
export { searchPath } from './paths';
export type { SavedRoute } from './saved-routes';
export { type ConnectionWords, wordConnection } from './word-connection';
export { incompleteEdgeOfSearch } from './incomplete-search';
