import { magneticField } from 'magvar';

import type { Coordinates } from '@/lib/geo/coordinates';

export interface GeomagneticField {
  /** Positive where magnetic north is east of true north: true heading = magnetic heading + declination. */
  declinationDegrees: number;
  strengthMicrotesla: number;
}

const NANOTESLA_PER_MICROTESLA = 1000;

/** The World Magnetic Model 2025. After its end in 2030, the library extrapolates it. */
export function calculateGeomagneticField(
  { lat, lng, altitudeKm = 0 }: Coordinates & { altitudeKm?: number },
  instantMs: number,
): GeomagneticField {
  const { declination, f } = magneticField(lat, lng, altitudeKm, new Date(instantMs));
  return { declinationDegrees: declination, strengthMicrotesla: f / NANOTESLA_PER_MICROTESLA };
}
