import { getWidgetEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import { calculationOptionsChanged } from '@/store/calculation/calculation-slice';
import { switchToGps } from '@/store/location/location-thunks';
import { refreshInBackground } from '@/store/refresh-in-background';
import { settingsChanged } from '@/store/settings/settings-slice';
import { clearAllData } from '@/store/storage/clear-all-data';
import { countRound } from '@/store/umrah/counter-thunks';
import { selectRoundCount } from '@/store/umrah/umrah-selectors';
import { publishWidgets } from '@/store/widgets/publish-widgets';
import { createTestStore, openTestStore } from '@/tests/support/create-test-store';
import { RIYADH_SETTINGS } from '@/tests/support/stored-records';

function getShownPrayer({ widgetPublisher: { publishedCache }, clock }) {
  const { label, time } = getWidgetEntry(
    publishedCache,
    clock.now(),
    getTranslator(publishedCache.language),
  ).nextPrayer;
  return `${label} ${time}`;
}

function reopenApp({ appState }) {
  appState.setInForeground(false);
  appState.setInForeground(true);
}

test('opening the app publishes once', async () => {
  const { services } = await openTestStore();

  expect(services.widgetPublisher.publishCount).toBe(1);
});

test('the first launch publishes an empty cache in Arabic', async () => {
  const { services } = await openTestStore({ settings: null });

  expect(services.widgetPublisher.publishedCache).toMatchObject({ prayerDays: [], language: 'ar' });
});

test('a return to the foreground extends the cache to 30 days ahead', async () => {
  const { services } = await openTestStore();
  services.clock.setTime('2027-04-01T12:00+03:00');

  reopenApp(services);

  expect(services.widgetPublisher.publishedPrayerDays.at(-1).date).toBe('2027-05-01');
});

test('a background refresh publishes without the app being opened', async () => {
  const { store, services } = createTestStore();

  await refreshInBackground(store);

  expect(getShownPrayer(services)).toBe('Maghrib 6:00 PM');
});

test('switching from Riyadh to GPS in Makkah moves Maghrib from 17:26 to 18:00', async () => {
  const { store, services } = await openTestStore({ settings: RIYADH_SETTINGS, location: '21.4225,39.8262' });
  expect(getShownPrayer(services)).toBe('Maghrib 5:26 PM');

  await store.dispatch(switchToGps());

  expect(getShownPrayer(services)).toBe('Maghrib 6:00 PM');
});

test('a calculation option reaches the widget', async () => {
  const { store, services } = await openTestStore({ now: '2027-02-20T19:00+03:00' });
  const { minuteOffsetsByPrayer } = store.getState().calculation.options;

  store.dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer: { ...minuteOffsetsByPrayer, isha: 5 } }));

  expect(getShownPrayer(services)).toBe('Isha 8:26 PM');
});

test('a change of language translates the location name too', async () => {
  const { store, services } = await openTestStore();

  store.dispatch(settingsChanged({ lang: 'ar' }));

  expect(services.widgetPublisher.publishedCache).toMatchObject({
    language: 'ar',
    locationName: 'مكة المكرمة',
  });
});

test('a change of theme reaches the widget', async () => {
  const { store, services } = await openTestStore();

  store.dispatch(settingsChanged({ theme: 'light' }));

  expect(services.widgetPublisher.publishedCache.theme).toBe('light');
});

test("the widget follows the device's 24-hour clock", async () => {
  const { services } = await openTestStore({
    timeSettings: { timeZone: 'Asia/Riyadh', uses24HourClock: true },
  });

  expect(getShownPrayer(services)).toBe('Maghrib 18:00');
});

test('a counter tap publishes nothing', async () => {
  const { store, services } = await openTestStore();

  store.dispatch(countRound('voluntary-tawaf'));

  expect(selectRoundCount(store.getState(), 'voluntary-tawaf')).toBe(1);
  expect(services.widgetPublisher.publishCount).toBe(1);
});

test('a setting that no widget shows publishes nothing', async () => {
  const { store, services } = await openTestStore();

  store.dispatch(settingsChanged({ fontScale: 3 }));

  expect(services.widgetPublisher.publishCount).toBe(1);
});

test('Clear all data empties the cache', async () => {
  const { store, services } = await openTestStore();

  await store.dispatch(clearAllData());

  expect(services.widgetPublisher.publishedCache).toMatchObject({
    prayerDays: [],
    hijriOffsetDays: 0,
    language: 'ar',
  });
});

test('a failed publication is logged and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { store, services } = await openTestStore();
  const error = new Error('The disk is full');
  jest.spyOn(services.widgetPublisher, 'publish').mockRejectedValueOnce(error);

  await store.dispatch(publishWidgets());

  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
