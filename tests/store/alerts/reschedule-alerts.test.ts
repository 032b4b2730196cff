import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { MS_PER_HOUR } from '@/lib/time/units';
import { selectActiveAdhanPrayers, selectAlertStatus } from '@/store/alerts/alert-selectors';
import { startFlightReminder, switchAdhanAlerts } from '@/store/alerts/alert-thunks';
import { rescheduleAlerts } from '@/store/alerts/reschedule-alerts';
import { calculationOptionsChanged } from '@/store/calculation/calculation-slice';
import { chooseCity, switchToGps } from '@/store/location/location-thunks';
import { refreshInBackground } from '@/store/refresh-in-background';
import { settingsChanged } from '@/store/settings/settings-slice';
import { clearAllData } from '@/store/storage/clear-all-data';
import { countRound } from '@/store/umrah/counter-thunks';
import { ALL_REMINDERS, MAGHRIB_ID } from '@/tests/support/create-alert-plan';
import { advanceTimers, createTestStore } from '@/tests/support/create-test-store';
import { MAKKAH_SETTINGS, readStoredValue, RIYADH_SETTINGS } from '@/tests/support/stored-records';
import { findAlerts, MAKKAH_MAGHRIB, openAlertsStore } from '@/tests/support/open-alerts-store';

/** Delays each scheduler call by 1 ms, so that other actions can happen during a run. */
function delayCalls(scheduler) {
  for (const methodName of ['schedule', 'cancel', 'cancelAll', 'getPendingAlerts']) {
    const method = scheduler[methodName];
    scheduler[methodName] = (...parameters) =>
      new Promise((resolve) => setTimeout(resolve, 1)).then(() => method(...parameters));
  }
}

describe('triggers', () => {
  test('opening the app schedules the coming adhans and stores their ids', async () => {
    const { scheduler, storedTexts } = await openAlertsStore();

    expect(scheduler.scheduledAlerts[0]).toMatchObject({ id: MAGHRIB_ID, fireAt: MAKKAH_MAGHRIB });
    expect(readStoredValue(storedTexts, 'alerts/scheduled').map(({ id }) => id)).toEqual(
      scheduler.scheduledAlerts.map(({ id }) => id),
    );
  });

  test('a background refresh schedules them without the app being opened', async () => {
    const { store, services } = createTestStore({ alerts: 'granted' });

    await refreshInBackground(store);

    expect(findAlerts(services.alertScheduler.scheduledAlerts, 'adhan')).toHaveLength(37);
  });

  test('switching from Riyadh to GPS in Makkah moves Maghrib from 17:26 to 18:00 and leaves no Riyadh alert', async () => {
    const { scheduler, dispatch } = await openAlertsStore({
      settings: RIYADH_SETTINGS,
      location: '21.4225,39.8262',
    });
    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(new Date('2027-01-15T17:26+03:00'));

    await dispatch(switchToGps());

    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(MAKKAH_MAGHRIB);
    expect(scheduler.scheduledAlerts.filter(({ body }) => body.includes('Riyadh'))).toEqual([]);
  });

  test('a change of calculation options moves the alerts', async () => {
    const { scheduler, dispatch } = await openAlertsStore({ now: '2027-02-20T19:00+03:00' });
    const minuteOffsetsByPrayer = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 5 };

    await dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer }));

    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(new Date('2027-02-20T20:26+03:00'));
  });

  test('a change of language translates the alerts and the channel names', async () => {
    const { scheduler, dispatch } = await openAlertsStore();

    await dispatch(settingsChanged({ lang: 'ar' }));

    expect(scheduler.scheduledAlerts[0].title).toBe('حان وقت صلاة المغرب');
    expect(scheduler.channelNames.adhan).toBe('الأذان');
  });

  test('a prayer that is switched off stays off after a restart', async () => {
    const { dispatch, restart } = await openAlertsStore();

    await dispatch(switchAdhanAlerts(['maghrib'], false));
    const { scheduler } = await restart();

    expect(scheduler.scheduledAlerts[0].id).toBe('adhan-2027-01-15-isha');
  });

  test('a counter tap and an unrelated setting do not reschedule', async () => {
    const { scheduler, dispatch } = await openAlertsStore();
    const readPermission = jest.spyOn(scheduler, 'permission');

    await dispatch(countRound('voluntary-tawaf'));
    await dispatch(settingsChanged({ fontScale: 3, theme: 'light' }));

    expect(readPermission).not.toHaveBeenCalled();
  });

  test('Clear all data cancels every alert and leaves no record', async () => {
    const { scheduler, storedTexts, dispatch } = await openAlertsStore({ settings: ALL_REMINDERS });
    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    await dispatch(clearAllData());

    expect(scheduler.scheduledAlerts).toEqual([]);
    expect([...storedTexts.keys()].filter((key) => key.startsWith('alerts/'))).toEqual([]);
  });
});

