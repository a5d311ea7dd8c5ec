export { impossibleHops } from './audit/impossible-hops';
export { suspectZones } from './audit/suspect-zones';
export { MAX_LIVE_BYTES, MEGABYTE } from './common/bytes';
export { type Clock, DAY, HOUR, MINUTE, systemClock } from './common/clock';
export { distinct } from './common/collections';
export {
  FeedError,
  type FeedFailure,
  type FeedFailureCode,
} from './common/feed-failure';
export {
  type Bounds,
  boundsOverlap,
  isInBounds,
  latitudeAt,
  type LatLon,
  METRES_PER_DEGREE,
  metresBetween,
  northing,
  parseLatLon,
  RADIANS_PER_DEGREE,
} from './common/geo';
export { type Pacer, unpaced } from './common/pacer';
export { encloses, squaredGap } from './common/ring';
export { joinArrays } from './common/typed-arrays';
export { isSameRun, type Run, type Train } from './format/run';
export { openTimetable, type Station, Timetable } from './format/timetable';
export { unicodeEscape } from './gtfs/files/escape-cell';
export type { Unpacker } from './gtfs/files/unpacker';
export {
  type ByteSource,
  type FeedFile,
  type ImportRequest,
  type Replaced,
  SAMPLE_FEED_ID,
} from './gtfs/import-request';
export { TRACK_FILE } from './gtfs/mirror-format';
export {
  type FeedSource,
  type LiveSource,
  type Market,
  MARKET_CODES,
  type MarketCode,
} from './markets/market';
export { MARKETS } from './markets/markets';
export { loadImporter } from './load-importer';
export { LONG_DISTANCE, REGIONAL } from './profiles/categories';
export { type ColorName, colorNameOf } from './profiles/route-colors';
export { shortName } from './profiles/short-name';
export { formatGtfsTime } from './time/gtfs-time';
export {
  type Board,
  boardByRun,
  type BoardQuery,
  buildBoard,
} from './queries/board/board';
export { type BoardFilter, trainsOnBoard } from './queries/board/board-filter';
export { directStations } from './queries/board/station-trips';
export type { BoardRow } from './queries/board/board-row';
export {
  coverageAt,
  type IncompleteEdge,
  incompleteEdgeIn,
  incompleteEnd,
  incompleteStart,
} from './queries/coverage';
export { linkedRuns } from './format/linked-runs';
export { nearestStations, type NearStation } from './queries/nearest-stations';
export { alertsForStation, alertsForTrain } from './queries/alerts';
export {
  type Dot,
  dotKey,
  dotsAt,
  dotsSharingNumber,
  dotWith,
  firstDepartureClock,
  gatherDots,
} from './queries/positions/dots';
export {
  nextStation,
  type Position,
  positionsAt,
} from './queries/positions/positions';
export { type Passing, passingAt } from './queries/passing/passing';
export { type Spot, SPOT_REACH, spotNear } from './queries/passing/spot';
export { nearestTrack } from './queries/passing/track-near';
export { delayOfPosition } from './queries/positions/position-delay';
export { relatedRuns } from './queries/related-runs';
export {
  routeLines,
  type RouteTrack,
  routeTracks,
} from './queries/route-track';
export {
  adjacentRun,
  leavingDay,
  runningDays,
  substituteRun,
} from './queries/running-days';
export { type Progress, progressOf } from './queries/positions/progress';
export {
  networkOf,
  createTrackLocator,
  type Shape,
  shapesOf,
} from './queries/shape';
export {
  type BoardKind,
  type StationCall,
} from './queries/board/station-calls';
export {
  namedRun,
  stopsOf,
  type StopTime,
  type TrainRun,
  trainRunOf,
} from './queries/train-run';
export {
  currentOrNextRun,
  findRun,
  nameOfRun,
  type RunName,
  trainOf,
  trainReader,
} from './queries/trains';
export { type AlertTexts, alertTexts } from './realtime/alert-texts';
export { canRaiseAlert, isUpToDate, liveExpiresAt } from './realtime/live-age';
export { type LiveData, type Snapshot, withLive } from './realtime/live-data';
export {
  ALERT_EXPIRY_SEC,
  readAlerts,
  type ServiceAlert,
} from './realtime/read-alerts';
export { readLiveData } from './realtime/read-live-data';
export { decodeTripUpdates } from './realtime/trip-updates';
export {
  callOfLeg,
  changeOf,
  isWithdrawn,
  type Connection,
  endsOfConnection,
  shortestChangeOf,
} from './routing/connection';
export { connectionPage } from './routing/connection-pages';
export { findJourneysInParts } from './routing/in-parts';
export { endsOfOffer, findOffers, type Offer } from './routing/offers';
export { findNearbyConnections } from './routing/nearby-connections';
export { findConnection } from './routing/connection-by-id';
export {
  type ConnectionQuery,
  findConnections,
  nextDepartures,
  SEARCH_DAYS,
} from './routing/find-connections';
export { unservedEndOf } from './routing/unserved-end';
export { incompleteEdgeOfSearch } from './routing/incomplete-search';
export { type Ride, ridesOf } from './routing/rides';
export { type FeedNotes, noteFiles, NOTES_FILE } from './schedule/feed-notes';
export { type FeedReport } from './schedule/schedule';
export { isAddedTrain } from './schedule/train-id';
export { identifyStation } from './search/identify-station';
export { isSearchable } from './search/match';
export { prepareStationSearch, prepareTrainSearch } from './search/prepare';
export { SEARCH_KINDS, searchBy, type SearchKind } from './search/search';
export {
  searchPlaces,
  searchStations,
  type StationHit,
} from './search/stations';
export type { TownIndex } from './search/towns';
export { searchTrains, type TrainHit } from './search/trains';
export { type Day, formatDay, parseDay, weekdayOf } from './time/days';
export { instantOf, localDay, offsetAt, wallClock } from './time/zone';
export { zoneLabel } from './time/zone-label';
export type { OsmElement } from './track/osm/osm-ways';
export { isRailGraph } from './track/rail/rail-format';
export { railRegionAt } from './track/track-request';
export type { RailLoader, RailRegion } from './track/track-request';
