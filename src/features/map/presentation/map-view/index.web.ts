export { MapView, prepareMapView } from './lazy-map-view';
