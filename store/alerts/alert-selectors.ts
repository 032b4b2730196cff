import { createSelector } from '@reduxjs/toolkit';

import type { PrayerAlertPreferences } from '@/lib/alerts/build-prayer-day-alerts';
import { getLocationName } from '@/lib/location/get-location-name';
import { PRAYER_NAMES, type PrayerName } from '@/lib/prayer-times/prayer-day';
import type { Language } from '@/lib/text/language';
import { getTranslator } from '@/locales/get-translator';
import { selectUses24HourClock } from '@/store/device/device-slice';
import { selectActiveLocation } from '@/store/location/location-selectors';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';
import type { RootState } from '@/store/root-reducer';
import { selectSettings } from '@/store/settings/settings-slice';

import {
  selectAlertPermission,
  selectFlightLandingAtMs,
  selectHasSchedulingFailed,
  selectIsAdhanEnabledByPrayer,
  selectScheduledAlerts,
  selectTestAlertAtMs,
} from './alerts-slice';

export type AlertStatus =
  'denied' | 'undetermined' | 'noLocation' | 'incomplete' | 'switchedOff' | 'scheduled';

function selectLanguage(state: RootState): Language {
  return selectSettings(state).lang;
}

const selectPlanLocation = createSelector(
  [selectActiveLocation, selectPrayerDayCalculator, selectLanguage],
  (location, getPrayerDay, language) =>
    location &&
    getPrayerDay && {
      name: getLocationName(location, language, getTranslator(language)),
      tz: location.tz,
      getPrayerDay,
    },
);

const selectPlanPreferences = createSelector(
  [
    selectIsAdhanEnabledByPrayer,
    (state: RootState) => selectSettings(state).preReminderMin,
    (state: RootState) => selectSettings(state).adhkarReminders,
    selectLanguage,
    selectUses24HourClock,
  ],
  (
    isAdhanEnabledByPrayer,
    preReminderMin,
    adhkarReminders,
    language,
    uses24HourClock,
  ): PrayerAlertPreferences => ({
    isAdhanEnabledByPrayer,
    preReminderMin,
    adhkarReminders,
    language,
    uses24HourClock,
  }),
);

/** Everything in the state that the plan depends on. Its identity changes only when one of these does. */
export const selectAlertPlanSettings = createSelector(
  [selectPlanLocation, selectPlanPreferences, selectFlightLandingAtMs, selectTestAlertAtMs],
  (location, preferences, flightLandingAtMs, testAlertAtMs) => ({
    location,
    preferences,
    flightLandingAtMs,
    testAlertAtMs,
  }),
);

/** The prayers whose switch shows as on: none without the permission. */
export const selectActiveAdhanPrayers = createSelector(
  [selectAlertPermission, selectIsAdhanEnabledByPrayer],
  (permission, isEnabledByPrayer): PrayerName[] =>
    PRAYER_NAMES.filter((prayer) => permission === 'granted' && isEnabledByPrayer[prayer]),
);

export const selectScheduledAlertsWithoutTest = createSelector(
  [selectScheduledAlerts, selectTestAlertAtMs],
  (alerts, testAlertAtMs) => alerts.filter(({ fireAtMs }) => fireAtMs !== testAlertAtMs),
);

export function selectAlertStatus(state: RootState): AlertStatus {
  const permission = selectAlertPermission(state) ?? 'undetermined';
  if (permission !== 'granted') return permission;
  if (!selectActiveLocation(state)) return 'noLocation';
  if (selectHasSchedulingFailed(state)) return 'incomplete';

  const hasActiveAlerts = selectActiveAdhanPrayers(state).length > 0 || selectSettings(state).adhkarReminders;
  return hasActiveAlerts ? 'scheduled' : 'switchedOff';
}
