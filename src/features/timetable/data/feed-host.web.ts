import {
  createHttpGet,
  downloadViaProxy,
  type FeedHost,
} from '@train-timetable-map/feeds';

/** Browsers may not read the publishers' files, so there is always a base. */
export function createFeedHost(): FeedHost {
  const feedBase = process.env.EXPO_PUBLIC_FEED_BASE_URL || '/feeds';
  const get = createHttpGet();
  if (new URL(feedBase, location.href).origin === location.origin) {
    return { feedBase, get, download: downloadViaProxy };
  }
  // Conditional headers need a preflight, which static hosts seldom answer. An
  // unchanged file is still told by the headers of its reply, and left unread.
  return {
    feedBase,
    get(request, read) {
      const plain = Object.entries(request.headers ?? {}).filter(
        ([name]) => !name.startsWith('If-')
      );
      return get({ ...request, headers: Object.fromEntries(plain) }, read);
    },
  };
}
