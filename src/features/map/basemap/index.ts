export type { BasemapFiles } from './basemap-files';
export { basemapStyle } from './basemap-style';
export { FIRST_LABEL_LAYER } from './label-layers';
export { openBasemap } from './open-basemap';
