import { parseInteger } from '@/lib/text/parse-integer';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/lib/time/units';

export const FLIGHT_STEPS = ['changeClothes', 'beReady'] as const;

export type FlightStep = (typeof FLIGHT_STEPS)[number];

/** The app's own safety margins. They do not estimate when the aircraft crosses the miqat. */
const MINUTES_BEFORE_LANDING: Record<FlightStep, number> = { changeClothes: 120, beReady: 60 };

export const FLIGHT_HOUR_RANGE = { min: 0, max: 48 };
export const FLIGHT_MINUTE_RANGE = { min: 0, max: 59 };

export type FlightTimeError = 'invalidHours' | 'invalidMinutes' | 'missingTime';

export function getFlightStepTimeMs(step: FlightStep, landingAtMs: number): number {
  return landingAtMs - MINUTES_BEFORE_LANDING[step] * MS_PER_MINUTE;
}

function parseOptionalInteger(text: string, range: { min: number; max: number }): number | null {
  return text.trim() === '' ? 0 : parseInteger(text, range);
}

/** Parses the time left until landing. An empty field counts as 0, but the total must be positive. */
export function parseFlightTime(
  hoursText: string,
  minutesText: string,
): { durationMs: number } | { error: FlightTimeError } {
  const hours = parseOptionalInteger(hoursText, FLIGHT_HOUR_RANGE);
  if (hours === null) return { error: 'invalidHours' };

  const minutes = parseOptionalInteger(minutesText, FLIGHT_MINUTE_RANGE);
  if (minutes === null) return { error: 'invalidMinutes' };

  const durationMs = hours * MS_PER_HOUR + minutes * MS_PER_MINUTE;
  return durationMs > 0 ? { durationMs } : { error: 'missingTime' };
}
