import { selectActiveLocation } from '@/store/location/location-selectors';
import { selectIsLocating, selectLatestFix, selectPositionFailure } from '@/store/location/location-slice';
import { chooseCity, refreshLocation, switchToGps } from '@/store/location/location-thunks';
import { selectSettings, settingsChanged } from '@/store/settings/settings-slice';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';
import { FIX_IN_JAKARTA, KAABA, KAABA_PARAMETER } from '@/tests/support/location-fixtures';
import { RIYADH_SETTINGS } from '@/tests/support/stored-records';

const DESERT_PARAMETER = '21,50';
const TIMEOUT_MS = 10_000;

function getLocation(store) {
  return selectActiveLocation(store.getState());
}

async function reopenApp(services) {
  services.appState.setInForeground(false);
  services.appState.setInForeground(true);
  await advanceTimers();
}

describe('in city mode', () => {
  test('a chosen city survives a restart', async () => {
    const { store, storedTexts } = await openTestStore({ settings: null });

    store.dispatch(chooseCity('london'));
    await advanceTimers();
    const { store: restartedStore } = await openTestStore({ storedTexts });

    expect(getLocation(restartedStore)).toMatchObject({ city: { id: 'london' }, tz: 'Europe/London' });
  });

  test('opening the app and refreshing read no position', async () => {
    const { store, services } = await openTestStore();

    await store.dispatch(refreshLocation());

    expect(services.location.positionRequestCount).toBe(0);
  });

  test('a stored city that is no longer bundled keeps its coordinates', async () => {
    const { store } = await openTestStore({ settings: { ...RIYADH_SETTINGS, cityId: 'removed-city' } });

    expect(getLocation(store)).toMatchObject({ lat: 24.67, lng: 46.69, city: null });
  });

  test('switching to GPS asks for permission and uses the fix', async () => {
    const { store, services } = await openTestStore({ settings: RIYADH_SETTINGS, location: KAABA_PARAMETER });

    await store.dispatch(switchToGps());

    expect(services.location.permissionRequestCount).toBe(1);
    expect(getLocation(store)).toMatchObject({ ...KAABA, city: { id: 'makkah' }, source: 'gps' });
  });

  test('a refused switch to GPS keeps the city and reports the cause', async () => {
    const { store } = await openTestStore({ location: 'denied' });
    const cityLocation = getLocation(store);

    expect(await store.dispatch(switchToGps())).toBe('failure');

    expect(getLocation(store)).toBe(cityLocation);
    expect(selectPositionFailure(store.getState())).toBe('denied');
  });

  test('a failed switch to GPS is announced to screen readers', async () => {
    const { store, services } = await openTestStore({ location: 'disabled' });

    await store.dispatch(switchToGps());

    expect(services.screenReader.announcements).toEqual(['Location is turned off on this phone']);
  });

  test('a permission prompt that rejects ends the request', async () => {
    const { store, services } = await openTestStore({ location: 'permission-required' });
    services.location.requestPermission = () => Promise.reject(new Error('No current activity'));

    expect(await store.dispatch(switchToGps())).toBe('failure');
  });

  test('the location keeps its identity when another setting changes', async () => {
    const { store } = await openTestStore();
    const location = getLocation(store);

    store.dispatch(settingsChanged({ lang: 'ar' }));

    expect(getLocation(store)).toBe(location);
  });
});

describe('in GPS mode', () => {
  test('opening the app takes a fix without prompting', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: KAABA_PARAMETER });

    expect(getLocation(store)).toMatchObject({ ...KAABA, tz: 'Asia/Riyadh' });
    expect(services.location.permissionRequestCount).toBe(0);
  });

  test('returning to the foreground takes a fix', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: '-6.3,106.9' });

    services.location.setParameter(KAABA_PARAMETER);
    await reopenApp(services);

    expect(getLocation(store).city.id).toBe('makkah');
  });

  test('a fix within 5 km leaves the settings untouched', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: KAABA_PARAMETER });
    const settings = selectSettings(store.getState());

    services.location.setParameter('21.44,39.85');
    await store.dispatch(refreshLocation());

    expect(selectSettings(store.getState())).toBe(settings);
  });

  test('a fix within 5 km is still available as the latest fix', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: KAABA_PARAMETER });

    services.location.setParameter('21.44,39.85');
    await store.dispatch(refreshLocation());

    expect(selectLatestFix(store.getState()).coordinates).toEqual({ lat: 21.44, lng: 39.85 });
  });

  test('a failed read discards the latest fix', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: KAABA_PARAMETER });

    services.location.setParameter('disabled');
    await store.dispatch(refreshLocation());

    expect(selectLatestFix(store.getState())).toBeNull();
  });

  test('the stored fix is used while the read is pending', async () => {
    const { store } = await openTestStore({ settings: FIX_IN_JAKARTA, location: 'timeout' });

    await advanceTimers(TIMEOUT_MS - 1);

    expect(getLocation(store)).toMatchObject({ lat: -6.3, source: 'gps' });
  });

  test.each(['denied', 'permission-required', 'disabled', 'timeout'])(
    'the saved city is the fallback after %s',
    async (location) => {
      const { store } = await openTestStore({ settings: FIX_IN_JAKARTA, location });

      await advanceTimers(TIMEOUT_MS);

      expect(getLocation(store)).toMatchObject({
        lat: -6.2146,
        city: { id: 'jakarta' },
        source: 'fallback-city',
      });
    },
  );

  test.each([
    ['in Makkah falls back to Makkah', KAABA_PARAMETER, { city: { id: 'makkah' }, source: 'fallback-city' }],
    ['far from any city keeps the last fix', DESERT_PARAMETER, { lat: 21, city: null, source: 'last-fix' }],
  ])('a timeout %s, never the city before it', async (_description, location, expectedLocation) => {
    const { storedTexts } = await openTestStore({ settings: FIX_IN_JAKARTA, location });

    const { store } = await openTestStore({ storedTexts, location: 'timeout' });
    await advanceTimers(TIMEOUT_MS);

    expect(getLocation(store)).toMatchObject(expectedLocation);
  });

  test('a permission granted in the system settings ends the fallback on return', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: 'denied' });

    services.location.setParameter('-6.3,106.9');
    await reopenApp(services);

    expect(getLocation(store)).toMatchObject({ lat: -6.3, source: 'gps' });
  });

  test('a timeout while the app is in the background starts no fallback', async () => {
    const { store, services } = await openTestStore({ settings: FIX_IN_JAKARTA, location: 'timeout' });

    services.appState.setInForeground(false);
    await advanceTimers(TIMEOUT_MS);

    expect(getLocation(store).source).toBe('gps');
    expect(selectIsLocating(store.getState())).toBe(false);
  });
});
