import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceAlertScheduler } from '@/services/alert-scheduler/create-device-alert-scheduler';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const FIRE_AT = new Date('2027-01-15T15:00:00Z');
const CHANNEL_NAMES = { adhan: 'A', prePrayer: 'B', adhkar: 'C', flight: 'D', renewal: 'E' };

async function scheduleAlert(channel) {
  await createDeviceAlertScheduler().schedule('id', FIRE_AT, 'Title', 'Body', { channel, linkPath: '/home' });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function createResponse(linkPath) {
  return { notification: { request: { content: { data: { linkPath } } } } };
}

function mockLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('scheduling', () => {
  test('an alert is a date trigger with our id, our text and the system sound', async () => {
    expect(await scheduleAlert('adhan')).toMatchObject({
      identifier: 'id',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'adhan-v1' },
    });
  });

  test.each([
    ['adhan', 'timeSensitive'],
    ['adhkar', 'active'],
  ])('an %s alert has the interruption level %s', async (channel, expectedLevel) => {
    expect((await scheduleAlert(channel)).content.interruptionLevel).toBe(expectedLevel);
  });

  test('a pending alert is listed with the instant that it was scheduled for', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAlert('adhan')]);

    expect(await createDeviceAlertScheduler().getPendingAlerts()).toEqual([
      { id: 'id', fireAtMs: FIRE_AT.getTime() },
    ]);
  });

  test('cancel removes the notification with that id', async () => {
    await createDeviceAlertScheduler().cancel('id');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
  });

  test('cancelAll removes every notification', async () => {
    await createDeviceAlertScheduler().cancelAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('the pending limit is that of the platform', () => {
    expect(createDeviceAlertScheduler().pendingAlertLimit).toBe(isAndroid ? 500 : 64);
  });

  test('an alert is shown with sound while the app is in the foreground', async () => {
    createDeviceAlertScheduler();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  test('Android alone gets a named channel for each category', async () => {
    await createDeviceAlertScheduler().registerChannels(CHANNEL_NAMES);

    const channels = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { name, importance }]) => `${id} ${name} ${importance}`,
    );
    expect(channels).toEqual(
      isAndroid
        ? ['adhan-v1 A 6', 'pre-prayer-v1 B 6', 'adhkar-v1 C 5', 'flight-v1 D 6', 'renewal-v1 E 5']
        : [],
    );
  });
});

// The responses are those of NotificationPermissionsModule.kt and ExpoNotificationsPermissionsRequester.swift.
describe('permission', () => {
  const beforePrompt = { status: isAndroid ? 'denied' : 'undetermined', granted: false, canAskAgain: true };
  const afterRefusal = { status: 'denied', granted: false, canAskAgain: isAndroid };

  test('is undetermined on a fresh install', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(beforePrompt);

    expect(await createDeviceAlertScheduler().permission()).toBe('undetermined');
  });

  test('is still denied at the launch after one refusal', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(afterRefusal);
    Notifications.getPermissionsAsync.mockResolvedValue(afterRefusal);

    await createDeviceAlertScheduler().requestPermission();

    expect(await createDeviceAlertScheduler().permission()).toBe('denied');
  });

  test.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for the response %j', async (expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createDeviceAlertScheduler().permission()).toBe(expectedPermission);
  });

  test('the prompt asks for banners and sound and returns the answer', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    expect(await createDeviceAlertScheduler().requestPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('taps', () => {
  test('the launch link is returned once', () => {
    mockLastResponse(createResponse('/adhkar'));
    const scheduler = createDeviceAlertScheduler();

    expect([scheduler.getLaunchLink(), scheduler.getLaunchLink()]).toEqual(['/adhkar', null]);
  });

  test('a tap reaches the subscriber and does not become the launch link', () => {
    const scheduler = createDeviceAlertScheduler();
    const listener = jest.fn();
    scheduler.subscribeToLinks(listener);

    mockLastResponse(createResponse('/miqat'));
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('/miqat'));

    expect(listener.mock.calls).toEqual([['/miqat']]);
    expect(scheduler.getLaunchLink()).toBeNull();
  });

  test('unsubscribing removes the native listener', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    createDeviceAlertScheduler().subscribeToLinks(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
