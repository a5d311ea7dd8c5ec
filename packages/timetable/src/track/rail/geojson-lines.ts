import type { Coords } from '../geometry/polyline';
import { MICRODEGREES } from '../track';
import { type EdgeKind, type RailLine, ROUGH, SURVEYED } from './rail-format';

const fail = (cause: string): never => {
  throw new Error(`The rail file is not line GeoJSON: ${cause}.`);
};

const listOf = (value: unknown, name: string): readonly unknown[] =>
  Array.isArray(value) ? value : fail(`"${name}" is not a list`);

const isDegrees = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit;

function coordsOf(line: unknown): Coords {
  const positions = listOf(line, 'coordinates');
  const coords = new Int32Array(positions.length * 2);
  for (let i = 0; i < positions.length; i++) {
    const position = listOf(positions[i], 'coordinates');
    const lon = position[0];
    const lat = position[1];
    if (!isDegrees(lon, 180) || !isDegrees(lat, 90)) {
      return fail('a position is not a longitude and latitude in degrees');
    }
    coords[i * 2] = Math.round(lat * MICRODEGREES);
    coords[i * 2 + 1] = Math.round(lon * MICRODEGREES);
  }
  return coords;
}

/**
 * The lines of parsed GeoJSON. Points and polygons beside them are passed
 * over. Features marked `src: ne` are rough, and all others surveyed.
 * Throws, with the cause, if it is not GeoJSON or has no line.
 */
export function railLinesOf(geojson: unknown): RailLine[] {
  const lines: RailLine[] = [];
  let others = 0;
  const pending: [unknown, EdgeKind][] = [[geojson, SURVEYED]];
  for (const [item, kind] of pending) {
    const object = (item ?? {}) as Readonly<Record<string, unknown>>;
    switch (object.type) {
      case 'FeatureCollection':
        for (const f of listOf(object.features, 'features'))
          pending.push([f, kind]);
        break;
      case 'GeometryCollection':
        for (const g of listOf(object.geometries, 'geometries'))
          pending.push([g, kind]);
        break;
      case 'Feature': {
        const { src } = (object.properties ?? {}) as { src?: unknown };
        if (object.geometry)
          pending.push([object.geometry, src === 'ne' ? ROUGH : kind]);
        break;
      }
      case 'MultiLineString':
        for (const line of listOf(object.coordinates, 'coordinates')) {
          lines.push({ coords: coordsOf(line), kind });
        }
        break;
      case 'LineString':
        lines.push({ coords: coordsOf(object.coordinates), kind });
        break;
      case 'Point':
      case 'MultiPoint':
      case 'Polygon':
      case 'MultiPolygon':
        others++;
        break;
      default:
        fail('an object has no GeoJSON type');
    }
  }
  if (lines.length === 0 && others > 0) fail('it has no LineString');
  return lines.filter(({ coords }) => coords.length >= 4);
}
