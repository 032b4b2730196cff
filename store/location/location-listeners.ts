import { appOpened } from '@/store/device/device-slice';
import type { AppStartListening } from '@/store/store-types';

import { refreshLocation } from './location-thunks';

export function registerLocationListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: appOpened,
    effect: (_action, { dispatch }) => dispatch(refreshLocation()),
  });
}
