import { act, screen } from '@testing-library/react-native';

import { getWidgetEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import { chooseCity } from '@/store/location/location-thunks';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

test('acceptance check 10: a widget added after a city is set shows the next prayer of Home', async () => {
  const { store, services } = await renderApp({ path: '/home' });
  act(() => store.dispatch(chooseCity('riyadh')));
  await advanceTime();

  const { nextPrayer } = getWidgetEntry(
    services.widgetPublisher.publishedCache,
    services.clock.now(),
    getTranslator('en'),
  );

  expect(nextPrayer).toMatchObject({ label: 'Maghrib', time: '5:26 PM' });
  expect(screen.getByTestId('upcoming-prayer-name')).toHaveTextContent(nextPrayer.label);
  expect(screen.getByText(nextPrayer.time)).toBeOnTheScreen();
});

test("the gallery previews the user's next prayer, and switches when it starts", async () => {
  await renderApp({ path: '/widgets', now: '2027-01-15T17:59:58+03:00' });
  expect(screen.getByRole('img', { name: 'Small. Next prayer: Maghrib, 6:00 PM, Makkah' })).toBeOnTheScreen();

  await advanceTime(2000);

  expect(screen.getByRole('img', { name: 'Small. Next prayer: Isha, 7:30 PM, Makkah' })).toBeOnTheScreen();
});

test('the Android gallery asks the launcher to add a widget', async () => {
  const { services } = await renderApp({ path: '/widgets', widgets: 'android' });

  await pressButton('Add to home screen: Today’s times');

  expect(services.widgetPublisher.pinnedWidgetNames).toEqual(['PrayerDay']);
});

test('the Android gallery points to the manual steps when the launcher has no prompt', async () => {
  const { services } = await renderApp({ path: '/widgets', widgets: 'android' });
  services.widgetPublisher.supportsPinning = false;

  await pressButton('Add to home screen: Next prayer');

  expect(screen.getByText(/^Your phone cannot add it from here/)).toBeOnTheScreen();
});
