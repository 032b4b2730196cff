import fc from 'fast-check';

import { createUmrahSession } from '@/lib/umrah/umrah-session';
import { SLOW_WRITE_THRESHOLD_MS } from '@/store/storage/create-write-queue';
import { serializeRecord } from '@/store/storage/record-format';
import { selectHasOverdueWrites } from '@/store/storage/storage-slice';
import { readTasbihHistory } from '@/store/tasbih/tasbih-history-thunks';
import { selectTasbihSession } from '@/store/tasbih/tasbih-slice';
import { countTasbih, resetTasbih, undoTasbih } from '@/store/tasbih/tasbih-thunks';
import { countRound, resetRounds, undoRound } from '@/store/umrah/counter-thunks';
import { selectStoredSession } from '@/store/umrah/umrah-slice';
import { createTasbihRecords } from '@/tests/support/create-tasbih-records';
import { createScenarioArbitrary, runScenario } from '@/tests/support/simulate-storage-faults';
import { createStoredTexts } from '@/tests/support/stored-records';

const TAWAF = {
  name: 'Tawaf',
  key: 'umrah/current',
  records: { 'umrah/current': createUmrahSession('session', 0) },
  selectRecord: selectStoredSession,
  actions: {
    count: () => countRound('tawaf'),
    undo: () => undoRound('tawaf'),
    reset: () => resetRounds('tawaf'),
  },
};

const TASBIH = {
  name: 'tasbih',
  key: 'tasbih/current',
  records: createTasbihRecords({ count: 0 }),
  selectRecord: selectTasbihSession,
  actions: { count: countTasbih, undo: undoTasbih, reset: resetTasbih },
};

const scenarioArbitrary = createScenarioArbitrary(['count', 'count', 'count', 'count', 'undo', 'reset']);

beforeAll(() => jest.useFakeTimers());

function assertForScenarios({ records, actions }, createObservers) {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) => {
    const storedTexts = createStoredTexts({ records });
    return runScenario(scenario, { actions, storedTexts, ...createObservers(storedTexts) });
  });
  return fc.assert(property, { numRuns: 1000 });
}

describe.each([TAWAF, TASBIH])('$name on slow, failing and reordered storage', (counter) => {
  const serializeState = (store) => serializeRecord(counter.selectRecord(store.getState()));

  test('a restart loses no tap whose write resolved', () =>
    assertForScenarios(counter, () => {
      // The state of the newest resolved write, followed by every later state.
      let acceptableStates = null;
      return {
        onLaunch(store) {
          if (acceptableStates) expect(acceptableStates).toContain(serializeState(store));
          acceptableStates = [serializeState(store)];
        },
        onAction: (store) => acceptableStates.push(serializeState(store)),
        onWriteResolved(_key, text) {
          acceptableStates = acceptableStates.slice(Math.max(0, acceptableStates.indexOf(text)));
        },
      };
    }));

  test('an unsaved tap is never hidden', () =>
    assertForScenarios(counter, (storedTexts) => ({
      onWait(store, durationMs) {
        if (durationMs < SLOW_WRITE_THRESHOLD_MS || selectHasOverdueWrites(store.getState())) return;
        expect(storedTexts.get(counter.key)).toBe(serializeState(store));
      },
    })));
});

test('a tasbih session that a stored reset replaced is in the history with its final count', () =>
  assertForScenarios(TASBIH, () => {
    let sessionsById = new Map();
    const recordSession = (store) => {
      const session = selectTasbihSession(store.getState());
      sessionsById.set(session.id, session);
    };
    return {
      onAction: recordSession,
      async onLaunch(store) {
        const restoredIndex = [...sessionsById.keys()].indexOf(selectTasbihSession(store.getState()).id);
        const replacedSessions = [...sessionsById.values()]
          .slice(0, restoredIndex)
          .filter(({ count }) => count > 0);
        expect(await store.dispatch(readTasbihHistory())).toEqual(expect.arrayContaining(replacedSessions));
        sessionsById = new Map();
        recordSession(store);
      },
    };
  }));
