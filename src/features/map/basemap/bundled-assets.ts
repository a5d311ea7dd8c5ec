/* eslint-disable @typescript-eslint/no-require-imports -- Metro's asset ids */
import { Asset } from 'expo-asset';

export const tilesAsset = (): Asset =>
  Asset.fromModule(require('@/assets/map/basemap.pmtiles'));

export const reliefAsset = (): Asset =>
  Asset.fromModule(require('@/assets/map/relief.pmtiles'));

export const glyphsAsset = (): Asset =>
  Asset.fromModule(require('@/assets/map/glyphs.zip'));
