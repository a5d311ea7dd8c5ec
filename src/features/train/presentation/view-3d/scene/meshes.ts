import {
  DoubleSide,
  InstancedMesh,
  Mesh,
  MeshLambertMaterial,
  type Object3D,
} from 'three';

import type { Pose } from './scene-track';

/** Flat shading needs no normals, which saves computing them on the phone. */
export const matteMaterial = (color: string): MeshLambertMaterial =>
  new MeshLambertMaterial({ color, flatShading: true });

/** For a `loftGeometry`, which brings its own colours. */
export const vertexColorMaterial = (): MeshLambertMaterial =>
  new MeshLambertMaterial({
    vertexColors: true,
    flatShading: true,
    side: DoubleSide,
  });

/** Models face along their own negative z, which is north when unturned. */
export function place(object: Object3D, { x, z, heading }: Pose): void {
  object.position.set(x, 0, z);
  object.rotation.y = -heading;
}

/** Frees what the GPU holds for an object and all below it. */
export function disposeMeshes(object: Object3D): void {
  object.traverse((part) => {
    if (!(part instanceof Mesh)) return;
    part.geometry.dispose();
    part.material.dispose();
    if (part instanceof InstancedMesh) part.dispose();
  });
}
