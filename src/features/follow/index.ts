export { defineBackgroundCheck } from './data/background-check';
export { createNotifier } from './data/notifier';
export { createFollows, type Follows } from './domain/follows';
export { FollowControls } from './presentation/follow-controls';
export { FollowSync } from './presentation/follow-sync';
export { FollowedTrains } from './presentation/followed-trains';
export { NotificationsHint } from './presentation/notifications-hint';
export { NotificationsRow } from './presentation/notifications-row';
export {
  FollowsProvider,
  useFollowOf,
  useFollows,
} from './presentation/use-follows';
