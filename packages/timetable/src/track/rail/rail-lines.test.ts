import { path, railOf } from '../../../../../test/track-fixtures';
import { readRailGraph, ROUGH, SURVEYED } from './rail-format';
import { packRailLines } from './rail-lines';

const edgeKms = async (bytes: Uint8Array) =>
  Array.from((await readRailGraph(bytes)).edgeMetres, (metres) =>
    Math.round(metres / 1000)
  ).sort((a, b) => a - b);

test.each([
  ['joins lines end to end', ['0,0 1,0', '3,0 1,0'], [3]],
  ['splits at a shared point', ['0,0 1,0 3,0', '1,0 1,4'], [1, 2, 4]],
  ['leaves a bridge alone', ['0,0 2,0', '1,-2 1,2'], [2, 4]],
  ['keeps a repeated line once', ['0,0 0,0 2,0', '2,0 0,0'], [2]],
  ['keeps a ring', ['0,0 1,0 1,1 0,1 0,0'], [4]],
  ['keeps a balloon loop', ['-2,0 0,0 1,0 1,1 0,1 0,0'], [2, 4]],
  ['accepts no lines at all', [], []],
])('%s', async (_, lines, kms) => {
  expect(await edgeKms(railOf(lines.map(path)))).toEqual(kms);
});

test('ends an edge where surveyed lines meet rough ones', async () => {
  const features = [
    ['0,0 1,0', 'egm'],
    ['1,0 3,0', 'ne'],
  ].map(([line, src]) => ({
    type: 'Feature',
    properties: { src },
    geometry: { type: 'LineString', coordinates: path(line) },
  }));
  const graph = await readRailGraph(
    packRailLines({ type: 'FeatureCollection', features })
  );
  expect([...graph.edgeKinds]).toEqual([SURVEYED, ROUGH]);
  expect([...graph.pointCoords]).toEqual([0, 0, 0, 1e6, 0, 1e6, 0, 3e6]);
});

test('reads lines among other features', async () => {
  const line = { type: 'LineString', coordinates: path('0,0,12 1,0,15') };
  const features = [
    null,
    { type: 'Point', coordinates: [0, 0] },
    { type: 'GeometryCollection', geometries: [line] },
  ].map((geometry) => ({ type: 'Feature', geometry }));
  const bytes = packRailLines({ type: 'FeatureCollection', features });
  expect(await edgeKms(bytes)).toEqual([111]);
});

test.each([
  [null, 'no GeoJSON type'],
  [[1, 2], 'no GeoJSON type'],
  [{ type: 'FeatureCollection' }, '"features" is not a list'],
  [{ type: 'Point', coordinates: [0, 0] }, 'no LineString'],
  [{ type: 'LineString', coordinates: [0, 0] }, '"coordinates" is not a list'],
  [{ type: 'LineString', coordinates: path('5e5,6e6 0,0') }, 'in degrees'],
  [{ type: 'LineString', coordinates: [['4', '50']] }, 'in degrees'],
])('refuses %j', (geojson, cause) => {
  expect(() => packRailLines(geojson)).toThrow(cause);
});
