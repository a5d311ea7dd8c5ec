import type { MapLibreMap } from 'maplibre-gl';

import { acceptTap, tapOf } from '@/core/components';

import type { Camera } from '../../domain/camera';
import { NAME_LAYERS } from './layers';
import type { MapViewProps } from './map-view-props';

/** Longer than the library waits to tell a wheel from a trackpad. */
const WHEEL_HOLD_MS = 500;

const LONG_PRESS_MS = 500;
/** How many points a resting finger may move. */
const LONG_PRESS_SLIP = 6;

const cameraOf = (
  map: MapLibreMap,
  { lat, lng } = map.getCenter()
): Camera => ({
  lat,
  lon: lng,
  zoom: map.getZoom(),
});

/** Turns the library's camera events into the contract's. */
export function watchGestures(
  map: MapLibreMap,
  props: () => MapViewProps
): void {
  map.on('movestart', ({ originalEvent }) => {
    // A single notch of the wheel starts its zoom without an event.
    if (originalEvent || map.scrollZoom.isActive()) props().onGesture();
  });
  map.on('move', () => props().onCameraChange(cameraOf(map)));
  map.on('moveend', () => props().onRest(cameraOf(map)));

  let wheelPause: ReturnType<typeof setTimeout> | undefined;
  function hold(isPressed: boolean): void {
    clearTimeout(wheelPause);
    props().onPressChange(isPressed);
  }
  const canvas = map.getCanvas();
  canvas.addEventListener('pointerdown', () => hold(true));
  canvas.addEventListener('pointerup', () => hold(false));
  canvas.addEventListener('pointerleave', () => hold(false));
  map.on('wheel', () => {
    hold(true);
    wheelPause = setTimeout(() => hold(false), WHEEL_HOLD_MS);
  });
}

/** Gives the test of whether the last press was a long one. */
function watchLongPresses(
  map: MapLibreMap,
  props: () => MapViewProps
): () => boolean {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLong = false;
  const cancel = (): void => clearTimeout(timer);
  const canvas = map.getCanvas();
  canvas.addEventListener(
    'pointerdown',
    ({ isPrimary, button, offsetX, offsetY }) => {
      cancel();
      wasLong = false;
      if (!isPrimary || button !== 0) return;
      const press = cameraOf(map, map.unproject([offsetX, offsetY]));
      timer = setTimeout(() => {
        wasLong = true;
        props().onLongPress(press);
      }, LONG_PRESS_MS);
      canvas.onpointermove = (to) => {
        const moved = Math.hypot(to.offsetX - offsetX, to.offsetY - offsetY);
        if (moved > LONG_PRESS_SLIP) cancel();
      };
    }
  );
  canvas.addEventListener('pointerup', cancel);
  canvas.addEventListener('pointerleave', cancel);
  return () => wasLong;
}

/** A double click opens what it hits, or else zooms in, but never both. */
export function watchTaps(map: MapLibreMap, props: () => MapViewProps): void {
  const wasLong = watchLongPresses(map, props);
  let mayZoom = false;
  map.on('click', ({ lngLat, point, originalEvent }) => {
    if (wasLong() || !acceptTap(tapOf(originalEvent))) return;
    const [named] = map.queryRenderedFeatures(point, { layers: NAME_LAYERS });
    mayZoom = !props().onTap(cameraOf(map, lngLat), named?.properties.station);
  });
  map.on('dblclick', (event) => {
    if (!mayZoom) event.preventDefault();
    mayZoom = false;
  });
}
