import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findPresetPhrase, PRESET_PHRASES } from '@/lib/tasbih/tasbih-phrases';
import type { TasbihCounter, TasbihSession } from '@/lib/tasbih/tasbih-session';

type TasbihState = {
  /** Null until the tasbih is first used. */
  currentSession: TasbihSession | null;
  /** The last custom phrase, which stays in the picker after another phrase is chosen. */
  customPhrase: string | null;
};

const initialState: TasbihState = { currentSession: null, customPhrase: null };

const DEFAULT_COUNTER: TasbihCounter = { phrase: PRESET_PHRASES[0].textAr, target: 33, count: 0 };

export const tasbihSlice = createSlice({
  name: 'tasbih',
  initialState,
  reducers: {
    tasbihSessionChanged(state, { payload: session }: PayloadAction<TasbihSession>) {
      state.currentSession = session;
      if (!findPresetPhrase(session.phrase)) state.customPhrase = session.phrase;
    },
    customPhraseRestored(state, action: PayloadAction<string>) {
      state.customPhrase ??= action.payload;
    },
  },
  selectors: {
    selectTasbihSession: (state) => state.currentSession,
    selectTasbihCounter: (state): TasbihCounter => state.currentSession ?? DEFAULT_COUNTER,
    selectCustomPhrase: (state) => state.customPhrase,
  },
});

export const { tasbihSessionChanged, customPhraseRestored } = tasbihSlice.actions;
export const { selectTasbihSession, selectTasbihCounter, selectCustomPhrase } = tasbihSlice.selectors;
