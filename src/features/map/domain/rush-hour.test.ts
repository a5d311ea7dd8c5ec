import {
  dotsAt,
  MARKETS,
  readLiveData,
  trainOf,
} from '@train-timetable-map/timetable';

import { createLocale } from '@/core/i18n/locale';

import { importFixture } from '../../../../test/feed-builder';
import { buildLive, epochOf } from '../../../../test/live-builder';
import {
  describeRealFeeds,
  importReal,
  readReal,
} from '../../../../test/real-feeds';
import { dotZoomsFor } from './dot-zooms';
import { createDotSerializer } from './dots';
import { sortByView } from './dots-in-view';
import { tracksOf, tracksTarget, tracksText } from './filter-lines';
import { formatDot } from './format-dot';
import { legendOf } from './legend';
import { filterDots } from './train-filter';

const AT = '2026-06-01T10:05:00-04:00';
const now = epochOf(AT);
const frame = { width: 400, height: 400, top: 0, bottom: 0, left: 0 };
const kind = (value) => ({ by: 'kind', value });
const route = (value) => ({ by: 'routeName', value });

let timetable, dots;
beforeAll(async () => {
  // On the equator, 10 km apart in the order of the alphabet.
  timetable = await importFixture({
    services: { later: { add: ['2026-08-01'] } },
    trips: [
      {
        number: '2417',
        route: 'IC',
        calls: 'A 10:00, B 10:10 pass, C 10:20-10:30, D 10:40',
      },
      { number: '2', route: 'S2', calls: 'C 10:00, D 10:10' },
      { number: '10', route: 'S10', calls: 'E 10:00, F 10:10' },
      { number: '4', route: 'S2', calls: 'E 15:00, D 15:10, C 15:20' },
      { number: '6', route: 'S2', calls: 'E 16:00, F 16:10', service: 'later' },
    ],
  });
  dots = dotsAt({ timetable, live: null }, now);
});

const numbersOf = (some) =>
  some.map(([{ run }]) => trainOf(timetable, run.trip).number);

function drawn(snapshot, at, zooms) {
  const serialize = createDotSerializer(snapshot.timetable, String, zooms);
  const text = serialize(dotsAt(snapshot, at), undefined, snapshot.live);
  return JSON.parse(text).features.map(({ properties }) => properties);
}

describe('the list', () => {
  const listed = (lon, zoom, more?, lat = 0) => {
    const { inView, outside } = sortByView(dots, {
      camera: { lat, lon, zoom },
      frame: { ...frame, ...more },
    });
    return [numbersOf(inView), numbersOf(outside)];
  };

  test('has the trains in view, nearest the centre first', () => {
    expect(listed(0.35, 9)).toEqual([['10', '2'], ['2417']]);
    expect(listed(0, 7)).toEqual([['2417', '2', '10'], []]);
  });

  test('leaves out what the side panel covers', () => {
    expect(listed(0.2, 9, { left: 200 })).toEqual([['10', '2'], ['2417']]);
  });

  test('stays as it is when the sheet is raised to read it', () => {
    expect(listed(0.35, 9, { bottom: 300 })).toEqual(
      listed(0.35, 9, { bottom: 208 })
    );
    expect(listed(0.35, 9, { bottom: 208 }, 0.15)[0]).toEqual([]);
  });
});

describe('the chips', () => {
  const chips = (inView, chosen, running = dots) =>
    legendOf(timetable, running, inView, chosen).map(({ value }) => value);

  test('are the kinds, then the routes in view', () => {
    expect(chips(dots, null)).toEqual(['IC', 'S', 'S2', 'S10']);
    expect(chips([], null)).toEqual(['IC', 'S']);
    expect(chips(dots, kind('IC'))).toEqual(['IC', 'S']);
  });

  test('keep the chosen one when its trains are gone', () => {
    expect(chips([], route('S2'), [])).toEqual(['S2']);
    expect(chips([], kind('S'), [])).toEqual(['S']);
  });

  test('have the colours of their dots', () => {
    const [s2, s10, ic] = drawn({ timetable }, now).map((it) => it.colour);
    expect(
      legendOf(timetable, dots, dots, null).map(({ colours }) => colours)
    ).toEqual([[ic], [s2, s10], [s2], [s10]]);
  });

  test('filter by kind or by route', () => {
    const kept = (filter) => numbersOf(filterDots(timetable, dots, filter));
    expect(kept(kind('S'))).toEqual(['2', '10']);
    expect(kept(route('S10'))).toEqual(['10']);
  });

  test('show all of a route’s line once, without another day’s diversion', () => {
    const tracks = tracksOf(timetable, route('S2'), now);
    const ids = tracks[0].stops.map(({ index }) => timetable.station(index).id);
    expect(ids.sort()).toEqual([...'CDE']);
    const [line] = JSON.parse(tracksText(timetable, tracks, null)).features;
    expect(line.geometry.coordinates).toHaveLength(2);
    const { bounds } = tracksTarget(
      tracks,
      { lat: 9, lon: 9, zoom: 14 },
      frame
    );
    expect([bounds[0], bounds[2]]).toEqual(
      ['C', 'E'].map((id) => timetable.findStation(id).lon)
    );
  });
});

