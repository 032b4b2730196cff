import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import { alertPreferencesSchema, instantSchema, scheduledAlertsSchema } from './alerts-schema';
import {
  alertPreferencesRestored,
  flightLandingChanged,
  scheduledAlertsChanged,
  selectAlertPreferences,
  selectFlightLandingAtMs,
  selectScheduledAlerts,
} from './alerts-slice';

export const ALERT_RECORDS: PersistedRecord[] = [
  definePersistedRecord({
    key: 'alerts/preferences',
    schema: alertPreferencesSchema,
    select: selectAlertPreferences,
    createRestoreAction: alertPreferencesRestored,
  }),
  definePersistedRecord({
    key: 'alerts/flight-landing',
    schema: instantSchema,
    select: selectFlightLandingAtMs,
    createRestoreAction: flightLandingChanged,
  }),
  definePersistedRecord({
    key: 'alerts/scheduled',
    schema: scheduledAlertsSchema,
    select(state) {
      const scheduledAlerts = selectScheduledAlerts(state);
      return scheduledAlerts.length > 0 ? scheduledAlerts : null;
    },
    createRestoreAction: scheduledAlertsChanged,
  }),
];
