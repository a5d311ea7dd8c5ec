export { deviceWallClock } from './device-wall-clock';
export { LINK_TIME_NOW, readLinkTime } from './link-time';
export { RealTime } from './real-time';
export { createShownTime, type ShownTime, SPEEDS } from './shown-time';
export { CoveredContext, useIsActive, useIsForeground } from './use-is-active';
export {
  ClockProvider,
  useClock,
  useFrameTime,
  useNow,
  useRealNow,
} from './use-now';
export { ShownTimeContext, useIsNow } from './use-shown-time';
