import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { createDeviceCompass } from '@/services/compass/create-device-compass';
import { simulateSensors } from '@/tests/support/simulate-sensors';

jest.mock('expo-sensors', () => {
  function createSensor() {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
      emit: (sample) => listeners.forEach((listener) => listener({ ...sample, timestamp: 0 })),
    };
  }
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

/** Face up at rest, Core Motion reports z = -1 g and Android reports z = +1 g. */
function emitPose(pose) {
  const { up, field } = simulateSensors(pose);
  Accelerometer.emit(Platform.select({ ios: { x: -up.x, y: -up.y, z: -up.z }, android: up }));
  Magnetometer.emit(field);
}

function subscribeToCompass() {
  const readings = [];
  const unsubscribe = createDeviceCompass().subscribe(48, (reading) => readings.push(reading));
  return { readings, unsubscribe };
}

beforeEach(() => {
  Accelerometer.listeners.clear();
  Magnetometer.listeners.clear();
});

test.each([
  ['flat', { heading: 119 }],
  ['tilted and rolled', { heading: 293, pitch: 35, roll: -20 }],
  ['held up', { heading: 50, pitch: 90 }],
  ['held up in the southern hemisphere', { heading: 200, pitch: 80, inclination: -65 }],
])('the heading is right with the phone %s', (_description, pose) => {
  const { readings } = subscribeToCompass();

  emitPose(pose);

  expect(readings).toEqual([{ magneticHeadingDegrees: expect.closeTo(pose.heading), isAccurate: true }]);
});

test('a field twice as strong as expected is inaccurate', () => {
  const { readings } = subscribeToCompass();

  emitPose({ heading: 10, microtesla: 96 });

  expect(readings[0].isAccurate).toBe(false);
});

test('no reading is reported before the first accelerometer sample', () => {
  const { readings } = subscribeToCompass();

  Magnetometer.emit({ x: 0, y: 24, z: -40 });

  expect(readings).toEqual([]);
});

test('unsubscribing stops both sensors', () => {
  const { unsubscribe } = subscribeToCompass();

  unsubscribe();

  expect([Accelerometer.listeners.size, Magnetometer.listeners.size]).toEqual([0, 0]);
});

test('the compass is available with both sensors', async () => {
  expect(await createDeviceCompass().isAvailable()).toBe(true);
});

test.each([
  ['magnetometer', Magnetometer],
  ['accelerometer', Accelerometer],
])('the compass is unavailable without the %s', async (_name, sensor) => {
  sensor.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await createDeviceCompass().isAvailable()).toBe(false);
});
