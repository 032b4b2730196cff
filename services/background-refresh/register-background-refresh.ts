import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'background-refresh';

/** iOS restarts this delay at every launch, so a long one could postpone the task indefinitely. */
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/**
 * Asks the system to run `refresh` periodically while the app is closed. Call it at module scope:
 * a background launch evaluates the bundle but mounts no component.
 */
export function registerBackgroundRefresh(refresh: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  void BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
