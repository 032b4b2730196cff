export const PRAYER_NAMES = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export const PRAYER_TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];
export type PrayerTimeName = (typeof PRAYER_TIME_NAMES)[number];

/** Each time is an ISO instant in UTC, on a whole minute. At high latitudes it can fall on an adjacent date. */
export interface PrayerDay extends Record<PrayerTimeName, string> {
  /** The civil date in `tz`, as YYYY-MM-DD. */
  date: string;
  lat: number;
  lng: number;
  tz: string;
  /** The times that come from a high-latitude rule, in the order of the day. */
  estimatedTimes: PrayerTimeName[];
}

/** `calculatePrayerDay`, bound to one location and one set of options. */
export type PrayerDayCalculator = (isoDate: string) => PrayerDay;
