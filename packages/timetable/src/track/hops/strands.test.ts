import {
  buildSketch,
  dense,
  path,
  places,
} from '../../../../../test/track-fixtures';

const lay = (stations: string, trips: string[], shapes: string[]) =>
  buildSketch({
    stations: places(stations),
    trips,
    shapes: shapes.map((shape) => dense(path(shape))),
  });

test('a branch is drawn from where it leaves the main line, and touches it', async () => {
  const { solid } = await lay(
    'A 0,0 B 20,1 C 30,20',
    ['AB 0', 'AC 1'],
    ['0,0 15,0 20,1', '0,0.03 10,0.03 30,20']
  );
  expect(solid).toEqual(['0,0 15,0 20,1', '10,0 30,20']);
});

test('a coarse shape is not drawn beside a finer one, but its trains keep it', async () => {
  const fine = '0,0 0.5,0.18 1,0.3 1.5,0.38 2,0.4 2.5,0.38 3,0.3 3.5,0.18 4,0';
  const { solid, trip } = await lay(
    'A 0,0 B 4,0',
    ['AB 0', 'AB 1'],
    ['0,0 2,0.4 4,0', fine]
  );
  expect(solid).toEqual([fine]);
  expect(trip[0].line).toEqual(path('0,0 2,0.4 4,0'));
});

test.each([
  ['cross', 'C 5,-5 D 5,5', '5,-5 5,5'],
  ['run 600 m apart', 'C 0,0.6 D 10,0.6', '0,0.6 10,0.6'],
])('railways that %s are both drawn whole', async (_, stations, other) => {
  const { solid } = await lay(
    `A 0,0 B 10,0 ${stations}`,
    ['AB 0', 'CD 1'],
    ['0,0 10,0', other]
  );
  expect(solid).toEqual(['0,0 10,0', other]);
});

test('a straight route is drawn beside one that goes round', async () => {
  const routes = ['0,0 10,0', '0,0 5,3 10,0'];
  const { solid } = await lay('A 0,0 B 10,0', ['AB 0', 'AB 1'], routes);
  expect(solid).toEqual(routes);
});
