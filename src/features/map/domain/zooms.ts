/** The zoom levels at which the map changes what it shows. */
export const ZOOM = {
  least: 1,
  /** Dots carry their numbers. */
  numbers: 4.5,
  /** The chosen train's stops are far enough apart to be named and tapped. */
  stops: 5,
  /** The network is drawn from the detailed lines around the view. */
  detail: 8,
  /** Stations appear, and dots glide. */
  stations: 9,
  /** Where the camera goes to show one station. */
  town: 11,
  /** The basemap has no streets, so a closer view would show nothing more. */
  most: 13,
} as const;

/** The longest wait between two drawings of the dots, in seconds. */
export const SLOW_TICK = 15;

/** The shortest, for playback and for gliding close up. */
export const FRAME_PERIOD = 1 / 32;

/** The shortest where motion is reduced. */
export const STEP_PERIOD = 1;

/** Gliding, a train at 300 km/h moves under half a point a tick. */
export function tickPeriod(zoom: number, isMotionReduced: boolean): number {
  if (zoom < ZOOM.stations) return SLOW_TICK;
  if (isMotionReduced) return STEP_PERIOD;
  if (zoom < ZOOM.town) return FRAME_PERIOD * 4;
  return zoom < ZOOM.town + 1 ? FRAME_PERIOD * 2 : FRAME_PERIOD;
}
