import { act, fireEvent, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/lib/time/units';
import { advanceTime, pressButton, pressByRole, renderApp } from '@/tests/support/render-app';

describe('acceptance check 11: with the notification permission denied', () => {
  test('the five adhan toggles are disabled', async () => {
    await renderApp({ path: '/prayer-times', alerts: 'denied' });

    expect(
      screen.getAllByRole('switch', { name: /adhan alert/, disabled: true, checked: false }),
    ).toHaveLength(5);
  });

  test('the alert controls in Settings are disabled too', async () => {
    await renderApp({ path: '/settings', alerts: 'denied' });

    expect(screen.getAllByRole('switch', { name: /^(Adhan|Adhkar)/, disabled: true })).toHaveLength(2);
    expect(screen.getByRole('radio', { name: '10 minutes' })).toBeDisabled();
  });

  test('a link opens the system settings', async () => {
    const { services } = await renderApp({ path: '/prayer-times', alerts: 'denied' });

    await pressButton('Open phone settings');

    expect(services.systemSettings.openCount).toBe(1);
  });
});

test('the first toggle asks for the permission, and all five then show as on', async () => {
  await renderApp({ path: '/prayer-times' });

  await pressByRole('switch', 'Fajr adhan alert');

  expect(screen.getAllByRole('switch', { name: /adhan alert/, checked: true })).toHaveLength(5);
});

test('a reminder chosen in Settings is scheduled', async () => {
  const { services } = await renderApp({ path: '/settings', alerts: 'granted' });

  await pressByRole('radio', '10 minutes');

  expect(services.alertScheduler.scheduledAlerts[0].title).toBe('Maghrib is in 10 minutes');
});

test('the offer on Home stays dismissed after a restart', async () => {
  const { restart } = await renderApp({ path: '/home' });

  await pressButton('Not now');
  await restart();

  expect(screen.queryByText('Get an alert at every adhan')).toBeNull();
});

test('the status screen names the next alert and the last scheduled adhan', async () => {
  await renderApp({ path: '/alerts', alerts: 'granted' });

  expect(screen.getByText('Adhan Friday 15 January 2027, 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Friday 22 January 2027, 7:34 PM')).toBeOnTheScreen();
});

describe('the flight reminder', () => {
  async function startReminder(hoursText, minutesText) {
    fireEvent.changeText(screen.getByLabelText('Hours'), hoursText);
    fireEvent.changeText(screen.getByLabelText('Minutes'), minutesText);
    await pressButton('Remind me');
  }

  test('with 90 minutes left, typed in Arabic digits, it says to change now and alerts in 30', async () => {
    await renderApp({ path: '/miqat' });

    await startReminder('١', '٣٠');

    expect(screen.getByText(/^Dress for Ihram now/)).toBeOnTheScreen();
    expect(screen.getByText('Alert in 30 minutes')).toBeOnTheScreen();
  });

  test('invalid minutes name the allowed range and keep what was typed', async () => {
    await renderApp({ path: '/miqat' });

    await startReminder('2', '75');

    expect(screen.getByText('Enter the minutes as a whole number from 0 to 59.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2');
  });

  test('a tap on its alert opens the Miqat screen with the advice', async () => {
    const landingAtMs = Date.parse('2027-01-15T15:19Z');
    const { services } = await renderApp({
      path: '/alerts',
      alerts: 'granted',
      records: { 'alerts/flight-landing': landingAtMs },
    });
    await advanceTime(MS_PER_MINUTE);

    act(() => services.alertScheduler.tapAlert(services.alertScheduler.deliveredAlerts[0]));
    await advanceTime();

    expect(screen.getByText(/^Dress for Ihram now/)).toBeOnTheScreen();
  });
});
