export { distinct, sectionsName, sectionsNumber, shortName } from './names';
export { routeColor } from './route-color';
export { focusOf, servedStops, wordProgress } from './word-progress';
export {
  type Call,
  callOf,
  differsFromDevice,
  expectedAt,
  sentence,
  type TimeWords,
  wordCountdown,
  wordTime,
} from './word-time';
export { wordIncomplete } from './word-incomplete';
