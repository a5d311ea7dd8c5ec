import type { Bounds } from '@train-timetable-map/timetable';

import { fitFrame, type MiniMapFrame } from '@/features/train/domain';

/** Home's map in its own units, about two to a point. A change needs new outlines. */
export const OVERVIEW = { width: 720, height: 420, margin: 24 } as const;

export function overviewFrame([
  west,
  south,
  east,
  north,
]: Bounds): MiniMapFrame {
  const corners = [
    [west, south],
    [east, north],
  ] as const;
  return fitFrame([corners], OVERVIEW.width, OVERVIEW.height, OVERVIEW.margin);
}
