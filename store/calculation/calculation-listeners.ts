import { areDefaultOptions } from '@/lib/prayer-times/calculation-options';
import { SAUDI_TIME_ZONE } from '@/lib/time/time-zone';
import { selectActiveLocation } from '@/store/location/location-selectors';
import type { RootState } from '@/store/root-reducer';
import type { AppStartListening } from '@/store/store-types';

import {
  officialTimesOfferClosed,
  officialTimesOffered,
  selectCalculationOptions,
} from './calculation-slice';

function isInSaudiArabia(state: RootState): boolean {
  return selectActiveLocation(state)?.tz === SAUDI_TIME_ZONE;
}

/** Offers the official times on each arrival in Saudi Arabia, and withdraws the offer on departure. */
export function registerCalculationListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => isInSaudiArabia(state) !== isInSaudiArabia(previousState),
    effect: (_action, { dispatch, getState }) => {
      const state = getState();
      const shouldOffer = isInSaudiArabia(state) && !areDefaultOptions(selectCalculationOptions(state));
      dispatch(shouldOffer ? officialTimesOffered() : officialTimesOfferClosed());
    },
  });
}
