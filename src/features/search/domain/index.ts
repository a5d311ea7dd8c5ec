export { isSearchable } from './match';
export type { SearchKind } from './search';
export { searchStations } from './stations';
export { searchTrains, type TrainHit } from './trains';
