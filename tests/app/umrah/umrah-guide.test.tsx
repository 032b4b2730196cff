import { screen } from '@testing-library/react-native';

import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';
import { getButton, pressButton, renderApp } from '@/tests/support/render-app';

function openWithSession(path, session) {
  return renderApp({ path, settings: { pilgrim: 'man' }, records: { 'umrah/current': session } });
}

test('starting a new Umrah asks to abandon the active one, and says that Ihram continues', async () => {
  await openWithSession('/umrah', createSession({ tawafRoundCount: 3 }));

  await pressButton('Start a new Umrah');
  expect(screen.getByText(/does not end your Ihram/)).toBeOnTheScreen();

  await pressButton('Keep my Umrah');
  expect(screen.getByText('3 of 7 rounds completed')).toBeOnTheScreen();
});

test("Sa'i before Tawaf shows a warning and can still be counted", async () => {
  await openWithSession('/umrah/sai/counter', createSession());

  await pressButton('Round completed');

  expect(screen.getByText('Tawaf comes before Sa‘i')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 of 7 rounds completed')).toBeOnTheScreen();
});

test('marking a stage done without a session offers to start one', async () => {
  await renderApp({ path: '/umrah/ihram', settings: { pilgrim: 'woman' } });

  await pressButton('Mark Ihram as done');
  await pressButton('Start now');

  expect(getButton('Next: Tawaf')).toBeOnTheScreen();
});

test('a done stage can be unmarked', async () => {
  await openWithSession('/umrah/ihram', createSession({ doneStages: ['ihram'] }));

  await pressButton('Not done yet');

  expect(getButton('Mark Ihram as done')).toBeOnTheScreen();
});

test.each([0, 4])('marking Tawaf done at %i asks about the other rounds', async (tawafRoundCount) => {
  await openWithSession('/umrah/tawaf', createSession({ tawafRoundCount }));

  await pressButton('Mark Tawaf as done');

  expect(screen.getByText(`The counter shows ${tawafRoundCount} of 7`, { exact: false })).toBeOnTheScreen();
});

test('confirming an Ihram that was never marked completes the Umrah', async () => {
  await openWithSession('/umrah/tahallul', createSession({ tawafRoundCount: 7, saiRoundCount: 7 }));

  await pressButton('Mark Tahallul as done');
  await pressButton('Yes, complete my Umrah');

  expect(screen.getByText('The prohibitions of Ihram have ended.')).toBeOnTheScreen();
});

test.each(['/home', '/umrah/sai/counter'])(
  '%s offers to reopen an Umrah that ended unfinished',
  async (path) => {
    await openWithSession(path, createCompletedSession({ saiRoundCount: 3 }));

    await pressButton('Reopen this Umrah');

    expect(screen.queryByText(/ended with unfinished stages/)).toBeNull();
  },
);

test('Tahallul with unfinished stages names them and leads to the first', async () => {
  await openWithSession('/umrah/tahallul', createSession({ tawafRoundCount: 7 }));

  await pressButton('Mark Tahallul as done');
  expect(screen.getByText(/^Not marked as done: Ihram, Sa‘i\./)).toBeOnTheScreen();

  await pressButton('Go to Ihram');
  expect(getButton('Mark Ihram as done')).toBeOnTheScreen();
});

test('an Umrah ended with unfinished stages can be reopened with its count', async () => {
  await openWithSession('/umrah/tahallul', createSession({ tawafRoundCount: 4 }));

  await pressButton('Mark Tahallul as done');
  await pressButton('End it anyway');
  await pressButton('Reopen this Umrah');

  expect(screen.getByText('4 of 7 rounds completed')).toBeOnTheScreen();
});

test('the completion screen never says that the prohibitions have ended while a stage is unfinished', async () => {
  await openWithSession('/umrah-completion', createCompletedSession({ saiRoundCount: 6 }));

  expect(screen.getByText('No completed Umrah to show')).toBeOnTheScreen();
  expect(screen.queryByText(/prohibitions of Ihram have ended/)).toBeNull();
});

test('deleting the only past Umrah leaves the empty state', async () => {
  await openWithSession('/umrah-history', createCompletedSession());

  await pressButton('Delete the Umrah of 15 January 2027');
  await pressButton('Delete');

  expect(screen.getByText('No past Umrahs yet')).toBeOnTheScreen();
});
