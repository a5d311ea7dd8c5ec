import { bridgeFaults } from '../../../../../test/maplibre-bridge';
import { basemapStyle } from '../../basemap/basemap-style';
import { withLayers } from './browser-style';
import { layersFor } from './layers';
import { SOURCE_IDS } from './map-view-props';

// The basemap's layers reach the phone as JSON, but must be safe as `Layer`s too.
const layers = ['light', 'dark'].flatMap((scheme) => [
  ...Object.values(layersFor(scheme)).flat(),
  ...basemapStyle(scheme, { tilesUrl: '', glyphsUrl: '' }, 'US').layers,
]);

test.each(['android', 'ios'])('%s reads every layer property', (platform) => {
  expect(layers.flatMap((layer) => bridgeFaults(platform, layer))).toEqual([]);
});

test.each([
  ['android', 'icon-padding', 0, 'iconPadding is read as number[], not number'],
  [
    'android',
    'visibility',
    ['get', 'x'],
    'visibility is read as string, not string[]',
  ],
  ['android', 'line-cap', 'round', 'lineCap is not read'],
  ['ios', 'line-cap', 'round', 'lineCap is not read'],
  ['ios', 'icon-offset', [1], 'iconOffset is read as 2 numbers'],
])('%s would not read a symbol’s %s of %j', (platform, name, value, fault) => {
  const layer = { id: 'a', type: 'symbol', layout: { [name]: value } };
  expect(bridgeFaults(platform, layer)).toEqual([`a: ${fault}`]);
});

test('the only label that may overlap is placed first, so that all others keep clear of it', () => {
  const basemap = basemapStyle('light', { tilesUrl: '', glyphsUrl: '' }, 'US');
  const texts = Object.fromEntries(SOURCE_IDS.map((id) => [id, '{}']));
  const labels = withLayers(basemap, 'light', texts).layers.filter(
    ({ layout }) => layout?.['text-field']
  );
  expect(labels.filter(({ layout }) => layout['text-allow-overlap'])).toEqual([
    labels.at(-1),
  ]);
});
