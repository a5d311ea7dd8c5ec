export {
  type BoardStart,
  mapPath,
  runPath,
  stationPath,
  withQuery,
} from './paths';
export {
  nameOfRide,
  readRideEnds,
  RIDE_PARAMS,
  type RideEnds,
  type RideName,
  rideQuery,
  type StopName,
} from './ride-name';
