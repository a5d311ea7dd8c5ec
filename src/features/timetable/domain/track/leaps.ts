import { remember } from '../import/collections';
import { bridged } from './join-legs';
import type { Course, Leg } from './leg';
import { lastSpot, spotAt } from './polyline';
import { follow } from './proximity';

/** The shape vouches for some track, so the lines may lie farther off. */
const REACH = 5000;
/** Rail lines that stay this near a leap show that the track is straight. */
const STRAIGHT_ENOUGH = 1500;

function settle(leap: Leg, routed: Leg | undefined): Leg | undefined {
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
export async function settleLeaps(
  courses: readonly Course[],
  route: (courses: readonly Course[], reach: number) => Promise<void>
): Promise<void> {
  const trials = new Map<Leg, Course>();
  const uses: { legs: Course['legs']; hop: number }[] = [];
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
  const settled = new Map<Leg, Leg | undefined>();
  trials.forEach(({ legs }, leap) => settled.set(leap, settle(leap, legs[0])));
  for (const { legs, hop } of uses) legs[hop] = settled.get(legs[hop]!);
}
