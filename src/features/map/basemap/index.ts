export { type BasemapFiles, MAP_FONTS } from './basemap-files';
export { basemapStyle, FIRST_LABEL_LAYER } from './basemap-style';
export { BASEMAP_CREDITS } from './credits';
export { openBasemap } from './open-basemap';
export { BASEMAP_PALETTES, type MapScheme } from './palette';
