import { getUtcOffsetMinutes } from './time-zone';

/** Returns whether the JavaScript engine knows the IANA time zone `tz`. */
export function isTimeZone(tz: string): boolean {
  try {
    getUtcOffsetMinutes(tz, 0);
    return true;
  } catch {
    return false;
  }
}
