export { BASEMAP_PALETTES } from './basemap/palette';
export { MapScreen, MapStep } from './presentation/map-screen';
