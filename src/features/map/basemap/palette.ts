export type MapScheme = 'light' | 'dark';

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
}

export const BASEMAP_PALETTES: Record<MapScheme, BasemapPalette> = {
  light: {
    land: '#FAF8F3',
    urban: '#F4EFE4',
    water: '#CFE3EA',
    majorRoad: '#F3DFB4',
    minorRoad: '#EDE4D0',
    countryBorder: '#D5B9BC',
    stateBorder: '#D6CBC8',
    city: '#4A5B6E',
    town: '#606E7D',
    region: '#6B7480',
  },
  dark: {
    land: '#1D2126',
    urban: '#252A30',
    water: '#101A24',
    majorRoad: '#3C3D3C',
    minorRoad: '#2F3338',
    countryBorder: '#5E5560',
    stateBorder: '#414650',
    city: '#BCC7D4',
    town: '#909CAA',
    region: '#838D99',
  },
};
