import type { Bounds, LatLon } from '@train-timetable-map/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Camera,
  cameraOn,
  cameraOver,
  type Frame,
  isInView,
  offsetOf,
  visibleCentreOf,
} from './camera';
import { dotBoundsFor, joinBounds } from './dot-bounds';
import type { MapViewport } from './dots-in-view';
import { type Patch, patchFor } from './network';
import { tickPeriod, ZOOM } from './zooms';

export interface CameraMove {
  readonly to: Camera;
  readonly durationMs: number;
}

/** What the camera keeps clear of the panels, until the user moves the map. */
export type CameraTarget =
  | { readonly kind: 'area'; readonly bounds: Bounds; readonly margin?: number }
  | {
      readonly kind: 'place' | 'train';
      readonly place: LatLon;
      readonly zoom: number;
    };

/** Changes far less often than the camera, so that a pan renders nothing. */
interface CameraState {
  readonly move: CameraMove;
  /** The user has panned away from a train that is still chosen. */
  readonly canResume: boolean;
  readonly tickPeriod: number;
  /** A tick works on the trains in here, and no others. */
  readonly dotBounds: Bounds;
  readonly showsNumbers: boolean;
  readonly patch: Patch | null;
  /** Where the map rests or is heading. It waits for a gesture to end. */
  readonly viewport: MapViewport;
}

export interface CameraController extends StoreApi<CameraState> {
  readonly camera: () => Camera;
  readonly frame: () => Frame;
  /** Shows a target, and forgets the view to return to. */
  readonly showOverview: (target: CameraTarget) => void;
  /** Shows what was opened, or stays put if that has no place. */
  readonly visit: (target: CameraTarget | null) => void;
  /** What is open has changed by itself. A map that the user has moved stays. */
  readonly revise: (target: CameraTarget | null) => void;
  /** Goes back to what was shown before the first visit. */
  readonly leave: () => void;
  /** The chosen train's place at this tick. A flight would lag behind playback. */
  readonly track: (place: LatLon, jumps?: boolean) => void;
  readonly resume: () => void;
  readonly zoomBy: (levels: number) => void;
  readonly setFrame: (frame: Frame) => void;
  readonly onPressChange: (isPressed: boolean) => void;
  readonly onGesture: () => void;
  readonly onCameraChange: (camera: Camera) => void;
  readonly onRest: (camera: Camera) => void;
}

const FLIGHT_MS = 900;
const SHORT_MOVE_MS = 300;

/** A shift of fewer points than this is not worth animating. */
const SLIGHT = 2;

/** A gesture that changes the zoom by less than this is a pan. */
const LEAST_ZOOM_CHANGE = 0.05;

function cameraFor(target: CameraTarget, frame: Frame): Camera {
  return target.kind === 'area'
    ? cameraOver(target.bounds, frame, ZOOM.town, target.margin)
    : cameraOn(target.place, target.zoom, frame);
}

