import { screen } from '@testing-library/react-native';

import { FIRST_TABLE_DATE } from '@/lib/hijri/hijri-table';
import { DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';
import * as fastingDayModule from '@/lib/prayer-times/find-fasting-day';
import { addDays } from '@/lib/time/civil-date';
import * as durationModule from '@/lib/time/format-duration';
import { advanceTime, pressByLabel, renderApp, setInForeground } from '@/tests/support/render-app';

function createCalculationRecords(optionChanges, isOfferPending = false) {
  return { calculation: { options: { ...DEFAULT_CALCULATION_OPTIONS, ...optionChanges }, isOfferPending } };
}

afterEach(() => jest.restoreAllMocks());

describe('Home', () => {
  test('the countdown ticks without re-rendering the rest of the hero', async () => {
    await renderApp();
    const heroRenderSpy = jest.spyOn(fastingDayModule, 'findFastingDay');

    await advanceTime(5000);

    expect(screen.getByText('1:41:55')).toBeOnTheScreen();
    expect(heroRenderSpy).not.toHaveBeenCalled();
  });

  test('the countdown stops in the background', async () => {
    const { services } = await renderApp();
    await setInForeground(services, false);
    const countdownRenderSpy = jest.spyOn(durationModule, 'formatCountdown');

    await advanceTime(5000);

    expect(countdownRenderSpy).not.toHaveBeenCalled();
  });

  test('the next prayer changes at the prayer time', async () => {
    await renderApp({ now: '2027-01-15T17:59:59+03:00' });

    await advanceTime(1000);

    expect(screen.getByTestId('upcoming-prayer-name')).toHaveTextContent('Isha');
  });

  test('the date changes at midnight while the app is open', async () => {
    await renderApp({ now: '2027-02-07T23:59:59+03:00' });
    expect(screen.getByText('30 Sha‘ban 1448')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('1 Ramadan 1448')).toBeOnTheScreen();
  });

  test('resumed days later in Ramadan, it shows that day with its suhoor and iftar', async () => {
    const { services } = await renderApp();
    await setInForeground(services, false);

    services.clock.setTime('2027-02-20T17:21+03:00');
    await setInForeground(services, true);

    expect(screen.getByText('1:00:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Suhoor ends 5:32 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Iftar 6:21 PM')).toBeOnTheScreen();
  });

  test('adjusted times are labelled', async () => {
    await renderApp({ records: createCalculationRecords({ minuteOffsetsByPrayer: { maghrib: -3 } }) });

    expect(screen.getByText('Umm al-Qura, adjusted times')).toBeOnTheScreen();
  });

  test('accepting the offer restores the official times', async () => {
    await renderApp({ records: createCalculationRecords({ minuteOffsetsByPrayer: { maghrib: 3 } }, true) });

    await pressByLabel('Use official times');

    expect(screen.getByLabelText('Maghrib 6:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText('Use the official times?')).toBeNull();
  });
});

describe('Prayer Times', () => {
  const path = '/prayer-times';

  test('a phone on Jakarta time shows the day of Makkah, with Fajr next', async () => {
    const timeSettings = { timeZone: 'Asia/Jakarta', uses24HourClock: true };
    await renderApp({ path, now: '2027-01-15T18:00Z', timeSettings });

    expect(screen.getByText('15 January 2027')).toBeOnTheScreen();
    expect(screen.getByTestId('prayer-time-maghrib')).toHaveTextContent('18:00');
    expect(screen.getByText('Next prayer, tomorrow')).toBeOnTheScreen();
  });

  test('"Back to today" undoes day navigation', async () => {
    await renderApp({ path });
    await pressByLabel('Next day');
    expect(screen.getByText('16 January 2027')).toBeOnTheScreen();

    await pressByLabel('Back to today');

    expect(screen.getByText('15 January 2027')).toBeOnTheScreen();
  });

  test('a browsed date resets to the new day at midnight', async () => {
    await renderApp({ path, now: '2027-01-15T23:59:59+03:00' });
    await pressByLabel('Previous day');

    await advanceTime(1000);

    expect(screen.getByText('16 January 2027')).toBeOnTheScreen();
  });

  test('day navigation stops at the start of the Hijri table', async () => {
    await renderApp({ path, now: `${addDays(FIRST_TABLE_DATE, 1)}T12:00+03:00` });

    await pressByLabel('Previous day');

    expect(screen.getByLabelText('Previous day')).toBeDisabled();
  });

  test('Tromsø under the midnight sun marks its estimated times', async () => {
    const settings = { cityId: null, lat: 69.65, lng: 18.96, tz: 'Europe/Oslo' };
    await renderApp({ path, now: '2027-06-21T12:00+02:00', settings });

    expect(screen.getAllByText('Estimated')).toHaveLength(4);
  });
});

test('the month timetable steps to another month and back to today', async () => {
  await renderApp({ path: '/prayer-times/month' });
  await pressByLabel('Next month');
  expect(screen.getByText('Ramadan 1448')).toBeOnTheScreen();

  await pressByLabel('Back to today');

  expect(screen.getByText('Today, Friday 7 Sha‘ban')).toBeOnTheScreen();
});

describe('Prayer calculation', () => {
  const path = '/settings/calculation';

  test('an earlier Maghrib shows in the preview, with a warning', async () => {
    await renderApp({ path });

    await pressByLabel('Maghrib one minute earlier');

    expect(screen.getByLabelText('Maghrib 5:59 PM')).toBeOnTheScreen();
    expect(screen.getByText(/^Maghrib now shows before sunset/)).toBeOnTheScreen();
  });

  test('"Restore defaults" selects Umm al-Qura again', async () => {
    await renderApp({ path });
    await pressByLabel(/^Karachi/);
    expect(screen.getByLabelText(/^Karachi/)).toBeChecked();

    await pressByLabel('Restore defaults');

    expect(screen.getByLabelText(/^Umm al-Qura/)).toBeChecked();
  });
});
