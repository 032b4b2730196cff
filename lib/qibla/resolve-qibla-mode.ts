/**
 * - `compass`: the bearing can be trusted.
 * - `at-kaaba`: too close for a bearing; the user faces the Kaaba itself.
 * - `locating`, `needs-fix`, `imprecise-fix`: in Makkah, without a position that is exact enough.
 */
export type QiblaMode = 'compass' | 'at-kaaba' | 'locating' | 'needs-fix' | 'imprecise-fix';

interface QiblaModeInput {
  kaabaDistanceKm: number;
  /** The GPS fix from which the distance was measured, or null for a city or a stored position. */
  fix: { accuracyMeters: number | null } | null;
  isLocating: boolean;
}

const AT_KAABA_RADIUS_KM = 1;
// Within this radius the Kaaba can lie on any side of someone who is in the city.
const MAKKAH_RADIUS_KM = 20;
// A position error of a fifth of the distance turns the bearing by up to 12 degrees.
const MAX_POSITION_ERROR_RATIO = 0.2;
const METERS_PER_KM = 1000;

export function resolveQiblaMode({ kaabaDistanceKm, fix, isLocating }: QiblaModeInput): QiblaMode {
  if (kaabaDistanceKm > MAKKAH_RADIUS_KM) return 'compass';
  if (isLocating) return 'locating';
  if (!fix) return 'needs-fix';

  const errorKm = (fix.accuracyMeters ?? 0) / METERS_PER_KM;
  if (kaabaDistanceKm <= AT_KAABA_RADIUS_KM && errorKm <= AT_KAABA_RADIUS_KM) return 'at-kaaba';
  return errorKm <= kaabaDistanceKm * MAX_POSITION_ERROR_RATIO ? 'compass' : 'imprecise-fix';
}
