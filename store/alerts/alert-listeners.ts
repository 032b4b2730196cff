import { isAnyOf } from '@reduxjs/toolkit';

import { appOpened } from '@/store/device/device-slice';
import { allDataCleared } from '@/store/storage/storage-slice';
import type { AppStartListening } from '@/store/store-types';

import { selectAlertPlanSettings } from './alert-selectors';
import { rescheduleAlerts } from './reschedule-alerts';

const isReschedulingAction = isAnyOf(appOpened, allDataCleared);

export function registerAlertListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isReschedulingAction(action) ||
      selectAlertPlanSettings(previousState) !== selectAlertPlanSettings(state),
    effect: (_action, { dispatch }) => dispatch(rescheduleAlerts()),
  });
}
