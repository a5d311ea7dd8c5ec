import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import {
  type GeoJSONSource,
  MapLibreMap,
  prewarm,
  setWorkerUrl,
} from 'maplibre-gl';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import type { Camera } from '../../domain/camera';
import { ZOOM } from '../../domain/zooms';
import { watchGestures, watchTaps } from './browser-input';
import { setStyleDotsFirst, withLayers } from './browser-style';
import { NAME_LAYERS } from './layers';
import { type MapViewProps, SOURCE_IDS, TRAIN_ICON } from './map-view-props';
import { TRAIN_MARKER } from './train-marker';
import { useBasemap } from './use-basemap';

// The worker starts up while the main thread is still making the map.
setWorkerUrl('/maplibre-gl-worker.mjs');
prewarm();

const FILL = { position: 'absolute', inset: 0 } as const;
const PRESSABLE_LAYERS = ['dots', 'stations', 'stops', ...NAME_LAYERS];

const toWeb = ({ lat, lon, zoom }: Camera) =>
  ({ center: { lat, lon }, zoom }) as const;

function createMap(
  container: HTMLElement,
  props: () => MapViewProps
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...toWeb(props().move.to),
    minZoom: ZOOM.least,
    maxZoom: ZOOM.most,
    maxPitch: 0,
    dragRotate: false,
    renderWorldCopies: false,
    attributionControl: false,
    // A fade would keep the map drawing between the ticks.
    fadeDuration: 0,
    // Bundled tiles never change, whatever age their host gives them.
    refreshExpiredTiles: false,
    // The style is our own, and the tests validate it.
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  const marker = new Image();
  marker.src = Asset.fromModule(TRAIN_MARKER).uri;
  map.setMissingStyleImageResolver(async () => {
    await marker.decode();
    if (!map.hasImage(TRAIN_ICON)) {
      map.addImage(TRAIN_ICON, marker, { sdf: true });
    }
  });

  watchGestures(map, props);
  watchTaps(map, props);
  const { style } = map.getCanvas();
  map.on('mouseenter', PRESSABLE_LAYERS, () => (style.cursor = 'pointer'));
  map.on('mouseleave', PRESSABLE_LAYERS, () => (style.cursor = ''));
  return map;
}

export default function MapView(props: MapViewProps): ReactNode {
  const { scheme, label, sources, move } = props;
  const basemap = useBasemap(scheme, props.marketCode, props.onFailure);
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  const map = useRef<MapLibreMap | null>(null);
  /** The text that each source of the present style holds. */
  const [sent, setSent] = useState<Map<string, string> | null>(null);

  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    try {
      const created = createMap(container.current!, () => latest.current);
      // Lets the browser's console, and its tests, ask what is drawn.
      Object.assign(container.current!, { map: created });
      map.current = created;
      return () => created.remove();
    } catch {
      // There is no WebGL.
      return latest.current.onFailure();
    }
  }, []);

  useEffect(() => {
    if (!basemap || !map.current) return;
    const texts = latest.current.sources;
    const style = withLayers(basemap, scheme, texts);
    const stop = setStyleDotsFirst(map.current, style, () => {
      setSent(new Map(Object.entries(texts)));
      latest.current.onDrawn();
    });
    return () => {
      stop();
      setSent(null);
    };
  }, [basemap, scheme]);

  useEffect(() => {
    for (const id of SOURCE_IDS) {
      const source = map.current?.getSource<GeoJSONSource>(id);
      if (!source || !sent || sent.get(id) === sources[id]) continue;
      sent.set(id, sources[id]);
      void source.setData(JSON.parse(sources[id]));
    }
  }, [sent, sources]);

  useEffect(() => {
    const options = { ...toWeb(move.to), duration: move.durationMs };
    if (move.durationMs > 0) map.current?.flyTo(options);
    else map.current?.jumpTo(options);
  }, [move]);

  useEffect(() => {
    map.current?.getCanvas().setAttribute('aria-label', label);
  }, [label]);

  return <div ref={container} data-testid="map" style={FILL} />;
}
