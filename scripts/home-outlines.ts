// Draws the land of Home's map for each market, from Natural Earth's countries:
//   npx tsx scripts/home-outlines.ts
import { readFileSync, writeFileSync } from 'node:fs';

import { type Market, MARKETS } from '@train-timetable-map/timetable';
import type {
  FeatureCollection,
  MultiPolygon,
  Polygon,
  Position,
} from 'geojson';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';

import {
  OVERVIEW,
  overviewFrame,
} from '../src/features/map/domain/overview-frame';
import type { MiniMapFrame } from '../src/features/train/domain';

const OUTPUT = 'src/features/map/domain/outlines.json';

/** Natural Earth's names, where they differ from the market's. */
const COUNTRY_NAMES: Record<string, string> = {
  US: 'United States of America',
  GB: 'United Kingdom',
};

/** A wide card shows this much more at each side. */
const OVERHANG = 150;
/** Coarse, since all markets' outlines are in the app's start-up bundle. */
const TOLERANCE = { country: 2.2, abroad: 4 } as const;
/** An island narrower than this many tolerances is left out. */
const LEAST_EXTENT = 6;

const clamp = (value: number, least: number, most: number): number =>
  Math.round(Math.min(Math.max(value, least), most));

/** The part of a ring that can be seen, as an SVG path; empty if that has no area. */
function ringPath(
  ring: Position[],
  frame: MiniMapFrame,
  tolerance: number
): string {
  const lons = ring.map(([lon]) => lon!);
  const crossesDateLine =
    lons.some((lon) => lon > 170) && lons.some((lon) => lon < -170);
  const points = simplify(
    ring.map(([lon, lat]) => {
      const east = crossesDateLine && lon! < 0 ? lon! + 360 : lon!;
      const { x, y } = frame.project(east, lat!);
      return {
        x: clamp(x, -OVERHANG, OVERVIEW.width + OVERHANG),
        y: clamp(y, -OVERVIEW.margin, OVERVIEW.height + OVERVIEW.margin),
      };
    }),
    tolerance,
    true
  );
  const first = points[0]!;
  const isSmall = points.every(
    ({ x, y }) =>
      Math.hypot(x - first.x, y - first.y) < LEAST_EXTENT * tolerance
  );
  if (points.length < 4 || isSmall) return '';
  const steps = points
    .slice(1, -1)
    .map(({ x, y }, i) => `${x - points[i]!.x} ${y - points[i]!.y}`);
  const path = `M${first.x} ${first.y}l${steps.join(' ')}z`;
  return path.replaceAll(' -', '-');
}

const atlas = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8')
);
const { features: countries } = feature(
  atlas,
  'countries'
) as FeatureCollection<Polygon | MultiPolygon>;

function outlinesOf({ code, name, bounds }: Market): Record<string, string> {
  const frame = overviewFrame(bounds);
  const paths = { country: '', abroad: '' };
  for (const { properties, geometry } of countries) {
    const isOwn = properties?.name === (COUNTRY_NAMES[code] ?? name);
    const part = isOwn ? 'country' : 'abroad';
    const rings =
      geometry.type === 'Polygon'
        ? geometry.coordinates
        : geometry.coordinates.flat();
    for (const ring of rings) {
      paths[part] += ringPath(ring, frame, TOLERANCE[part]);
    }
  }
  if (!paths.country) throw new Error(`Natural Earth has no ${name}.`);
  return paths;
}

const outlines = Object.values(MARKETS).map((market) => [
  market.code,
  outlinesOf(market),
]);
writeFileSync(
  OUTPUT,
  `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`
);
