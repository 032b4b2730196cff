import { padTwoDigits } from './pad-two-digits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY } from './units';

/** A date in the Gregorian or the Hijri calendar. `month` and `day` start at 1. */
export interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const FRIDAY_INDEX = 5;

/** Returns the number of days from 1970-01-01 to `isoDate`. Throws unless it is a real YYYY-MM-DD date. */
export function toEpochDay(isoDate: string): number {
  const date = new Date(isoDate);
  // The Date constructor rolls 30 February over into March, so the day is compared as well.
  if (!ISO_DATE_PATTERN.test(isoDate) || date.getUTCDate() !== Number(isoDate.slice(8))) {
    throw new RangeError(`date must be a calendar date in the form YYYY-MM-DD, received "${isoDate}"`);
  }
  return date.getTime() / MS_PER_DAY;
}

export function toIsoDate(epochDay: number): string {
  const date = new Date(epochDay * MS_PER_DAY);
  return `${date.getUTCFullYear()}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

/** Equals `Date.prototype.toISOString` for a whole minute, and is several times faster. */
export function toIsoInstant(epochMinute: number): string {
  const epochDay = Math.floor(epochMinute / MINUTES_PER_DAY);
  const minuteOfDay = epochMinute - epochDay * MINUTES_PER_DAY;
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${toIsoDate(epochDay)}T${padTwoDigits(hour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}:00.000Z`;
}

export function addDays(isoDate: string, dayCount: number): string {
  return toIsoDate(toEpochDay(isoDate) + dayCount);
}

export function parseGregorianDate(isoDate: string): CalendarDate {
  const date = new Date(toEpochDay(isoDate) * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(isoDate: string): number {
  return new Date(toEpochDay(isoDate) * MS_PER_DAY).getUTCDay();
}

export function isFriday(isoDate: string): boolean {
  return getWeekdayIndex(isoDate) === FRIDAY_INDEX;
}
