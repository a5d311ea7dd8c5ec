export * from '../../../../packages/timetable/src/queries/coverage';
export {
  type BoardStart,
  mapPath,
  runPath,
  stationPath,
  withQuery,
} from './paths';
