import { remember } from '../../common/collections';
import { lastSpot, spotAt } from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import type { HopPath, TrackPattern } from '../hops/hop-path';
import { bridged } from '../hops/join-hop-paths';

/** The shape vouches for some track, so the lines may lie farther off. */
const REACH = 5000;
/** Rail lines that stay this near a leap show that the track is straight. */
const STRAIGHT_ENOUGH = 1500;

function settle(
  leap: HopPath,
  routed: HopPath | undefined
): HopPath | undefined {
  if (!routed) return undefined;
  const { coords } = routed;
  const { points } = follow(coords, leap.coords, STRAIGHT_ENOUGH);
  if (points * 2 === coords.length) return leap;
  return bridged(routed, spotAt(leap.coords, 0), lastSpot(leap.coords));
}

/**
 * Where the only shape leaps from stop to stop, the track is either straight or
 * left out. The rail lines decide; without any, the hop is left open.
 */
export async function fillShapeGaps(
  courses: readonly TrackPattern[],
  route: (courses: readonly TrackPattern[], reach: number) => Promise<void>
): Promise<void> {
  const trials = new Map<HopPath, TrackPattern>();
  const uses: { legs: TrackPattern['legs']; hop: number }[] = [];
  for (const { places, legs } of courses) {
    for (let hop = 0; hop < legs.length; hop++) {
      if (!legs[hop]?.isLeap) continue;
      uses.push({ legs, hop });
      remember(trials, legs[hop]!, () => ({
        places: places.slice(hop, hop + 2),
        legs: [undefined],
      }));
    }
  }
  await route([...trials.values()], REACH);
  const settled = new Map<HopPath, HopPath | undefined>();
  trials.forEach(({ legs }, leap) => settled.set(leap, settle(leap, legs[0])));
  for (const { legs, hop } of uses) legs[hop] = settled.get(legs[hop]!);
}
