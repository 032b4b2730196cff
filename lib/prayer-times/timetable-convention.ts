import { MINUTES_PER_DAY } from '@/lib/time/units';
import { SAUDI_TIME_ZONE } from '@/lib/time/time-zone';

import type { MethodId } from './calculation-methods';
import type { SolarDay } from './solar-day';

const SAUDI_UTC_OFFSET_MINUTES = 180;
const SECOND_IN_MINUTES = 1 / 60;

/** How a timetable turns the Sun's motion into whole minutes. No prayer is ever rounded to an earlier minute. */
export interface TimetableConvention {
  /** Returns the solar day from which Fajr and Asr are calculated. */
  getFajrAndAsrDay(solarDay: SolarDay): SolarDay;
  roundPrayer(instant: number): number;
  roundSunrise(instant: number): number;
}

const ASTRONOMICAL_CONVENTION: TimetableConvention = {
  getFajrAndAsrDay: (solarDay) => solarDay,
  roundPrayer: Math.ceil,
  roundSunrise: Math.floor,
};

/**
 * The official Umm al-Qura timetable, as described by Al-Zij (alzijapp.com): Fajr and Asr use the declination
 * at 24:00 and the equation of time at noon, and one second (two for sunrise) is added before rounding.
 */
const OFFICIAL_SAUDI_CONVENTION: TimetableConvention = {
  getFajrAndAsrDay({ latitudeRadians, meanNoon, transit, declinationRadians, declinationRadiansPerMinute }) {
    const localDayCount = Math.ceil((transit + SAUDI_UTC_OFFSET_MINUTES) / MINUTES_PER_DAY);
    const endOfDay = localDayCount * MINUTES_PER_DAY - SAUDI_UTC_OFFSET_MINUTES;
    return {
      latitudeRadians,
      meanNoon,
      transit,
      declinationRadians: declinationRadians + declinationRadiansPerMinute * (endOfDay - transit),
      declinationRadiansPerMinute: 0,
      minutesPerRadian: MINUTES_PER_DAY / (2 * Math.PI),
    };
  },
  roundPrayer: (instant) => Math.ceil(instant + SECOND_IN_MINUTES),
  roundSunrise: (instant) => Math.floor(instant + 2 * SECOND_IN_MINUTES),
};

/** The official convention departs from astronomy at higher latitudes, so it applies only where the table does. */
export function getTimetableConvention(method: MethodId, tz: string): TimetableConvention {
  return method === 'umm-al-qura' && tz === SAUDI_TIME_ZONE
    ? OFFICIAL_SAUDI_CONVENTION
    : ASTRONOMICAL_CONVENTION;
}
