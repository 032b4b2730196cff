import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TimeSettings } from '@/services/system-settings/system-settings';

type DeviceState = TimeSettings & { isInForeground: boolean };

const initialState: DeviceState = { timeZone: 'UTC', uses24HourClock: false, isInForeground: false };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    timeSettingsRead(state, action: PayloadAction<TimeSettings>) {
      Object.assign(state, action.payload);
    },
    /** The app was launched by the user or returned to the foreground. */
    appOpened(state) {
      state.isInForeground = true;
    },
    appBackgrounded(state) {
      state.isInForeground = false;
    },
  },
  selectors: {
    selectDeviceTimeZone: (state) => state.timeZone,
    selectUses24HourClock: (state) => state.uses24HourClock,
    selectIsInForeground: (state) => state.isInForeground,
  },
});

export const { timeSettingsRead, appOpened, appBackgrounded } = deviceSlice.actions;
export const { selectDeviceTimeZone, selectUses24HourClock, selectIsInForeground } = deviceSlice.selectors;
