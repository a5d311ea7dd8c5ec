export { distinct, sectionsName, sectionsNumber, shortName } from './names';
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
