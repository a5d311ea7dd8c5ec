export type { BasemapFiles } from './basemap-files';
export { basemapStyle } from './basemap-style';
export { openBasemap } from './open-basemap';
