import { toIsoDate } from './civil-date';
import { MS_PER_DAY, MS_PER_MINUTE } from './units';

// Constructing a formatter is slow on Android, so each zone keeps one.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(tz: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(tz);
  if (!formatter) {
    // The locale is fixed because a Saudi device locale defaults to the Hijri calendar and Arabic digits.
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: tz,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    formattersByTimeZone.set(tz, formatter);
  }
  return formatter;
}

/** Returns the offset of the IANA zone `tz` at `instantMs`, positive east of Greenwich. */
export function getUtcOffsetMinutes(tz: string, instantMs: number): number {
  // Hermes on iOS mislabels the result of formatToParts, so the text "1/15/2027, 18:00" is parsed.
  const [month, day, year, hour, minute] = getFormatter(tz).format(instantMs).split(/\D+/);
  // With hour12: false, some engines print the first hour of the day as 24.
  const wallClockMs = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(hour) % 24,
    Number(minute),
  );
  return wallClockMs / MS_PER_MINUTE - Math.floor(instantMs / MS_PER_MINUTE);
}

/** Shifts `instantMs` so that its UTC fields read as the wall clock in `tz`. */
export function toWallClockMs(tz: string, instantMs: number): number {
  return instantMs + getUtcOffsetMinutes(tz, instantMs) * MS_PER_MINUTE;
}

/** Returns the YYYY-MM-DD date in `tz` at `instantMs`. */
export function getCivilDate(tz: string, instantMs: number): string {
  return toIsoDate(Math.floor(toWallClockMs(tz, instantMs) / MS_PER_DAY));
}
