import type { AppThunk } from '@/store/store-types';

// Not implemented yet.
export function rescheduleAlerts(): AppThunk<Promise<void>> {
  return async () => {};
}
