import { createSelector } from '@reduxjs/toolkit';

import { getLocationName } from '@/lib/location/get-location-name';
import type { WidgetSettings } from '@/lib/widgets/widget-cache';
import { getTranslator } from '@/locales/get-translator';
import { selectHijriOffsetDays } from '@/store/calculation/calculation-slice';
import { selectUses24HourClock } from '@/store/device/device-slice';
import { selectActiveLocation } from '@/store/location/location-selectors';
import {
  selectDisplayTimeZone,
  selectPrayerDayCalculator,
} from '@/store/prayer-times/prayer-times-selectors';
import type { RootState } from '@/store/root-reducer';
import { selectSettings } from '@/store/settings/settings-slice';

/** The result keeps its identity until something that a widget shows changes. */
export const selectWidgetSettings = createSelector(
  [
    selectPrayerDayCalculator,
    selectDisplayTimeZone,
    selectActiveLocation,
    (state: RootState) => selectSettings(state).lang,
    (state: RootState) => selectSettings(state).theme,
    selectUses24HourClock,
    selectHijriOffsetDays,
  ],
  (getPrayerDay, tz, location, language, theme, uses24HourClock, hijriOffsetDays): WidgetSettings => ({
    getPrayerDay,
    tz,
    locationName: getLocationName(location, language, getTranslator(language)),
    language,
    theme,
    uses24HourClock,
    hijriOffsetDays,
  }),
);
