import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { settingsChanged } from '@/store/settings/settings-slice';
import { createAdhkarRecords } from '@/tests/support/create-adhkar-records';
import { advanceTime, pressByLabel, renderApp, setInForeground } from '@/tests/support/render-app';

test('acceptance check 8: 30 minutes after Fajr, the Adhkar screen opens on Morning and highlights it', async () => {
  await renderApp({ path: '/adhkar', now: '2027-01-15T06:11+03:00' });

  expect(screen.getByRole('tab', { name: 'Morning, now' })).toBeSelected();
  expect(screen.getByLabelText('Evening')).not.toBeSelected();
});

test('outside the windows no tab is highlighted, and the adhkar can be counted', async () => {
  await renderApp({ path: '/adhkar', now: '2027-01-15T23:00+03:00' });

  await pressByLabel('Count dhikr 2, 0 of 3');

  expect(screen.queryByText('Now')).toBeNull();
  expect(screen.getByLabelText('Count dhikr 2, 1 of 3')).toBeOnTheScreen();
});

test('resumed days later, the screen is on the current window with no old progress', async () => {
  const { services } = await renderApp({ path: '/adhkar', records: createAdhkarRecords('morning', 5) });

  await setInForeground(services, false);
  services.clock.setTime('2027-01-18T06:30+03:00');
  await setInForeground(services, true);

  expect(screen.getByLabelText('Morning, now')).toBeSelected();
  expect(screen.getByText('0 of 25 done')).toBeOnTheScreen();
});

test('a window that opens during reading is highlighted without switching tabs', async () => {
  await renderApp({ path: '/adhkar', now: '2027-01-15T15:37+03:00' });

  await advanceTime(2 * 60_000);

  expect(screen.getByLabelText('Evening, now')).not.toBeSelected();
});

test('switching to Arabic, which reverses the pages, keeps the selected tab', async () => {
  const { store } = await renderApp({ path: '/adhkar' });
  await pressByLabel('Morning');

  act(() => store.dispatch(settingsChanged({ lang: 'ar' })));
  await advanceTime();

  expect(screen.getByLabelText('الصباح')).toBeSelected();
});

test('a tap re-renders no other card', async () => {
  await renderApp({ path: '/adhkar' });
  const otherCounterProps = screen.getByLabelText('Count dhikr 2, 0 of 3').props;

  await pressByLabel('Count dhikr 1, 0 of 1');

  expect(screen.getByText('1 of 23 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Count dhikr 2, 0 of 3').props).toBe(otherCounterProps);
});

test('undo after the last repetition reopens the item and cancels the advance', async () => {
  await renderApp({ path: '/adhkar' });
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();

  await pressByLabel('Count dhikr 1, 0 of 1');
  await pressByLabel('Undo a count of dhikr 1');
  await advanceTime(1000);

  expect(screen.getByText('0 of 23 done')).toBeOnTheScreen();
  expect(scrollTo).not.toHaveBeenCalled();
});

test('before Fajr, the morning list says when the count of the new day starts', async () => {
  await renderApp({ path: '/adhkar/morning', now: '2027-01-16T05:00+03:00' });

  expect(screen.getByText(/^Today’s count starts at Fajr, 5:41/)).toBeOnTheScreen();
});

test('in Oslo at 00:05, before Isha, Evening is current and keeps the progress of the 21st', async () => {
  await renderApp({
    path: '/adhkar',
    now: '2027-06-22T00:05+02:00',
    settings: { cityId: 'oslo' },
    records: createAdhkarRecords('evening', 5, '2027-06-21'),
  });

  expect(screen.getByRole('tab', { name: 'Evening, now' })).toBeSelected();
  expect(screen.getByText('5 of 23 done')).toBeOnTheScreen();
});
