import { createHttpGet } from '@/core/http/axios-get';

import type { FeedHost } from '../domain/supply/supply-deps';

/** Phones fetch from the publishers unless the build names a static host. */
export const createFeedHost = (): FeedHost => ({
  feedBase: process.env.EXPO_PUBLIC_FEED_BASE_URL || null,
  get: createHttpGet(),
});
