import { remember } from '../../common/collections';
import { eachPaced } from '../../common/paced';
import type { Pacer } from '../../common/pacer';
import { coordAt, lastCoord } from '../geometry/polyline';
import { follow } from '../geometry/proximity';
import { type HopPath, STRAIGHT, type TrackPattern } from '../hops/hop-path';
import { withEnds } from '../hops/join-hop-paths';

/** Rail lines that stay this near a gap show that the track is straight. */
const STRAIGHT_ENOUGH = 1500;

function choosePath(
  gap: HopPath,
  routed: HopPath | undefined
): HopPath | undefined {
  if (!routed || routed.sourceRank === STRAIGHT) return undefined;
  const { coords } = routed;
  const { points } = follow(coords, gap.coords, STRAIGHT_ENOUGH);
  if (points * 2 === coords.length) return gap;
  return withEnds(routed, coordAt(gap.coords, 0), lastCoord(gap.coords));
}

/**
 * Where the only shape has a gap, the track is either straight or
 * left out. The rail lines decide; without any, the hop has no path.
 */
export async function fillShapeGaps(
  patterns: readonly TrackPattern[],
  pacer: Pacer,
  route: (gaps: readonly TrackPattern[]) => Promise<void>
): Promise<void> {
  const gaps = new Map<HopPath, TrackPattern>();
  const uses: { paths: TrackPattern['paths']; hop: number }[] = [];
  await eachPaced(patterns, pacer, ({ stations, paths }) => {
    for (let hop = 0; hop < paths.length; hop++) {
      if (!paths[hop]?.isGap) continue;
      uses.push({ paths, hop });
      remember(gaps, paths[hop]!, () => ({
        stations: stations.slice(hop, hop + 2),
        paths: [undefined],
      }));
    }
  });
  await route([...gaps.values()]);
  const chosen = new Map<HopPath, HopPath | undefined>();
  gaps.forEach(({ paths }, gap) => chosen.set(gap, choosePath(gap, paths[0])));
  for (const { paths, hop } of uses) paths[hop] = chosen.get(paths[hop]!);
}