describe('a dot', () => {
  const dotZooms = (market, filter = null, of = timetable) =>
    drawn(
      { timetable: of },
      now,
      dotZoomsFor(of, MARKETS[market].bounds, filter)
    ).map(({ dotZoom }) => dotZoom);

  test('is labelled with its category', () => {
    expect(drawn({ timetable }, now).map(({ label }) => label)).toEqual([
      'S2 2',
      'S10 10',
      'IC 2417',
    ]);
  });

  test('in a crowd is a speck of its colour, unless main-line or chosen', () => {
    const serialize = createDotSerializer(timetable, String);
    const [s2, s10, ic] = dots;
    const among = (count) =>
      JSON.parse(serialize([...Array(count).fill(s2), s10, ic], s10)).features;
    expect(among(1800)).toHaveLength(1802);
    const [chosen, main, specks, ...more] = among(2100);
    expect([chosen.properties.label, main.properties.label, ...more]).toEqual([
      'S10 10',
      'IC 2417',
    ]);
    expect(specks.properties).toEqual({
      colour: drawn({ timetable }, now)[0].colour,
      rank: 0,
      dotZoom: 14,
      labelZoom: 14,
    });
    expect(specks.geometry.coordinates[2099][0]).toBeCloseTo(s2[0].lon, 5);
    expect(among(1800)[2].geometry.coordinates).toHaveLength(1800);
    expect(among(1500)).toHaveLength(1502);
  });

  test('is a speck if local, until a region fills the view or it is asked for', () => {
    expect(dotZooms('BE')).toEqual([9, 9, 0]);
    expect(dotZooms('US')).toEqual([5, 5, 0]);
    expect(dotZooms('BE', kind('S'))).toEqual([0, 0, 0]);
  });

  test('is no speck where all trains are local', async () => {
    const local = await importFixture({
      trips: [{ route: 'S1', calls: 'A 10:00, B 11:00' }],
    });
    expect(dotZooms('BE', null, local)).toEqual([0]);
  });

  test('is late by the whole minutes of its next stop', () => {
    const stopTimeUpdate = [
      { stopId: 'A', departure: { delay: 0 } },
      { stopId: 'C', arrival: { delay: 419 }, departure: { delay: 120 } },
      { stopId: 'D', arrival: { delay: 59 } },
    ];
    const bytes = buildLive(AT, [{ trip: { tripId: 't1' }, stopTimeUpdate }]);
    const live = readLiveData(timetable, bytes, now)._unsafeUnwrap();
    const late = (minutes) =>
      drawn({ timetable, live }, now + minutes * 60).map((it) => it.late);
    expect(late(0)).toEqual([undefined, undefined, 6]);
    expect(late(24)).toEqual([2]);
    expect(late(30)).toEqual([undefined]);
  });
});

describeRealFeeds('in Belgium at 17:14', () => {
  test('each dot is as late as its row says', async () => {
    const at = epochOf('2019-06-04T15:14:08Z');
    const belgium = await importReal('BE');
    const live = readLiveData(belgium, readReal('BE.pb'), at)._unsafeUnwrap();
    const snapshot = { timetable: belgium, live };
    const locale = createLocale('en', true);
    const inRows = dotsAt(snapshot, at).map((dot) => {
      const { status } = formatDot(locale, snapshot, dot, false, at).next;
      return status?.kind === 'late' ? parseInt(status.text) : undefined;
    });
    expect(inRows.filter(Boolean).length).toBeGreaterThan(20);
    expect(drawn(snapshot, at).map(({ late }) => late)).toEqual(inRows);
  }, 120_000);
});
