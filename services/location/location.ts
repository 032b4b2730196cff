import type { Coordinates } from '@/lib/geo/coordinates';

/**
 * - `permission-required`: not granted, and the system would show its prompt.
 * - `denied`: not granted, and only the system settings can change that.
 * - `disabled`: location is switched off for the whole device.
 * - `unavailable`: the device reported an error, or gave no fix within the timeout.
 */
export type PositionFailure = 'permission-required' | 'denied' | 'disabled' | 'unavailable';

export interface PositionFix {
  status: 'success';
  coordinates: Coordinates;
  /** The radius of uncertainty: kilometres when the user shares only an approximate location. */
  accuracyMeters: number | null;
}

export type PositionResult = PositionFix | { status: PositionFailure };

export interface LocationService {
  /** Shows the system's permission prompt if it can. `getPosition` reports the outcome. */
  requestPermission(): Promise<void>;
  /** Takes a fresh fix without prompting. Resolves within 10 seconds and never rejects. */
  getPosition(): Promise<PositionResult>;
}
