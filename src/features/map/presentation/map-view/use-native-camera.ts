import type {
  CameraRef,
  MapProps,
  ViewState,
  ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { Camera } from '../../domain/camera';
import type { CameraMove } from '../../domain/camera-controller';
import type { MapViewProps } from './map-view-props';

type Stop = Pick<ViewState, 'center' | 'zoom'>;

interface NativeCamera {
  /** Where a map that is made again should start. */
  readonly resting: Stop;
  readonly events: Pick<
    MapProps,
    | 'onTouchStart'
    | 'onRegionWillChange'
    | 'onRegionIsChanging'
    | 'onRegionDidChange'
  >;
}

/** A flight that reports no frame for this long has ended. */
const STALLED_MS = 400;

const fromNative = ({ center: [lon, lat], zoom }: ViewState): Camera => ({
  lat,
  lon,
  zoom,
});

const toNative = ({ lat, lon, zoom }: Camera): Stop => ({
  center: [lon, lat],
  zoom,
});

/** Carries out moves, and turns each phone's camera events into the contract's. */
export function useNativeCamera(
  camera: RefObject<CameraRef | null>,
  { move, onGesture, onCameraChange, onRest }: MapViewProps,
  isLoaded: boolean
): NativeCamera {
  const [resting, setResting] = useState(move.to);
  const carriedOut = useRef<CameraMove | null>(null);
  const isTouchedSinceMove = useRef(false);
  const stall = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isLoaded || carriedOut.current === move) return;
    carriedOut.current = move;
    isTouchedSinceMove.current = false;
    clearTimeout(stall.current);
    const stop = { ...toNative(move.to), duration: move.durationMs };
    if (move.durationMs > 0) camera.current?.flyTo(stop);
    else camera.current?.jumpTo(stop);
  }, [camera, isLoaded, move]);
  useEffect(() => () => clearTimeout(stall.current), []);

  // Android describes a double tap's zoom exactly as it does our own flight.
  const isGesture = (event: ViewStateChangeEvent): boolean =>
    Platform.OS === 'android' && event.animated
      ? isTouchedSinceMove.current
      : event.userInteraction;

  function rest(at: Camera): void {
    clearTimeout(stall.current);
    setResting(at);
    onRest(at);
  }

  return {
    resting: toNative(resting),
    events: {
      onTouchStart() {
        isTouchedSinceMove.current = true;
      },
      onRegionWillChange({ nativeEvent }) {
        clearTimeout(stall.current);
        if (isGesture(nativeEvent)) onGesture();
      },
      onRegionIsChanging({ nativeEvent }) {
        const at = fromNative(nativeEvent);
        onCameraChange(at);
        clearTimeout(stall.current);
        // A touch ends a flight, and on iOS the library then reports no rest.
        if (Platform.OS === 'ios' && !nativeEvent.userInteraction) {
          stall.current = setTimeout(() => rest(at), STALLED_MS);
        }
      },
      onRegionDidChange: ({ nativeEvent }) => rest(fromNative(nativeEvent)),
    },
  };
}
