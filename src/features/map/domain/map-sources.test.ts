import {
  dotsAt,
  dotsSharingNumber,
  namedRun,
  nearestStations,
  progressOf,
} from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import { importFixture } from '../../../../test/feed-builder';
import { epochOf } from '../../../../test/live-builder';
import {
  BEND,
  MAP_FEED,
  MEETING,
  NOON,
  PLACES,
  TODAY,
} from '../../../../test/map-feed';
import { describeRealFeeds, importReal } from '../../../../test/real-feeds';
import { cameraTargetFor } from './camera-target';
import { createDotSerializer } from './dots';
import { formatDot } from './format-dot';
import { networkText, WHOLE_NETWORK } from './network';
import { pieceInUse, pieceText, routeOf, routeText } from './route';
import { fromQuery, toQuery } from './selection';
import { selectionAt } from './tap';

const locale = createLocale('en', true);
const noon = epochOf(NOON);
const run = (trainId) => ({ trainId, serviceDate: TODAY });
const featuresOf = (text) => JSON.parse(text).features;

const painted = (snapshot, now) =>
  featuresOf(
    createDotSerializer(
      snapshot.timetable,
      locale.format.weekdayShort
    )(dotsAt(snapshot, now))
  );
const labelsOf = (features) => features.map((it) => it.properties.label);

let snapshot;
beforeAll(async () => {
  snapshot = { timetable: await importFixture(MAP_FEED), live: null };
});

describe('dots', () => {
  test('coupled sections are one dot until they part', () => {
    expect(labelsOf(painted(snapshot, noon))).toEqual([
      '5 · Tue',
      '5 · Wed',
      '7/27',
      '40',
      '41',
    ]);
    expect(labelsOf(painted(snapshot, noon + 2 * 3600)).slice(2)).toEqual([
      '7',
      '27',
    ]);
  });

  test('lie on the track and face the way they go', () => {
    const [, , coupled, east, west] = painted(snapshot, noon);
    expect(coupled.geometry.coordinates).toEqual([
      expect.closeTo(BEND.lon, 3),
      expect.closeTo(BEND.lat, 3),
    ]);
    expect([east, west].map((it) => it.properties.heading)).toEqual([90, 270]);
  });

  test('text from the feed stays text', async () => {
    const number = '1","colour":"\\';
    const timetable = await importFixture({
      trips: [{ number, calls: 'A 11:00, B 13:00' }],
    });
    expect(labelsOf(painted({ timetable, live: null }, noon))).toEqual([
      number,
    ]);
  });

  test('a row is spoken as one sentence', () => {
    const dots = dotsAt(snapshot, noon);
    const namesakes = dotsSharingNumber(snapshot.timetable, dots);
    const spoken = (dot) =>
      formatDot(locale, snapshot, dot, namesakes.has(dot), noon).spoken;
    expect(spoken(dots[0])).toBe(
      'Slow 5, Tuesday departure, Willow to Yew, Scheduled between Willow and Yew'
    );
    expect(spoken(dots[2])).toBe(
      'Plains 7/27, Alder to Dogwood and Hazel, Scheduled between Alder and Birch'
    );
  });
});

test('the network tells a straight guess from track', () => {
  const features = featuresOf(
    networkText(snapshot.timetable, WHOLE_NETWORK, 40)
  );
  const guess = features.find((it) => it.properties.approximate);
  expect(features).toHaveLength(2);
  expect(guess.geometry.coordinates.map((line) => line[0][1])).toEqual([45]);
});

test('all dots fade behind a train that is not under way', () => {
  const paint = createDotSerializer(snapshot.timetable, String);
  const features = featuresOf(paint(dotsAt(snapshot, noon), null));
  expect(features.map((it) => it.properties.rank)).toEqual([0, 0, 0, 0, 0]);
});

describe('a route', () => {
  const parts = (shot, name, now) => {
    const trainRun = namedRun(shot, name);
    const route = routeOf(shot.timetable, trainRun);
    const progress = progressOf(shot, trainRun, now);
    const features = [
      ...featuresOf(routeText(route, pieceInUse(route, progress))),
      ...featuresOf(pieceText(route, progress)),
    ];
    const lons = (behind) =>
      features
        .filter((it) => it.properties.behind === behind)
        .flatMap((it) => it.geometry.coordinates.flat().map(([lon]) => lon));
    return { behind: lons(true), ahead: lons(false), progress, route };
  };

  test('is all ahead before the train leaves, and all behind after', () => {
    expect(parts(snapshot, run('7'), noon - 3600).behind).toEqual([]);
    expect(parts(snapshot, run('7'), noon + 4 * 3600).ahead).toEqual([]);
  });

  test('is parted exactly at the train, whichever piece it is on', async () => {
    const zigzag = Array.from({ length: 700 }, (_, i) => [
      (i % 2) * 0.0003,
      i / 1000,
    ]);
    const timetable = await importFixture({
      stops: { A: { lat: 0, lon: 0 }, B: { lat: 0.0003, lon: 0.699 } },
      shapes: { zigzag },
      trips: [{ number: '1', shape: 'zigzag', calls: 'A 12:00, B 13:00' }],
    });
    for (let now = noon; now < noon + 3600; now += 171) {
      const { behind, ahead, progress, route } = parts(
        { timetable, live: null },
        run('1'),
        now
      );
      expect(route.pieces.length).toBeGreaterThan(2);
      expect(Math.min(...behind)).toBeCloseTo(0, 5);
      expect(Math.max(...behind)).toBeCloseTo(progress.position.lon, 5);
      expect(Math.min(...ahead)).toBeCloseTo(progress.position.lon, 5);
      expect(Math.max(...ahead)).toBeCloseTo(0.699, 5);
    }
  });
});

