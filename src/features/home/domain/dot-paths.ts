import {
  type Position,
  type Timetable,
  trainOf,
} from '@train-timetable-map/timetable';

import type { MiniMapFrame } from '@/features/train/domain';
import { routeColor } from '@/features/train-ui/domain';

/** Gives one SVG path for each colour, in which a round cap makes each train a dot. */
export function createDotPaths(
  timetable: Timetable,
  frame: MiniMapFrame
): (positions: readonly Position[]) => Map<string, string> {
  const tripColors = new Map<number, string>();
  return (positions) => {
    const paths = new Map<string, string>();
    for (const { run, lon, lat } of positions) {
      let color = tripColors.get(run.trip);
      if (!color) {
        color = routeColor(trainOf(timetable, run.trip));
        tripColors.set(run.trip, color);
      }
      const { x, y } = frame.project(lon, lat);
      const dot = `M${Math.round(x)} ${Math.round(y)}h.01`;
      paths.set(color, (paths.get(color) ?? '') + dot);
    }
    return paths;
  };
}

/** Smaller the more trains there are, so that the network shows between them. */
export const dotWidth = (count: number): number =>
  Math.min(Math.max(150 / Math.sqrt(count), 4), 14);
