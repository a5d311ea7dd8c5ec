export { deviceLocator } from './data/device-locator';
export {
  createLocationStore,
  type LocationStore,
} from './domain/location-store';
export { LocationPermissionRow } from './presentation/location-permission-row';
export {
  LocationProvider,
  useFix,
  useLocationAccess,
  useLocationStore,
} from './presentation/use-location';
