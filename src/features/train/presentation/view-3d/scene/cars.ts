import {
  BoxGeometry,
  Color,
  CylinderGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  SphereGeometry,
} from 'three';

import { loftGeometry, type Vertex } from './loft-geometry';
import { matteMaterial, vertexColorMaterial } from './meshes';
import type { ScenePalette } from './palette';
import { GAUGE, RAIL_TOP } from './track-mesh';

/** From one car's middle to the next, and between a car's bogies, in metres. */
export const CAR_PITCH = 20.6;
export const BOGIE_SPAN = 13;
const HALF_LENGTH = 10;
const FLOOR = RAIL_TOP + 0.6;
const WHEEL_RADIUS = 0.44;

type Band = 'skirt' | 'stripe' | 'side' | 'window' | 'shoulder' | 'roof';

/** Half a cross-section: width, height above the floor, and the band above. */
const PROFILE: readonly (readonly [number, number, Band])[] = [
  [1.3, 0, 'skirt'],
  [1.46, 0.35, 'stripe'],
  [1.52, 1.05, 'side'],
  [1.52, 1.5, 'window'],
  [1.45, 2.4, 'side'],
  [1.36, 2.85, 'shoulder'],
  [1.08, 3.25, 'roof'],
  [0.55, 3.46, 'roof'],
];

/** What lies behind a cross-section, up to the next. */
type Part = 'wall' | 'window' | 'door' | 'windscreen' | 'nose' | 'gangway';
type Section = readonly [z: number, width: number, height: number, part: Part];

const NOSE: readonly Section[] = [
  [-10, 0, 0.12, 'nose'],
  [-9.9, 0.4, 0.24, 'nose'],
  [-9.3, 0.66, 0.4, 'nose'],
  [-8.2, 0.84, 0.58, 'windscreen'],
  [-7.2, 0.93, 0.76, 'windscreen'],
  [-6.3, 0.98, 0.89, 'wall'],
  [-5.2, 1, 0.97, 'wall'],
  [-4.2, 1, 1, 'door'],
  [-3.1, 1, 1, 'wall'],
];
const FRONT_END: readonly Section[] = [
  [-HALF_LENGTH, 0, 0, 'gangway'],
  [-HALF_LENGTH, 1, 1, 'wall'],
  [-9.2, 1, 1, 'door'],
  [-8, 1, 1, 'wall'],
];
const REAR_END: readonly Section[] = [
  [8, 1, 1, 'door'],
  [9.2, 1, 1, 'wall'],
  [HALF_LENGTH, 1, 1, 'gangway'],
  [HALF_LENGTH, 0.8, 0.92, 'gangway'],
  [CAR_PITCH - HALF_LENGTH + 0.3, 0.8, 0.92, 'gangway'],
];
const WINDOW = { width: 1.6, pitch: 2.1, last: 5.5 };

function windows(count: number): Section[] {
  return Array.from({ length: count }, (_, i): Section[] => {
    const z = WINDOW.last - (count - 1 - i) * WINDOW.pitch;
    return [
      [z, 1, 1, 'window'],
      [z + WINDOW.width, 1, 1, 'wall'],
    ];
  }).flat();
}

function body(hasCab: boolean, livery: string, palette: ScenePalette): Mesh {
  const sections = hasCab
    ? [...NOSE, ...windows(5), ...REAR_END]
    : [...FRONT_END, ...windows(7), ...REAR_END];
  const colorOf = (part: Part, band: Band): string => {
    if (part === 'gangway' || band === 'skirt') return palette.gear;
    if (part === 'nose' || band === 'stripe') return livery;
    if (band === 'roof' || band === 'shoulder') {
      if (part === 'windscreen') return palette.windscreen;
      return band === 'roof' ? palette.roof : palette.body;
    }
    if (band === 'window' && (part === 'window' || part === 'door'))
      return palette.glass;
    return part === 'door' ? livery : palette.body;
  };
  const bothSides = [...PROFILE, ...[...PROFILE].reverse()];
  const rings = sections.map(([z, width, height]) =>
    bothSides.map(([x, y], i): Vertex => [
      (i < PROFILE.length ? x : -x) * width,
      FLOOR + y * height,
      z,
    ])
  );
  const paint = (ring: number, point: number): Color => {
    const [, , band] = PROFILE[Math.min(point, bothSides.length - 2 - point)]!;
    return new Color(colorOf(sections[ring]![3], band));
  };
  return new Mesh(loftGeometry(rings, paint), vertexColorMaterial());
}

function runningGear(palette: ScenePalette): Mesh[] {
  const material = matteMaterial(palette.gear);
  return [-BOGIE_SPAN / 2, BOGIE_SPAN / 2].flatMap((z) => [
    new Mesh(
      new BoxGeometry(2.2, 0.36, 3.4).translate(0, FLOOR - 0.12, z),
      material
    ),
    ...[z - 1.2, z + 1.2].map((axle) => {
      const wheels = new CylinderGeometry(
        WHEEL_RADIUS,
        WHEEL_RADIUS,
        GAUGE + 0.3,
        14
      )
        .rotateZ(Math.PI / 2)
        .translate(0, RAIL_TOP + WHEEL_RADIUS, axle);
      return new Mesh(wheels, material);
    }),
  ]);
}

function lamps(palette: ScenePalette): Mesh[] {
  const material = new MeshBasicMaterial({ color: palette.lamp });
  return [-0.62, 0.62].map(
    (x) =>
      new Mesh(
        new SphereGeometry(0.2).translate(x, FLOOR + 0.8, -9.62),
        material
      )
  );
}

function shadow(): Mesh {
  return new Mesh(
    new PlaneGeometry(3.5, 2 * HALF_LENGTH - 1)
      .rotateX(-Math.PI / 2)
      .translate(0, RAIL_TOP - 0.05, 0.5),
    new MeshBasicMaterial({
      color: 0,
      transparent: true,
      opacity: 0.28,
      depthWrite: false,
    })
  );
}

/** A multiple unit with a cab at each end, front car first. */
export function buildCars(livery: string, palette: ScenePalette): Group[] {
  return (['front', 'middle', 'middle', 'rear'] as const).map((kind) => {
    const hasCab = kind !== 'middle';
    const model = new Group().add(
      body(hasCab, livery, palette),
      shadow(),
      ...runningGear(palette),
      ...(kind === 'front' ? lamps(palette) : [])
    );
    if (kind === 'rear') model.rotation.y = Math.PI;
    return new Group().add(model);
  });
}
