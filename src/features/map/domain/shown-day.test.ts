import { HOUR, MARKETS } from '@train-timetable-map/timetable';

import { importFixture } from '../../../../test/feed-builder';
import { MAP_FEED } from '../../../../test/map-feed';
import {
  clockStation,
  dayAround,
  onAdjacentDay,
  playbackStart,
} from './shown-day';

const at = (text: string) => Date.parse(text) / 1000;

let timetable, place;
beforeAll(async () => {
  timetable = await importFixture(MAP_FEED);
  place = clockStation(timetable, MARKETS.US);
});

test.each([
  ['2026-03-08T00:00-05:00', 23],
  ['2026-11-01T00:00-04:00', 25],
])('the slider covers the day from %s, of %i hours', (midnight, hours) => {
  const start = at(midnight);
  expect(dayAround(place, start + 20 * HOUR)).toEqual({
    start,
    length: hours * HOUR,
  });
});

test('a step of a day keeps the time on the clock, and stays in the timetable', () => {
  const step = (from, days) => onAdjacentDay(timetable, place, from, days);
  expect(step(at('2026-03-07T09:00-05:00'), 1)).toBe(
    at('2026-03-08T09:00-04:00')
  );
  expect(step(timetable.startsAt, -1)).toBeNull();
  expect(step(timetable.endsAt - 1, 1)).toBeNull();
});

test('playback that has reached the end starts over', () => {
  expect(playbackStart(timetable, timetable.endsAt)).toBe(timetable.startsAt);
  expect(playbackStart(timetable, timetable.endsAt - 1)).toBe(
    timetable.endsAt - 1
  );
});
