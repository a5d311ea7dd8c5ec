import { RADIANS_PER_DEGREE } from '@train-timetable-map/timetable';
import { Fog, Group, PerspectiveCamera, Scene } from 'three';

import { BOGIE_SPAN, buildCars, CAR_PITCH } from './cars';
import { buildBackdrop, buildTrees, FOG, SKY_RADIUS } from './landscape';
import { disposeMeshes, place } from './meshes';
import type { Orbit } from './orbit';
import type { ScenePalette } from './palette';
import {
  type RunPath,
  type SceneTrack,
  sceneTrackAround,
  shifted,
} from './scene-track';
import { buildTrackMesh } from './track-mesh';

export interface TrainSceneOptions {
  readonly line: RunPath;
  /** Metres along the line to each stop. */
  readonly stops: readonly number[];
  readonly livery: string;
  readonly palette: ScenePalette;
}

interface TrainScene {
  readonly scene: Scene;
  readonly camera: PerspectiveCamera;
  /** Front car first. */
  readonly cars: readonly Group[];
  /** Puts the front car's middle so far along the line, and places the camera. */
  readonly arrange: (metres: number, orbit: Orbit, aspect: number) => void;
  /** Where the front car points, in degrees clockwise from north. */
  readonly heading: () => number;
  readonly dispose: () => void;
}

/** The angle of view across the screen's shorter side, in radians. */
const VIEW_ANGLE = 0.62;
/** The camera looks this far behind the front car's middle, at this height. */
const FOCUS = { behind: 6, height: 2.5 };

export function createTrainScene({
  line,
  stops,
  livery,
  palette,
}: TrainSceneOptions): TrainScene {
  const cars = buildCars(livery, palette);
  const scene = new Scene().add(buildBackdrop(palette), ...cars);
  scene.fog = new Fog(palette.horizon, FOG.near, FOG.far);
  const camera = new PerspectiveCamera(undefined, undefined, 2, 2 * SKY_RADIUS);
  let current: { track: SceneTrack; scenery: Group } | undefined;
  let previousScenery: Group | undefined;

  function trackFor(metres: number): SceneTrack {
    // A frame late, so that its shaders stay in use and are not compiled anew.
    if (previousScenery) disposeMeshes(previousScenery);
    previousScenery = undefined;
    if (current?.track.covers(metres)) return current.track;
    previousScenery = current?.scenery.removeFromParent();
    const track = sceneTrackAround(line, metres);
    const scenery = new Group().add(
      ...buildTrackMesh(track, stops, palette),
      ...buildTrees(track, palette)
    );
    scene.add(scenery);
    current = { track, scenery };
    return track;
  }

  function placeCamera(
    track: SceneTrack,
    metres: number,
    orbit: Orbit,
    aspect: number
  ): void {
    const focus = track.poseAt(metres - FOCUS.behind);
    // The whole train's direction, which turns more calmly than one car's.
    const { heading } = track.poseAt(metres, cars.length * CAR_PITCH);
    const eye = shifted(
      { ...focus, heading: heading + orbit.around },
      orbit.metres * Math.cos(orbit.above)
    );
    camera.position.set(
      eye.x,
      FOCUS.height + orbit.metres * Math.sin(orbit.above),
      eye.z
    );
    camera.lookAt(focus.x, FOCUS.height, focus.z);
    camera.aspect = aspect;
    camera.fov =
      (2 * Math.atan(Math.tan(VIEW_ANGLE / 2) / Math.min(aspect, 1))) /
      RADIANS_PER_DEGREE;
    camera.updateProjectionMatrix();
  }

  return {
    scene,
    camera,
    cars,
    arrange(metres, orbit, aspect) {
      const track = trackFor(metres);
      cars.forEach((car, index) =>
        place(car, track.poseAt(metres - index * CAR_PITCH, BOGIE_SPAN))
      );
      placeCamera(track, metres, orbit, aspect);
    },
    heading: () => (360 - cars[0]!.rotation.y / RADIANS_PER_DEGREE) % 360,
    dispose() {
      disposeMeshes(scene);
      if (previousScenery) disposeMeshes(previousScenery);
    },
  };
}
