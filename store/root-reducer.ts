import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { adhkarSlice } from './adhkar/adhkar-slice';
import { alertsSlice } from './alerts/alerts-slice';
import { calculationSlice } from './calculation/calculation-slice';
import { deviceSlice } from './device/device-slice';
import { locationSlice } from './location/location-slice';
import { settingsSlice } from './settings/settings-slice';
import { allDataCleared, storageSlice } from './storage/storage-slice';
import { tasbihSlice } from './tasbih/tasbih-slice';
import { umrahSlice } from './umrah/umrah-slice';

const reduceSlices = combineSlices(
  adhkarSlice,
  alertsSlice,
  calculationSlice,
  deviceSlice,
  locationSlice,
  settingsSlice,
  storageSlice,
  tasbihSlice,
  umrahSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  // The device slice describes the phone, not the user's data, so it outlives Clear all data.
  return reduceSlices(allDataCleared.match(action) ? { device: state?.device } : state, action);
}
