/** What tools/ writes into the tiles and the style reads from them. */
export type TileLayer =
  | 'urban'
  | 'water'
  | 'rivers'
  | 'minor-roads'
  | 'major-roads'
  | 'state-borders'
  | 'country-borders'
  /** Points with `name`, `zoom` (the first to show it) and `size` (0 to 3). */
  | 'towns'
  /** Points with `name` and `zoom`. */
  | 'states'
  | 'countries';

/** The last zoom stored. Closer views enlarge its tiles. */
export const LAST_TILE_ZOOM = 8;
