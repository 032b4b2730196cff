import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { MS_PER_HOUR } from '@/lib/time/units';
import { selectActiveAdhanPrayers, selectAlertStatus } from '@/store/alerts/alert-selectors';
import {
  changeReminderSettings,
  sendTestAlert,
  startFlightReminder,
  switchAdhanAlerts,
} from '@/store/alerts/alert-thunks';
import { flightLandingChanged } from '@/store/alerts/alerts-slice';
import { chooseCity } from '@/store/location/location-thunks';
import { ALL_REMINDERS, MAGHRIB_ID } from '@/tests/support/create-alert-plan';
import { advanceTimers } from '@/tests/support/create-test-store';
import { findAlerts, NO_LOCATION, openAlertsStore } from '@/tests/support/open-alerts-store';

describe('permission', () => {
  test('opening the app does not ask for it', async () => {
    const { scheduler } = await openAlertsStore({ alerts: 'undetermined' });

    expect(scheduler.currentPermission).toBe('undetermined');
    expect(scheduler.scheduledAlerts).toEqual([]);
  });

  test('granting it from one toggle switches all five adhans on', async () => {
    const { store, scheduler, dispatch } = await openAlertsStore({ alerts: 'undetermined' });

    await dispatch(switchAdhanAlerts(['fajr'], true));

    expect(selectActiveAdhanPrayers(store.getState())).toEqual(PRAYER_NAMES);
    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(37);
  });

  test('refusing it leaves the reminder setting as it was', async () => {
    const { store, scheduler, dispatch } = await openAlertsStore({ alerts: 'undetermined' });
    scheduler.promptResult = 'denied';

    await dispatch(changeReminderSettings({ adhkarReminders: true }));

    expect(store.getState().settings.adhkarReminders).toBe(false);
    expect(selectAlertStatus(store.getState())).toBe('denied');
  });

  test('a grant in the system settings is noticed on return', async () => {
    const { scheduler, returnToForeground } = await openAlertsStore({ alerts: 'denied' });

    scheduler.currentPermission = 'granted';
    await returnToForeground();

    expect(scheduler.scheduledAlerts[0].id).toBe(MAGHRIB_ID);
  });
});

describe('one-off alerts', () => {
  test('the flight reminder survives a restart and a move, within the 64', async () => {
    const firstLaunch = await openAlertsStore({ settings: ALL_REMINDERS });
    await firstLaunch.dispatch(startFlightReminder(5 * MS_PER_HOUR));

    const { scheduler, dispatch } = await firstLaunch.restart();
    await dispatch(chooseCity('riyadh'));

    expect(findAlerts(scheduler.scheduledAlerts, 'flight').map(({ fireAt }) => fireAt)).toEqual([
      new Date('2027-01-15T19:18+03:00'),
      new Date('2027-01-15T20:18+03:00'),
    ]);
    expect(scheduler.scheduledAlerts.at(-1).id).toBe('renewal');
  });

  test('the flight reminder asks for the permission and needs no location', async () => {
    const { scheduler, dispatch } = await openAlertsStore({ alerts: 'undetermined', settings: NO_LOCATION });

    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    expect(scheduler.scheduledAlerts.map(({ channel }) => channel)).toEqual(['flight', 'flight']);
  });

  test('cancelling the flight reminder leaves the prayer alerts as they were', async () => {
    const { scheduler, dispatch } = await openAlertsStore({ settings: ALL_REMINDERS });
    const expectedAlerts = scheduler.scheduledAlerts;
    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    await dispatch(flightLandingChanged(null));

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test('the test alert arrives after 10 seconds, even if the app reschedules meanwhile', async () => {
    const { scheduler, dispatch, returnToForeground } = await openAlertsStore();

    expect(await dispatch(sendTestAlert())).toBe(true);
    await returnToForeground();
    await advanceTimers(10_000);

    expect(scheduler.deliveredAlerts.map(({ title }) => title)).toEqual(['Test alert']);
  });

  test('a test alert that could not be scheduled is reported as failed', async () => {
    const { dispatch } = await openAlertsStore({ alerts: 'throw' });

    expect(await dispatch(sendTestAlert())).toBe(false);
  });
});
