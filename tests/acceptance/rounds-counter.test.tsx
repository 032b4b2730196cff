import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { settingsChanged } from '@/store/settings/settings-slice';
import { selectRoundCount } from '@/store/umrah/umrah-selectors';
import { createSession } from '@/tests/support/create-umrah-session';
import { advanceTime, getButton, pressButton, renderApp } from '@/tests/support/render-app';

function openTawafCounter(tawafRoundCount, options) {
  return renderApp({
    path: '/umrah/tawaf/counter',
    records: { 'umrah/current': createSession({ tawafRoundCount, doneStages: ['ihram'] }) },
    ...options,
  });
}

function expectCount(roundCount) {
  expect(screen.getByLabelText(`${roundCount} of 7 rounds completed`)).toHaveTextContent(
    new RegExp(`^${roundCount}`),
  );
}

test('acceptance check 4: from 3, two counts and an undo show 4, also after a restart', async () => {
  const { restart } = await openTawafCounter(3);

  await pressButton('Round completed');
  await pressButton('Round completed');
  await pressButton('Undo');
  expectCount(4);

  await restart();
  expectCount(4);
});

test("acceptance check 5: at 7, +1 is disabled and the completion sheet offers Sa'i", async () => {
  await openTawafCounter(6);

  await pressButton('Round completed');

  expect(getButton('Round completed')).toBeDisabled();
  expect(
    within(screen.getByTestId('completion-sheet')).getByRole('button', { name: 'Go on to Sa‘i' }),
  ).toBeEnabled();
});

test("reopened at 7, Undo is enabled and Sa'i is offered", async () => {
  await openTawafCounter(7);

  expectCount(7);
  expect(getButton('Undo')).toBeEnabled();
  expect(getButton('Go on to Sa‘i')).toBeEnabled();
});

test('switching the language at 3 changes the direction and keeps the count', async () => {
  const { store } = await openTawafCounter(3);

  await act(async () => store.dispatch(settingsChanged({ lang: 'ar' })));

  expect(screen.getByLabelText('أتممت 3 أشواط من 7')).toBeOnTheScreen();
  expect(screen.getByText('أنت الآن في الشوط الرابع')).toHaveStyle({ writingDirection: 'rtl' });
});

test('Undo is disabled at 0', async () => {
  await openTawafCounter(0);

  expect(getButton('Undo')).toBeDisabled();
});

test('a double tap counts twice and offers to undo one', async () => {
  await openTawafCounter(1);
  const incrementButton = getButton('Round completed');

  fireEvent.press(incrementButton);
  fireEvent.press(incrementButton);
  expectCount(3);

  await pressButton('Undo one');
  expectCount(2);
});

test('Reset changes the count only after confirmation', async () => {
  await openTawafCounter(3);

  await pressButton('Reset');
  expectCount(3);

  await pressButton('Reset to 0');
  expectCount(0);
});

test('a count without a session offers to start one, and is then kept', async () => {
  await renderApp({ path: '/umrah/tawaf/counter' });

  await pressButton('Round completed');
  await pressButton('Man');

  expectCount(1);
});

test("men's acts are labelled when the guide is for both", async () => {
  await openTawafCounter(0, { settings: { pilgrim: 'both' } });

  expect(screen.getByText(/^Men · Ramal/)).toBeOnTheScreen();
});

test('the next prayer appears once it is less than 20 minutes away', async () => {
  await openTawafCounter(3, { now: '2027-01-15T17:40:00+03:00' });
  expect(screen.queryByText(/^Maghrib in/)).toBeNull();

  await advanceTime(10_000);

  expect(screen.getByText('Maghrib in 19 minutes')).toBeOnTheScreen();
});

test('the prayer notice stays from the adhan until the congregation', async () => {
  await openTawafCounter(3, { now: '2027-01-15T18:05:00+03:00' });

  expect(screen.getByText('It is time for Maghrib')).toBeOnTheScreen();
});

test('the display stays on under My supplications, until the counter closes', async () => {
  const { services } = await openTawafCounter(3);

  await pressButton('My du‘as');
  expect(screen.getByRole('heading', { name: 'My supplications' })).toBeOnTheScreen();
  expect(services.keepAwake.activeTags.size).toBe(1);

  await pressButton('Back');
  await pressButton('Back');
  expect(services.keepAwake.activeTags.size).toBe(0);
});

test("a voluntary Tawaf ends without offering Sa'i", async () => {
  await renderApp({
    path: '/voluntary-tawaf',
    now: '2027-01-15T08:35+03:00',
    records: { 'umrah/voluntary-tawaf': createSession({ tawafRoundCount: 6 }).roundLogs.tawaf },
  });

  await pressButton('Round completed');

  expect(getButton('Start another Tawaf')).toBeEnabled();
  expect(screen.queryByText(/Sa‘i/)).toBeNull();
});

describe('a voluntary Tawaf left at 3 at 08:15', () => {
  const records = { 'umrah/voluntary-tawaf': createSession({ tawafRoundCount: 3 }).roundLogs.tawaf };

  test('is continued from Home an hour later', async () => {
    await renderApp({ records, now: '2027-01-15T09:15+03:00' });

    await pressButton('Continue Tawaf');

    expectCount(3);
  });

  test.each([
    ['Yes, start from 0', 0],
    ['Keep my count', 3],
  ])('asks the next day whether this is a new Tawaf: "%s" gives %i', async (answer, expectedCount) => {
    await renderApp({ path: '/voluntary-tawaf', records, now: '2027-01-16T09:15+03:00' });

    await pressButton(answer);

    expectCount(expectedCount);
    expect(getButton('Round completed')).toBeEnabled();
  });

  test('stops counting once it has been left open overnight, in full screen too', async () => {
    const { services } = await renderApp({
      path: '/voluntary-tawaf',
      records,
      now: '2027-01-15T09:15+03:00',
    });
    await pressButton('Full-screen counting');

    services.clock.setTime('2027-01-16T09:15+03:00');
    await advanceTime(60_000);

    expect(screen.queryByText('Hold anywhere to count a round')).toBeNull();
    expect(getButton('Round completed')).toBeDisabled();
  });
});

describe('full-screen counting', () => {
  const COUNT_AREA_NAME = /Hold anywhere to count/;

  async function openFullScreen() {
    const { store } = await openTawafCounter(3);
    await pressButton('Full-screen counting');
    return () => selectRoundCount(store.getState(), 'tawaf');
  }

  function holdButton(name, duration) {
    const button = within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name });
    return userEvent.setup({ advanceTimers: advanceTime }).longPress(button, { duration });
  }

  test.each([
    [COUNT_AREA_NAME, 390, 3],
    [COUNT_AREA_NAME, 400, 4],
    [COUNT_AREA_NAME, 3000, 4],
    ['Undo', 400, 3],
    ['Undo', 1000, 2],
  ])('from 3, holding %s for %i ms gives %i', async (name, durationMs, expectedCount) => {
    const getRoundCount = await openFullScreen();

    await holdButton(name, durationMs);

    expect(getRoundCount()).toBe(expectedCount);
  });

  test("a screen reader's activation counts without a hold", async () => {
    const getRoundCount = await openFullScreen();

    fireEvent(getButton(COUNT_AREA_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
    await advanceTime();

    expect(getRoundCount()).toBe(4);
  });

  test('only a long hold leaves it', async () => {
    await openFullScreen();

    await holdButton('Exit full screen', 400);
    expect(screen.getByText(COUNT_AREA_NAME)).toBeOnTheScreen();

    await holdButton('Exit full screen', 1000);
    expect(screen.queryByText(COUNT_AREA_NAME)).toBeNull();
  });
});
