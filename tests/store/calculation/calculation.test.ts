import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';
import {
  calculationOptionsChanged,
  calculationOptionsReset,
  officialTimesOfferClosed,
  selectCalculationOptions,
  selectIsOfferPending,
} from '@/store/calculation/calculation-slice';
import { chooseCity } from '@/store/location/location-thunks';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';
import { settingsChanged } from '@/store/settings/settings-slice';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';
import { getLocalTime } from '@/tests/support/prayer-fixtures';

async function restartStore({ storedTexts }) {
  await advanceTimers();
  return (await openTestStore({ storedTexts })).store;
}

describe('the prayer day calculator', () => {
  test('is null without a location', async () => {
    const { store } = await openTestStore({ settings: null });

    expect(selectPrayerDayCalculator(store.getState())).toBeNull();
  });

  test('follows the location', async () => {
    const { store } = await openTestStore();

    store.dispatch(chooseCity('riyadh'));

    expect(getLocalTime(selectPrayerDayCalculator(store.getState())('2027-01-15'), 'maghrib')).toBe('17:26');
  });

  test('follows the options', async () => {
    const { store } = await openTestStore();

    store.dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer: { isha: 5 } }));

    expect(getLocalTime(selectPrayerDayCalculator(store.getState())('2027-02-20'), 'isha')).toBe('20:26');
  });

  test('keeps its identity when an unrelated setting changes', async () => {
    const { store } = await openTestStore();
    const getPrayerDay = selectPrayerDayCalculator(store.getState());

    store.dispatch(settingsChanged({ lang: 'ar' }));

    expect(selectPrayerDayCalculator(store.getState())).toBe(getPrayerDay);
  });
});

describe('stored options', () => {
  test('survive a restart', async () => {
    const context = await openTestStore();
    const options = {
      method: 'karachi',
      asrShadowFactor: 2,
      minuteOffsetsByPrayer: { fajr: -30 },
      hijriOffsetDays: -1,
    };
    context.store.dispatch(calculationOptionsChanged(options));

    const store = await restartStore(context);

    expect(selectCalculationOptions(store.getState())).toEqual(options);
  });

  test.each([
    { method: 'tehran' },
    { minuteOffsetsByPrayer: { isha: 31 } },
    { minuteOffsetsByPrayer: { sunrise: 1 } },
    { hijriOffsetDays: 0.5 },
  ])('with the invalid value %j fall back to the defaults', async (invalidOptions) => {
    const options = { ...DEFAULT_CALCULATION_OPTIONS, ...invalidOptions };

    const { store } = await openTestStore({ records: { calculation: { options, isOfferPending: false } } });

    expect(selectCalculationOptions(store.getState())).toEqual(DEFAULT_CALCULATION_OPTIONS);
  });
});

describe('the offer of the official times', () => {
  async function arriveFromJakarta(optionChanges = { method: 'indonesia' }) {
    const context = await openTestStore({ settings: { cityId: 'jakarta' } });
    context.store.dispatch(calculationOptionsChanged(optionChanges));
    context.store.dispatch(chooseCity('jeddah'));
    return context;
  }

  test('is made on arrival with a non-default option', async () => {
    const { store } = await arriveFromJakarta();

    expect(selectIsOfferPending(store.getState())).toBe(true);
  });

  test('is made when GPS reports the arrival at launch', async () => {
    const { store } = await openTestStore({
      location: '21.68,39.16',
      settings: { locationMode: 'gps', cityId: 'jakarta', lat: -6.2, lng: 106.8, tz: 'Asia/Jakarta' },
      records: {
        calculation: {
          options: { ...DEFAULT_CALCULATION_OPTIONS, hijriOffsetDays: 1 },
          isOfferPending: false,
        },
      },
    });

    expect(selectIsOfferPending(store.getState())).toBe(true);
  });

  test('is not made on arrival with the default options', async () => {
    const { store } = await arriveFromJakarta({});

    expect(selectIsOfferPending(store.getState())).toBe(false);
  });

  test('is not made to someone who changes an option inside Saudi Arabia', async () => {
    const { store } = await openTestStore();

    store.dispatch(calculationOptionsChanged({ asrShadowFactor: 2 }));

    expect(selectIsOfferPending(store.getState())).toBe(false);
  });

  test('survives a restart while unanswered', async () => {
    const store = await restartStore(await arriveFromJakarta());

    expect(selectIsOfferPending(store.getState())).toBe(true);
  });

  test('once declined, is not repeated after a restart or in another Saudi city', async () => {
    const context = await arriveFromJakarta();
    context.store.dispatch(officialTimesOfferClosed());

    const store = await restartStore(context);
    store.dispatch(chooseCity('madinah'));

    expect(selectIsOfferPending(store.getState())).toBe(false);
  });

  test('is made again on the next arrival', async () => {
    const { store } = await arriveFromJakarta();
    store.dispatch(officialTimesOfferClosed());

    store.dispatch(chooseCity('jakarta'));
    store.dispatch(chooseCity('jeddah'));

    expect(selectIsOfferPending(store.getState())).toBe(true);
  });

  test('is withdrawn on departure', async () => {
    const { store } = await arriveFromJakarta();

    store.dispatch(chooseCity('london'));

    expect(selectIsOfferPending(store.getState())).toBe(false);
  });

  test('is closed by restoring the defaults', async () => {
    const { store } = await arriveFromJakarta();

    store.dispatch(calculationOptionsReset());

    expect(store.getState().calculation).toEqual({
      options: DEFAULT_CALCULATION_OPTIONS,
      isOfferPending: false,
    });
  });
});
