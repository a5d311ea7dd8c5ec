const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof POINTS)[number];

/** The nearest of eight, for degrees clockwise from north. */
export function compassPoint(heading: number): CompassPoint {
  return POINTS[Math.round(heading / 45) % POINTS.length]!;
}
