import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { KAABA_PARAMETER } from '@/tests/support/location-fixtures';
import { advanceTime, changeText, pressButton, pressByRole, renderApp } from '@/tests/support/render-app';
import { RIYADH_SETTINGS } from '@/tests/support/stored-records';

function searchCity(query) {
  return changeText(screen.getByRole('searchbox'), query);
}

function getLocationChip(name) {
  return screen.getByLabelText(`${name}. Change location`);
}

test('acceptance check 1: with location denied, onboarding leads to the City Picker, and Riyadh shows five times', async () => {
  await renderApp({ settings: null, location: 'denied' });

  await pressButton('استخدم موقعي');
  await searchCity('الرياض');
  await pressButton('الرياض. منطقة الرياض');

  const expectedTimes = { fajr: '5:17', dhuhr: '12:03', asr: '3:06', maghrib: '5:26', isha: '6:56' };
  for (const [prayer, time] of Object.entries(expectedTimes)) {
    expect(screen.getByTestId(`prayer-time-${prayer}`)).toHaveTextContent(time, { exact: false });
  }
});

test('onboarding in English with location allowed leads to Home at the fix', async () => {
  await renderApp({ settings: null, location: KAABA_PARAMETER });

  await pressByRole('radio', 'English');
  await pressButton('Use my location');

  expect(getLocationChip('Makkah')).toBeOnTheScreen();
});

test('choosing a city returns to the previous screen', async () => {
  await renderApp({ path: '/cities' });

  await searchCity('jedda');
  await pressButton('Jeddah. Makkah Region');

  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  expect(getLocationChip('Jeddah')).toBeOnTheScreen();
});

test('a search without results offers GPS', async () => {
  await renderApp({ path: '/cities' });

  await searchCity('Timbuktu');

  expect(screen.getByText('No city found')).toBeOnTheScreen();
  expect(screen.getByText('Use my location')).toBeOnTheScreen();
});

test('Home labels the saved city as the fallback after a GPS timeout', async () => {
  await renderApp({ settings: { ...RIYADH_SETTINGS, locationMode: 'gps' }, location: 'timeout' });

  await advanceTime(10_000);

  expect(screen.getByText('Using your saved city instead: Riyadh.')).toBeOnTheScreen();
});

test('pull to refresh on Home takes a new fix', async () => {
  const { services } = await renderApp({ settings: { locationMode: 'gps' }, location: KAABA_PARAMETER });

  services.location.setParameter('24.4672,39.6112');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(getLocationChip('Madinah')).toBeOnTheScreen();
});

test('switching from Riyadh to GPS in Makkah moves Maghrib on Home to 6:00', async () => {
  await renderApp({ path: '/cities', settings: RIYADH_SETTINGS, location: KAABA_PARAMETER });

  await pressButton(/^Use my location/);

  expect(screen.getByTestId('prayer-time-maghrib')).toHaveTextContent(/6:00/);
});

test('a device in Jakarta shows the day in Makkah, and says how the clocks differ', async () => {
  const timeSettings = { timeZone: 'Asia/Jakarta', uses24HourClock: true };

  await renderApp({ now: '2027-01-15T18:00:00Z', timeSettings });

  expect(screen.getByText('Friday 15 January 2027')).toBeOnTheScreen();
  expect(screen.getByText(/4 hours behind your phone’s clock/)).toBeOnTheScreen();
});
