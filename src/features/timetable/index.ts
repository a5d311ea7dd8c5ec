export { createDeviceLibrary } from './data/device-library';
export { createDevicePresence } from './data/device-presence';
export type { CacheSummary, TimetableLibrary } from './domain/supply/library';
export { TimetableGate } from './presentation/timetable-gate';
export { TimetableNotices } from './presentation/timetable-notices';
export type { TimetableState } from './presentation/timetable-state';
export {
  createTimetableStore,
  type TimetableStore,
} from './presentation/timetable-store';
export { useLinkedMarket } from './presentation/use-linked-market';
export {
  SnapshotProvider,
  TimetableProvider,
  useIsRefreshing,
  useMarket,
  useSnapshot,
  useSnapshotIfReady,
  useTimetableStore,
} from './presentation/use-timetable';
