import { createFakeServices } from '@/dev/create-fake-services';
import { createAppStore } from '@/store/create-app-store';
import { watchAppState } from '@/store/device/device-thunks';

import { createStoredTexts, DEFAULT_NOW } from './stored-records';

/**
 * Builds a store on fake services and fake timers, without loading it. Takes the options of `createStoredTexts`
 * and `createFakeServices`, plus `wrapServices(services)`, which returns replacements for some of the fakes.
 */
export function createTestStore({ wrapServices = () => ({}), ...options } = {}) {
  jest.useFakeTimers();
  const storedTexts = options.storedTexts ?? createStoredTexts(options);
  const fakeServices = createFakeServices({ now: DEFAULT_NOW, ...options, storedTexts });
  const services = { ...fakeServices, ...wrapServices(fakeServices) };
  return { store: createAppStore(services), services, storedTexts };
}

/** Lets pending promises, and the timers due within `durationMs`, run. */
export function advanceTimers(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Opens the app without screens. Pass the returned `storedTexts` again to simulate a restart. */
export async function openTestStore(options) {
  const context = createTestStore(options);
  await context.store.load();
  context.store.dispatch(watchAppState());
  await advanceTimers();
  return context;
}
