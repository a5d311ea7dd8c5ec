export { MapView, prepareMapView } from './fetched-map-view';
