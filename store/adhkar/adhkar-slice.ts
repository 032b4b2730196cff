import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AdhkarProgress, AdhkarRecord, AdhkarScope } from '@/lib/adhkar/adhkar-progress';

const initialState: AdhkarProgress = { morning: null, evening: null, daily: null };

export const adhkarSlice = createSlice({
  name: 'adhkar',
  initialState,
  reducers: {
    adhkarRecordChanged(state, action: PayloadAction<{ scope: AdhkarScope; record: AdhkarRecord }>) {
      state[action.payload.scope] = action.payload.record;
    },
  },
  selectors: {
    selectAdhkarProgress: (state) => state,
  },
});

export const { adhkarRecordChanged } = adhkarSlice.actions;
export const { selectAdhkarProgress } = adhkarSlice.selectors;
