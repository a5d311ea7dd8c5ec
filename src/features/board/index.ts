export { BoardPanel, SpotPanel } from './presentation/board-panel';
export { StationScreen } from './presentation/station-screen';
export { createStars, type StarsStore } from './domain/starred-stations';
export { StarredStations } from './presentation/starred-stations';
export { StarsProvider, useStarredStations } from './presentation/use-stars';
export { NextDepartures } from './presentation/next-departures';
