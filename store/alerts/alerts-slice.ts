import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PrayerName } from '@/lib/prayer-times/prayer-day';
import type { AlertPermission } from '@/services/alert-scheduler/alert-scheduler';

import type { AlertPreferences, ScheduledAlert } from './alerts-schema';

type AlertsState = {
  preferences: AlertPreferences;
  flightLandingAtMs: number | null;
  /** What the last rescheduling left pending or found just delivered, soonest first. */
  scheduledAlerts: ScheduledAlert[];
  /** Null until the first read. */
  permission: AlertPermission | null;
  testAlertAtMs: number | null;
  hasSchedulingFailed: boolean;
};

const initialState: AlertsState = {
  preferences: {
    // A switch shows as on only while the permission is granted, so granting it switches all five on.
    isAdhanEnabledByPrayer: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true },
    isOfferDismissed: false,
  },
  flightLandingAtMs: null,
  scheduledAlerts: [],
  permission: null,
  testAlertAtMs: null,
  hasSchedulingFailed: false,
};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertPreferencesRestored(state, action: PayloadAction<AlertPreferences>) {
      state.preferences = action.payload;
    },
    adhanAlertsSwitched(
      state,
      action: PayloadAction<{ prayers: readonly PrayerName[]; isEnabled: boolean }>,
    ) {
      for (const prayer of action.payload.prayers) {
        state.preferences.isAdhanEnabledByPrayer[prayer] = action.payload.isEnabled;
      }
    },
    alertOfferDismissed(state) {
      state.preferences.isOfferDismissed = true;
    },
    flightLandingChanged(state, action: PayloadAction<number | null>) {
      state.flightLandingAtMs = action.payload;
    },
    testAlertRequested(state, action: PayloadAction<number>) {
      state.testAlertAtMs = action.payload;
    },
    alertPermissionRead(state, action: PayloadAction<AlertPermission>) {
      state.permission = action.payload;
    },
    scheduledAlertsChanged(state, action: PayloadAction<ScheduledAlert[]>) {
      state.scheduledAlerts = action.payload;
    },
    reschedulingFinished(state, action: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSchedulingFailed = action.payload.hasFailed;
    },
  },
  selectors: {
    selectAlertPreferences: (state) => state.preferences,
    selectIsAdhanEnabledByPrayer: (state) => state.preferences.isAdhanEnabledByPrayer,
    selectFlightLandingAtMs: (state) => state.flightLandingAtMs,
    selectScheduledAlerts: (state) => state.scheduledAlerts,
    selectAlertPermission: (state) => state.permission,
    selectTestAlertAtMs: (state) => state.testAlertAtMs,
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
  },
});

export const {
  alertPreferencesRestored,
  adhanAlertsSwitched,
  alertOfferDismissed,
  flightLandingChanged,
  testAlertRequested,
  alertPermissionRead,
  scheduledAlertsChanged,
  reschedulingFinished,
} = alertsSlice.actions;

export const {
  selectAlertPreferences,
  selectIsAdhanEnabledByPrayer,
  selectFlightLandingAtMs,
  selectScheduledAlerts,
  selectAlertPermission,
  selectTestAlertAtMs,
  selectHasSchedulingFailed,
} = alertsSlice.selectors;
