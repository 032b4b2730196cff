import { getLocationName } from '@/lib/location/get-location-name';
import { selectActiveLocation } from '@/store/location/location-selectors';

import { useLanguage, useTranslator } from './use-appearance';
import { useAppSelector } from './use-store';

export function useLocationName(): string {
  return getLocationName(useAppSelector(selectActiveLocation), useLanguage(), useTranslator());
}
