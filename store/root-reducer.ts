import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { adhkarSlice } from '@/store/adhkar/adhkar-slice';
import { alertsSlice } from '@/store/alerts/alerts-slice';
import { calculationSlice } from '@/store/calculation/calculation-slice';
import { deviceSlice } from '@/store/device/device-slice';
import { locationSlice } from '@/store/location/location-slice';
import { settingsSlice } from '@/store/settings/settings-slice';
import { allDataCleared, storageSlice } from '@/store/storage/storage-slice';
import { tasbihSlice } from '@/store/tasbih/tasbih-slice';
import { umrahSlice } from '@/store/umrah/umrah-slice';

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
