/** Browsers may not read the publishers' files, so there is always a base. */
export const FEED_BASE: string | null =
  process.env.EXPO_PUBLIC_FEED_BASE_URL || '/feeds';
