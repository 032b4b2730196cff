import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo, AppState, Linking } from 'react-native';

import { createDeviceAppState } from '@/services/app-state/create-device-app-state';
import { createDeviceClock } from '@/services/clock/create-device-clock';
import { createDeviceHaptics } from '@/services/haptics/create-device-haptics';
import { createDeviceKeepAwake } from '@/services/keep-awake/create-device-keep-awake';
import { createDeviceLinks } from '@/services/links/create-device-links';
import { createDeviceScreenReader } from '@/services/screen-reader/create-device-screen-reader';
import { createDeviceStorage } from '@/services/storage/create-device-storage';
import { createDeviceSystemSettings } from '@/services/system-settings/create-device-system-settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');

beforeEach(() => jest.clearAllMocks());

test('the clock reads the system time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(createDeviceClock().now()).toBe(1_800_000_000_000);
});

test('the storage writes to AsyncStorage', async () => {
  await createDeviceStorage().setItem('settings', 'text');

  expect(await AsyncStorage.getItem('settings')).toBe('text');
});

test.each([
  ['press', 'selectionAsync', []],
  ['count', 'impactAsync', ['light']],
  ['round', 'impactAsync', ['heavy']],
  ['success', 'notificationAsync', ['success']],
])('the %s haptic event calls %s', (event, functionName, expectedArguments) => {
  createDeviceHaptics().trigger(event);

  expect(ExpoHaptics[functionName]).toHaveBeenCalledWith(...expectedArguments);
});

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('keep-awake passes its tag on %s', (methodName, expoFunction) => {
  createDeviceKeepAwake()[methodName]('counter');

  expect(expoFunction).toHaveBeenCalledWith('counter');
});

test('the screen reader receives an announcement', () => {
  createDeviceScreenReader().announce('4 of 7');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('4 of 7');
});

describe('system settings', () => {
  test('the time settings come from the first calendar', () => {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Jakarta', uses24hourClock: true }]);

    expect(createDeviceSystemSettings().getTimeSettings()).toEqual({
      timeZone: 'Asia/Jakarta',
      uses24HourClock: true,
    });
  });

  test('open shows the page of the app', () => {
    createDeviceSystemSettings().open();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('links', () => {
  test('the launch URL comes from Linking', async () => {
    Linking.getInitialURL.mockResolvedValue('ashwat://qibla');

    expect(await createDeviceLinks().getLaunchUrl()).toBe('ashwat://qibla');
  });

  test('a subscriber receives an opened URL', () => {
    const listener = jest.fn();
    createDeviceLinks().subscribe(listener);

    Linking.addEventListener.mock.lastCall[1]({ url: 'ashwat://tasbih' });

    expect(listener).toHaveBeenCalledWith('ashwat://tasbih');
  });
});

describe('app state', () => {
  function collectEvents(states) {
    const events = [];
    AppState.currentState = 'active';
    createDeviceAppState().subscribe((isInForeground) => events.push(isInForeground));
    for (const state of states) {
      AppState.currentState = state;
      AppState.addEventListener.mock.lastCall[1](state);
    }
    return events;
  }

  test('a trip to the background is reported once each way', () => {
    expect(collectEvents(['inactive', 'background', 'active'])).toEqual([false, true]);
  });

  test('a system dialog over the app is not reported', () => {
    expect(collectEvents(['inactive', 'active'])).toEqual([]);
  });
});
