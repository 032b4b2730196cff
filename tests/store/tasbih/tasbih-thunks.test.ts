import { PRESET_PHRASES } from '@/lib/tasbih/tasbih-phrases';
import { deletePastTasbihSession, readTasbihHistory } from '@/store/tasbih/tasbih-history-thunks';
import { selectCustomPhrase, selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import {
  chooseTasbihPhrase,
  chooseTasbihTarget,
  countTasbih,
  resetTasbih,
  undoTasbih,
} from '@/store/tasbih/tasbih-thunks';
import { createTasbihRecords } from '@/tests/support/create-tasbih-records';
import { advanceTimers, createTestStore, openTestStore } from '@/tests/support/create-test-store';
import { readStoredValue } from '@/tests/support/stored-records';

const [FIRST_PHRASE, SECOND_PHRASE] = PRESET_PHRASES.map(({ textAr }) => textAr);

function openTasbih(current, past, options) {
  return openTestStore({ records: createTasbihRecords(current, past), ...options });
}

function getCounter(store) {
  return selectTasbihCounter(store.getState());
}

async function listPastCounts(store) {
  return (await store.dispatch(readTasbihHistory())).map(({ count }) => count);
}

function delayWrites(delayMs) {
  return ({ storage }) => ({
    storage: {
      ...storage,
      async setItem(key, text) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        await storage.setItem(key, text);
      },
    },
  });
}

describe('counting', () => {
  test('500 taps at 20 a second give 500 in the state and in a storage that takes 130 ms a write', async () => {
    const { store, storedTexts } = await openTestStore({ wrapServices: delayWrites(130) });

    for (let tapIndex = 0; tapIndex < 500; tapIndex++) {
      store.dispatch(countTasbih());
      await advanceTimers(50);
    }
    await advanceTimers(260);

    expect(getCounter(store).count).toBe(500);
    expect(readStoredValue(storedTexts, 'tasbih/current').count).toBe(500);
  });

  test.each([
    ['the first tap ever', null],
    ['a tap on a preset phrase', { count: 5 }],
    ['a tap on a custom phrase', { count: 5, phrase: 'يا رب' }],
  ])('%s is one write', async (_, current) => {
    const { store, services } = await openTasbih(current, [{}, {}]);
    const setItem = jest.spyOn(services.storage, 'setItem');

    store.dispatch(countTasbih());
    await advanceTimers();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['tasbih/current']);
  });

  test('the session resumes after a restart', async () => {
    const { store, storedTexts } = await openTestStore();
    [
      chooseTasbihPhrase(SECOND_PHRASE),
      chooseTasbihTarget(99),
      countTasbih(),
      countTasbih(),
      undoTasbih(),
    ].forEach((thunk) => store.dispatch(thunk));
    await advanceTimers();

    const restartedApp = await openTestStore({ storedTexts });

    expect(getCounter(restartedApp.store)).toMatchObject({ phrase: SECOND_PHRASE, target: 99, count: 1 });
  });

  test('only the count that equals the target gives the success pulse', async () => {
    const { store, services } = await openTasbih({ count: 31 });

    for (let tapIndex = 0; tapIndex < 3; tapIndex++) store.dispatch(countTasbih());

    expect(services.haptics.events).toEqual(['count', 'success', 'count']);
  });

  test('with haptics off, the target is reported without a pulse', async () => {
    const { store, services } = await openTasbih({ count: 32 }, [], { settings: { haptics: false } });

    expect(store.dispatch(countTasbih())).toEqual({ reachedTarget: 33 });
    expect(services.haptics.events).toEqual([]);
  });

  test('a tap at 99,999 neither counts nor repeats the pulse', async () => {
    const { store, services } = await openTasbih({ count: 99_999, target: 99_999 });

    store.dispatch(countTasbih());

    expect(getCounter(store).count).toBe(99_999);
    expect(services.haptics.events).toEqual([]);
  });

  test('a screen reader is told each count', async () => {
    const { store, services } = await openTasbih({ count: 7 });

    store.dispatch(countTasbih());

    expect(services.screenReader.announcements).toEqual(['8']);
  });
});

