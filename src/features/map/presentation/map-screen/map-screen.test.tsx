import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MARKETS, readLiveData } from '@train-timetable-map/timetable';
import { router } from 'expo-router';
import { okAsync } from 'neverthrow';
import { AppState, Platform, Text } from 'react-native';

import { useFollowOf } from '@/features/follow';
import { createLocationStore, LocationProvider } from '@/features/location';
import { TimetableProvider } from '@/features/timetable';

import { importFixture } from '../../../../../test/feed-builder';
import { buildLive } from '../../../../../test/live-builder';
import { BEND, MAP_FEED, NOON, PLACES } from '../../../../../test/map-feed';
import { native } from '../../../../../test/maplibre-mock';
import { readyTimetableStore } from '../../../../../test/ready-timetable';
import { renderScreen } from '../../../../../test/render';
import { MapScreen, MapStep } from '.';

jest.mock('@maplibre/maplibre-react-native', () =>
  jest.requireActual('../../../../../test/maplibre-mock')
);
jest.mock('../../basemap/open-basemap', () => ({
  openBasemap: () =>
    jest.requireActual('neverthrow').okAsync({
      tilesUrl: 'pmtiles://file:///basemap.pmtiles',
      reliefUrl: 'pmtiles://file:///relief.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
    }),
}));
jest.mock('@/features/follow', () => ({
  FollowControls: () => null,
  useFollows: () => ({}),
  useFollowOf: jest.fn(),
}));

let snapshot;
beforeAll(async () => {
  snapshot = { timetable: await importFixture(MAP_FEED), live: null };
});

const LAYOUT = { nativeEvent: { layout: { width: 390, height: 780 } } };

async function showMap(url = '/map') {
  native.moves = [];
  native.underTap = [];
  const timetables = readyTimetableStore(snapshot);
  const location = createLocationStore({
    checkAccess: async (last) => last ?? 'askable',
    askAccess: async () => 'granted',
    findPlace: () => okAsync(PLACES.C),
    openSettings: null,
  });
  const view = await renderScreen(<Text>Home</Text>, {
    at: NOON,
    url,
    routes: { 'map/_layout': MapScreen, 'map/index': MapStep },
    wrapper: ({ children }) => (
      <TimetableProvider value={timetables}>
        <LocationProvider value={location}>{children}</LocationProvider>
      </TimetableProvider>
    ),
  });
  fireEvent(screen.getByTestId('map-screen'), 'layout', LAYOUT);
  fireEvent(screen.getByLabelText('Expand the panel'), 'layout', LAYOUT);
  await screen.findByTestId('native-map');
  await act(async () => {});
  return { ...view, timetables };
}

const textOf = (id) => screen.getByTestId(`source-${id}`).props.data;
const valuesOf = (id, name) =>
  JSON.parse(textOf(id)).features.map(({ properties }) => properties[name]);
const emit = (event, nativeEvent) =>
  act(async () =>
    screen.getByTestId('native-map').props[event]({ nativeEvent })
  );
const pass = (seconds) =>
  act(async () => jest.advanceTimersByTime(seconds * 1000));

async function lookAt({ lat, lon }, zoom, how = {}) {
  native.zoom = zoom;
  const event = { center: [lon, lat], zoom, userInteraction: true, ...how };
  await emit('onRegionWillChange', event);
  await emit('onRegionDidChange', event);
}

const press = ({ lat, lon }) =>
  emit('onPress', { lngLat: [lon, lat], point: [0, 0] });
const paint = () => pass(0.02);
async function tap(place) {
  await press(place);
  await paint();
}

test('the sheet answers a tap before the router, which then takes one step', async () => {
  await showMap();
  await lookAt(BEND, 9);
  await press(BEND);
  await press(BEND);
  expect(screen.getByRole('heading', { name: 'Plains 7' })).toBeTruthy();
  expect(router.canGoBack()).toBe(false);
  await paint();
  await act(async () => router.back());
  await paint();
  expect(screen.getByRole('heading', { name: '2 trains' })).toBeTruthy();
});

