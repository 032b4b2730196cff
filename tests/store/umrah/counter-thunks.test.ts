import { countRound, resetRounds, undoRound } from '@/store/umrah/counter-thunks';
import { selectActiveSession, selectRoundCount } from '@/store/umrah/umrah-selectors';
import { advanceTimers, openTestStore } from '@/tests/support/create-test-store';
import { createCompletedSession, createSession } from '@/tests/support/create-umrah-session';
import { readStoredValue } from '@/tests/support/stored-records';

function openAtTawafCount(tawafRoundCount, options) {
  return openTestStore({ records: { 'umrah/current': createSession({ tawafRoundCount }) }, ...options });
}

async function readCountAfterRestart(storedTexts, counterId) {
  await advanceTimers();
  const { store } = await openTestStore({ storedTexts });
  return selectRoundCount(store.getState(), counterId);
}

test('taps within one instant are all counted and stored', async () => {
  const { store, storedTexts } = await openAtTawafCount(0);

  for (let tapIndex = 0; tapIndex < 5; tapIndex++) store.dispatch(countRound('tawaf'));

  expect(await readCountAfterRestart(storedTexts, 'tawaf')).toBe(5);
});

test.each([
  [3, ['umrah/current']],
  [6, ['umrah/current']],
  [7, []],
])('a tap at %i writes the keys %j', async (roundCount, expectedKeys) => {
  const { store, services } = await openAtTawafCount(roundCount);
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(countRound('tawaf'));
  await advanceTimers();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(expectedKeys);
});

test.each([
  ['undo', undoRound, 2],
  ['reset', resetRounds, 0],
])('%s at 3 survives a restart', async (_, createThunk, expectedCount) => {
  const { store, storedTexts } = await openAtTawafCount(3);

  store.dispatch(createThunk('tawaf'));

  expect(await readCountAfterRestart(storedTexts, 'tawaf')).toBe(expectedCount);
});

test('round 7 has a haptic of its own, and a further tap has none', async () => {
  const { store, services } = await openAtTawafCount(5);

  for (let tapIndex = 0; tapIndex < 3; tapIndex++) store.dispatch(countRound('tawaf'));

  expect(services.haptics.events).toEqual(['round', 'success']);
});

test("every change of the count is announced in the app's language", async () => {
  const { store, services } = await openAtTawafCount(2, { settings: { lang: 'ar' } });

  store.dispatch(countRound('tawaf'));
  store.dispatch(undoRound('tawaf'));

  expect(services.screenReader.announcements).toEqual(['أتممت 3 أشواط من 7', 'أتممت شوطين من 7']);
});

test('a count within seconds of the previous one is announced with a warning', async () => {
  const { store, services } = await openAtTawafCount(2);

  store.dispatch(countRound('tawaf'));
  store.dispatch(countRound('tawaf'));

  expect(services.screenReader.announcements.at(-1)).toBe(
    '4 of 7 rounds completed. Two rounds were counted within seconds.',
  );
});

test('undo leaves a completed session unchanged', async () => {
  const session = createCompletedSession();
  const { store, storedTexts } = await openTestStore({ records: { 'umrah/current': session } });

  store.dispatch(undoRound('sai'));
  await advanceTimers();

  expect(readStoredValue(storedTexts, 'umrah/current')).toEqual(session);
});

describe('the voluntary Tawaf', () => {
  test('survives a restart', async () => {
    const { store, storedTexts } = await openTestStore();

    store.dispatch(countRound('voluntary-tawaf'));

    expect(await readCountAfterRestart(storedTexts, 'voluntary-tawaf')).toBe(1);
  });

  test('starts no Umrah', async () => {
    const { store } = await openTestStore();

    store.dispatch(countRound('voluntary-tawaf'));

    expect(selectActiveSession(store.getState())).toBeNull();
  });

  test("leaves the Umrah's Tawaf unchanged", async () => {
    const { store } = await openAtTawafCount(3);

    store.dispatch(countRound('voluntary-tawaf'));
    store.dispatch(resetRounds('voluntary-tawaf'));

    expect(selectRoundCount(store.getState(), 'tawaf')).toBe(3);
  });

  test('keeps no logs after a reset', async () => {
    const { store, storedTexts } = await openTestStore();

    store.dispatch(countRound('voluntary-tawaf'));
    store.dispatch(resetRounds('voluntary-tawaf'));
    await advanceTimers();

    expect(readStoredValue(storedTexts, 'umrah/voluntary-tawaf')).toEqual([]);
  });
});
