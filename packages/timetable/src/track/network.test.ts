import {
  buildSketch,
  degrees,
  path,
  places,
} from '../../../../test/track-fixtures';
import { networkLines } from './network';
import { walkHop } from './track';

const sketch = {
  stations: places('A 0,0 B 10,0 C 20,0 D 20,30'),
  trips: ['ABC 0', 'CA 0', 'AC 1', 'CD'],
  shapes: [path('0,0 2,0.05 4,0 5,2 10,0 20,0'), path('0,0 10,-4 20,0')],
};

const sizes = (lines: unknown[][]) => lines.map((line) => line.length).sort();

test('draws each line once, and straight lines apart', async () => {
  const { track } = await buildSketch(sketch);
  const { exact, approximate } = networkLines(track, { toleranceMetres: 0 });
  expect(track.hopSource).toHaveLength(5);
  expect(sizes(exact)).toEqual([2, 3, 5]);
  expect(approximate).toEqual([
    path('20,0 20,30').map((point) =>
      point.map((km) => expect.closeTo(degrees(km), 5))
    ),
  ]);
});

test.each([
  [100, [2, 3, 4]],
  [1e9, [2, 2, 2]],
])(
  'thins the lines at a tolerance of %d m',
  async (toleranceMetres, points) => {
    const { track } = await buildSketch(sketch);
    expect(sizes(networkLines(track, { toleranceMetres }).exact)).toEqual(
      points
    );
  }
);

test('leaves out what lies outside the view', async () => {
  const { track } = await buildSketch(sketch);
  const bounds = [degrees(19), degrees(10), degrees(21), degrees(11)] as const;
  const lines = networkLines(track, { toleranceMetres: 0, bounds });
  expect([lines.exact.length, lines.approximate.length]).toEqual([0, 1]);
});

test('a thinned hop keeps its ends and its true distances', async () => {
  const { track, hops } = await buildSketch(sketch);
  const walk = (tolerance?: number) => {
    const metres: number[] = [];
    walkHop(track, hops[0][0] ^ 1, (_, __, m) => metres.push(m), tolerance);
    return metres;
  };
  expect(walk(100)).toEqual(walk().filter((_, i) => i !== 3));
  expect(walk(Infinity)).toEqual([0, walk()[4]]);
});