describe('a tap', () => {
  /** At zoom 9 and so many points east of a place. */
  const tap = ({ lat, lon }, points, now = noon) =>
    selectionAt(
      snapshot.timetable,
      { lat, lon: lon + (points * 360) / 2 ** 18, zoom: 9 },
      dotsAt(snapshot, now),
      snapshot.timetable.servedStations()
    );

  test('may miss by half a thumb', () => {
    expect(tap(BEND, 22)).toEqual({ kind: 'train', name: run('7') });
    expect(tap(PLACES.C, -22)).toEqual({ kind: 'station', id: 'C' });
    expect(tap(BEND, 40)).toEqual({ kind: 'none' });
  });

  test('offers a choice where things overlap', () => {
    expect(
      tap(MEETING, 3)
        .trains.map((it) => it.trainId)
        .sort()
    ).toEqual(['40', '41']);
    expect(tap(PLACES.B, 0, noon + 35 * 60)).toEqual({
      kind: 'choice',
      trains: [run('7')],
      stations: ['B'],
    });
  });

  test('takes the nearer of two that are clearly apart', () => {
    // 49 seconds on, 40 is 10 points east of the meeting and 41 as far west.
    expect(tap(MEETING, 10, noon + 49).name).toEqual(run('40'));
  });
});

describe('the camera', () => {
  const frame = { width: 390, height: 780, top: 44, bottom: 374, left: 0 };
  const cameraTarget = (selection, camera, now = noon) =>
    cameraTargetFor(selection, { snapshot, now, camera, frame });
  const train = { kind: 'train', name: run('7') };

  test('stays as close to a train as the user already is', () => {
    expect(cameraTarget(train, { ...BEND, zoom: 12 }).zoom).toBe(12);
    expect(cameraTarget(train, { ...MEETING, zoom: 12 }).zoom).toBeLessThan(7);
  });

  test('shows the whole route of a train that is not running', () => {
    expect(
      cameraTarget(train, { ...BEND, zoom: 12 }, noon - 3600).bounds
    ).toEqual([-100, 40, -97, 41]);
  });

  test('has nowhere to go for an unknown name', () => {
    const camera = { ...BEND, zoom: 5 };
    expect(
      cameraTarget({ kind: 'train', name: run('999') }, camera)
    ).toBeNull();
    expect(
      cameraTarget({ kind: 'station', id: '__proto__' }, camera)
    ).toBeNull();
  });
});

test('the nearest stations come nearest first', () => {
  const nearest = nearestStations(snapshot.timetable, { lat: 40, lon: -98.8 });
  expect(nearest.slice(0, 3).map((it) => it.station.id)).toEqual([
    'B',
    'C',
    'A',
  ]);
});

test.each([
  { kind: 'none' },
  { kind: 'nearby' },
  { kind: 'spot', place: { lat: -33.88312, lon: 151.2 } },
  { kind: 'station', id: 'a&b,c' },
  { kind: 'station', id: 'A', start: { kind: 'arrivals', at: 1802181600 } },
  { kind: 'train', name: run('106~88') },
  { kind: 'choice', trains: [run('1'), run('2')], stations: ['A'] },
])('a selection survives its link: $kind', (selection) => {
  expect(fromQuery(toQuery(selection))).toEqual(selection);
});

describeRealFeeds('on Amtrak', () => {
  test('the 125 runs are fewer dots, each with its own label', async () => {
    const real = { timetable: await importReal('US'), live: null };
    const now = epochOf('2027-01-06T22:07:30Z');
    const labels = labelsOf(painted(real, now));
    expect(dotsAt(real, now).flat()).toHaveLength(125);
    expect(labels).toEqual(
      expect.arrayContaining(['7/27 · Tue', '7/27 · Wed'])
    );
    expect(new Set(labels).size).toBe(labels.length);
  });
});
