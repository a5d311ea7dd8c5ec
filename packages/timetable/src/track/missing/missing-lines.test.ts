import { buildSketch, path, places } from '../../../../../test/track-fixtures';
import { shapesAlong } from '../../queries/shape';
import { pointOnHop } from '../track';

const lay = (stations: string, trips: string[], rough: string[] = []) =>
  buildSketch({ stations: places(stations), trips, rough: rough.map(path) });

describe('a hop whose stations lie far from the line', () => {
  const layHop = () => lay('A 0,8 B 200,-12', ['AB', 'BA'], ['-50,0 250,0']);

  test('is routed, and dashed only at its ends', async () => {
    const { solid, dashed, counts } = await layHop();
    expect(solid).toEqual(['195.76,0 2.83,0']);
    expect(dashed).toEqual(['2.83,0 0,8', '200,-12 195.76,0']);
    expect(counts).toEqual({ shape: 0, routed: 1, approximate: 0 });
  });

  test.each([
    [0, [8, 201, 214], false],
    [1, [13, 206, 214], true],
  ])('gives trip %d the same dashes', async (trip, ends, at11km) => {
    const { track, hops } = await layHop();
    const [ref] = hops[trip];
    const shapes = shapesAlong({ columns: track } as never, [
      { ref, start: 0 },
    ]);
    expect(shapes.map((s) => s.approximate)).toEqual([true, false, true]);
    expect(shapes.map((s) => Math.round(s.cumDist.at(-1) / 1000))).toEqual(
      ends
    );
    expect(shapes[1].points[0]).toEqual(shapes[0].points.at(-1));
    expect(pointOnHop(track, ref, 11_000).approximate).toBe(at11km);
  });
});

test.each([
  [11, 'routed'],
  [9, 'approximate'],
])('a hop with lines for %d of its 20 km counts as %s', async (km, source) => {
  const { trip, dashed } = await lay('A 0,0 B 20,0', ['AB'], [`0,0 ${km},0`]);
  expect([trip[0].source, dashed]).toEqual([source, [`${km},0 20,0`]]);
});

test.each([20, 100, 170])(
  'a gap at km %d of 200 is all that is dashed',
  async (km) => {
    const { dashed } = await lay(
      'A 0,0 B 200,0',
      ['AB'],
      [`0,0 ${km},3`, `${km + 10},3 200,0`]
    );
    expect(dashed).toEqual([`${km},3 ${km + 10},3`]);
  }
);

describe('where lines are missing, an express', () => {
  test("goes through the stopping trains' stations", async () => {
    const { trip, dashed, counts } = await lay('A 0,0 B 10,4 C 20,-3 D 30,0', [
      'DA',
      'ABC',
      'DC',
    ]);
    expect(trip[0].line).toEqual(path('30,0 20,-3 10,4 0,0'));
    expect([dashed.length, counts.approximate]).toEqual([3, 4]);
  });

  test('passes by a station that lies out of the way', async () => {
    const { trip } = await lay('A 0,0 B 10,12 C 20,0', ['AC', 'ABC']);
    expect(trip[0].line).toEqual(path('0,0 20,0'));
  });

  test('leaves the main line where they do', async () => {
    const { trip } = await lay(
      'A 0,0 J 50,0 B 60,8 C 72,12',
      ['AC', 'AJBC'],
      ['0,0 100,0']
    );
    expect(trip[0].line).toEqual(path('0,0 57.17,0 60,8 72,12'));
    expect(trip[0].source).toBe('routed');
  });

  test('does not go far round over other lines', async () => {
    const { trip } = await lay(
      'A 0,0 B 20,-2 C 40,0',
      ['AC', 'ABC'],
      ['0,0 0,15 40,15 40,0']
    );
    expect(trip[0].line).toEqual(path('0,0 20,-2 40,0'));
  });
});
