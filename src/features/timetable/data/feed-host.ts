import { createHttpGet, type FeedHost } from '@train-timetable-map/feeds';

/** Phones fetch from the publishers unless the build names a static host. */
export const createFeedHost = (): FeedHost => ({
  feedBase: process.env.EXPO_PUBLIC_FEED_BASE_URL || null,
  get: createHttpGet(),
});
