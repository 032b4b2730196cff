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
import { rescheduleAlerts } from '@/store/alerts/reschedule-alerts';
import { calculationOptionsChanged } from '@/store/calculation/calculation-slice';
import { chooseCity, switchToGps } from '@/store/location/location-thunks';
import { refreshInBackground } from '@/store/refresh-in-background';
import { settingsChanged } from '@/store/settings/settings-slice';
import { clearAllData } from '@/store/storage/clear-all-data';
import { countRound } from '@/store/umrah/counter-thunks';
import { advanceTimers, createTestStore, openTestStore } from '@/tests/support/create-test-store';
import { MAKKAH_SETTINGS, readStoredValue, RIYADH_SETTINGS } from '@/tests/support/stored-records';

const MAGHRIB_ID = 'adhan-2027-01-15-maghrib';
const MAKKAH_MAGHRIB = new Date('2027-01-15T18:00+03:00');
const ALL_REMINDERS = { preReminderMin: 10, adhkarReminders: true };
const NO_LOCATION = { cityId: null, lat: null, lng: null, tz: null };

async function openApp(options) {
  const context = await openTestStore({ alerts: 'granted', ...options });
  const { store, services, storedTexts } = context;
  const scheduler = services.alertScheduler;

  return {
    ...context,
    scheduler,
    async dispatch(action) {
      const result = await store.dispatch(action);
      await advanceTimers();
      return result;
    },
    async returnToForeground(isoInstant) {
      if (isoInstant) services.clock.setTime(isoInstant);
      services.appState.setInForeground(false);
      services.appState.setInForeground(true);
      await advanceTimers();
    },
    /** The system's scheduler and clock outlive the process. */
    restart: () =>
      openApp({ storedTexts, wrapServices: () => ({ alertScheduler: scheduler, clock: services.clock }) }),
  };
}

const findAlerts = (alerts, idPrefix) => alerts.filter(({ id }) => id.startsWith(idPrefix));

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
    const { scheduler, storedTexts } = await openApp();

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
    const { scheduler, dispatch } = await openApp({ settings: RIYADH_SETTINGS, location: '21.4225,39.8262' });
    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(new Date('2027-01-15T17:26+03:00'));

    await dispatch(switchToGps());

    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(MAKKAH_MAGHRIB);
    expect(scheduler.scheduledAlerts.filter(({ body }) => body.includes('Riyadh'))).toEqual([]);
  });

  test('a change of calculation options moves the alerts', async () => {
    const { scheduler, dispatch } = await openApp({ now: '2027-02-20T19:00+03:00' });
    const minuteOffsetsByPrayer = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 5 };

    await dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer }));

    expect(scheduler.scheduledAlerts[0].fireAt).toEqual(new Date('2027-02-20T20:26+03:00'));
  });

  test('a change of language translates the alerts and the channel names', async () => {
    const { scheduler, dispatch } = await openApp();

    await dispatch(settingsChanged({ lang: 'ar' }));

    expect(scheduler.scheduledAlerts[0].title).toBe('حان وقت صلاة المغرب');
    expect(scheduler.channelNames.adhan).toBe('الأذان');
  });

  test('a prayer that is switched off stays off after a restart', async () => {
    const { dispatch, restart } = await openApp();

    await dispatch(switchAdhanAlerts(['maghrib'], false));
    const { scheduler } = await restart();

    expect(scheduler.scheduledAlerts[0].id).toBe('adhan-2027-01-15-isha');
  });

  test('a counter tap and an unrelated setting do not reschedule', async () => {
    const { scheduler, dispatch } = await openApp();
    const readPermission = jest.spyOn(scheduler, 'permission');

    await dispatch(countRound('voluntary-tawaf'));
    await dispatch(settingsChanged({ fontScale: 3, theme: 'light' }));

    expect(readPermission).not.toHaveBeenCalled();
  });

  test('Clear all data cancels every alert and leaves no record', async () => {
    const { scheduler, storedTexts, dispatch } = await openApp({ settings: ALL_REMINDERS });
    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    await dispatch(clearAllData());

    expect(scheduler.scheduledAlerts).toEqual([]);
    expect([...storedTexts.keys()].filter((key) => key.startsWith('alerts/'))).toEqual([]);
  });
});

describe('permission', () => {
  test('opening the app does not ask for it', async () => {
    const { scheduler } = await openApp({ alerts: 'undetermined' });

    expect(scheduler.currentPermission).toBe('undetermined');
    expect(scheduler.scheduledAlerts).toEqual([]);
  });

  test('granting it from one toggle switches all five adhans on', async () => {
    const { store, scheduler, dispatch } = await openApp({ alerts: 'undetermined' });

    await dispatch(switchAdhanAlerts(['fajr'], true));

    expect(selectActiveAdhanPrayers(store.getState())).toEqual(PRAYER_NAMES);
    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(37);
  });

  test('refusing it leaves the reminder setting as it was', async () => {
    const { store, scheduler, dispatch } = await openApp({ alerts: 'undetermined' });
    scheduler.promptResult = 'denied';

    await dispatch(changeReminderSettings({ adhkarReminders: true }));

    expect(store.getState().settings.adhkarReminders).toBe(false);
    expect(selectAlertStatus(store.getState())).toBe('denied');
  });

  test('a grant in the system settings is noticed on return', async () => {
    const { scheduler, returnToForeground } = await openApp({ alerts: 'denied' });

    scheduler.currentPermission = 'granted';
    await returnToForeground();

    expect(scheduler.scheduledAlerts[0].id).toBe(MAGHRIB_ID);
  });
});