describe('faults', () => {
  test('when scheduling throws, the toggles stay on and the next open schedules everything', async () => {
    const { store, scheduler, returnToForeground } = await openAlertsStore({ alerts: 'throw' });
    expect(selectActiveAdhanPrayers(store.getState())).toEqual(PRAYER_NAMES);

    scheduler.shouldThrow = false;
    await returnToForeground();

    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(37);
  });

  test('when scheduling throws, the alerts that are still right remain', async () => {
    const { scheduler, returnToForeground } = await openAlertsStore();
    const expectedAlerts = scheduler.scheduledAlerts;

    scheduler.shouldThrow = true;
    await returnToForeground();

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test("when scheduling throws after a move, the previous city's early adhans are still cancelled", async () => {
    const { scheduler, dispatch } = await openAlertsStore({ settings: RIYADH_SETTINGS });

    scheduler.shouldThrow = true;
    await dispatch(chooseCity('makkah'));

    expect(scheduler.scheduledAlerts).toEqual([]);
  });

  test('one failing alert does not stop the others, and the status reports it', async () => {
    const { store, scheduler, dispatch } = await openAlertsStore({ settings: RIYADH_SETTINGS });
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));

    await dispatch(chooseCity('makkah'));

    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(36);
    expect(selectAlertStatus(store.getState())).toBe('incomplete');
  });

  test.each([1, 30, 70, 120])('a kill %i ms into a run is repaired at the next launch', async (elapsedMs) => {
    const expectedAlerts = (await openAlertsStore()).scheduler.scheduledAlerts;
    const { store, scheduler, restart } = await openAlertsStore({
      settings: { ...RIYADH_SETTINGS, ...ALL_REMINDERS },
    });
    delayCalls(scheduler);
    store.dispatch(settingsChanged(MAKKAH_SETTINGS));
    await advanceTimers(elapsedMs);
    store.dispatch(settingsChanged({ preReminderMin: 0, adhkarReminders: false }));
    await advanceTimers();
    jest.clearAllTimers();

    await restart();
    await advanceTimers(1000);

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test('changes during a run end in exactly the alerts of the last state', async () => {
    const expectedAlerts = (await openAlertsStore({ settings: { lang: 'ar' } })).scheduler.scheduledAlerts;
    const { store, scheduler } = await openAlertsStore();
    delayCalls(scheduler);

    for (const changes of [
      ALL_REMINDERS,
      RIYADH_SETTINGS,
      { lang: 'ar', preReminderMin: 0 },
      MAKKAH_SETTINGS,
    ]) {
      store.dispatch(settingsChanged(changes));
      await advanceTimers(15);
    }
    store.dispatch(settingsChanged({ adhkarReminders: false }));
    await advanceTimers(1000);

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test('simultaneous calls share one run', async () => {
    const { store, scheduler } = await openAlertsStore();
    const readPermission = jest.spyOn(scheduler, 'permission');

    await Promise.all([1, 2, 3].map(() => store.dispatch(rescheduleAlerts())));

    expect(readPermission).toHaveBeenCalledTimes(1);
  });
});

describe('around the adhan', () => {
  test('an adhan that is about to fire is neither cancelled nor replaced', async () => {
    const { scheduler, returnToForeground } = await openAlertsStore();
    const [maghribAlert] = scheduler.scheduledAlerts;

    await returnToForeground('2027-01-15T17:59:59.900+03:00');

    expect(scheduler.scheduledAlerts[0]).toBe(maghribAlert);
  });

  test('an adhan that the system is slow to deliver is not cancelled', async () => {
    const { scheduler, returnToForeground } = await openAlertsStore();
    const pendingAlerts = await scheduler.getPendingAlerts();
    jest.spyOn(scheduler, 'getPendingAlerts').mockResolvedValue(pendingAlerts);
    const cancel = jest.spyOn(scheduler, 'cancel');

    await returnToForeground('2027-01-15T18:00:20+03:00');

    expect(cancel).not.toHaveBeenCalled();
  });

  test('opening the app at the adhan from a town further west does not repeat it', async () => {
    const { services, restart } = await openAlertsStore();
    services.clock.setTime('2027-01-15T18:00:20+03:00');
    const { scheduler, dispatch } = await restart();

    await dispatch(chooseCity('jeddah'));
    services.clock.setTime('2027-01-15T18:30+03:00');

    expect(findAlerts(scheduler.deliveredAlerts, MAGHRIB_ID)).toHaveLength(1);
  });

  test("Oslo's Isha after midnight survives rescheduling at 00:05", async () => {
    const settings = { cityId: 'oslo' };
    const { scheduler, returnToForeground } = await openAlertsStore({ settings, now: '2027-06-21T21:00Z' });

    await returnToForeground('2027-06-22T00:05+02:00');

    expect(scheduler.scheduledAlerts[0].id).toBe('adhan-2027-06-21-isha');
  });
});
