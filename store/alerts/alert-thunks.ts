import type { PrayerName } from '@/lib/prayer-times/prayer-day';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/time/units';
import type { Settings } from '@/store/settings/settings-schema';
import { settingsChanged } from '@/store/settings/settings-slice';
import type { AppThunk } from '@/store/store-types';

import {
  adhanAlertsSwitched,
  alertPermissionRead,
  flightLandingChanged,
  selectAlertPermission,
  selectScheduledAlerts,
  testAlertRequested,
} from './alerts-slice';
import { rescheduleAlerts } from './reschedule-alerts';

/** Long enough to lock the phone and see the alert on the lock screen. */
export const TEST_ALERT_DELAY_SECONDS = 10;

/** Shows the system's prompt unless the user has already answered it. Resolves to true when granted. */
export function requestAlertPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const knownPermission = selectAlertPermission(getState());
    if (knownPermission === 'granted' || knownPermission === 'denied') return knownPermission === 'granted';

    const permission = await services.alertScheduler.requestPermission().catch(() => 'undetermined' as const);
    dispatch(alertPermissionRead(permission));
    void dispatch(rescheduleAlerts());
    return permission === 'granted';
  };
}

export function switchAdhanAlerts(
  prayers: readonly PrayerName[],
  isEnabled: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(requestAlertPermission())) dispatch(adhanAlertsSwitched({ prayers, isEnabled }));
  };
}

export function changeReminderSettings(
  changes: Partial<Pick<Settings, 'adhkarReminders' | 'preReminderMin'>>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(requestAlertPermission())) dispatch(settingsChanged(changes));
  };
}

/** Keeps the reminder even when the permission is refused, since the screen still shows its advice. */
export function startFlightReminder(timeLeftMs: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Rounding down errs early, and puts each step on a tick of the screen's minute timer.
    const landingAtMs = Math.floor((services.clock.now() + timeLeftMs) / MS_PER_MINUTE) * MS_PER_MINUTE;
    dispatch(flightLandingChanged(landingAtMs));
    await dispatch(requestAlertPermission());
  };
}

/** Goes through the same plan as every other alert. Resolves to true when the system accepted it. */
export function sendTestAlert(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const testAlertAtMs = services.clock.now() + TEST_ALERT_DELAY_SECONDS * MS_PER_SECOND;
    dispatch(testAlertRequested(testAlertAtMs));
    await dispatch(rescheduleAlerts());
    return selectScheduledAlerts(getState()).some(({ fireAtMs }) => fireAtMs === testAlertAtMs);
  };
}
