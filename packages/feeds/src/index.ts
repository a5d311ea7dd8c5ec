export { createLocalLock, type FileStore } from './cache/file-store';
export type { StoredBytes } from './cache/market-storage';
export {
  createRealtimeCache,
  type RealtimeCache,
  type RealtimeStore,
} from './cache/realtime-cache';
export { backOffSec } from './common/back-off';
export { isFresh } from './common/freshness';
export { createSlicePacer } from './common/slice-pacer';
export type { Edition } from './download/edition';
export { downloadLive } from './download/download-live';
export {
  downloadMarket,
  type DownloadOptions,
  type ZipUpdater,
} from './download/download-market';
export {
  AGREED_HEADER,
  type DownloadProgress,
  downloadViaProxy,
  formatProgress,
  PENDING_STATUS,
  PROGRESS_HEADER,
} from './download/download-via-proxy';
export {
  LIVE_KINDS,
  type LiveKind,
  liveNameOf,
} from './download/feed-addresses';
export {
  servedRail,
  type SurveyedIndex,
  type SurveyedLines,
  type SurveyedRail,
} from './download/surveyed-rail';
export { isOffline, toFailure } from './download/to-failure';
export { createHttpGet } from './http/axios-get';
export { deviceSchema, LONGEST_TOKEN } from './http/device-schema';
export { HttpError, type HttpGet } from './http/http';
export type { AppStatus } from './refresh/app-status';
export { createLivePoller, type LivePoller } from './refresh/live-poller';
export { createRefresher, type Refresher } from './refresh/refresher';
export type { UpdateState } from './refresh/update-state';
export { createTimer } from './refresh/timer';
export type { CachedTimetable } from './repository/cached-timetables';
export { failedFeedsOf } from './repository/failed-feeds';
export {
  type CacheSummary,
  createFeedRepository,
  type FeedRepository,
} from './repository/feed-repository';
export { type PackInput, packZips } from './repository/pack-zips';
export type { FeedHost, UpdateJob } from './repository/repository-deps';
export { selectTimetable } from './repository/select-timetable';