test('a tap on the track lists what passes, and a long press does so under a train', async () => {
  await showMap();
  await lookAt(BEND, 9);
  await tap({ lat: 40.01, lon: -98.5 });
  expect(
    screen.getAllByLabelText(/^about 13:05.*Does not stop, Heading east/i)[0]
  ).toBeOnTheScreen();
  expect(valuesOf('marks', 'spot')).toEqual([true]);
  await emit('onLongPress', { lngLat: [-89.001, 35] });
  expect(screen.getByText('Between stations. Nearest: Elm')).toBeOnTheScreen();
});

test('gives the phone a valid style, and its sources as text', async () => {
  await showMap();
  const style = JSON.parse(screen.getByTestId('native-map').props.mapStyle);
  const layers = screen
    .getAllByTestId('native-layer')
    .map((it) => it.props.spec);
  for (const { beforeId, ...layer } of layers) {
    if (beforeId) expect(style.layers.map(({ id }) => id)).toContain(beforeId);
    style.layers.push(layer);
    const data = JSON.parse(textOf(layer.source));
    style.sources[layer.source] = { type: 'geojson', data };
  }
  expect(validateStyleMin(style)).toEqual([]);
  expect(valuesOf('dots', 'label')).toContain('7/27');
  expect(valuesOf('network', 'approximate')).toEqual([false, true]);
  expect(
    layers.filter((it) => it.source === 'dots' && it.layout?.['text-field'])
  ).toEqual([]);
});

test('renders a train ahead of the first tap, and shows nothing of it', async () => {
  useFollowOf.mockClear();
  await showMap();
  expect(useFollowOf).not.toHaveBeenCalled();
  await pass(1);
  expect(useFollowOf).toHaveBeenCalled();
  const anywhere = { includeHiddenElements: true };
  expect(screen.queryByTestId(/^(stop|board-row)$/, anywhere)).toBeNull();
});

test('redraws every 15 s, each second from zoom 9, and never in the background', async () => {
  await showMap();
  let drawn = textOf('dots');
  const hasMoved = () => drawn !== (drawn = textOf('dots'));
  await pass(13);
  expect(hasMoved()).toBe(false);
  await pass(2);
  expect(hasMoved()).toBe(true);

  await lookAt(BEND, 9);
  hasMoved();
  await pass(1);
  expect(hasMoved()).toBe(true);

  const turn = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const [, notify] of AppState.addEventListener.mock.calls)
        notify(state);
    });
  await turn('background');
  hasMoved();
  await pass(2 * 3600);
  expect(hasMoved()).toBe(false);
  await turn('active');
  expect(valuesOf('dots', 'label')).toEqual([]);
  await lookAt(BEND, 3);
  expect(valuesOf('dots', 'label')).toEqual(['5 · Tue', '5 · Wed', '7', '27']);
});

test('a tap opens a train or a named station, and Back steps out again', async () => {
  await showMap();
  await lookAt(BEND, 9);
  await tap(BEND);
  expect(screen.getByRole('heading', { name: 'Plains 7' })).toBeTruthy();
  expect(valuesOf('stops', 'behind')).toEqual([true, false, false, false]);

  native.underTap = [{ properties: { station: 'E' } }];
  await tap({ lat: 30, lon: -80 });
  expect(screen.getByRole('heading', { name: 'Elm' })).toBeTruthy();

  // What Android's Back does.
  await act(async () => router.back());
  expect(screen.getByRole('heading', { name: 'Plains 7' })).toBeTruthy();
  await act(async () => router.back());
  expect(screen.getByRole('heading', { name: '2 trains' })).toBeTruthy();
  expect(valuesOf('stops', 'behind')).toEqual([]);
});

test('lists the trains in view, and the others on request', async () => {
  await showMap();
  const rows = () => screen.getAllByTestId('train-row');
  await lookAt(PLACES.F, 6);
  expect(screen.getByText('In view, of 6 scheduled')).toBeTruthy();
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/^River 40/);

  await lookAt(PLACES.D, 12);
  fireEvent.press(screen.getByText('List the trains out of view'));
  expect(rows()[0]).toHaveTextContent(/^Plains 7/);
});

test('a route’s chip shows its line and trains, until the market changes', async () => {
  const { timetables } = await showMap();
  await act(async () =>
    fireEvent.press(screen.getByRole('checkbox', { name: 'River' }))
  );
  expect(valuesOf('dots', 'label')).toEqual(['40', '41']);
  expect(valuesOf('route', 'colour')).toEqual([valuesOf('dots', 'colour')[0]]);
  expect(valuesOf('stops', 'name')).toEqual(['Elm', 'Fir']);
  expect(native.moves.at(-1).center[0]).toBeCloseTo(-89);

  await act(async () => timetables.setState({ market: MARKETS.CA }));
  expect(valuesOf('dots', 'label')).toHaveLength(5);
  expect(valuesOf('route', 'colour')).toEqual([]);
});

