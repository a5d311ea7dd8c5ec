import type { Bounds, LatLon } from '@train-timetable-map/timetable';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Camera,
  cameraOn,
  cameraOver,
  focusOf,
  type Frame,
  isInView,
  offsetOf,
} from './camera';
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
export interface CameraState {
  readonly move: CameraMove;
  /** The user has panned away from a train that is still chosen. */
  readonly canResume: boolean;
  readonly tickPeriod: number;
  readonly showsNumbers: boolean;
  readonly patch: Patch | null;
}

export interface CameraController extends StoreApi<CameraState> {
  readonly camera: () => Camera;
  readonly frame: () => Frame;
  /** Aims at something, and forgets the way back. */
  readonly showOverview: (cameraTarget: CameraTarget) => void;
  /** Aims at what was opened, or stays put if that has no place. */
  readonly visit: (cameraTarget: CameraTarget | null) => void;
  /** What is open has changed by itself. A map that the user has moved stays. */
  readonly revise: (cameraTarget: CameraTarget | null) => void;
  /** Goes back to what was shown before the first visit. */
  readonly leave: () => void;
  /** The chosen train's place at this tick. */
  readonly track: (place: LatLon) => void;
  readonly resume: () => void;
  readonly zoomBy: (levels: number) => void;
  readonly setFrame: (frame: Frame) => void;
  readonly onHold: (isHeld: boolean) => void;
  readonly onGesture: () => void;
  readonly onCameraChange: (camera: Camera) => void;
  readonly onRest: (camera: Camera) => void;
}

const FLIGHT_MS = 900;
const NUDGE_MS = 300;

/** A shift of fewer points than this is not worth animating. */
const SLIGHT = 2;

/** A gesture that changes the zoom by less than this is a pan. */
const LEAST_ZOOM_CHANGE = 0.05;

function cameraFor(cameraTarget: CameraTarget, frame: Frame): Camera {
  return cameraTarget.kind === 'area'
    ? cameraOver(cameraTarget.bounds, frame, ZOOM.town, cameraTarget.margin)
    : cameraOn(cameraTarget.place, cameraTarget.zoom, frame);
}

/** Decides where the camera goes, and what each zoom level needs drawn. */
export function createCameraController(
  firstAim: CameraTarget,
  firstFrame: Frame,
  isMotionReduced: boolean
): CameraController {
  let cameraTarget = firstAim;
  let frame = firstFrame;
  let camera = cameraFor(cameraTarget, frame);
  let overview: CameraTarget | null = null;
  let isAimed = true;
  let isMoving = false;
  let isHeld = false;
  /** The user has panned or zoomed since the last visit. */
  let isAdjusted = false;
  let gesture: { readonly zoom: number; readonly wasAimed: boolean } | null =
    null;

  const needsOf = (view: Camera, patch: Patch | null) =>
    ({
      tickPeriod: tickPeriod(view.zoom),
      showsNumbers: view.zoom >= ZOOM.numbers - 0.5,
      patch: patchFor(view, frame, patch),
      canResume: !isAimed && cameraTarget.kind === 'train',
    }) as const;

  const store = createStore<CameraState>(() => ({
    move: { to: camera, durationMs: 0 },
    ...needsOf(camera, null),
  }));

  const prepareFor = (view: Camera): void =>
    store.setState(({ patch }) => needsOf(view, patch));

  function moveTo(to: Camera, durationMs: number): void {
    const isSlight =
      Math.abs(to.zoom - camera.zoom) < LEAST_ZOOM_CHANGE &&
      Math.hypot(...offsetOf(to, camera)) < SLIGHT;
    const isJump = isMotionReduced || isSlight;
    // A tick must not cut in before the map has reported the flight.
    if (!isJump) isMoving = true;
    store.setState(({ patch }) => ({
      move: { to, durationMs: isJump ? 0 : durationMs },
      ...needsOf(to, patch),
    }));
  }

  function aimAt(next: CameraTarget, durationMs: number): void {
    cameraTarget = next;
    isAimed = true;
    gesture = null;
    moveTo(cameraFor(cameraTarget, frame), durationMs);
  }

  const here = (zoom: number): CameraTarget => ({
    kind: 'place',
    place: focusOf(camera, frame),
    zoom,
  });

  return {
    ...store,
    camera: () => camera,
    frame: () => frame,
    showOverview(next) {
      overview = null;
      aimAt(next, FLIGHT_MS);
    },
    visit(next) {
      overview ??= isAimed ? cameraTarget : here(camera.zoom);
      isAdjusted = false;
      aimAt(next ?? here(camera.zoom), FLIGHT_MS);
    },
    revise(next) {
      cameraTarget = next ?? here(camera.zoom);
      if (!isAdjusted) return aimAt(cameraTarget, FLIGHT_MS);
      isAimed = false;
      prepareFor(camera);
    },
    leave() {
      if (overview) aimAt(overview, FLIGHT_MS);
      overview = null;
    },
    track(place) {
      if (cameraTarget.kind !== 'train') return;
      cameraTarget = { ...cameraTarget, place };
      if (isAimed && !isMoving && !isHeld) aimAt(cameraTarget, NUDGE_MS);
    },
    resume() {
      if (cameraTarget.kind !== 'train') return;
      aimAt({ ...cameraTarget, zoom: camera.zoom }, FLIGHT_MS);
    },
    zoomBy(levels) {
      isAdjusted = true;
      // From where it is heading, so that quick presses add up.
      const from = isMoving && !gesture ? store.getState().move.to : camera;
      const { zoom } = cameraOn(from, from.zoom + levels, frame);
      if (cameraTarget.kind !== 'train') aimAt(here(zoom), NUDGE_MS);
      else if (isAimed) aimAt({ ...cameraTarget, zoom }, NUDGE_MS);
      else moveTo(cameraOn(focusOf(camera, frame), zoom, frame), NUDGE_MS);
    },
    setFrame(next) {
      if (next === frame) return;
      frame = next;
      if (isAimed) aimAt(cameraTarget, isMoving ? FLIGHT_MS : NUDGE_MS);
      else prepareFor(camera);
    },
    onHold(next) {
      isHeld = next;
    },
    onGesture() {
      isAdjusted = true;
      gesture ??= { zoom: camera.zoom, wasAimed: isAimed };
      isAimed = false;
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
      if (!ended) return;
      // Zooming in on a train is no wish to leave it.
      const isZoom = Math.abs(camera.zoom - ended.zoom) >= LEAST_ZOOM_CHANGE;
      if (
        ended.wasAimed &&
        isZoom &&
        cameraTarget.kind === 'train' &&
        isInView(cameraTarget.place, camera, frame)
      ) {
        aimAt({ ...cameraTarget, zoom: camera.zoom }, NUDGE_MS);
      } else {
        prepareFor(camera);
      }
    },
  };
}
