export type Scheme = 'light' | 'dark';

/** Colours for text and icons. Each reads at 4.5:1 on every background. */
export type Tone =
  'text' | 'muted' | 'primary' | 'accent' | 'warning' | 'danger';

export interface Colors {
  readonly foreground: Readonly<Record<Tone, string>>;
  /** A pale background for each tone, on which its foreground reads. */
  readonly tint: Readonly<Record<Tone, string>>;
  readonly background: string;
  readonly card: string;
  /** The chosen segment, lifted off a block. */
  readonly raised: string;
  /** Over a blur, and dense enough to do without one. */
  readonly blurTint: string;
  /** The translucent grey of title blocks, tracks and quiet buttons. */
  readonly block: string;
  readonly hairline: string;
  /** Borders of fields, dots of timelines. */
  readonly outline: string;
  readonly scrim: string;
  readonly shadow: string;
  /** Fills. For text, use `foreground`. */
  readonly primary: string;
  readonly onPrimary: string;
  readonly accent: string;
  readonly knob: string;
}

const BRAND = {
  primary: '#53C46C',
  onPrimary: '#06240F',
  accent: '#0772FF',
  knob: '#FFFFFF',
};

export const COLORS: Readonly<Record<Scheme, Colors>> = {
  light: {
    ...BRAND,
    foreground: {
      text: '#131614',
      muted: '#565B5E',
      primary: '#15662C',
      accent: '#0453BF',
      warning: '#7E4900',
      danger: '#AE1F17',
    },
    tint: {
      text: '#ECEBE5',
      muted: '#ECEBE5',
      primary: '#DCF2DF',
      accent: '#DFEBFC',
      warning: '#FCEBC8',
      danger: '#FBE2DF',
    },
    background: '#F8F7F2',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    blurTint: 'rgba(252, 251, 247, 0.8)',
    block: 'rgba(40, 38, 20, 0.07)',
    hairline: 'rgba(40, 38, 20, 0.12)',
    outline: '#8A8D8B',
    scrim: 'rgba(12, 14, 13, 0.45)',
    shadow: 'rgba(30, 40, 45, 0.14)',
  },
  dark: {
    ...BRAND,
    foreground: {
      text: '#F2F4F1',
      muted: '#ADB4B6',
      primary: '#74DA8B',
      accent: '#82B8FF',
      warning: '#F5C164',
      danger: '#FF968C',
    },
    tint: {
      text: '#272C2F',
      muted: '#272C2F',
      primary: '#183522',
      accent: '#162B47',
      warning: '#3A2D12',
      danger: '#42201D',
    },
    background: '#121517',
    card: '#1E2225',
    raised: '#3D4347',
    blurTint: 'rgba(24, 28, 31, 0.84)',
    block: 'rgba(255, 255, 255, 0.08)',
    hairline: 'rgba(255, 255, 255, 0.13)',
    outline: '#777F83',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.45)',
  },
};
