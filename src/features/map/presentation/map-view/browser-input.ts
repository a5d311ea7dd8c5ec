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

/**
 * Gives the test of whether the last press was a long one. That shows at the
 * release, since a press that rests and then moves is a pan.
 */
function watchLongPresses(
  map: MapLibreMap,
  props: () => MapViewProps
): () => boolean {
  let press: Pick<PointerEvent, 'x' | 'y' | 'timeStamp'> | null = null;
  let wasLong = false;
  const canvas = map.getCanvas();
  canvas.addEventListener(
    'pointerdown',
    ({ isPrimary, button, x, y, timeStamp }) => {
      press = isPrimary && button === 0 ? { x, y, timeStamp } : null;
    }
  );
  canvas.addEventListener('pointermove', ({ x, y }) => {
    if (press && Math.hypot(x - press.x, y - press.y) > LONG_PRESS_SLIP) {
      press = null;
    }
  });
  canvas.addEventListener('pointerleave', () => (press = null));
  canvas.addEventListener('pointerup', ({ timeStamp, offsetX, offsetY }) => {
    wasLong = press !== null && timeStamp - press.timeStamp >= LONG_PRESS_MS;
    press = null;
    if (!wasLong) return;
    props().onLongPress(cameraOf(map, map.unproject([offsetX, offsetY])));
  });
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
