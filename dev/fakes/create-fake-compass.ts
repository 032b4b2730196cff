import type { CompassReading } from '@/lib/qibla/compass-reading';
import type { Compass } from '@/services/compass/compass';

import { createEmitter } from './create-emitter';

export interface FakeCompass extends Compass {
  readonly subscriberCount: number;
  /** Sends one sensor sample to every subscriber. */
  emitReading(reading: CompassReading): void;
}

function parseInitialReading(parameter: string | null): CompassReading {
  if (parameter === null || parameter === 'none' || parameter === 'low-accuracy') {
    return { magneticHeadingDegrees: 0, isAccurate: parameter !== 'low-accuracy' };
  }
  const magneticHeadingDegrees = Number(parameter);
  if (!Number.isFinite(magneticHeadingDegrees)) {
    throw new RangeError(`heading must be a number, "none" or "low-accuracy", received "${parameter}"`);
  }
  return { magneticHeadingDegrees, isAccurate: true };
}

/** `parameter` is a magnetic heading in degrees, "none" or "low-accuracy"; null faces magnetic north. */
export function createFakeCompass(parameter: string | null): FakeCompass {
  const readings = createEmitter<CompassReading>();
  let latestReading = parseInitialReading(parameter);

  return {
    get subscriberCount() {
      return readings.countListeners();
    },

    async isAvailable() {
      return parameter !== 'none';
    },

    subscribe(_expectedFieldMicrotesla, listener) {
      listener(latestReading);
      return readings.subscribe(listener);
    },

    emitReading(reading) {
      latestReading = reading;
      readings.emit(reading);
    },
  };
}
