import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import { addDays } from '@/lib/time/civil-date';

export const MAKKAH = { lat: 21.426666, lng: 39.831666, tz: 'Asia/Riyadh' };
export const RIYADH = { lat: 24.67, lng: 46.69, tz: 'Asia/Riyadh' };
export const LONDON = { lat: 51.5085, lng: -0.1257, tz: 'Europe/London' };
export const OSLO = { lat: 59.9127, lng: 10.7461, tz: 'Europe/Oslo' };
export const TROMSO = { lat: 69.6489, lng: 18.9551, tz: 'Europe/Oslo' };

export function createCalculator(location, options) {
  return (date) => calculatePrayerDay({ date, ...location }, options);
}

export function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** Returns "YYYY-MM-DD HH:MM" in the day's zone, without the app's own time zone code. */
export function getLocalDateTime(prayerDay, name) {
  return new Date(prayerDay[name]).toLocaleString('sv-SE', { timeZone: prayerDay.tz }).slice(0, 16);
}

export function getLocalTime(prayerDay, name) {
  return getLocalDateTime(prayerDay, name).slice(11);
}

export function countMinutesBetween(startInstant, endInstant) {
  return (Date.parse(endInstant) - Date.parse(startInstant)) / 60_000;
}
