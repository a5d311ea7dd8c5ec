/** Reads the committed map tiles as MapLibre would. */
import { readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import { northing } from '@train-timetable-map/timetable';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';

import { LAST_TILE_ZOOM } from '@/features/map/basemap/tile-schema';

function open(name) {
  const bytes = readFileSync(`assets/map/${name}.pmtiles`);
  return new PMTiles({
    getKey: () => name,
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

export const basemapTiles = open('basemap');
export const reliefTiles = open('relief');

/** The tile over a place, and where in it the place lies, from 0 to 1. */
export async function tileAt(archive, lat, lon, zoom) {
  const x = (0.5 + lon / 360) * 2 ** zoom;
  const y = (0.5 - northing(lat) / 360) * 2 ** zoom;
  const { data } = await archive.getZxy(zoom, Math.floor(x), Math.floor(y));
  return { bytes: Buffer.from(data), x: x % 1, y: y % 1 };
}

/** A layer's features in the tile over a place, in pixels from that place. */
export async function featuresAround(name, lat, lon, zoom = LAST_TILE_ZOOM) {
  const { bytes, x, y } = await tileAt(basemapTiles, lat, lon, zoom);
  const layer = new VectorTile(new PbfReader(bytes)).layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, i) => {
    const feature = layer.feature(i);
    const lines = feature
      .loadGeometry()
      .map((line) =>
        line.map((point) => [
          512 * (point.x / layer.extent - x),
          512 * (point.y / layer.extent - y),
        ])
      );
    return { type: feature.type, properties: feature.properties, lines };
  });
}

export async function isWater(lat, lon) {
  const crossesEast = ([x, y], i, ring) => {
    const [toX, toY] = ring.at(i - 1);
    return y > 0 !== toY > 0 && x + ((toX - x) * y) / (y - toY) > 0;
  };
  return (await featuresAround('water', lat, lon)).some(
    ({ lines }) => lines.flatMap((ring) => ring.filter(crossesEast)).length % 2
  );
}
