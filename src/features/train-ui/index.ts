export {
  CallTime,
  StatusTag,
  useTimeColumnWidth,
} from './presentation/call-time';
export { CategoryBadge } from './presentation/category-badge';
export { StationRow } from './presentation/station-row';
export { StopTimeline } from './presentation/stop-timeline';
export { TrainBadge } from './presentation/train-badge';
export { MarketGate } from './presentation/market-gate';
export { NotFound } from './presentation/not-found';
export { IncompleteNotice } from './presentation/incomplete-notice';
export { RideCallLines } from './presentation/ride-call-lines';
export { StationAlerts, TrainAlerts } from './presentation/service-alerts';
export { useOwnMarket } from './presentation/use-own-market';
