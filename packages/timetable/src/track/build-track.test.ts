import {
  buildSketch,
  dense,
  path,
  places,
  requestOf,
} from '../../../../test/track-fixtures';
import { unpaced } from '../common/pacer';
import { buildTrack } from './build-track';

async function lay(
  stations: string,
  trips: string[],
  { shapes = [], rail = [] }: { shapes?: string[]; rail?: string[] } = {}
) {
  return buildSketch({
    stations: places(stations),
    trips,
    shapes: shapes.map(path),
    rail: rail.map(path),
  });
}

const kms = (hops: { km: number }[]) => hops.map((hop) => hop.km);
const sources = (hops: { source?: string }[]) => hops.map((hop) => hop.source);

describe("a trip's own shape", () => {
  test('is measured in metres along its bends', async () => {
    const { trip, counts } = await lay('A 0,0 B 30,30', ['AB 0'], {
      shapes: ['0,0 30,0 30,30'],
    });
    expect(kms(trip)).toEqual([60]);
    expect(trip[0].at(0.5).km).toEqual([30, 0]);
    expect(counts).toEqual({ shape: 1, routed: 0, approximate: 0 });
  });

  test.each([
    ['sparse', path('0,0 10,0 0,0')],
    ['dense', dense(path('0,0 10,0 0,0'))],
  ])('goes out and back (%s)', async (_, shape) => {
    const { trip, track } = await buildSketch({
      stations: places('A 0,0 B 4,0 C 10,0'),
      trips: ['ABCBA 0'],
      shapes: [shape],
    });
    expect(kms(trip)).toEqual([4, 6, 6, 4]);
    expect([trip[1].at(1).heading, trip[2].at(0).heading]).toEqual([90, 270]);
    expect(track.hopSource).toHaveLength(2);
  });

  test('is followed round a loop', async () => {
    const { trips } = await lay('A 0,0 B 5,0', ['ABA 0', 'AA 0'], {
      shapes: ['0,0 5,0 5,5 0,5 0,0'],
    });
    expect(trips.map(kms)).toEqual([[5, 15], [20]]);
  });

  test('does not jump to a later pass that lies nearer to a stop', async () => {
    const { trip } = await lay('A 0,0 B 5,0.4 C 10,0.25 D 0,0.5', ['ABCD 0'], {
      shapes: ['0,0 10,0 10,0.5 0,0.5'],
    });
    expect(kms(trip)).toEqual([5, 5.25, 10.25]);
  });

  test('may be drawn backwards', async () => {
    const { trip } = await lay('A 0,0 B 60,0', ['BA 0'], {
      shapes: ['0,0 60,0'],
    });
    expect(trip[0].at(0.25)).toEqual({ km: [45, 0], heading: 270 });
  });

  test.each(['AB 0', 'BA 0'])('keeps a horseshoe (%s)', async (calls) => {
    const { trip } = await lay('A 0,0 B 0,1.5', [calls], {
      shapes: ['0,0 8,0 8,1.5 0,1.5'],
    });
    expect(kms(trip)).toEqual([17.5]);
    expect(trip[0].at(0).km).toEqual(calls === 'AB 0' ? [0, 0] : [0, 1.5]);
  });

  test('keeps a wye into a dead-end station', async () => {
    const { trip } = await lay('A 0,0 B 10,8 C 20,0', ['ABC 0'], {
      shapes: ['0,0 10,0 10,8 10,0 20,0'],
    });
    expect(kms(trip)).toEqual([18, 18]);
  });

  test('is not used where it makes a long detour', async () => {
    const { trip } = await lay('A 0,0 B 10,0 C 20,0', ['ABC 0'], {
      shapes: ['0,0 10,0 15,200 20,0'],
    });
    expect(sources(trip)).toEqual(['shape', 'approximate']);
    expect(kms(trip)).toEqual([10, 10]);
  });

  test.each([
    [1.9, 'shape', [10, 0]],
    [2.1, 'approximate', [10, 2.1]],
  ])('with a stop %f km off gives %s', async (off, source, stop) => {
    const { trip } = await lay(`A 0,0 B 10,${off} C 20,0`, ['ABC 0'], {
      shapes: ['0,0 20,0'],
    });
    expect(sources(trip)).toEqual([source, source]);
    expect(trip[0].at(1).km).toEqual(stop);
  });

  test('with fewer than two points is no shape', async () => {
    const { trip } = await lay('A 0,0 B 1,0', ['AB 0'], { shapes: ['0,0'] });
    expect(sources(trip)).toEqual(['approximate']);
  });
});

