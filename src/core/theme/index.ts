export type { Scheme, Tone } from './colors';
export { textColorOn } from './contrast';
export * from './tokens';
export {
  themedStyles,
  useColors,
  useHasLargeText,
  useHasSidePanel,
  useIsShortLandscape,
  useScheme,
  useTextScale,
} from './use-theme';
