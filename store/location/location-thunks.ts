import { nanoid } from '@reduxjs/toolkit';

import { getCity } from '@/lib/location/cities';
import { applyFix, createCitySettings, type LocationSettings } from '@/lib/location/location-settings';
import type { PositionResult } from '@/services/location/location';
import { selectDeviceTimeZone, selectIsInForeground } from '@/store/device/device-slice';
import { selectSettings, selectTranslator, settingsChanged } from '@/store/settings/settings-slice';
import type { AppThunk } from '@/store/store-types';

import {
  positionReceived,
  positionRequestCancelled,
  positionRequested,
  positionRequestFailed,
  selectPendingRequestId,
  selectPositionFailure,
} from './location-slice';

/** `cancelled`: the result was discarded, as a later request, a city choice or Clear all data came first. */
export type LocateOutcome = 'success' | 'failure' | 'cancelled';

/** A location is all that onboarding needs, so storing one also completes it. */
function storeLocation(location: LocationSettings): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ ...location, isOnboardingComplete: true }));
  };
}

function applyPositionResult(pendingResult: Promise<PositionResult>): AppThunk<Promise<LocateOutcome>> {
  return async (dispatch, getState) => {
    const requestId = nanoid();
    dispatch(positionRequested(requestId));
    const result = await pendingResult;
    const state = getState();
    if (selectPendingRequestId(state) !== requestId) return 'cancelled';

    if (result.status === 'success') {
      dispatch(
        storeLocation(applyFix(selectSettings(state), result.coordinates, selectDeviceTimeZone(state))),
      );
      dispatch(positionReceived(result));
      return 'success';
    }
    // The system withholds fixes from a background app, which is no reason to abandon the stored fix.
    if (result.status === 'unavailable' && !selectIsInForeground(state)) {
      dispatch(positionRequestCancelled());
      return 'cancelled';
    }
    dispatch(positionRequestFailed(result.status));
    return 'failure';
  };
}

/** In GPS mode, takes a fix without prompting. In city mode, does nothing. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { location } }) => {
    if (selectSettings(getState()).locationMode !== 'gps') return;
    await dispatch(applyPositionResult(location.getPosition()));
  };
}

/** Asks for permission and takes a fix. The mode changes to GPS only if a fix arrives. */
export function switchToGps(): AppThunk<Promise<LocateOutcome>> {
  return async (dispatch, getState, { services: { location, screenReader } }) => {
    // `getPosition` also reports the state in which a rejected prompt left the permission.
    const getPosition = (): Promise<PositionResult> => location.getPosition();
    const outcome = await dispatch(
      applyPositionResult(location.requestPermission().then(getPosition, getPosition)),
    );

    const failure = selectPositionFailure(getState());
    if (outcome === 'failure' && failure) {
      screenReader.announce(selectTranslator(getState())(`location.failure.${failure}.title`));
    }
    return outcome;
  };
}

export function chooseCity(cityId: string): AppThunk {
  return storeLocation(createCitySettings(getCity(cityId)));
}
