import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateCompassReading } from '@/lib/qibla/compass-reading';
import { scaleVector, type Vector } from '@/lib/qibla/vector';

import type { Compass } from './compass';

// Android 12 and later deliver this rate only with HIGH_SAMPLING_RATE_SENSORS, and 5 Hz without it.
const SAMPLE_INTERVAL_MS = 50;

/**
 * Reads the sensors directly, because expo-location's heading requires the location permission.
 * Both platforms use the same axes and report the calibrated magnetic field in microtesla.
 */
export function createDeviceCompass(): Compass {
  // At rest, Core Motion's acceleration points down (gravity) and Android's points up (the reaction to it).
  const upSign = Platform.OS === 'ios' ? -1 : 1;

  return {
    async isAvailable() {
      const results = await Promise.all([Magnetometer.isAvailableAsync(), Accelerometer.isAvailableAsync()]);
      return results.every(Boolean);
    },

    subscribe(expectedFieldMicrotesla, listener) {
      let up: Vector | null = null;

      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
        up = scaleVector(acceleration, upSign);
      });
      const magnetometerSubscription = Magnetometer.addListener((field) => {
        if (up) listener(calculateCompassReading(up, field, expectedFieldMicrotesla));
      });

      return () => {
        accelerometerSubscription.remove();
        magnetometerSubscription.remove();
      };
    },
  };
}
