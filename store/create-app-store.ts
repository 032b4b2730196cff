import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/services/services';
import { registerAlertListeners } from '@/store/alerts/alert-listeners';
import { registerCalculationListeners } from '@/store/calculation/calculation-listeners';
import { readTimeSettings } from '@/store/device/device-thunks';
import { registerLocationListeners } from '@/store/location/location-listeners';
import { createRecordStore } from '@/store/storage/create-record-store';
import { PERSISTED_RECORDS } from '@/store/storage/persisted-records';
import { registerStorageListeners } from '@/store/storage/storage-listeners';
import { overdueWritesChanged } from '@/store/storage/storage-slice';
import { registerWidgetListeners } from '@/store/widgets/widget-listeners';

import { rootReducer, type RootState } from './root-reducer';
import type { AppDispatch, StoreDependencies } from './store-types';

// Storage comes first, so that a write starts before any other effect of the same action.
const LISTENER_REGISTRARS = [
  registerStorageListeners,
  registerLocationListeners,
  registerCalculationListeners,
  registerAlertListeners,
  registerWidgetListeners,
];

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /**
   * Restores the stored records once, then starts the listeners. When a read fails it rejects, nothing is
   * overwritten, and the next call tries again.
   */
  load(): Promise<void>;
};

export function createAppStore(services: Services): AppStore {
  const recordStore = createRecordStore(services, (isOverdue) =>
    store.dispatch(overdueWritesChanged(isOverdue)),
  );
  const dependencies: StoreDependencies = { services, recordStore };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer freezes the state and the record schemas keep it serialisable.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  let loadPromise: Promise<void> | null = null;

  async function restoreRecords(): Promise<void> {
    const actions = await Promise.all(
      PERSISTED_RECORDS.map((record) => record.readRestoreAction(recordStore)),
    );
    for (const action of actions) if (action) store.dispatch(action);
    store.dispatch(readTimeSettings());
    for (const registerListeners of LISTENER_REGISTRARS) registerListeners(listeners.startListening);
  }

  function load(): Promise<void> {
    loadPromise ??= restoreRecords().catch((error: unknown) => {
      loadPromise = null;
      throw error;
    });
    return loadPromise;
  }

  return { ...store, load };
}
