/** Phones fetch from the publishers unless the build names a static host. */
export const FEED_BASE: string | null =
  process.env.EXPO_PUBLIC_FEED_BASE_URL || null;
