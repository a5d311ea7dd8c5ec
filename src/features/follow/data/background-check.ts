import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'check-followed-trains';

/** The shortest that Android grants; both systems may wait much longer. */
const INTERVAL_MINUTES = 15;

/** Must run as the bundle loads, since a background start shows no screen. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
}

/** Both calls do nothing if the task is already as wanted. */
export function setBackgroundChecks(areWanted: boolean): Promise<void> {
  return areWanted
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}
