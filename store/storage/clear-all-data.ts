import type { AppThunk } from '@/store/store-types';

import { allDataCleared } from './storage-slice';

/** Rejects, and leaves the state as it is, when the storage fails. */
export function clearAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recordStore }) => {
    await recordStore.clear();
    dispatch(allDataCleared());
  };
}
