import { MS_PER_DAY } from '@/lib/time/units';
import { abandonSession } from '@/lib/umrah/umrah-session';
import { deletePastUmrah, readUmrahHistory } from '@/store/umrah/history-thunks';
import { abandonUmrah, completeStage, reopenUmrah, startUmrah } from '@/store/umrah/session-thunks';
import { selectCurrentSession, selectRoundCount } from '@/store/umrah/umrah-selectors';
import { advanceTimers, createTestStore, openTestStore } from '@/tests/support/create-test-store';
import {
  createCompletedSession,
  createSession,
  SESSION_START_MS,
} from '@/tests/support/create-umrah-session';

function openWithSession(session, records) {
  return openTestStore({ records: { 'umrah/current': session, ...records } });
}

async function readHistoryAfterRestart(storedTexts) {
  await advanceTimers();
  const { store } = await openTestStore({ storedTexts });
  const sessions = await store.dispatch(readUmrahHistory());
  return sessions.map(({ id, status }) => [id, status]);
}

test('a new Umrah starts at 0', async () => {
  const { store } = await openWithSession(createSession({ tawafRoundCount: 3 }));

  store.dispatch(startUmrah());

  expect(selectRoundCount(store.getState(), 'tawaf')).toBe(0);
});

test.each([
  ['abandoned', createSession()],
  ['completed', createCompletedSession()],
])('a replaced session is in the history as %s', async (expectedStatus, session) => {
  const { store, storedTexts } = await openWithSession(session);

  store.dispatch(startUmrah());

  expect(await readHistoryAfterRestart(storedTexts)).toEqual([[session.id, expectedStatus]]);
});

test('the history record is written before the current record is replaced', async () => {
  const { store, services } = await openWithSession(createSession({ id: 'old' }));
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(startUmrah());
  await advanceTimers();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['umrah/history/old', 'umrah/current']);
});

test('a session that is still active after an interrupted replacement is not in the history', async () => {
  const session = createSession({ id: 'old' });
  const { store } = await openWithSession(session, { 'umrah/history/old': abandonSession(session, 0) });

  expect(await store.dispatch(readUmrahHistory())).toEqual([]);
});

test('a completed session is in the history before it is replaced', async () => {
  const { store, storedTexts } = await openWithSession(createSession({ id: 'latest' }));

  store.dispatch(completeStage('tahallul'));

  expect(await readHistoryAfterRestart(storedTexts)).toEqual([['latest', 'completed']]);
});

test('a reopened session has its counts again', async () => {
  const { store } = await openWithSession(createCompletedSession({ saiRoundCount: 4 }));

  store.dispatch(reopenUmrah());

  expect(selectRoundCount(store.getState(), 'sai')).toBe(4);
});

test('an abandoned session leaves the guide', async () => {
  const { store } = await openWithSession(createSession());

  store.dispatch(abandonUmrah());

  expect(selectCurrentSession(store.getState())).toBeNull();
});

describe('with two past Umrahs', () => {
  const records = {
    'umrah/current': createCompletedSession({ id: 'newer' }),
    'umrah/history/older': createCompletedSession({ id: 'older', startMs: SESSION_START_MS - MS_PER_DAY }),
  };

  test('the history lists the newest first', async () => {
    const { store } = await openTestStore({ records });

    expect((await store.dispatch(readUmrahHistory())).map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  test.each([
    ['newer', 'older'],
    ['older', 'newer'],
  ])('deleting the %s one leaves the %s one', async (deletedId, expectedId) => {
    const { store, storedTexts } = await openTestStore({ records });

    store.dispatch(deletePastUmrah(deletedId));

    expect(await readHistoryAfterRestart(storedTexts)).toEqual([[expectedId, 'completed']]);
  });

  test('start-up reads no history record', async () => {
    const { store, services } = createTestStore({ records });
    const reads = ['getItem', 'multiGet'].map((method) => jest.spyOn(services.storage, method));

    await store.load();

    expect(reads.flatMap((read) => read.mock.calls.flat(2))).not.toContain('umrah/history/older');
  });
});
