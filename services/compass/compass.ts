import type { CompassReading } from '@/lib/qibla/compass-reading';

export interface Compass {
  isAvailable(): Promise<boolean>;
  /**
   * Starts the sensors and returns the function that stops them. `expectedFieldMicrotesla` is the local
   * strength of the Earth's field, against which each reading's accuracy is judged.
   */
  subscribe(expectedFieldMicrotesla: number, listener: (reading: CompassReading) => void): () => void;
}
