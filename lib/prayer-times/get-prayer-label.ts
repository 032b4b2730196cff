import { isFriday } from '@/lib/time/civil-date';
import type { Translator } from '@/locales/get-translator';

import type { PrayerTimeName } from './prayer-day';

/** `isoDate` is the date of the prayer's `PrayerDay`: Friday's Dhuhr is labelled Jumu'ah. */
export function getPrayerLabel(name: PrayerTimeName, isoDate: string, t: Translator): string {
  return t(name === 'dhuhr' && isFriday(isoDate) ? 'prayerTimes.names.jumuah' : `prayerTimes.names.${name}`);
}
