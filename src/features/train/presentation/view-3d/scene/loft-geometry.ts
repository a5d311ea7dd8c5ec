import { BufferAttribute, BufferGeometry, type Color } from 'three';

export type Vertex = readonly [x: number, y: number, z: number];

/** The corners of two triangles, as offsets of ring and point. */
const QUAD = [
  [0, 0],
  [0, 1],
  [1, 1],
  [0, 0],
  [1, 1],
  [1, 0],
] as const;

/**
 * A faceted surface over a row of cross-sections with equally many points.
 * `paint` colours the facet that follows each point of each ring.
 */
export function loftGeometry(
  rings: readonly (readonly Vertex[])[],
  paint: (ring: number, point: number) => Color
): BufferGeometry {
  const across = rings[0]!.length - 1;
  const size = (rings.length - 1) * across * QUAD.length * 3;
  const positions = new Float32Array(size);
  const colors = new Float32Array(size);
  let at = 0;
  for (let ring = 0; ring < rings.length - 1; ring++) {
    for (let point = 0; point < across; point++) {
      const color = paint(ring, point);
      for (const corner of QUAD) {
        positions.set(rings[ring + corner[0]]![point + corner[1]]!, at);
        color.toArray(colors, at);
        at += 3;
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('color', new BufferAttribute(colors, 3));
}
