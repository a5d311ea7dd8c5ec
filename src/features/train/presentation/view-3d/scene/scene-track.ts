import {
  type LatLon,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@train-timetable-map/timetable';

interface Bearing extends LatLon {
  /** Degrees clockwise from north. */
  readonly heading: number;
}

/** A train's whole track, measured in metres from its start. */
export interface RunPath {
  readonly length: number;
  readonly pointAt: (metres: number) => Bearing;
}

/** In scene metres: x runs east and z south. */
export interface Pose {
  readonly x: number;
  readonly z: number;
  /** Radians clockwise from north. */
  readonly heading: number;
}

/** The track around one place, which is the scene's origin. */
export interface SceneTrack {
  /** Metres along the line, in whole steps. */
  readonly start: number;
  readonly end: number;
  /** The pose of something `span` long whose ends stand on the track. */
  readonly poseAt: (metres: number, span?: number) => Pose;
  /** Whether it still serves a train that has come so far along the line. */
  readonly covers: (metres: number) => boolean;
}

export const STEP = 8;
const STEPS_EACH_WAY = 100;
const RENEW_AFTER = 200;
const LARGEST_DRIFT = 15;

const turnsBack = (a: number, b: number): boolean => Math.cos(a - b) < -0.5;

/** The pose `ahead` metres further on and `right` metres to the side. */
export function shifted(
  { x, z, heading }: Pose,
  ahead: number,
  right = 0
): Pose {
  const sin = Math.sin(heading);
  const cos = Math.cos(heading);
  return {
    x: x + ahead * sin + right * cos,
    z: z - ahead * cos + right * sin,
    heading,
  };
}

/**
 * The track near `centre`, with its corners rounded. It runs straight on past
 * the line's ends and past a place where the train reverses, so that the cars
 * never fold onto each other.
 */
export function sceneTrackAround(line: RunPath, centre: number): SceneTrack {
  const origin = line.pointAt(centre);
  const narrowing = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const exactAt = (metres: number): Pose => {
    const { lat, lon, heading } = line.pointAt(metres);
    return {
      x: (lon - origin.lon) * narrowing * METRES_PER_DEGREE,
      z: (origin.lat - lat) * METRES_PER_DEGREE,
      heading: heading * RADIANS_PER_DEGREE,
    };
  };

  const walk = (first: number, step: number): Pose[] => {
    let last = { metres: centre, pose: exactAt(centre) };
    let hasEnded = false;
    return Array.from({ length: STEPS_EACH_WAY }, (_, index) => {
      const metres = first + index * step;
      const pose = exactAt(metres);
      hasEnded ||=
        metres < 0 ||
        metres > line.length ||
        turnsBack(pose.heading, last.pose.heading);
      if (hasEnded) return shifted(last.pose, metres - last.metres);
      last = { metres, pose };
      return pose;
    });
  };
  const middle = Math.floor(centre / STEP) * STEP;
  const points = [
    ...walk(middle, -STEP).reverse(),
    ...walk(middle + STEP, STEP),
  ];
  const first = middle - (STEPS_EACH_WAY - 1) * STEP;

  // A uniform cubic B-spline: within 2 m of the corner of a right angle.
  const smoothAt = (metres: number): { x: number; z: number } => {
    const steps = (metres - first) / STEP;
    const i = Math.min(Math.max(Math.floor(steps), 1), points.length - 3);
    const t = steps - i;
    const a = (1 - t) ** 3 / 6;
    const b = (3 * t ** 3 - 6 * t * t + 4) / 6;
    const d = t ** 3 / 6;
    const c = 1 - a - b - d;
    const [p, q, r, s] = [
      points[i - 1]!,
      points[i]!,
      points[i + 1]!,
      points[i + 2]!,
    ];
    return {
      x: a * p.x + b * q.x + c * r.x + d * s.x,
      z: a * p.z + b * q.z + c * r.z + d * s.z,
    };
  };
  const poseAt = (metres: number, span = 1): Pose => {
    const back = smoothAt(metres - span / 2);
    const front = smoothAt(metres + span / 2);
    return {
      x: (back.x + front.x) / 2,
      z: (back.z + front.z) / 2,
      heading: Math.atan2(front.x - back.x, back.z - front.z),
    };
  };

  return {
    start: first + 2 * STEP,
    end: first + (points.length - 3) * STEP,
    poseAt,
    covers(metres) {
      if (Math.abs(metres - centre) > RENEW_AFTER) return false;
      const drawn = poseAt(metres);
      const exact = exactAt(metres);
      return (
        !turnsBack(drawn.heading, exact.heading) &&
        Math.hypot(drawn.x - exact.x, drawn.z - exact.z) < LARGEST_DRIFT
      );
    },
  };
}
