export { default as MapView } from './map-view';

/** The phone's map is part of the app, so there is nothing to fetch. */
export const prepareMapView = (): void => {};
