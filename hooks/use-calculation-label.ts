import { getCalculationLabel } from '@/lib/prayer-times/get-calculation-label';
import { selectCalculationOptions } from '@/store/calculation/calculation-slice';

import { useTranslator } from './use-appearance';
import { useAppSelector } from './use-store';

export function useCalculationLabel(): string {
  return getCalculationLabel(useAppSelector(selectCalculationOptions), useTranslator());
}
