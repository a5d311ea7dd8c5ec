import {
  buildSketch,
  type Km,
  path,
  places,
} from '../../../../../test/track-fixtures';

const lay = (stations: string, trips: string[], rough: string[], rail = []) =>
  buildSketch({
    stations: places(stations),
    trips,
    rough: rough.map(path),
    rail: rail.map(path),
  });

test('rough lines go through the stations, for expresses too', async () => {
  const { trips, solid, dashed } = await lay(
    'A 0,0.2 B 10,-0.8 C 20,0.2',
    ['ABC', 'CA'],
    ['-5,0 25,0']
  );
  expect(trips[0].map((hop) => hop.at(1).km)).toEqual(path('10,-0.8 20,0.2'));
  expect(trips[1][0].at(0.5).km).toEqual([10, -0.8]);
  expect([solid.length, dashed]).toEqual([2, []]);
});

test("a station's offset fades along the line", async () => {
  const { trip } = await lay('A 0,1 B 120,0', ['AB'], ['-5,0 125,0']);
  expect(trip[0].at(8 / 120).km[1]).toBeCloseTo(1 / Math.E, 1);
  expect(trip[0].at(0.5).km[1]).toBe(0);
});

test('a branch moves with its junction', async () => {
  const { trips } = await lay(
    'A 0,0.6 B 6,0.6 C 3,60',
    ['AB', 'AC'],
    ['-5,0 3,0 20,0', '3,0 3,70']
  );
  const junction = trips[0][0].at(0.5).km;
  expect(junction[1]).toBeGreaterThan(0.4);
  expect(trips[1][0].line).toContainEqual(junction);
});

test('a surveyed line stays where a rough one leaves it', async () => {
  const { trip } = await lay(
    'A 0,0.5 B 14,1',
    ['AB'],
    ['10,0 20,0'],
    ['-5,0 10,0']
  );
  expect(trip[0].line.slice(0, 2)).toEqual(path('0,0 10,0'));
  expect(trip[0].at(1).km).toEqual([14, 1]);
});

test('a station on a missing branch does not bend the main line', async () => {
  const { trips, dashed } = await lay(
    'A 0,0 B 10,0 C 11,0 D 20,0 X 10.5,1.8',
    ['ABCD', 'AD', 'AX'],
    ['-5,0 25,0']
  );
  expect(trips[1][0].line).toEqual(path('0,0 20,0'));
  expect(dashed).toEqual(['9.86,0 10.5,1.8']);
});

test.each([
  ['rough', ['0,0 18.5,0'], []],
  ['surveyed', [], ['0,0 18.5,0']],
])(
  'a %s line that ends short is dashed up to its station',
  async (_, rough, rail) => {
    const { solid, dashed } = await lay('A 0,0 B 20,0', ['AB'], rough, rail);
    expect([solid, dashed]).toEqual([['0,0 18.5,0'], ['18.5,0 20,0']]);
  }
);

test("a region's shift also moves the lines that have no station", async () => {
  const names = [...'ABCDEFGHIJKL'];
  const { trip } = await buildSketch({
    stations: {
      ...Object.fromEntries(
        names.map((name, i) => [name, [i * 10, 0.5] as Km])
      ),
      ...places('Y 0,20.5 Z 110,20.5'),
    },
    trips: ['YZ', names.join('')],
    rough: ['-5,0 115,0', '-5,20 115,20'].map(path),
  });
  expect(trip[0].at(0.5).km[1]).toBeGreaterThan(20.35);
});