describe('a missing or wrong shape', () => {
  test('is judged hop by hop, from the best source to the last', async () => {
    const { trip, counts } = await lay(
      'A 0,0 B 10,0 C 20,0 D 30,0 E 40,0',
      ['ABCDE 0', 'CB 1'],
      {
        shapes: ['0,0 5,1 10,0', '20,0 15,2 10,0'],
        rail: ['0,0 20,0 25,3 30,0'],
      }
    );
    expect(trip.map((hop) => [hop.source, hop.at(0.5).km])).toEqual([
      ['shape', [5, 1]],
      ['shape', [15, 2]],
      ['routed', [25, 3]],
      ['approximate', [35, 0]],
    ]);
    expect(counts).toEqual({ shape: 2, routed: 1, approximate: 1 });
  });

  test('is replaced by a shape that passes without calling', async () => {
    const { trip } = await lay('A 0,0 B 5,0 C 10,5 D 10,10', ['CB', 'AD 0'], {
      shapes: ['0,0 10,0 10,10'],
    });
    expect(trip[0].line).toEqual(path('10,5 10,0 5,0'));
  });

  test('is pieced from several shapes', async () => {
    const { trip } = await lay('A 0,0 B 20,10', ['AB'], {
      shapes: ['0,0 10,0', '10,10 10,0', '10,10 20,10'],
    });
    expect(trip[0].line).toEqual(path('0,0 10,0 10,10 20,10'));
    expect(sources(trip)).toEqual(['shape']);
  });

  test('is pieced without a run to the shared station and back', async () => {
    const { trip } = await buildSketch({
      stations: places('A 0,0 B 10,10 J 14,0'),
      trips: ['AB', 'AJ 0', 'JB 1'],
      shapes: [dense(path('0,0 14,0')), dense(path('14,0 10,0 10,10'))],
    });
    expect(trip[0].line).toEqual(path('0,0 10,0 10,10'));
  });

  test("is replaced by another trip's where it has a gap between stops", async () => {
    const { trips } = await buildSketch({
      stations: places('A 0,0 B 20,0 C 40,0'),
      trips: ['ABC 0', 'BC', 'BC 1'],
      shapes: [
        [...dense(path('0,0 20,0')), [40, 0]],
        dense(path('20,0 30,5 40,0')),
      ],
    });
    for (const trip of trips) expect(trip.at(-1).at(0.5).km).toEqual([30, 5]);
  });

  test.each([
    ['by rail lines that bend', '20,0 30,5 40,0', 'routed', 5],
    ['by rail lines that end 4 km short', '20,0 28,5 36,0', 'routed', 4],
    ['not at all where they run straight too', '20,1 40,1', 'shape', 0],
    ['by a dashed line where there are none', '0,9 1,9', 'approximate', 0],
  ])('with a gap is replaced %s', async (_, rail, source, north) => {
    const { trip } = await buildSketch({
      stations: places('A 0,0 B 20,0 C 40,0'),
      trips: ['ABC 0'],
      shapes: [[...dense(path('0,0 20,0')), [40, 0]]],
      rail: [path(rail)],
    });
    expect(trip[1].source).toBe(source);
    expect(trip[1].at(0.5).km[1]).toBeCloseTo(north, 0);
    expect([trip[1].line[0], trip[1].line.at(-1)]).toEqual(path('20,0 40,0'));
  });
});

