import { createSelector } from '@reduxjs/toolkit';

import { calculatePrayerDay } from '@/lib/prayer-times/calculate-prayer-day';
import type { PrayerDayCalculator } from '@/lib/prayer-times/prayer-day';
import { selectCalculationOptions } from '@/store/calculation/calculation-slice';
import { selectDeviceTimeZone } from '@/store/device/device-slice';
import { selectActiveLocation } from '@/store/location/location-selectors';
import type { RootState } from '@/store/root-reducer';

/** Returns null without a location. The identity changes only with the coordinates, the zone or the options. */
export const selectPrayerDayCalculator = createSelector(
  [
    (state: RootState) => selectActiveLocation(state)?.lat,
    (state: RootState) => selectActiveLocation(state)?.lng,
    (state: RootState) => selectActiveLocation(state)?.tz,
    selectCalculationOptions,
  ],
  (lat, lng, tz, options): PrayerDayCalculator | null =>
    lat === undefined || lng === undefined || tz === undefined
      ? null
      : (date) => calculatePrayerDay({ date, lat, lng, tz }, options),
);

/** Returns the zone in which dates and times are shown: the location's, or the device's until there is one. */
export function selectDisplayTimeZone(state: RootState): string {
  return selectActiveLocation(state)?.tz ?? selectDeviceTimeZone(state);
}
