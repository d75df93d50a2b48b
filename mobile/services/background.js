/** The task that the phone runs now and then while the app is closed, when it sees fit. */
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'quarterjar-catch-up';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call it as the app loads: a background launch mounts no screen. */
export const defineBackgroundTask = (work) =>
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

// It is not in Expo Go, an iOS simulator or a browser.
const isAvailable = async () =>
  (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;

export async function startBackgroundTask() {
  if (!(await isAvailable())) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}

export async function stopBackgroundTask() {
  if (await isAvailable()) await BackgroundTask.unregisterTaskAsync(TASK);
}
