export { MapScreen, MapStep } from './presentation/map-screen';
