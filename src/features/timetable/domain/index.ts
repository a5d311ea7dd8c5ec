export {
  type BoardStart,
  mapPath,
  runPath,
  stationPath,
  withQuery,
} from './paths';
