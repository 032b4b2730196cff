import { calculateDistanceKm } from '@/lib/geo/calculate-distance-km';
import type { Coordinates } from '@/lib/geo/coordinates';

import type { City } from './cities';
import { findNearestCity } from './find-nearest-city';
import { resolveTimeZone } from './resolve-time-zone';

export const LOCATION_MODES = ['gps', 'city'] as const;

/** The stored location. `lat`, `lng` and `tz` are null until the first fix or city choice. */
export interface LocationSettings {
  locationMode: (typeof LOCATION_MODES)[number];
  /** The chosen city, or in GPS mode the city nearest to the latest fix. */
  cityId: string | null;
  lat: number | null;
  lng: number | null;
  tz: string | null;
}

const RECALCULATION_DISTANCE_KM = 5;
const CITY_NAME_RADIUS_KM = 50;

export function createCitySettings({ id, lat, lng, tz }: City): LocationSettings {
  return { locationMode: 'city', cityId: id, lat, lng, tz };
}

/**
 * Returns the location after the GPS fix `fix`. Within 5 km of the stored fix the coordinates stay,
 * so that prayer times do not move with every step.
 */
export function applyFix(settings: LocationSettings, fix: Coordinates, deviceTz: string): LocationSettings {
  const { locationMode, lat, lng } = settings;
  const storedFix = locationMode === 'gps' && lat !== null && lng !== null ? { lat, lng } : null;
  const isNearStoredFix = storedFix && calculateDistanceKm(storedFix, fix) <= RECALCULATION_DISTANCE_KM;

  return {
    locationMode: 'gps',
    cityId: findNearestCity(fix, CITY_NAME_RADIUS_KM)?.id ?? null,
    ...(isNearStoredFix ? storedFix : fix),
    tz: resolveTimeZone(fix, deviceTz),
  };
}
