export { BASEMAP_PALETTES } from './basemap/palette';
export { MapScreen, MapStep } from './presentation/map-screen';
export { default as OUTLINES } from './domain/outlines.json';
export { OVERVIEW, overviewFrame } from './domain/overview-frame';
