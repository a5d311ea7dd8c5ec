import type { Scheme } from '@/core/theme';

export interface ScenePalette {
  readonly zenith: string;
  readonly horizon: string;
  readonly grass: string;
  readonly trees: readonly string[];
  readonly trunk: string;
  readonly ballast: string;
  readonly sleeper: string;
  readonly rail: string;
  readonly platform: string;
  readonly platformEdge: string;
  readonly body: string;
  readonly roof: string;
  readonly glass: string;
  readonly windscreen: string;
  readonly gear: string;
  readonly lamp: string;
}

/** Day and dusk. */
export const SCENE_PALETTES: Record<Scheme, ScenePalette> = {
  light: {
    zenith: '#8FC1E8',
    horizon: '#E6F0F1',
    grass: '#B9D3A0',
    trees: ['#6FA873', '#84B678', '#5C9870'],
    trunk: '#8A7058',
    ballast: '#CBC4B5',
    sleeper: '#978670',
    rail: '#5E646B',
    platform: '#DEDBD3',
    platformEdge: '#F0CB62',
    body: '#FAFAF8',
    roof: '#C9CED3',
    glass: '#22303D',
    windscreen: '#22303D',
    gear: '#3A3F45',
    lamp: '#FFF6D0',
  },
  dark: {
    zenith: '#0B1322',
    horizon: '#2A3850',
    grass: '#27382F',
    trees: ['#27473A', '#30523D', '#203E38'],
    trunk: '#382F2A',
    ballast: '#4B4C50',
    sleeper: '#302D2C',
    rail: '#98A2AE',
    platform: '#5F636A',
    platformEdge: '#AE9548',
    body: '#C2CAD6',
    roof: '#7E8896',
    glass: '#FFDF94',
    windscreen: '#161E28',
    gear: '#1B1E23',
    lamp: '#FFFFFF',
  },
};
