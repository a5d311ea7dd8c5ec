import { BoxGeometry, Color, InstancedMesh, Mesh, Object3D } from 'three';

import { loftGeometry, type Vertex } from './loft-geometry';
import { matteMaterial, place, vertexColorMaterial } from './meshes';
import type { ScenePalette } from './palette';
import { type Pose, type SceneTrack, shifted, STEP } from './scene-track';

/** In metres. */
export const GAUGE = 1.5;
export const RAIL_TOP = 0.66;
const BED_TOP = 0.4;
const SLEEPER = { pitch: 1, reach: 360 };
const PLATFORM = { behind: 88, ahead: 24, height: 1.3 };

/** Across the track: metres to the right, height, and the colour that follows. */
type Profile = readonly (readonly [
  number,
  number,
  keyof Omit<ScenePalette, 'trees'>,
])[];

const rail = (middle: number): Profile => [
  [middle - 0.07, BED_TOP, 'rail'],
  [middle - 0.07, RAIL_TOP, 'rail'],
  [middle + 0.07, RAIL_TOP, 'rail'],
  [middle + 0.07, BED_TOP, 'ballast'],
];
const TRACK_PROFILE: Profile = [
  [-3, 0, 'ballast'],
  [-1.9, BED_TOP, 'ballast'],
  ...rail(-GAUGE / 2),
  ...rail(GAUGE / 2),
  [1.9, BED_TOP, 'ballast'],
  [3, 0, 'ballast'],
];
const PLATFORM_PROFILE: Profile = [
  [-6.5, 0, 'platform'],
  [-6.5, PLATFORM.height, 'platform'],
  [-2.3, PLATFORM.height, 'platformEdge'],
  [-1.8, PLATFORM.height, 'platform'],
  [-1.8, 0, 'platform'],
];

/** The multiples of `pitch` from `start` to `end`. */
export function multiples(start: number, end: number, pitch: number): number[] {
  const first = Math.ceil(start / pitch);
  const length = Math.floor(end / pitch) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * pitch);
}

function ringAt(pose: Pose, profile: Profile, rise = 1): Vertex[] {
  return profile.map(([right, y]) => {
    const { x, z } = shifted(pose, 0, right);
    return [x, y * rise, z];
  });
}

function profileMesh(
  rings: Vertex[][],
  profile: Profile,
  palette: ScenePalette
): Mesh {
  const colors = profile.map(([, , name]) => new Color(palette[name]));
  return new Mesh(
    loftGeometry(rings, (_, point) => colors[point]!),
    vertexColorMaterial()
  );
}

function sleepers(track: SceneTrack, palette: ScenePalette): Mesh {
  const middle = (track.start + track.end) / 2;
  const places = multiples(
    middle - SLEEPER.reach,
    middle + SLEEPER.reach,
    SLEEPER.pitch
  );
  const shape = new BoxGeometry(2.6, 0.12, 0.34).translate(
    0,
    BED_TOP + 0.04,
    0
  );
  const mesh = new InstancedMesh(
    shape,
    matteMaterial(palette.sleeper),
    places.length
  );
  const one = new Object3D();
  places.forEach((metres, index) => {
    place(one, track.poseAt(metres));
    one.updateMatrix();
    mesh.setMatrixAt(index, one.matrix);
  });
  return mesh;
}

/** Ballast, sleepers and rails, and a platform at each of the `stops` in reach. */
export function buildTrackMesh(
  track: SceneTrack,
  stops: readonly number[],
  palette: ScenePalette
): Mesh[] {
  const { start, end, poseAt } = track;
  const bedRings = multiples(start, end, STEP).map((metres) =>
    ringAt(poseAt(metres), TRACK_PROFILE)
  );
  const platforms = stops
    .filter(
      (stop) => stop - PLATFORM.behind > start && stop + PLATFORM.ahead < end
    )
    .map((stop) =>
      // The first and last cross-sections lie flat, which makes the ramps.
      multiples(stop - PLATFORM.behind, stop + PLATFORM.ahead, STEP).map(
        (metres, i, all) =>
          ringAt(
            poseAt(metres),
            PLATFORM_PROFILE,
            i > 0 && i < all.length - 1 ? 1 : 0
          )
      )
    );
  return [
    profileMesh(bedRings, TRACK_PROFILE, palette),
    sleepers(track, palette),
    ...platforms.map((rings) => profileMesh(rings, PLATFORM_PROFILE, palette)),
  ];
}
