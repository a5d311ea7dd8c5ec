export { createLocalLock, type FileStore } from './cache/file-store';
export { backOffSec } from './common/back-off';
export { MEGABYTE } from './common/bytes';
export {
  ASK_ABOVE_BYTES,
  downloadFeed,
  type Edition,
  type FeedDownload,
} from './download/download-feed';
export { downloadLive, MAX_LIVE_BYTES } from './download/download-live';
export {
  AGREED_HEADER,
  type DownloadProgress,
  formatProgress,
  PENDING_STATUS,
  PROGRESS_HEADER,
} from './download/pending-reply';
export { isOffline, toFailure } from './download/to-failure';
export { tryEachFeed } from './download/try-each-feed';
export { createHttpGet } from './http/axios-get';
export { deviceSchema, LONGEST_TOKEN } from './http/device-schema';
export { HttpError, type HttpGet } from './http/http';
export type { AppStatus } from './refresh/app-status';
export { createLivePoller, type LivePoller } from './refresh/live-poller';
export { createRefresher, type Refresher } from './refresh/refresher';
export { createTimer } from './refresh/timer';
export type { CachedTimetable } from './repository/cached-timetables';
export { failedFeedsOf } from './repository/failed-feeds';
export {
  type CacheSummary,
  createFeedRepository,
  type FeedRepository,
} from './repository/feed-repository';
export type { FeedHost, UpdateStage } from './repository/repository-deps';
export { selectTimetable } from './repository/select-timetable';
