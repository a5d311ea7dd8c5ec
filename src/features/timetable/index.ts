export { createDeviceRepository } from './data/device-repository';
export { createAppStatus } from './data/app-status';
export { yieldThread } from './data/yield-thread';
export { TimetableGate } from './presentation/timetable-gate';
export { TimetableNotices } from './presentation/timetable-notices';
export {
  createTimetableStore,
  type TimetableStore,
} from './presentation/timetable-store';
export { useLinkedMarket } from './presentation/use-linked-market';
export {
  SnapshotProvider,
  TimetableProvider,
  useAwaitsLive,
  useIsRefreshing,
  useMarket,
  useSnapshot,
  useSnapshotIfReady,
  useTimetableStore,
} from './presentation/use-timetable';
