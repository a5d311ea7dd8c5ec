import { parseDegrees } from './degrees';

test('reads a plain decimal to the last bit', () => {
  for (let i = 0; i < 1000; i++) {
    const text = (Math.sin(i) * 180).toFixed(i % 18);
    expect(parseDegrees(text)).toBe(Number(text));
  }
});

test.each([
  [' 41.5\r', 41.5],
  ['-.5', -0.5],
  ['41,5', 41.5],
  ['4.15E1', 41.5],
  ['41.878.680', NaN],
  ['-.', NaN],
  ['', NaN],
])('reads %j as %d', (text, degrees) => {
  expect(parseDegrees(text)).toBe(degrees);
});
