/** What tools/ writes into the tiles and the style reads from them. */
export type TileLayer =
  | 'urban'
  | 'water'
  | 'rivers'
  /** The stretches of river that two sources agree on. */
  | 'confirmed-rivers'
  | 'minor-roads'
  | 'major-roads'
  | 'state-borders'
  | 'country-borders'
  /** Points with `TownProperties`. */
  | 'towns'
  /** Points with `name` and `zoom`, the first to show it. */
  | 'states'
  | 'countries';

export interface TownProperties {
  readonly name: string;
  /** Its ISO 3166 code, which is also a market's code. */
  readonly country: string;
  /** The first zoom to name it in its own market, where there is room. */
  readonly zoom: number;
  /** The same in any other market. */
  readonly abroadZoom: number;
  /** From here on its own market always names it. Only main cities have one. */
  readonly mainZoom?: number;
  /** From 0, a village or district, to 3, a city of a million. */
  readonly size: number;
  /** From 0 to 80. Of two names that collide, the more important stays. */
  readonly importance: number;
}

/** The last zoom stored. Closer views enlarge its tiles. */
export const LAST_TILE_ZOOM = 8;

/** The zooms stored of the relief, which is a file of pictures of its own. */
export const RELIEF_ZOOMS = { first: 3, last: 5 };
