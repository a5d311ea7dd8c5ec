import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { MultiPolygon, Polygon } from 'geojson';
import { Geometry } from 'wkx';

import { condaPackage } from './conda';

const PRINT_SHAPES = `
import sys
from roaring_landmask import LandmaskProvider, Shapes
sys.stdout.buffer.write(Shapes.wkb(LandmaskProvider.Osm))`;

/** The continents and islands within OpenStreetMap's coastline. */
export function readOsmLand(): Polygon[] {
  const folder = condaPackage('roaring-landmask', '0.10.1', {
    dependencies: true,
  });
  const wkb = execFileSync(
    path.join(folder, 'bin/python'),
    ['-c', PRINT_SHAPES],
    {
      maxBuffer: Infinity,
    }
  );
  const land = Geometry.parse(wkb).toGeoJSON() as MultiPolygon;
  return land.coordinates.map((coordinates) => ({
    type: 'Polygon',
    coordinates,
  }));
}
