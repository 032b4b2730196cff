import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type CalculationOptions, DEFAULT_CALCULATION_OPTIONS } from '@/lib/prayer-times/calculation-options';

type CalculationState = {
  options: CalculationOptions;
  /** True from an arrival in Saudi Arabia with non-default options until the user answers or leaves. */
  isOfferPending: boolean;
};

const initialState: CalculationState = { options: DEFAULT_CALCULATION_OPTIONS, isOfferPending: false };

export const calculationSlice = createSlice({
  name: 'calculation',
  initialState,
  reducers: {
    calculationRestored: (_state, action: PayloadAction<CalculationState>) => action.payload,
    /** Changing an option also answers a pending offer. */
    calculationOptionsChanged(state, action: PayloadAction<Partial<CalculationOptions>>) {
      Object.assign(state.options, action.payload);
      state.isOfferPending = false;
    },
    calculationOptionsReset: () => initialState,
    officialTimesOffered(state) {
      state.isOfferPending = true;
    },
    officialTimesOfferClosed(state) {
      state.isOfferPending = false;
    },
  },
  selectors: {
    selectCalculationOptions: (state) => state.options,
    selectHijriOffsetDays: (state) => state.options.hijriOffsetDays,
    selectIsOfferPending: (state) => state.isOfferPending,
  },
});

export const {
  calculationRestored,
  calculationOptionsChanged,
  calculationOptionsReset,
  officialTimesOffered,
  officialTimesOfferClosed,
} = calculationSlice.actions;
export const { selectCalculationOptions, selectHijriOffsetDays, selectIsOfferPending } =
  calculationSlice.selectors;
