export type { KeyValueStorage } from './key-value';
export { createSavedStore, type SavedStore, type Saving } from './saved-store';
export type { StoredFormat } from './stored-format';
