import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { registerBackgroundRefresh } from '@/services/background-refresh/register-background-refresh';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runTask(refresh) {
  registerBackgroundRefresh(refresh);
  return TaskManager.defineTask.mock.lastCall[1]();
}

test('the defined task is registered to run every six hours', () => {
  registerBackgroundRefresh(jest.fn());

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 360 });
});

test('the task succeeds when the refresh resolves', async () => {
  expect(await runTask(async () => {})).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('the task fails when the refresh rejects', async () => {
  const result = await runTask(() => Promise.reject(new Error('Storage is unavailable')));

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