/** Decides where the camera goes, and what each zoom level needs drawn. */
export function createCameraController(
  firstTarget: CameraTarget,
  firstFrame: Frame,
  isMotionReduced: boolean
): CameraController {
  let target = firstTarget;
  let frame = firstFrame;
  let camera = cameraFor(target, frame);
  let overview: CameraTarget | null = null;
  let isOnTarget = true;
  let isMoving = false;
  let isPressed = false;
  /** The user has panned or zoomed since the last visit. */
  let isAdjusted = false;
  let gesture: { readonly zoom: number; readonly wasOnTarget: boolean } | null =
    null;

  const needsOf = (view: Camera, patch: Patch | null) =>
    ({
      showsNumbers: view.zoom >= ZOOM.numbers - 0.5,
      patch: patchFor(view, frame, patch),
      canResume: !isOnTarget && target.kind === 'train',
      ...(!gesture && { viewport: { camera: view, frame } }),
    }) as const;

  const tickFor = (view: Camera, current?: Bounds) =>
    ({
      tickPeriod: tickPeriod(view.zoom, isMotionReduced),
      dotBounds: dotBoundsFor(view, frame, current),
    }) as const;

  /** The dots that a flight leaves stay until it lands, so they cannot all glide. */
  const tickInFlight = (to: Camera, current: Bounds) =>
    ({
      tickPeriod: tickPeriod(Math.min(camera.zoom, to.zoom), isMotionReduced),
      dotBounds: joinBounds(current, dotBoundsFor(to, frame)),
    }) as const;

  const store = createStore<CameraState>(() => ({
    move: { to: camera, durationMs: 0 },
    viewport: { camera, frame },
    ...needsOf(camera, null),
    ...tickFor(camera),
  }));

  const prepareFor = (view: Camera): void =>
    store.setState(({ patch, dotBounds }) => ({
      ...needsOf(view, patch),
      ...tickFor(view, dotBounds),
    }));

  function moveTo(to: Camera, durationMs: number): void {
    const isSlight =
      Math.abs(to.zoom - camera.zoom) < LEAST_ZOOM_CHANGE &&
      Math.hypot(...offsetOf(to, camera)) < SLIGHT;
    const isJump = isMotionReduced || isSlight;
    // A tick must not cut in before the map has reported the flight.
    if (!isJump) isMoving = true;
    store.setState(({ patch, dotBounds }) => ({
      move: { to, durationMs: isJump ? 0 : durationMs },
      ...needsOf(to, patch),
      ...(isJump ? tickFor : tickInFlight)(to, dotBounds),
    }));
  }

  function setTarget(next: CameraTarget, durationMs: number): void {
    target = next;
    isOnTarget = true;
    gesture = null;
    moveTo(cameraFor(target, frame), durationMs);
  }

  const here = (zoom: number): CameraTarget => ({
    kind: 'place',
    place: visibleCentreOf(camera, frame),
    zoom,
  });

  return {
    ...store,
    camera: () => camera,
    frame: () => frame,
    showOverview(next) {
      overview = null;
      setTarget(next, FLIGHT_MS);
    },
    visit(next) {
      overview ??= isOnTarget ? target : here(camera.zoom);
      isAdjusted = false;
      setTarget(next ?? here(camera.zoom), FLIGHT_MS);
    },
    revise(next) {
      target = next ?? here(camera.zoom);
      if (!isAdjusted) return setTarget(target, FLIGHT_MS);
      isOnTarget = false;
      prepareFor(camera);
    },
    leave() {
      if (overview) setTarget(overview, FLIGHT_MS);
      overview = null;
    },
    track(place, jumps = false) {
      if (target.kind !== 'train') return;
      target = { ...target, place };
      if (isOnTarget && !isMoving && !isPressed)
        setTarget(target, jumps ? 0 : SHORT_MOVE_MS);
    },
    resume() {
      if (target.kind !== 'train') return;
      setTarget({ ...target, zoom: camera.zoom }, FLIGHT_MS);
    },
    zoomBy(levels) {
      isAdjusted = true;
      // From where it is heading, so that quick presses add up.
      const from = isMoving && !gesture ? store.getState().move.to : camera;
      const { zoom } = cameraOn(from, from.zoom + levels, frame);
      if (target.kind !== 'train') setTarget(here(zoom), SHORT_MOVE_MS);
      else if (isOnTarget) setTarget({ ...target, zoom }, SHORT_MOVE_MS);
      else
        moveTo(
          cameraOn(visibleCentreOf(camera, frame), zoom, frame),
          SHORT_MOVE_MS
        );
    },
    setFrame(next) {
      if (next === frame) return;
      frame = next;
      if (isOnTarget) setTarget(target, isMoving ? FLIGHT_MS : SHORT_MOVE_MS);
      else prepareFor(camera);
    },
    onPressChange(next) {
      isPressed = next;
    },
    onGesture() {
      isAdjusted = true;
      gesture ??= { zoom: camera.zoom, wasOnTarget: isOnTarget };
      isOnTarget = false;
    },
    onCameraChange(next) {
      camera = next;
      isMoving = true;
      if (gesture) prepareFor(camera);
    },
    onRest(next) {
      camera = next;
      isMoving = false;
      const ended = gesture;
      gesture = null;
      if (!ended)
        return store.setState(({ dotBounds }) => tickFor(camera, dotBounds));
      // Zooming in on a train is no wish to leave it.
      const isZoom = Math.abs(camera.zoom - ended.zoom) >= LEAST_ZOOM_CHANGE;
      if (
        ended.wasOnTarget &&
        isZoom &&
        target.kind === 'train' &&
        isInView(target.place, camera, frame)
      ) {
        setTarget({ ...target, zoom: camera.zoom }, SHORT_MOVE_MS);
      } else {
        prepareFor(camera);
      }
    },
  };
}
