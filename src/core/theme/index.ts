export type { Colors, Scheme, Tone } from './colors';
export { inkOn } from './contrast';
export * from './tokens';
export {
  themedStyles,
  useColors,
  useHasSidePanel,
  useScheme,
} from './use-theme';
