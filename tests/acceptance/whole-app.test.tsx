import { act, screen } from '@testing-library/react-native';

import { calculationOptionsChanged } from '@/store/calculation/calculation-slice';
import { switchToGps } from '@/store/location/location-thunks';
import { advanceTime, pressByRole, renderApp } from '@/tests/support/render-app';
import { RIYADH_SETTINGS } from '@/tests/support/stored-records';

function getNextAlertInstant({ alertScheduler }) {
  return alertScheduler.scheduledAlerts[0].fireAt;
}

function getWidgetInstant({ widgetPublisher }, prayer) {
  return new Date(widgetPublisher.publishedPrayerDays.find(({ date }) => date === '2027-01-15')[prayer]);
}

describe('acceptance check 7: offline use', () => {
  const originalFetch = globalThis.fetch;

  afterEach(() => {
    globalThis.fetch = originalFetch;
  });

  test.each([
    ['/prayer-times', /6:00/],
    ['/adhkar', /0 of 23/],
    ['/umrah', /Tahallul/],
    ['/tasbih', /of 33/],
  ])('%s shows its content and makes no request', async (path, expectedText) => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));

    await renderApp({ path });

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
    expect(globalThis.fetch).not.toHaveBeenCalled();
  });
});

describe('one change reaches every reader of the prayer times', () => {
  test('an Asr offset of +30 minutes moves Asr on Home, in the alerts, the adhkar window and the widget', async () => {
    const { store, services } = await renderApp({ now: '2027-01-15T15:50+03:00', alerts: 'granted' });
    const adjustedAsr = new Date('2027-01-15T16:08+03:00');
    expect(screen.getByText(/^Now ·/)).toBeOnTheScreen();

    act(() => void store.dispatch(calculationOptionsChanged({ minuteOffsetsByPrayer: { asr: 30 } })));
    await advanceTime();

    expect(screen.getByTestId('prayer-time-asr')).toHaveTextContent(/4:08/);
    expect(screen.queryByText(/^Now ·/)).toBeNull();
    expect(getNextAlertInstant(services)).toEqual(adjustedAsr);
    expect(getWidgetInstant(services, 'asr')).toEqual(adjustedAsr);
  });

  test('a switch from Riyadh to GPS in Makkah moves Maghrib on Home, in the alerts and in the widget', async () => {
    const { store, services } = await renderApp({
      settings: RIYADH_SETTINGS,
      alerts: 'granted',
      location: '21.4267,39.8317',
    });
    const makkahMaghrib = new Date('2027-01-15T18:00+03:00');
    expect(screen.getByTestId('prayer-time-maghrib')).toHaveTextContent(/5:26/);

    await act(() => store.dispatch(switchToGps()));
    await advanceTime();

    expect(screen.getByTestId('prayer-time-maghrib')).toHaveTextContent(/6:00/);
    expect(getNextAlertInstant(services)).toEqual(makkahMaghrib);
    expect(getWidgetInstant(services, 'maghrib')).toEqual(makkahMaghrib);
  });
});

test('a tab that was hidden for two days shows the current date when it returns', async () => {
  const { services } = await renderApp();
  await pressByRole('tab', 'Umrah');
  services.clock.setTime('2027-01-17T09:00+03:00');

  await pressByRole('tab', 'Home');

  expect(screen.getByText('Sunday 17 January 2027')).toBeOnTheScreen();
});
