import type { AppStartListening } from '@/store/store-types';

import { PERSISTED_RECORDS } from './persisted-records';
import { allDataCleared } from './storage-slice';

export function registerStorageListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action) => !allDataCleared.match(action),
    effect(_action, { getState, getOriginalState, extra: { recordStore } }) {
      for (const { key, select } of PERSISTED_RECORDS) {
        const value = select(getState());
        if (value === select(getOriginalState())) continue;
        if (value === null) recordStore.remove(key);
        else recordStore.write(key, value);
      }
    },
  });
}
