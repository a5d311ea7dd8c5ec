import table from '../../assets/gazetteer.json';
import { firstAtLeast } from '../common/binary-search';
import {
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../common/geo';
import { encloses, squaredGap } from '../common/ring';
import { type Gazetteer, UNITS_PER_DEGREE } from './gazetteer-format';

export interface Town {
  readonly name: string;
  readonly state: string;
  readonly metres: number;
}

const { outlines, towns }: Gazetteer = table;
const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;
/** How far the coarse coasts of the outlines may cut off land. */
const COAST_UNITS = 0.3 * UNITS_PER_DEGREE;

/** The listed towns within `radius` metres, nearest first. */
export function townsAround({ lat, lon }: LatLon, radius: number): Town[] {
  const { names, states, lons, lats } = towns;
  const x = lon * UNITS_PER_DEGREE;
  const y = lat * UNITS_PER_DEGREE;
  const reach = radius / METRES_PER_UNIT;
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  const found: Town[] = [];
  const end = firstAtLeast(lats, y + reach);
  for (let i = firstAtLeast(lats, y - reach); i < end; i++) {
    const east = (lons[i]! - x) * narrowing;
    if (east > reach || east < -reach) continue;
    const metres = Math.hypot(east, lats[i]! - y) * METRES_PER_UNIT;
    if (metres > radius) continue;
    found.push({
      name: names[i]!,
      state: states.slice(2 * i, 2 * i + 2),
      metres,
    });
  }
  return found.sort((a, b) => a.metres - b.metres);
}

/** Right to about 2 km at a border. Just off a coast, the nearest state. */
export function stateAt({ lat, lon }: LatLon): string | undefined {
  const x = lon * UNITS_PER_DEGREE;
  const y = lat * UNITS_PER_DEGREE;
  const near: Gazetteer['outlines'][number][] = [];
  for (const outline of outlines) {
    const { box } = outline;
    if (x < box[0]! - COAST_UNITS || x > box[2]! + COAST_UNITS) continue;
    if (y < box[1]! - COAST_UNITS || y > box[3]! + COAST_UNITS) continue;
    if (encloses(outline.ring, x, y)) return outline.state;
    near.push(outline);
  }
  return near
    .map(({ state, ring }) => ({ state, gap: squaredGap(ring, x, y) }))
    .filter(({ gap }) => gap <= COAST_UNITS ** 2)
    .sort((a, b) => a.gap - b.gap)[0]?.state;
}
