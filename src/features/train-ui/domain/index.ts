export { formatJourney, sectionsName, sectionsNumber } from './names';
export { kindLabel, kindsOf } from './kinds';
export { routeColor } from './route-color';
export { currentCallOf, formatProgress, servedStops } from './format-progress';
export {
  type Call,
  callOf,
  differsFromDevice,
  expectedAt,
  formatCountdown,
  formatTime,
  sentence,
  startOfMinute,
  type Status,
  statusOf,
  type TimeTexts,
} from './format-time';
export { formatIncomplete } from './format-incomplete';
export {
  formatRideCall,
  formatRideClock,
  formatRideLine,
  type RideCallTexts,
} from './format-ride';
export {
  type ByEnd,
  EVENT_AT,
  findRideStops,
  isPast,
  riddenStops,
  RIDE_ENDS,
  type RideCall,
  rideCallOf,
  type RideEnd,
} from './ride';
export { type CompassPoint, compassPoint } from './compass';
export { formatDistance, formatKilometres } from './format-distance';
