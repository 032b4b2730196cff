import type { CompassReading } from '@/lib/qibla/compass-reading';
import type { Compass } from '@/services/compass/compass';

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
  const listeners = new Set<(reading: CompassReading) => void>();
  let latestReading = parseInitialReading(parameter);

  return {
    get subscriberCount() {
      return listeners.size;
    },

    async isAvailable() {
      return parameter !== 'none';
    },

    subscribe(_expectedFieldMicrotesla, listener) {
      listeners.add(listener);
      listener(latestReading);
      return () => void listeners.delete(listener);
    },

    emitReading(reading) {
      latestReading = reading;
      listeners.forEach((listener) => listener(reading));
    },
  };
}