describe('phrase and target', () => {
  test('another target keeps the count', async () => {
    const { store } = await openTasbih({ count: 12 });

    store.dispatch(chooseTasbihTarget(null));

    expect(getCounter(store)).toMatchObject({ count: 12, target: null });
  });

  test('another phrase starts from 0 and moves the count to the history', async () => {
    const { store } = await openTasbih({ count: 12 });

    store.dispatch(chooseTasbihPhrase(SECOND_PHRASE));

    expect(getCounter(store).count).toBe(0);
    expect(await store.dispatch(readTasbihHistory())).toMatchObject([{ phrase: FIRST_PHRASE, count: 12 }]);
  });

  test('choosing the current phrase again keeps the count', async () => {
    const { store } = await openTasbih({ count: 12 });

    store.dispatch(chooseTasbihPhrase(FIRST_PHRASE));

    expect(getCounter(store).count).toBe(12);
  });

  test('a custom phrase is remembered after another is chosen and the app restarts', async () => {
    const { store, storedTexts } = await openTestStore();
    store.dispatch(chooseTasbihPhrase('يا رب'));
    store.dispatch(chooseTasbihPhrase(SECOND_PHRASE));
    await advanceTimers();

    const restartedApp = await openTestStore({ storedTexts });

    expect(selectCustomPhrase(restartedApp.store.getState())).toBe('يا رب');
  });
});

describe('history', () => {
  test('reset keeps the phrase and the target', async () => {
    const { store } = await openTasbih({ count: 12, phrase: SECOND_PHRASE, target: 100 });

    store.dispatch(resetTasbih());

    expect(getCounter(store)).toMatchObject({ count: 0, phrase: SECOND_PHRASE, target: 100 });
  });

  test('reset puts the session before the older ones', async () => {
    const { store } = await openTasbih({ count: 12 }, [{ count: 40 }, { count: 7 }]);

    store.dispatch(resetTasbih());

    expect(await listPastCounts(store)).toEqual([12, 40, 7]);
  });

  test('a session with no count is not kept', async () => {
    const { store } = await openTasbih({ count: 0 });

    store.dispatch(chooseTasbihPhrase(SECOND_PHRASE));

    expect(await listPastCounts(store)).toEqual([]);
  });

  test.each([
    [50, 12, []],
    [150, 12, []],
    [250, 0, [12]],
  ])(
    'killed %d ms into a reset of two 100 ms writes, the count exists exactly once',
    async (elapsedMs, count, pastCounts) => {
      const { store, storedTexts } = await openTasbih({ count: 12 }, [], { wrapServices: delayWrites(100) });
      await advanceTimers(1000);
      store.dispatch(resetTasbih());
      await advanceTimers(elapsedMs);

      const restartedApp = await openTestStore({ storedTexts: new Map(storedTexts) });

      expect(getCounter(restartedApp.store).count).toBe(count);
      expect(await listPastCounts(restartedApp.store)).toEqual(pastCounts);
    },
  );

  test('a deleted session stays deleted after a restart', async () => {
    const { store, storedTexts } = await openTasbih(null, [{ id: 'deleted', count: 40 }, { count: 7 }]);
    store.dispatch(deletePastTasbihSession('deleted'));
    await advanceTimers();

    const restartedApp = await openTestStore({ storedTexts });

    expect(await listPastCounts(restartedApp.store)).toEqual([7]);
  });

  test('start-up reads no past session', async () => {
    const { store, services } = createTestStore({ records: createTasbihRecords({ count: 1 }, [{}, {}]) });
    const getItem = jest.spyOn(services.storage, 'getItem');
    const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');

    await store.load();

    expect(getItem.mock.calls.flat().filter((key) => key.startsWith('tasbih/'))).toEqual([
      'tasbih/current',
      'tasbih/custom-phrase',
    ]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });
});
