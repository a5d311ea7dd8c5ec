export { BoardPanel } from './presentation/board-panel';
export { StationScreen } from './presentation/station-screen';
