import fc from 'fast-check';

import { createFakeServices } from '@/dev/create-fake-services';
import { createMemoryStorage } from '@/dev/fakes/create-memory-storage';
import { createAppStore } from '@/store/create-app-store';

import { advanceTimers } from './create-test-store';

const writeBehaviourArbitrary = fc.record({
  // Unequal delays reorder the writes that are in progress together.
  delayMs: fc.constantFrom(0, 5, 40, 700, 4000),
  outcome: fc.constantFrom('resolve', 'resolve', 'resolve', 'reject', 'apply-then-reject'),
});

/** Generates steps (an action name, a wait in milliseconds, or `restart`) and the behaviour of each write. */
export function createScenarioArbitrary(actionNames) {
  return fc.record({
    steps: fc.array(fc.constantFrom(...actionNames, 'restart', 10, 1000, 2000), {
      minLength: 5,
      maxLength: 30,
    }),
    writeBehaviours: fc.array(writeBehaviourArbitrary, { minLength: 1, maxLength: 12 }),
  });
}

function createFaultyStorage(storedTexts, writeBehaviours, onWriteResolved) {
  let writeCount = 0;
  return {
    ...createMemoryStorage(storedTexts),
    async setItem(key, text) {
      const { delayMs, outcome } = writeBehaviours[writeCount++ % writeBehaviours.length];
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (outcome !== 'reject') storedTexts.set(key, text);
      if (outcome !== 'resolve') throw new Error(`Simulated write fault for ${key}.`);
      onWriteResolved(key, text);
    },
  };
}

/**
 * Needs fake timers. Runs a scenario on the real store and ends it with a restart. A restart is a kill: a write in progress
 * never completes. The `on…` callbacks observe the run.
 */
export async function runScenario({ steps, writeBehaviours }, { actions, storedTexts, ...observers }) {
  const storage = createFaultyStorage(storedTexts, writeBehaviours, (key, text) =>
    observers.onWriteResolved?.(key, text),
  );

  async function launchStore() {
    jest.clearAllTimers();
    const store = createAppStore({ ...createFakeServices({}), storage });
    await store.load();
    await observers.onLaunch?.(store);
    return store;
  }

  let store = await launchStore();
  for (const step of [...steps, 'restart']) {
    if (step === 'restart') {
      store = await launchStore();
    } else if (typeof step === 'number') {
      await advanceTimers(step);
      observers.onWait?.(store, step);
    } else {
      store.dispatch(actions[step]());
      observers.onAction?.(store);
    }
  }
}
