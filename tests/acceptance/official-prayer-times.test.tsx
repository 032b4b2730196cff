import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';

test('acceptance check 2: in Makkah during Ramadan, Isha is 120 minutes after Maghrib', async () => {
  await renderApp({ path: '/prayer-times', now: '2027-02-20T12:00+03:00' });

  expect(screen.getByTestId('prayer-time-maghrib')).toHaveTextContent('6:21 PM');
  expect(screen.getByTestId('prayer-time-isha')).toHaveTextContent('8:21 PM');
  expect(screen.getByText(/^In Ramadan, .* 120 minutes after Maghrib/)).toBeOnTheScreen();
});

test('acceptance check 3: in Makkah outside Ramadan, Fajr is the published Umm al-Qura time', async () => {
  await renderApp({ path: '/prayer-times', now: '2027-01-15T12:00+03:00' });

  expect(screen.getByTestId('prayer-time-fajr')).toHaveTextContent('5:41 AM');
  expect(screen.getByText('Makkah, Umm al-Qura')).toBeOnTheScreen();
});
