import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'fetch-changes';
/** The least that either system allows. Both may wait much longer. */
const MINUTES_BETWEEN_FETCHES = 15;

/** Call it as the bundle loads: the system may start the app with no screen. */
export function defineBackgroundFetch(fetch: () => Promise<unknown>): void {
  defineTask(TASK, () =>
    fetch().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function startBackgroundFetch(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_FETCHES });
}
