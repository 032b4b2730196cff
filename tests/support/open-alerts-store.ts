import { advanceTimers, openTestStore } from './create-test-store';

export const MAKKAH_MAGHRIB = new Date('2027-01-15T18:00+03:00');
export const NO_LOCATION = { cityId: null, lat: null, lng: null, tz: null };

export async function openAlertsStore(options) {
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
      openAlertsStore({
        storedTexts,
        wrapServices: () => ({ alertScheduler: scheduler, clock: services.clock }),
      }),
  };
}

export const findAlerts = (alerts, idPrefix) => alerts.filter(({ id }) => id.startsWith(idPrefix));