describe('a kink', () => {
  const headings = ({ at }) =>
    Array.from({ length: 1001 }, (_, i) => at(i / 1000).heading);

  test.each([
    ['that doubles back', '0,0 3,0 2.9,0.01 10,0'],
    ['that doubles back, with points repeated', '0,0 3,0 3,0 2.9,0 2.9,0 10,0'],
    ['out to a stop beside the line', '0,0 5,0 5,0.07 5,0 10,0'],
    ['back to a stop that was passed', '0,0 5.2,0 5,0.07 5.2,0 10,0'],
    ['by which a shape starts', '0,0.04 -0.13,0 10,0'],
    ['sideways from a station building', '0,0.07 0,0 10,0'],
    ['by which a shape ends', '0,0 10.2,0 10,0.04'],
  ])('%s never turns the train round', async (_, shape) => {
    const { trip } = await buildSketch({
      stations: places('A 0,0.04 B 5,0.07 C 10,0.04'),
      trips: ['ABC 0'],
      shapes: [path(shape)],
    });
    expect(trip.map(({ km }) => km)).toEqual([5, 5]);
    expect(new Set(trip.flatMap(headings))).toEqual(new Set([90]));
  });

  test('in the rail lines is smoothed too', async () => {
    const { trip } = await buildSketch({
      stations: places('A 0,0 B 10,0'),
      trips: ['AB'],
      rail: [path('0,0 3,0 2.9,0.01 10,0')],
    });
    expect(new Set(headings(trip[0]))).toEqual(new Set([90]));
  });

  test.each([
    ['a switchback', '0,0 6,0 5,0.05 10,0.05', 12],
    ['a tight corner', '0,0 0,0.9 0,1 0.1,1 9.9,1 10,1 10,0.9 10,0', 12],
    ['a spur of half a kilometre', '0,0 5,0 5,0.5 5,0 10,0', 11],
  ])('is not seen in %s', async (_, shape, km) => {
    const { trip } = await buildSketch({
      stations: places('A 0,0 B 10,0'),
      trips: ['AB 0'],
      shapes: [path(shape)],
    });
    expect(trip[0].km).toBeCloseTo(km, 2);
  });
});

