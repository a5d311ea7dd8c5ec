export { ClockFace, StatusTag, useClockWidth } from './presentation/call-time';
export { StationRow } from './presentation/station-row';
export { StopTimeline } from './presentation/stop-timeline';
export { TrainGlyph } from './presentation/train-glyph';
export { MarketGate } from './presentation/market-gate';
export { NotFound } from './presentation/not-found';
export { IncompleteNotice } from './presentation/incomplete-notice';
