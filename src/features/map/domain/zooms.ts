/** The zoom levels at which the map changes what it shows. */
export const ZOOM = {
  least: 1,
  /** Dots carry their numbers. */
  numbers: 4.5,
  /** The chosen train's stops are far enough apart to be named and tapped. */
  stops: 5,
  /** The network is drawn from the detailed lines around the view. */
  detail: 8,
  /** Stations appear, and dots move each second. */
  stations: 9,
  /** Where the camera goes to show one station. */
  town: 11,
  most: 15,
} as const;

/** The longest wait between two drawings of the dots, in seconds. */
export const SLOW_TICK = 15;

export const tickPeriod = (zoom: number): number =>
  zoom >= ZOOM.stations ? 1 : SLOW_TICK;
