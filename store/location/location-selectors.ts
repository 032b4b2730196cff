import { createSelector } from '@reduxjs/toolkit';

import { resolveActiveLocation } from '@/lib/location/active-location';
import type { RootState } from '@/store/root-reducer';
import { selectSettings } from '@/store/settings/settings-slice';

import { selectPositionFailure } from './location-slice';

/** Returns null before the first location. The result keeps its identity when other settings change. */
export const selectActiveLocation = createSelector(
  [
    (state: RootState) => selectSettings(state).locationMode,
    (state: RootState) => selectSettings(state).cityId,
    (state: RootState) => selectSettings(state).lat,
    (state: RootState) => selectSettings(state).lng,
    (state: RootState) => selectSettings(state).tz,
    (state: RootState) =>
      selectSettings(state).locationMode === 'gps' && selectPositionFailure(state) !== null,
  ],
  (locationMode, cityId, lat, lng, tz, hasGpsFailed) =>
    resolveActiveLocation({ locationMode, cityId, lat, lng, tz }, hasGpsFailed),
);
