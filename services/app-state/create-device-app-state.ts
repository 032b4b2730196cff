import { AppState } from 'react-native';

import type { AppStateService } from './app-state';

/** iOS reports `inactive` under a system dialog while the app is still visible, so it counts as foreground. */
export function createDeviceAppState(): AppStateService {
  const isInForeground = (): boolean => AppState.currentState !== 'background';

  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isInForeground() === wasInForeground) return;
        wasInForeground = isInForeground();
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}
