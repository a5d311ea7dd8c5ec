export { type BasemapFiles, MAP_FONTS } from './basemap-files';
export { basemapStyle } from './basemap-style';
export { BASEMAP_CREDITS } from './credits';
export { FIRST_LABEL_LAYER } from './label-layers';
export { openBasemap } from './open-basemap';
export { BASEMAP_PALETTES, type MapScheme } from './palette';