test('on Android the camera’s own flight is not taken for a pan', async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  await showMap('/map?train=7&date=2027-01-06');
  const { zoom } = native.moves.at(-1);
  await lookAt(BEND, zoom, { animated: true });
  expect(screen.queryByLabelText('Keep the train in view')).toBeNull();
  await lookAt(PLACES.A, zoom, { animated: false });
  expect(screen.getByLabelText('Keep the train in view')).toBeTruthy();
  os.restore();
});

test('what is open outlives a new timetable, but not a new market', async () => {
  const { timetables, preferences } = await showMap(
    '/map?market=US&train=40&date=2027-01-06'
  );
  jest.useRealTimers();
  const trips = MAP_FEED.trips.slice(3);
  const timetable = await importFixture({ ...MAP_FEED, trips });
  jest.useFakeTimers({ now: new Date(NOON) });
  await act(async () =>
    timetables.setState({ snapshot: { timetable, live: null } })
  );
  expect(screen.getByRole('heading', { name: 'River 40' })).toBeTruthy();
  expect(valuesOf('dots', 'rank')).toEqual([2, 0]);

  await act(async () => {
    timetables.setState({ market: MARKETS.PT });
    await preferences.update((prefs) => ({ ...prefs, marketCode: 'PT' }));
  });
  expect(screen.getByText('In view, of 2 scheduled')).toBeTruthy();
  expect(native.moves.at(-1).center[0]).toBeCloseTo(-8, 0);
});

test('“My location” appears only once the row has been given permission', async () => {
  await showMap();
  expect(screen.queryByLabelText('My location')).toBeNull();
  await act(async () => fireEvent.press(screen.getByText('Use my location')));
  expect(screen.getAllByTestId('station-row')[0]).toHaveTextContent(/^Cedar/);
  expect(screen.getByLabelText('My location')).toBeTruthy();
});

describe('a chosen time', () => {
  const LATER = Date.parse(NOON) / 1000 + 2 * 3600;
  const press = (name) =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));
  const panel = () => screen.queryByTestId('time-panel');

  test('comes from a link, and outlasts opening a board and going back', async () => {
    await showMap(`/map?at=${LATER}`);
    expect(valuesOf('dots', 'label')).toContain('27');
    await act(async () => router.push('/map?station=E'));
    expect(screen.getByText(/^Wed, Jan 6, 14:00$/)).toBeTruthy();

    await press('Choose the time shown');
    fireEvent(screen.getByLabelText('Time of day'), 'valueChange', 12 * 3600);
    const moves = native.moves.length;
    await pass(1);
    expect(screen.getByText(/^Wed, Jan 6, 12:00$/)).toBeTruthy();
    expect(native.moves).toHaveLength(moves);

    await act(async () => router.back());
    expect(panel()).toHaveTextContent(/12:00 ET/);
    await press('Play');
    await pass(2);
    expect(panel()).toHaveTextContent(/12:02 ET/);
    await press('Now');
    expect(screen.getByText('Today')).toBeTruthy();
  });

  test('has no live data', async () => {
    const { timetables } = await showMap(`/map?at=${NOON}`);
    const trip = {
      tripId: 't4',
      startDate: '20270106',
      scheduleRelationship: 'CANCELED',
    };
    const live = readLiveData(
      snapshot.timetable,
      buildLive(NOON, [{ trip }]),
      Date.parse(NOON) / 1000
    )._unsafeUnwrap();
    await act(async () =>
      timetables.setState({ snapshot: { ...snapshot, live } })
    );
    expect(valuesOf('dots', 'label')).toHaveLength(5);
    await press('Now');
    expect(valuesOf('dots', 'label')).toHaveLength(4);
    expect(panel()).toBeNull();
  });

  test('that cannot be read is named as the cause', async () => {
    await showMap('/map?at=2027-01-06T14:00');
    expect(screen.getByText(/link’s time cannot be read/)).toBeTruthy();
    expect(panel()).toBeNull();
  });
});