describe('rail lines', () => {
  test('give the shortest path through junctions', async () => {
    const { trips, hops } = await lay('A 1,0 B 19,0', ['AB', 'BA'], {
      rail: ['0,0 5,0', '15,0 10,6 5,0', '5,0 10,-2 15,0', '20,0 15,0'],
    });
    expect(trips[0][0].line).toEqual(path('1,0 5,0 10,-2 15,0 19,0'));
    expect(hops[1][0]).toBe(hops[0][0] ^ 1);
  });

  test.each([
    [1.9, [20, 0]],
    [2.1, [20, 2.1]],
  ])('with a stop %f km off end at %j', async (off, stop) => {
    const { trip } = await lay(`A 0,0 B 20,${off}`, ['AB'], {
      rail: ['0,0 30,0'],
    });
    expect([trip[0].source, trip[0].at(1).km]).toEqual(['routed', stop]);
  });

  test.each([
    [20, 9.9, 'routed'],
    [20, 10.1, 'approximate'],
    [4, 2.4, 'routed'],
    [4, 2.6, 'approximate'],
  ])('over %f km with %f km to the side give %s', async (far, side, source) => {
    const { trip } = await lay(`A 0,0 B ${far},0`, ['AB'], {
      rail: [`0,0 0,${side} ${far},${side} ${far},0`],
    });
    expect(sources(trip)).toEqual([source]);
  });

  test('pass by a nearer line that leads nowhere', async () => {
    const { trip } = await lay('A 0,0 B 20,1.5', ['AB'], {
      rail: ['0,0 30,0', '19,1.5 21,1.5'],
    });
    expect(trip[0].line).toEqual(path('0,0 20,0'));
  });

  test('take no side trip to a branch that lies a little nearer', async () => {
    const { trip } = await lay('A 0,0 B 10,0.4 C 20,0', ['ABC'], {
      rail: ['0,0 6,0 20,0', '6,0 10,0.6 12,5'],
    });
    expect(kms(trip)).toEqual([10, 10]);
  });

  test('reverse in a station at the end of a spur', async () => {
    const { trip } = await lay('A 0,0 B 10,2 C 20,0', ['ABC'], {
      rail: ['0,0 10,0 20,0', '10,0 10,2'],
    });
    expect(kms(trip)).toEqual([12, 12]);
  });

  test('bend to meet a shape, which stays as it is', async () => {
    const { trip } = await lay('A 0,0 B 10,0 C 30,1', ['ABC 0'], {
      shapes: ['0,0 10,0'],
      rail: ['0,1 40,1'],
    });
    expect(trip[0].line).toEqual(path('0,0 10,0'));
    expect(trip[1].line).toEqual(path('10,0 10.35,1 30,1'));
  });

  test('are loaded once, for the region, and only when needed', async () => {
    const sketch = { stations: places('A 0,0 B 9,0 C 20,0') };
    const regions = async (trips: string[]) => {
      const request = requestOf({
        ...sketch,
        trips,
        shapes: [path('0,0 9,0')],
      });
      const loadRail = jest.fn(request.loadRail);
      await buildTrack({ ...request, loadRail }, unpaced);
      return loadRail.mock.calls.flat();
    };
    expect(await regions(['AB 0', 'BA'])).toEqual([]);
    expect(await regions(['ABC 0', 'CA'])).toEqual(['europe']);
  });

  test('that are damaged fail the import instead of degrading it', async () => {
    const request = requestOf({
      stations: places('A 0,0 B 9,0'),
      trips: ['AB'],
    });
    const loadRail = async () => (await request.loadRail()).subarray(0, 20);
    await expect(buildTrack({ ...request, loadRail }, unpaced)).rejects.toThrow(
      'damaged'
    );
  });
});

describe('hops', () => {
  test('are shared by shapes that differ by a metre', async () => {
    const { hops } = await lay('A 0,0 B 10,0', ['AB 0', 'BA 1'], {
      shapes: ['0,0 5,2 10,0', '10,0.001 5,2.001 2.5,1 0,0.001'],
    });
    expect(hops).toEqual([[0], [1]]);
  });

  test('stay apart for two routes between the same stations', async () => {
    const { trips, counts } = await lay('A 0,0 B 10,0', ['AB 0', 'AB 1'], {
      shapes: ['0,0 5,2 10,0', '0,0 5,-2 10,0'],
    });
    expect(trips.map(([hop]) => hop.at(0.5).km)).toEqual(path('5,2 5,-2'));
    expect(counts.shape).toBe(1);
  });

  test('keep the train on its track through two calls at a station', async () => {
    const { trip, counts } = await lay('A 0,1 B 10,1 C 20,1', ['CCBBAA 0'], {
      shapes: ['20,0 0,0'],
    });
    expect(kms(trip)).toEqual([0, 10, 0, 10, 0]);
    for (const hop of trip) {
      expect(hop.at(0.5)).toEqual({ km: [expect.anything(), 0], heading: 270 });
    }
    expect(counts).toEqual({ shape: 2, routed: 0, approximate: 0 });
  });
});

test('stops at the first rest once cancelled', async () => {
  const request = requestOf({ stations: places('A 0,0 B 9,0'), trips: ['AB'] });
  const rest = () => Promise.reject(new Error('cancelled'));
  await expect(
    buildTrack(request, { isDue: () => true, rest })
  ).rejects.toThrow('cancelled');
});
