export { searchPath } from './paths';
export type { SavedRoute } from './saved-routes';
export { type ConnectionTexts, formatConnection } from './format-connection';
