import type { AppThunk } from '@/store/store-types';

// Not implemented yet.
export function publishWidgets(): AppThunk<Promise<void>> {
  return async () => {};
}
