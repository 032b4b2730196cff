import { useState } from 'react';

import { refreshLocation } from '@/store/location/location-thunks';

import { useAppDispatch } from './use-store';

/** Pull to refresh. `isRefreshing` covers the user's own pull only, not the read when the app opens. */
export function useLocationRefresh(): { isRefreshing: boolean; onRefresh(): void } {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void dispatch(refreshLocation()).finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
