export { deviceLocator } from './data/device-locator';
export {
  createLocationStore,
  type LocationStore,
} from './domain/location-store';
export { UseLocationRow } from './presentation/location-row';
export {
  LocationProvider,
  useFix,
  useLocationAccess,
  useLocationStore,
} from './presentation/use-location';
