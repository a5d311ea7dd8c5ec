import type { Scheme } from '@/core/theme';

/** The colours of what the app draws over the basemap. */
export interface LayerColors {
  readonly rail: string;
  /** The part of a route that its train has left behind. */
  readonly travelled: string;
  readonly routeEdge: string;
  /** A dot's outline, which also fills its chevron. */
  readonly dotEdge: string;
  readonly station: string;
  readonly label: string;
  readonly fadedLabel: string;
  /** The rings and minutes of trains that are a little late, and very late. */
  readonly late: string;
  readonly veryLate: string;
  /** The chosen station, and the user's own place. */
  readonly mark: string;
}

export const LAYER_COLORS: Readonly<Record<Scheme, LayerColors>> = {
  light: {
    rail: '#8593A3',
    travelled: '#A9B0B8',
    routeEdge: '#FFFFFF',
    dotEdge: '#FFFFFF',
    station: '#FFFFFF',
    label: '#1F2933',
    fadedLabel: '#606E7D',
    late: '#955600',
    veryLate: '#C4170C',
    mark: '#0772FF',
  },
  dark: {
    rail: '#6B7989',
    travelled: '#666F7A',
    routeEdge: '#0E1114',
    dotEdge: '#F2F4F1',
    station: '#1D2126',
    label: '#EDF1F5',
    fadedLabel: '#9AA5B1',
    late: '#F5C164',
    veryLate: '#FF7B70',
    mark: '#4D9BFF',
  },
};
