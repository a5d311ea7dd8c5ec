// Runs the library's own JavaScript, down to the props that a phone receives.
import { readFileSync } from 'node:fs';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import MapView from './map-view';
import { SOURCE_IDS } from './map-view-props';

const mockStops = [];

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const actual = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry'
  );
  const module = new Proxy(
    { setStop: async (_, stop) => mockStops.push(stop) },
    { get: (known, name) => known[name] ?? (() => ({ remove() {} })) }
  );
  return {
    ...actual,
    getEnforcing: (name) =>
      name.startsWith('MLRN') ? module : actual.getEnforcing(name),
  };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('../../basemap/open-basemap', () => ({
  openBasemap: () =>
    jest.requireActual('neverthrow').okAsync({
      tilesUrl: 'pmtiles://file:///basemap.pmtiles',
      reliefUrl: 'pmtiles://file:///relief.pmtiles',
      glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
    }),
}));

const EMPTY = '{"type":"FeatureCollection","features":[]}';
const START = { lat: 40, lon: -90, zoom: 4 };
const AWAY = { lat: 41, lon: -87, zoom: 9 };

const hosts = (type) =>
  screen.UNSAFE_root.findAll((node) => node.type === type);
const emit = (name, { lat, lon, zoom } = START, how = {}) =>
  act(async () =>
    hosts('MLRNMapView')[0].props[name]({
      nativeEvent: { center: [lon, lat], zoom, ...how },
    })
  );

async function showMap(os) {
  jest.replaceProperty(Platform, 'OS', os);
  mockStops.length = 0;
  const props = {
    scheme: 'light',
    marketCode: 'US',
    label: 'Map',
    sources: Object.fromEntries(SOURCE_IDS.map((id) => [id, EMPTY])),
    move: { to: START, durationMs: 0 },
    onCameraChange: jest.fn(),
    onGesture: jest.fn(),
    onRest: jest.fn(),
    onTap: jest.fn(),
    onDrawn: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<MapView {...props} />);
  await act(async () => {});
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: {} } });
  const fly = (to) =>
    screen.rerender(<MapView {...props} move={{ to, durationMs: 900 }} />);
  return { ...props, fly };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('each layer reaches the phone with properties that both wrappers apply', async () => {
  await showMap('ios');
  const read = (path) =>
    readFileSync(
      `node_modules/@maplibre/maplibre-react-native/${path}`,
      'utf8'
    );
  const kotlin = read(
    'android/src/main/java/org/maplibre/reactnative/components/layer/style/MLRNStyleFactory.kt'
  );
  const objectiveC = read('ios/components/layer/style/MLRNStyle.m');

  const layers = hosts('MLRNLayer').map(({ props }) => props);
  expect([...new Set(layers.map(({ source }) => source))]).toEqual(SOURCE_IDS);
  const unknown = layers
    .flatMap(({ reactStyle }) => Object.keys(reactStyle))
    .filter(
      (name) =>
        !kotlin.includes(`"${name}" ->`) || !objectiveC.includes(`@"${name}"`)
    );
  expect(unknown).toEqual([]);
});

test('a move waits for the style, before which Android drops it', async () => {
  const { fly } = await showMap('android');
  fly(AWAY);
  expect(mockStops).toEqual([]);
  await emit('onDidFinishLoadingStyle');
  expect(mockStops).toEqual([
    { center: [-87, 41], zoom: 9, duration: 900, easing: 'fly' },
  ]);
});

test('on Android a double tap is a gesture, and the flight after a tap is not', async () => {
  const { fly, onGesture } = await showMap('android');
  const animation = { animated: true, userInteraction: false };
  await emit('onDidFinishLoadingStyle');
  await emit('onTouchStart');
  fly(AWAY);
  await emit('onRegionWillChange', START, animation);
  expect(onGesture).not.toHaveBeenCalled();

  await emit('onTouchStart');
  await emit('onRegionWillChange', AWAY, animation);
  expect(onGesture).toHaveBeenCalledTimes(1);
});

test('on iOS a flight that a touch ends comes to rest, but a held pan does not', async () => {
  const { onRest } = await showMap('ios');
  await emit('onRegionIsChanging', AWAY, { userInteraction: false });
  await act(async () => jest.advanceTimersByTime(1000));
  expect(onRest.mock.calls).toEqual([[AWAY]]);

  await emit('onRegionIsChanging', AWAY, { userInteraction: false });
  await emit('onRegionIsChanging', START, { userInteraction: true });
  await act(async () => jest.advanceTimersByTime(1000));
  expect(onRest).toHaveBeenCalledTimes(1);
});
