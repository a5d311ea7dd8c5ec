export { deviceWallClock } from './device-wall-clock';
export { CoveredContext, useIsActive, useIsForeground } from './use-is-active';
export { ClockProvider, useClock, useNow } from './use-now';
