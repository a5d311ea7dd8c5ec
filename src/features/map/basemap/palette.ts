import type { Scheme } from '@/core/theme';

export interface BasemapPalette {
  readonly land: string;
  readonly urban: string;
  readonly water: string;
  readonly majorRoad: string;
  readonly minorRoad: string;
  readonly countryBorder: string;
  readonly stateBorder: string;
  readonly city: string;
  readonly town: string;
  readonly region: string;
  readonly reliefOpacity: number;
}

export const BASEMAP_PALETTES: Record<Scheme, BasemapPalette> = {
  light: {
    land: '#FAF8F3',
    urban: '#F4EFE4',
    water: '#CFE3EA',
    majorRoad: '#F1D9A7',
    minorRoad: '#EBE1CB',
    countryBorder: '#D5B9BC',
    stateBorder: '#D6CBC8',
    city: '#4A5B6E',
    town: '#606E7D',
    region: '#6B7480',
    reliefOpacity: 0.14,
  },
  dark: {
    land: '#20242A',
    urban: '#282D34',
    water: '#111C28',
    majorRoad: '#41413E',
    minorRoad: '#32363B',
    countryBorder: '#5E5560',
    stateBorder: '#414650',
    city: '#BCC7D4',
    town: '#909CAA',
    region: '#838D99',
    reliefOpacity: 0.13,
  },
};
