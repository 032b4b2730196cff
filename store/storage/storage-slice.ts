import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Every stored key has been removed; the root reducer resets the user's state. */
export const allDataCleared = createAction('storage/allDataCleared');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasOverdueWrites: false },
  reducers: {
    overdueWritesChanged(state, action: PayloadAction<boolean>) {
      state.hasOverdueWrites = action.payload;
    },
  },
  selectors: {
    selectHasOverdueWrites: (state) => state.hasOverdueWrites,
  },
});

export const { overdueWritesChanged } = storageSlice.actions;
export const { selectHasOverdueWrites } = storageSlice.selectors;
