import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RoundLog } from '@/lib/umrah/round-logs';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

type UmrahState = {
  /** The active session, or the latest ended one until a new session replaces it. */
  session: UmrahSession | null;
  voluntaryTawafLogs: RoundLog[];
};

const initialState: UmrahState = { session: null, voluntaryTawafLogs: [] };

export const umrahSlice = createSlice({
  name: 'umrah',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<UmrahSession | null>) {
      state.session = action.payload;
    },
    voluntaryTawafChanged(state, action: PayloadAction<RoundLog[]>) {
      state.voluntaryTawafLogs = action.payload;
    },
  },
  selectors: {
    selectStoredSession: (state) => state.session,
    selectVoluntaryTawafLogs: (state) => state.voluntaryTawafLogs,
  },
});

export const { sessionChanged, voluntaryTawafChanged } = umrahSlice.actions;
export const { selectStoredSession, selectVoluntaryTawafLogs } = umrahSlice.selectors;
