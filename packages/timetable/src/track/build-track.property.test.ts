import fc from 'fast-check';

import {
  buildSketch,
  degrees,
  type Km,
  type Sketch,
} from '../../../../test/track-fixtures';
import { metresBetween } from '../common/geo';
import { hopLength, pointOnHop } from './track';

const RUNS = { seed: 20270106, numRuns: 120 };
const NAMES = 'ABCDEF';

/** On a coarse grid, so that lines often meet, retrace and hit stations. */
const axis = fc.integer({ min: 0, max: 6 }).map((step) => step * 1.7);
const point = fc.tuple(axis, axis);
const lines = fc.array(fc.array(point, { minLength: 2, maxLength: 8 }), {
  maxLength: 4,
});

const sketches = (unique: boolean): fc.Arbitrary<Required<Sketch>> =>
  fc.record({
    stations: (unique
      ? fc.uniqueArray(point, { minLength: 6, maxLength: 6, selector: String })
      : fc.array(point, { minLength: 6, maxLength: 6 })
    ).map((points) => Object.fromEntries(points.map((p, i) => [NAMES[i], p]))),
    trips: fc.array(
      fc
        .tuple(
          fc.array(fc.constantFrom(...NAMES), { minLength: 2, maxLength: 6 }),
          fc.integer({ min: -1, max: 3 })
        )
        .map(([calls, shape]) => `${calls.join('')} ${shape}`),
      { minLength: 1, maxLength: 5 }
    ),
    shapes: lines,
    rail: lines,
    rough: lines,
  });

test('any feed gives hops that have a length and meet near their stations', () =>
  fc.assert(
    fc.asyncProperty(sketches(false), async (sketch) => {
      const { track, hops } = await buildSketch(sketch);
      hops.forEach((refs, trip) =>
        refs.forEach((ref, hop) => {
          const length = hopLength(track, ref);
          const end = pointOnHop(track, ref, length);
          const [x, y] = sketch.stations[sketch.trips[trip][hop + 1]];
          expect(length).toBeGreaterThan(0);
          expect(length).toBeLessThan(100_000);
          expect(end.heading).toBeLessThan(360);
          expect(
            metresBetween(end, { lat: degrees(y), lon: degrees(x) })
          ).toBeLessThan(2020);
          if (hop + 1 === refs.length) return;
          const next = pointOnHop(track, refs[hop + 1], 0);
          expect(metresBetween(end, next)).toBeLessThan(25);
        })
      );
    }),
    RUNS
  ));

test('the order of stations, shapes and trips changes nothing', () =>
  fc.assert(
    fc.asyncProperty(sketches(true), async (sketch) => {
      const last = sketch.shapes.length - 1;
      const one = await buildSketch(sketch);
      const other = await buildSketch({
        rail: sketch.rail,
        rough: sketch.rough,
        stations: Object.fromEntries(Object.entries(sketch.stations).reverse()),
        shapes: [...sketch.shapes].reverse(),
        trips: sketch.trips
          .map((trip) => trip.replace(/-?\d/, (n) => `${last - Number(n)}`))
          .reverse(),
      });
      expect(other.track).toEqual(one.track);
      expect([...other.hops].reverse()).toEqual(one.hops);
    }),
    RUNS
  ));

test('the track stays within 5 m of a winding shape', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: -20, max: 20 }), {
        minLength: 20,
        maxLength: 200,
        size: 'max',
      }),
      async (wiggles) => {
        let north = 0;
        const shape = wiggles.map((m, i): Km => [i / 10, (north += m / 1000)]);
        const { track, hops } = await buildSketch({
          stations: { A: shape[0], B: shape.at(-1) },
          trips: ['AB 0'],
          shapes: [shape],
        });
        let metres = 0;
        for (const [x, y] of shape) {
          const target = { lat: degrees(y), lon: degrees(x) };
          const gap = (m: number) =>
            metresBetween(pointOnHop(track, hops[0][0], m), target);
          while (gap(metres + 2) < gap(metres)) metres += 2;
          expect(gap(metres)).toBeLessThan(5);
        }
      }
    ),
    { ...RUNS, numRuns: 30 }
  ));
