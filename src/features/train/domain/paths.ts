import type { MarketCode, RunName } from '@train-timetable-map/timetable';

import { runPath } from '@/features/timetable/domain';

/** The 3D view takes the same query as the train's page. */
export function view3dPath(
  market: MarketCode,
  run: RunName
): `/train-3d?${string}` {
  return `/train-3d?${runPath(market, run).slice('/train?'.length)}`;
}
