import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COLORS, type Colors, type Scheme } from './colors';
import { size, textGrowth } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => COLORS[useScheme()];

/** A phone on its side, where height is what is scarce. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return height < size.short && width >= size.short;
}

export function useHasSidePanel(): boolean {
  const { width } = useWindowDimensions();
  return useIsShortLandscape() || width >= size.wide;
}

/** How far the system's text size enlarges ordinary text. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, textGrowth.most);

/** Then a time goes above its text, to leave that room. */
export const useHasLargeText = (): boolean =>
  useTextScale() >= textGrowth.large;

/** A hook for styles that need colours; each scheme's are made once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(define(COLORS[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
