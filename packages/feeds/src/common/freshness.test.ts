import { isFresh } from './freshness';

test.each([
  [-61, false],
  [-60, true],
  [899, true],
  [900, false],
])('a check %i s old counts for a period of 900 s: %s', (age, counts) => {
  expect(isFresh(10_000, 900, 10_000 + age)).toBe(counts);
});
