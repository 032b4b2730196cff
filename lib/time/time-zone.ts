import { toIsoDate } from './civil-date';
import { MS_PER_DAY, MS_PER_MINUTE } from './units';

export const SAUDI_TIME_ZONE = 'Asia/Riyadh';

/** Constructing a formatter is slow on Android, so the returned function keeps one per zone. */
function createFormatterLookup(options: Intl.DateTimeFormatOptions): (tz: string) => Intl.DateTimeFormat {
  const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
  return (tz) => {
    let formatter = formattersByTimeZone.get(tz);
    if (!formatter) {
      // Intl rejects an unknown zone, but replaces a missing one with the device's.
      if (!tz) {
        throw new RangeError(`tz must be an IANA time zone name, received "${tz}"`);
      }
      // The locale is fixed because a Saudi device locale defaults to the Hijri calendar and Arabic digits.
      formatter = new Intl.DateTimeFormat('en-US', { ...options, timeZone: tz });
      formattersByTimeZone.set(tz, formatter);
    }
    return formatter;
  };
}

const getDayFormatter = createFormatterLookup({ day: 'numeric' });
const getDateTimeFormatter = createFormatterLookup({
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
});

/** Returns the offset of the IANA zone `tz` at `instantMs`, positive east of Greenwich. */
export function getUtcOffsetMinutes(tz: string, instantMs: number): number {
  // Hermes on iOS mislabels the result of formatToParts, so the text "1/15/2027, 18:00" is parsed.
  const [month, day, year, hour, minute] = getDateTimeFormatter(tz).format(instantMs).split(/\D+/);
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

/** Returns the date in `tz` at `instantMs`, in days since 1970-01-01. It is within one day of the UTC date. */
export function getCivilEpochDay(tz: string, instantMs: number): number {
  const utcEpochDay = Math.floor(instantMs / MS_PER_DAY);
  const dayOfMonth = Number(getDayFormatter(tz).format(instantMs));
  if (dayOfMonth === new Date(instantMs).getUTCDate()) {
    return utcEpochDay;
  }
  return dayOfMonth === new Date(instantMs + MS_PER_DAY).getUTCDate() ? utcEpochDay + 1 : utcEpochDay - 1;
}

/** Returns the YYYY-MM-DD date in `tz` at `instantMs`. */
export function getCivilDate(tz: string, instantMs: number): string {
  return toIsoDate(getCivilEpochDay(tz, instantMs));
}
