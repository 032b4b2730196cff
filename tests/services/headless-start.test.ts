import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';

import { createStoredTexts, DEFAULT_NOW } from '@/tests/support/stored-records';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Riyadh' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('@/modules/widget-alarm', () => ({}));

test('the production entry point schedules alerts in a background launch, which mounts no screen', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(DEFAULT_NOW));
  await AsyncStorage.multiSet([...createStoredTexts()]);
  jest.requireActual('@/index');
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    identifier: 'adhan-2027-01-15-maghrib',
    trigger: { date: new Date('2027-01-15T18:00+03:00') },
  });
});
