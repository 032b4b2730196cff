import { useAppSelector } from '@/hooks/use-store';
import type { City } from '@/lib/location/cities';
import { selectActiveLocation } from '@/store/location/location-selectors';

/** Returns the city that the user picked, or null in GPS mode and before the first location. */
export function useChosenCity(): City | null {
  const location = useAppSelector(selectActiveLocation);
  return location?.source === 'city' ? location.city : null;
}
