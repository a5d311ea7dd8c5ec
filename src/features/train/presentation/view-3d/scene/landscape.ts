import {
  BackSide,
  BufferAttribute,
  CircleGeometry,
  Color,
  CylinderGeometry,
  DirectionalLight,
  Group,
  HemisphereLight,
  IcosahedronGeometry,
  InstancedMesh,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  Object3D,
  SphereGeometry,
} from 'three';

import { matteMaterial, place } from './meshes';
import type { ScenePalette } from './palette';
import { type SceneTrack, shifted } from './scene-track';
import { multiples } from './track-mesh';

/** In metres. Fog hides the ends of the drawn track. */
export const FOG = { near: 140, far: 620 };
export const SKY_RADIUS = 1500;
const TREES = { pitch: 6, nearest: 16, farthest: 240 };
const WHITE = '#FFFFFF';

/** A fixed number in [0, 1) for each input, so a tree stays where it was. */
function seededRandom(seed: number): number {
  const wave = Math.sin(seed * 12.9898) * 43758.5453;
  return wave - Math.floor(wave);
}

/** Trees beside the track, which show that the train moves. */
export function buildTrees(track: SceneTrack, palette: ScenePalette): Mesh[] {
  const places = multiples(track.start, track.end, TREES.pitch);
  const crowns = new InstancedMesh(
    new IcosahedronGeometry(1.9).scale(1, 1.25, 1).translate(0, 3.7, 0),
    matteMaterial(WHITE),
    places.length
  );
  const trunks = new InstancedMesh(
    new CylinderGeometry(0.2, 0.28, 2, 5).translate(0, 1, 0),
    matteMaterial(palette.trunk),
    places.length
  );
  const greens = palette.trees.map((green) => new Color(green));
  const tree = new Object3D();
  places.forEach((metres, index) => {
    const side = seededRandom(metres) < 0.5 ? -1 : 1;
    const away = MathUtils.lerp(
      TREES.nearest,
      TREES.farthest,
      seededRandom(metres + 1) ** 1.6
    );
    place(tree, shifted(track.poseAt(metres), 0, side * away));
    tree.rotation.y = metres;
    tree.scale.setScalar(
      0.6 + seededRandom(metres + 2) * 0.5 + away / TREES.farthest
    );
    tree.updateMatrix();
    crowns.setMatrixAt(index, tree.matrix);
    crowns.setColorAt(
      index,
      greens[Math.floor(seededRandom(metres + 3) * greens.length)]!
    );
    trunks.setMatrixAt(index, tree.matrix);
  });
  return [crowns, trunks];
}

function sky(palette: ScenePalette): Mesh {
  const dome = new SphereGeometry(SKY_RADIUS, 16, 32);
  const points = dome.getAttribute('position');
  const colors = new Float32Array(points.count * 3);
  for (let i = 0; i < points.count; i++) {
    const height = MathUtils.smoothstep(points.getY(i) / SKY_RADIUS, 0, 0.45);
    new Color(palette.horizon)
      .lerp(new Color(palette.zenith), height)
      .toArray(colors, i * 3);
  }
  dome.setAttribute('color', new BufferAttribute(colors, 3));
  return new Mesh(
    dome,
    new MeshBasicMaterial({
      vertexColors: true,
      side: BackSide,
      fog: false,
      depthWrite: false,
    })
  );
}

/** Sky, ground and light. */
export function buildBackdrop(palette: ScenePalette): Group {
  const ground = new Mesh(
    new CircleGeometry(SKY_RADIUS).rotateX(-Math.PI / 2),
    new MeshBasicMaterial({ color: palette.grass, depthWrite: false })
  );
  const dome = sky(palette);
  // Drawn first and without depth, so that nothing flat on it can flicker.
  dome.renderOrder = -2;
  ground.renderOrder = -1;
  const sun = new DirectionalLight(WHITE, 1.1);
  sun.position.set(-0.4, 1, 0.6);
  return new Group().add(
    dome,
    ground,
    sun,
    new HemisphereLight(WHITE, '#C4C4BC', 2.3)
  );
}
