import type { Coordinates } from '@/lib/geo/coordinates';

import { type City, findCity } from './cities';
import type { LocationSettings } from './location-settings';

/**
 * - `city`: the city that the user chose.
 * - `gps`: the stored GPS fix.
 * - `fallback-city`: the saved city, because the latest GPS read failed.
 * - `last-fix`: the stored fix, because the latest GPS read failed and no city is saved.
 */
export type LocationSource = 'city' | 'gps' | 'fallback-city' | 'last-fix';

/** The location for which prayer times are calculated. */
export interface ActiveLocation extends Coordinates {
  tz: string;
  city: City | null;
  source: LocationSource;
}

function locateAtCity(city: City, source: LocationSource): ActiveLocation {
  return { lat: city.lat, lng: city.lng, tz: city.tz, city, source };
}

/** Returns null before the first fix or city choice. */
export function resolveActiveLocation(
  settings: LocationSettings,
  hasGpsFailed: boolean,
): ActiveLocation | null {
  const { locationMode, cityId, lat, lng, tz } = settings;
  const city = findCity(cityId);

  if (city && locationMode === 'city') return locateAtCity(city, 'city');
  if (city && hasGpsFailed) return locateAtCity(city, 'fallback-city');
  if (lat === null || lng === null || tz === null) return null;
  if (locationMode === 'city') return { lat, lng, tz, city, source: 'city' };
  return { lat, lng, tz, city, source: hasGpsFailed ? 'last-fix' : 'gps' };
}
