import type { HapticEvent } from '@/services/haptics/haptics';
import { selectSettings } from '@/store/settings/settings-slice';
import type { AppThunk } from '@/store/store-types';

import { appBackgrounded, appOpened, timeSettingsRead } from './device-slice';

/** Does nothing when the user has switched haptics off. */
export function triggerHaptic(event: HapticEvent): AppThunk {
  return (_dispatch, getState, { services }) => {
    if (selectSettings(getState()).haptics) services.haptics.trigger(event);
  };
}

export function readTimeSettings(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(timeSettingsRead(services.systemSettings.getTimeSettings()));
  };
}

/** Dispatches the current app state and every later change. Returns the unsubscribe function. */
export function watchAppState(): AppThunk<() => void> {
  return (dispatch, _getState, { services: { appState } }) => {
    function dispatchAppState(isInForeground: boolean): void {
      dispatch(readTimeSettings());
      dispatch(isInForeground ? appOpened() : appBackgrounded());
    }

    dispatchAppState(appState.isInForeground());
    return appState.subscribe(dispatchAppState);
  };
}
