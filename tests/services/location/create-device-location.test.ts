import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createDeviceLocation } from '@/services/location/create-device-location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = createDeviceLocation();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 21.4225, longitude: 39.8262, accuracy: 35 },
  });
});

afterEach(() => jest.useRealTimers());

test('returns the coordinates and accuracy of the fix', async () => {
  expect(await location.getPosition()).toEqual({
    status: 'success',
    coordinates: { lat: 21.4225, lng: 39.8262 },
    accuracyMeters: 35,
  });
});

test('requests an accuracy that works offline, without the settings dialog', async () => {
  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Platform.select({ android: Location.Accuracy.High, ios: Location.Accuracy.Balanced }),
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  ['permission-required', true],
  ['denied', false],
])('reports %s without prompting when canAskAgain is %s', async (expectedStatus, canAskAgain) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await location.getPosition()).toEqual({ status: expectedStatus });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('reports disabled when location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPosition()).toEqual({ status: 'disabled' });
});

test('reports unavailable when the device rejects', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

test('reports unavailable after exactly 10 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onResult = jest.fn();

  location.getPosition().then(onResult);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
});

test('requestPermission asks for foreground access', async () => {
  await location.requestPermission();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
