import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PositionFailure, PositionFix } from '@/services/location/location';
import { settingsChanged } from '@/store/settings/settings-slice';

/** The state of GPS reads, which is not persisted. The location itself is in the settings. */
interface LocationState {
  /** Only the result of this request may change the location. */
  pendingRequestId: string | null;
  /** Why the latest read gave no fix. */
  failure: PositionFailure | null;
  /** The fix of the latest read, before the 5 km rule: near the Kaaba a short walk changes the Qibla. */
  latestFix: PositionFix | null;
}

const initialState: LocationState = { pendingRequestId: null, failure: null, latestFix: null };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionRequested(state, action: PayloadAction<string>) {
      state.pendingRequestId = action.payload;
    },
    positionReceived(state, action: PayloadAction<PositionFix>) {
      state.latestFix = action.payload;
    },
    positionRequestFailed(_state, action: PayloadAction<PositionFailure>) {
      return { ...initialState, failure: action.payload };
    },
    positionRequestCancelled(state) {
      state.pendingRequestId = null;
    },
  },
  extraReducers: (builder) => {
    // A new location, from a fix or from the picker, supersedes the pending request and the last result.
    builder.addCase(settingsChanged, (state, { payload }) => (payload.locationMode ? initialState : state));
  },
  selectors: {
    selectPendingRequestId: (state) => state.pendingRequestId,
    selectIsLocating: (state) => state.pendingRequestId !== null,
    selectPositionFailure: (state) => state.failure,
    selectLatestFix: (state) => state.latestFix,
  },
});

export const { positionRequested, positionReceived, positionRequestFailed, positionRequestCancelled } =
  locationSlice.actions;
export const { selectPendingRequestId, selectIsLocating, selectPositionFailure, selectLatestFix } =
  locationSlice.selectors;
