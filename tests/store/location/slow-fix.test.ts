import { selectActiveLocation } from '@/store/location/location-selectors';
import { chooseCity, refreshLocation, switchToGps } from '@/store/location/location-thunks';
import { clearAllData } from '@/store/storage/clear-all-data';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';
import { FIX_IN_JAKARTA, KAABA } from '@/tests/support/location-fixtures';

/** Opens a store whose reads stay pending until `resolveRead(index, coordinates)` is called. */
async function openWithSlowGps(options) {
  const resolvers = [];
  const getPosition = () => new Promise((resolve) => resolvers.push(resolve));
  const context = await openTestStore({
    ...options,
    wrapServices: ({ location }) => ({ location: { ...location, getPosition } }),
  });

  async function resolveRead(index, coordinates) {
    await advanceTimers();
    resolvers[index]({ status: 'success', coordinates, accuracyMeters: 10 });
    await advanceTimers();
  }
  return { ...context, resolveRead };
}

describe('a slow fix', () => {
  test('does not override a city chosen during a refresh', async () => {
    const { store, resolveRead } = await openWithSlowGps({ settings: FIX_IN_JAKARTA });

    store.dispatch(chooseCity('oslo'));
    await resolveRead(0, KAABA);

    expect(selectActiveLocation(store.getState())).toMatchObject({ city: { id: 'oslo' }, source: 'city' });
  });

  test('does not override a city chosen during a switch to GPS', async () => {
    const { store, resolveRead } = await openWithSlowGps();

    const outcome = store.dispatch(switchToGps());
    store.dispatch(chooseCity('oslo'));
    await resolveRead(0, KAABA);

    expect(await outcome).toBe('cancelled');
    expect(selectActiveLocation(store.getState()).city.id).toBe('oslo');
  });

  test('does not override a later fix', async () => {
    const { store, resolveRead } = await openWithSlowGps({ settings: FIX_IN_JAKARTA });

    store.dispatch(refreshLocation());
    await resolveRead(1, KAABA);
    await resolveRead(0, { lat: -6.3, lng: 106.9 });

    expect(selectActiveLocation(store.getState())).toMatchObject(KAABA);
  });

  test('stores nothing after Clear all data', async () => {
    const { store, storedTexts, resolveRead } = await openWithSlowGps({ settings: FIX_IN_JAKARTA });

    await store.dispatch(clearAllData());
    await resolveRead(0, KAABA);

    expect(selectActiveLocation(store.getState())).toBeNull();
    expect(storedTexts.has('settings')).toBe(false);
  });

  test('stores nothing while Clear all data is removing the keys', async () => {
    const { store, services, storedTexts, resolveRead } = await openWithSlowGps({ settings: FIX_IN_JAKARTA });
    const { multiRemove } = services.storage;
    services.storage.multiRemove = async (keys) => {
      await multiRemove(keys);
      await resolveRead(0, KAABA);
    };

    await store.dispatch(clearAllData());
    await advanceTimers();

    expect(storedTexts.has('settings')).toBe(false);
  });
});
