interface BasemapCredit {
  readonly name: string;
  readonly licence: string;
  readonly url: string;
}

/** Proper names and licence ids, which are the same in every language. */
export const BASEMAP_CREDITS: readonly BasemapCredit[] = [
  {
    name: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Natural Earth',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GSHHG',
    licence: 'LGPL 3.0',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg',
  },
  { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { name: 'Inter', licence: 'OFL 1.1', url: 'https://rsms.me/inter' },
  { name: 'MapLibre', licence: 'BSD', url: 'https://maplibre.org' },
];
