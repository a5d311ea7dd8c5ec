import { MARKETS } from '@train-timetable-map/timetable';
import fc from 'fast-check';

import { cameraOn, cameraOver, offsetOf, visibleCentreOf } from './camera';

const PHONE = { width: 390, height: 780, top: 44, bottom: 374, left: 0 };
const DESK = { width: 1280, height: 740, top: 44, bottom: 0, left: 416 };

const pointOf = (place, camera, frame) => {
  const [x, y] = offsetOf(place, camera);
  return [frame.width / 2 + x, frame.height / 2 + y];
};

test('projects as Web Mercator does', () => {
  // Tile 0/0/0 is 512 points wide, and its corner is at 85.0511° north.
  const [x, y] = offsetOf(
    { lat: 85.0511288, lon: 180 },
    { lat: 0, lon: 0, zoom: 0 }
  );
  expect(x).toBeCloseTo(256, 3);
  expect(y).toBeCloseTo(-256, 3);
});

test('puts a place in the middle of what the panels leave clear', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ lat: degrees(70), lon: degrees(170) }),
      fc.integer({ min: 3, max: 15 }),
      fc.constantFrom(PHONE, DESK),
      (place, zoom, frame) => {
        const camera = cameraOn(place, zoom, frame);
        const [x, y] = pointOf(place, camera, frame);
        expect(x).toBeCloseTo((frame.left + frame.width) / 2, 2);
        expect(y).toBeCloseTo((frame.top + frame.height - frame.bottom) / 2, 2);
        expect(visibleCentreOf(camera, frame).lat).toBeCloseTo(place.lat, 6);
      }
    ),
    { seed: 1 }
  );
});

test('fits every market clear of the panels', () => {
  for (const { bounds } of Object.values(MARKETS)) {
    for (const frame of [PHONE, DESK]) {
      const camera = cameraOver(bounds, frame);
      const [west, south, east, north] = bounds;
      const [left, top] = pointOf({ lat: north, lon: west }, camera, frame);
      const [right, bottom] = pointOf({ lat: south, lon: east }, camera, frame);
      expect(left).toBeGreaterThan(frame.left);
      expect(top).toBeGreaterThan(frame.top);
      expect(right).toBeLessThan(frame.width);
      expect(bottom).toBeLessThan(frame.height - frame.bottom);
    }
  }
});

test('a single point is fitted at a finite zoom', () => {
  expect(cameraOver([4, 50, 4, 50], PHONE).zoom).toBe(11);
});