describe('faults', () => {
  test('when scheduling throws, the toggles stay on and the next open schedules everything', async () => {
    const { store, scheduler, returnToForeground } = await openApp({ alerts: 'throw' });
    expect(selectActiveAdhanPrayers(store.getState())).toEqual(PRAYER_NAMES);

    scheduler.shouldThrow = false;
    await returnToForeground();

    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(37);
  });

  test('when scheduling throws, the alerts that are still right remain', async () => {
    const { scheduler, returnToForeground } = await openApp();
    const expectedAlerts = scheduler.scheduledAlerts;

    scheduler.shouldThrow = true;
    await returnToForeground();

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test("when scheduling throws after a move, the previous city's early adhans are still cancelled", async () => {
    const { scheduler, dispatch } = await openApp({ settings: RIYADH_SETTINGS });

    scheduler.shouldThrow = true;
    await dispatch(chooseCity('makkah'));

    expect(scheduler.scheduledAlerts).toEqual([]);
  });

  test('one failing alert does not stop the others, and the status reports it', async () => {
    const { store, scheduler, dispatch } = await openApp({ settings: RIYADH_SETTINGS });
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));

    await dispatch(chooseCity('makkah'));

    expect(findAlerts(scheduler.scheduledAlerts, 'adhan')).toHaveLength(36);
    expect(selectAlertStatus(store.getState())).toBe('incomplete');
  });

  test.each([1, 30, 70, 120])('a kill %i ms into a run is repaired at the next launch', async (elapsedMs) => {
    const expectedAlerts = (await openApp()).scheduler.scheduledAlerts;
    const { store, scheduler, restart } = await openApp({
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
    const expectedAlerts = (await openApp({ settings: { lang: 'ar' } })).scheduler.scheduledAlerts;
    const { store, scheduler } = await openApp();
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
    const { store, scheduler } = await openApp();
    const readPermission = jest.spyOn(scheduler, 'permission');

    await Promise.all([1, 2, 3].map(() => store.dispatch(rescheduleAlerts())));

    expect(readPermission).toHaveBeenCalledTimes(1);
  });
});

describe('around the adhan', () => {
  test('an adhan that is about to fire is neither cancelled nor replaced', async () => {
    const { scheduler, returnToForeground } = await openApp();
    const [maghribAlert] = scheduler.scheduledAlerts;

    await returnToForeground('2027-01-15T17:59:59.900+03:00');

    expect(scheduler.scheduledAlerts[0]).toBe(maghribAlert);
  });

  test('an adhan that the system is slow to deliver is not cancelled', async () => {
    const { scheduler, returnToForeground } = await openApp();
    const pendingAlerts = await scheduler.getPendingAlerts();
    jest.spyOn(scheduler, 'getPendingAlerts').mockResolvedValue(pendingAlerts);
    const cancel = jest.spyOn(scheduler, 'cancel');

    await returnToForeground('2027-01-15T18:00:20+03:00');

    expect(cancel).not.toHaveBeenCalled();
  });

  test('opening the app at the adhan from a town further west does not repeat it', async () => {
    const { services, restart } = await openApp();
    services.clock.setTime('2027-01-15T18:00:20+03:00');
    const { scheduler, dispatch } = await restart();

    await dispatch(chooseCity('jeddah'));
    services.clock.setTime('2027-01-15T18:30+03:00');

    expect(findAlerts(scheduler.deliveredAlerts, MAGHRIB_ID)).toHaveLength(1);
  });

  test("Oslo's Isha after midnight survives rescheduling at 00:05", async () => {
    const settings = { cityId: 'oslo' };
    const { scheduler, returnToForeground } = await openApp({ settings, now: '2027-06-21T21:00Z' });

    await returnToForeground('2027-06-22T00:05+02:00');

    expect(scheduler.scheduledAlerts[0].id).toBe('adhan-2027-06-21-isha');
  });
});

describe('one-off alerts', () => {
  test('the flight reminder survives a restart and a move, within the 64', async () => {
    const firstLaunch = await openApp({ settings: ALL_REMINDERS });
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
    const { scheduler, dispatch } = await openApp({ alerts: 'undetermined', settings: NO_LOCATION });

    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    expect(scheduler.scheduledAlerts.map(({ channel }) => channel)).toEqual(['flight', 'flight']);
  });

  test('cancelling the flight reminder leaves the prayer alerts as they were', async () => {
    const { scheduler, dispatch } = await openApp({ settings: ALL_REMINDERS });
    const expectedAlerts = scheduler.scheduledAlerts;
    await dispatch(startFlightReminder(5 * MS_PER_HOUR));

    await dispatch(flightLandingChanged(null));

    expect(scheduler.scheduledAlerts).toEqual(expectedAlerts);
  });

  test('the test alert arrives after 10 seconds, even if the app reschedules meanwhile', async () => {
    const { scheduler, dispatch, returnToForeground } = await openApp();

    expect(await dispatch(sendTestAlert())).toBe(true);
    await returnToForeground();
    await advanceTimers(10_000);

    expect(scheduler.deliveredAlerts.map(({ title }) => title)).toEqual(['Test alert']);
  });

  test('a test alert that could not be scheduled is reported as failed', async () => {
    const { dispatch } = await openApp({ alerts: 'throw' });

    expect(await dispatch(sendTestAlert())).toBe(false);
  });
});
