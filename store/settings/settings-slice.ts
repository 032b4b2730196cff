import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getTranslator } from '@/locales/get-translator';

import type { Settings } from './settings-schema';

export const DEFAULT_SETTINGS: Settings = {
  locationMode: 'city',
  cityId: null,
  lat: null,
  lng: null,
  tz: null,
  lang: 'ar',
  fontScale: 1,
  theme: 'system',
  haptics: true,
  adhkarReminders: false,
  preReminderMin: 0,
  pilgrim: null,
  isOnboardingComplete: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectTranslator: (settings) => getTranslator(settings.lang),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectTranslator } = settingsSlice.selectors;
