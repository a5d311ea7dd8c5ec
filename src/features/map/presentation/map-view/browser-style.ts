import type {
  LayerSpecification,
  MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';

import type { Scheme } from '@/core/theme';

import { layerAbove } from './layer-order';
import { layersFor } from './layers';
import { type MapViewProps, SOURCE_IDS } from './map-view-props';

export function withLayers(
  basemap: StyleSpecification,
  scheme: Scheme,
  texts: MapViewProps['sources']
): StyleSpecification {
  const own = layersFor(scheme);
  const layers = [...basemap.layers];
  const sources = { ...basemap.sources };
  for (const id of SOURCE_IDS) {
    const above = layerAbove(id);
    const at = above
      ? layers.findIndex((layer) => layer.id === above)
      : layers.length;
    const added = own[id].map((layer) => ({ ...layer, source: id }));
    layers.splice(at, 0, ...(added as LayerSpecification[]));
    sources[id] = { type: 'geojson', data: JSON.parse(texts[id]) };
  }
  return { ...basemap, sources, layers };
}

/**
 * Draws the dots on bare ground, and then adds the rest of the style under them.
 * One worker cuts the tiles of all sources, and the dots would wait their turn.
 * Returns how to stop.
 */
export function setStyleDotsFirst(
  map: MapLibreMap,
  style: StyleSpecification,
  onComplete: () => void
): () => void {
  const { dots, ...otherSources } = style.sources;
  const first = style.layers.filter(
    (layer) => layer.type === 'background' || layer.source === 'dots'
  );
  const lowestDots = first.find(({ type }) => type !== 'background')!.id;

  function addRest(): void {
    for (const [id, source] of Object.entries(otherSources)) {
      map.addSource(id, source);
    }
    for (const layer of style.layers) {
      if (first.includes(layer)) continue;
      // `map.addLayer` always validates, and copies the whole style to do so.
      map.style.addLayer(layer, lowestDots, { validate: false });
    }
    onComplete();
  }

  map.setStyle(
    { ...style, sources: { dots: dots! }, layers: first },
    { diff: false }
  );
  let afterPaint: ReturnType<typeof setTimeout> | undefined;
  const drawing = map.on('render', () => {
    if (!map.getSource('dots') || !map.isSourceLoaded('dots')) return;
    drawing.unsubscribe();
    afterPaint = setTimeout(addRest);
  });
  return () => {
    drawing.unsubscribe();
    clearTimeout(afterPaint);
  };
}
