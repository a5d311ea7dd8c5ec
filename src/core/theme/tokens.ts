export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

/** The style of short items side by side, on as many lines as they need. */
export const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: space.sm,
} as const;

export const radius = {
  tag: 6,
  control: 12,
  panel: 18,
  sheet: 30,
  round: 999,
} as const;

export const size = {
  /** The least width and height of anything that can be pressed. */
  target: 44,
  badge: 40,
  badgeSmall: 28,
  badgeTiny: 20,
  icon: 22,
  iconMedium: 18,
  iconSmall: 16,
  iconTiny: 13,
  /** The widest that the search card and the side panel get. */
  card: 400,
  dialog: 358,
  page: 640,
  /** From this window width the sheet is a side panel. */
  wide: 900,
  /** Between the shorter and the longer side of any phone. */
  short: 520,
} as const;

/** In milliseconds. */
export const duration = {
  shimmer: 1200,
  toast: 5000,
  toastWithAction: 10_000,
} as const;

export const opacity = { pressed: 0.5, disabled: 0.4 } as const;

export const font = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

/** The iOS type scale. */
export const typeScale = {
  display: {
    fontFamily: font.strong,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: font.strong,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: font.strong,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: {
    fontFamily: font.regular,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  detail: {
    fontFamily: font.regular,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.1,
  },
  note: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typeScale;

/** Multiples of the normal text size. */
export const textGrowth = {
  /** For what never scrolls away, and would push all else off the screen. */
  heading: 1.4,
  large: 1.5,
  most: 2,
} as const;
