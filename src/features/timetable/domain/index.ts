export * from './coverage';
export { type Day, formatDay, parseDay, weekdayOf } from './days';
export type { FeedFailure } from './feed-failure';
export { type Market, MARKET_CODES, type MarketCode } from './markets/market';
export { MARKETS } from './markets/markets';
export {
  openTimetable,
  type Station,
  type Timetable,
} from './packed/timetable';
export { canRaiseAlert, isUpToDate, liveExpiresAt } from './realtime/live-age';
export {
  delayAt,
  type LiveData,
  type RunUpdate,
  type Snapshot,
  updateOf,
} from './realtime/live-data';
export { readLiveData } from './realtime/read-live-data';
export { compareNumbers, type RunCall } from './runs/coupling';
export { legsOf, linkedRuns } from './runs/links';
export { gatherDots, type Position, positionsAt } from './runs/positions';
export { type Progress, progressOf } from './runs/progress';
export {
  callCountOf,
  firstCallOf,
  isSameRun,
  plannedAt,
  type Run,
  stationAt,
} from './runs/run';
export { rulerOf, type Shape, shapesOf } from './runs/shape';
export {
  type BoardKind,
  callsAt,
  gatherRows,
  type StationCall,
} from './runs/station-calls';
export {
  stopsOf,
  type StopTime,
  type TrainRun,
  namedRun,
  trainRunOf,
} from './runs/train-run';
export {
  currentOrNextRun,
  findRun,
  nameOfRun,
  type RunName,
  runsOnDay,
  type Train,
  trainOf,
  tripsOfTrains,
} from './runs/trains';
export { wayBeyond, type WayStop } from './runs/way-beyond';
export {
  type Correction,
  type FeedReport,
  NO_DROP_OFF,
  NO_PICKUP,
} from './schedule';
export { instantOf, localDay, offsetAt, wallClock } from './zone';
export { zoneLabel } from './zone-label';
export {
  type BoardStart,
  mapPath,
  runPath,
  stationPath,
  withQuery,
} from './paths';
export { networkLines, type NetworkLines } from './track/network';
export { HEADER } from './packed/format';
