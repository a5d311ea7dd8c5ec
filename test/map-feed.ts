/**
 * A small railway on the plains for the map's tests. At `NOON`:
 *
 * - 7 and 27 run coupled, half way from Alder to Birch, where the track bends;
 *   they part at Cedar.
 * - 40 and 41 meet half way between Elm and Fir.
 * - 5 takes two days, so Tuesday's and Wednesday's runs are both under way,
 *   on a line that has no known track.
 */
import type { FeedSpec } from './feed-builder';

export const NOON = '2027-01-06T12:00:00-05:00';
export const TODAY = '2027-01-06';

export const PLACES = {
  A: { name: 'Alder', lat: 40, lon: -100 },
  B: { name: 'Birch', lat: 40, lon: -99 },
  C: { name: 'Cedar', lat: 40, lon: -98 },
  D: { name: 'Dogwood', lat: 41, lon: -97 },
  H: { name: 'Hazel', lat: 39, lon: -97 },
  E: { name: 'Elm', lat: 35, lon: -90 },
  F: { name: 'Fir', lat: 35, lon: -88 },
  W: { name: 'Willow', lat: 45, lon: -118 },
  Y: { name: 'Yew', lat: 45, lon: -106 },
};

export const BEND = { lat: 40.2, lon: -99.5 };
export const MEETING = { lat: 35, lon: -89 };

const line = (...places: { lat: number; lon: number }[]) =>
  places.map(({ lat, lon }): [number, number] => [lat, lon]);

const { A, B, C, D, E, F, H } = PLACES;
const TOGETHER = 'A 11:30, B 12:30-12:40, C 13:30-13:40';

export const MAP_FEED: FeedSpec = {
  agency: 'Amtrak',
  stops: PLACES,
  shapes: {
    north: line(A, BEND, B, C, D),
    south: line(A, BEND, B, C, H),
    east: line(E, F),
    west: line(F, E),
  },
  trips: [
    { number: '5', route: 'Slow', calls: 'W 06:00, Y 54:00' },
    {
      number: '7',
      route: 'Plains',
      shape: 'north',
      calls: `${TOGETHER}, D 15:00`,
    },
    {
      number: '27',
      route: 'Plains',
      shape: 'south',
      calls: `${TOGETHER}, H 15:00`,
    },
    { number: '40', route: 'River', shape: 'east', calls: 'E 11:00, F 13:00' },
    { number: '41', route: 'River', shape: 'west', calls: 'F 11:00, E 13:00' },
  ],
};
