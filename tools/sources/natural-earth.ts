import path from 'node:path';

import type { Feature, Geometry } from 'geojson';
import { read } from 'shapefile';

import { condaPackage } from './conda';

export const cartopyShapefile = (name: string): string =>
  path.join(
    condaPackage('cartopy_offlinedata', '0.25.0'),
    `share/cartopy/shapefiles/${name}.shp`
  );

/** One layer, such as `cultural/ne_10m_railroads`; installed on first use. */
export async function readNaturalEarth<
  Properties = Record<string, unknown>,
  Shape extends Geometry = Geometry,
>(layer: string): Promise<Feature<Shape, Properties>[]> {
  const file = cartopyShapefile(`natural_earth/${layer}`);
  const { features } = await read(file, undefined, { encoding: 'utf-8' });
  // Text fields are padded with NULs.
  for (const { properties } of features) {
    for (const [key, value] of Object.entries(properties!)) {
      if (typeof value === 'string')
        properties![key] = value.replaceAll('\0', '');
    }
  }
  return features.filter(({ geometry }) => geometry) as Feature<
    Shape,
    Properties
  >[];
}

export const readRailways = (): Promise<Feature[]> =>
  readNaturalEarth('cultural/ne_10m_railroads');
